import { http } from './http.js';

export const getClubFields = () => http.get('/club/fields');
export const createClubField = field => http.post('/club/fields', field);
export const editClubField = (id, changes) =>
  http.patch(`/club/fields/${id}`, changes);
export const deleteClubField = id => http.delete(`/club/fields/${id}`);
