import { http } from './http.js';

export const getCommittees = params => http.get('/committees', { params });
export const getCommittee = (id, year) =>
  http.get(`/committees/${id}`, { params: { year } });
export const createCommittee = committee => http.post('/committees', committee);
export const editCommittee = (id, changes) =>
  http.patch(`/committees/${id}`, changes);
export const deleteCommittee = id => http.delete(`/committees/${id}`);
export const previewRetirement = (id, when) =>
  http.preview(`/committees/${id}/retire`, when);
export const retireCommittee = (id, when) =>
  http.post(`/committees/${id}/retire`, when);
export const restoreCommittee = id => http.post(`/committees/${id}/restore`);
export const getOfficers = year => http.get('/officers', { params: { year } });
export const editSeats = changes => http.patch('/seats', changes);
