import { http } from './http.js';

export const getMakeups = filter => http.get('/makeups', { params: filter });
export const getPreview = visit =>
  http.get('/makeups/preview', { params: visit });
export const getSuggestions = () => http.get('/makeups/suggestions');
export const createMakeup = makeup => http.post('/makeups', makeup);
export const deleteMakeup = id => http.delete(`/makeups/${id}`);
export const approveMakeup = id => http.post(`/makeups/${id}/approve`);
export const rejectMakeup = (id, rejection) =>
  http.post(`/makeups/${id}/reject`, rejection);
export const reopenMakeup = id => http.post(`/makeups/${id}/reopen`);
export const settleDouble = (id, settlement) =>
  http.post(`/makeups/${id}/settle`, settlement);
export const previewSettlement = id => http.preview(`/makeups/${id}/settle`);
