import { http } from './http.js';

export const getCommittees = () => http.get('/committees');
export const getCommittee = id => http.get(`/committees/${id}`);
export const createCommittee = committee => http.post('/committees', committee);
export const editCommittee = (id, changes) =>
  http.patch(`/committees/${id}`, changes);
export const deleteCommittee = id => http.delete(`/committees/${id}`);
