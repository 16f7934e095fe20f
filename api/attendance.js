import { http } from './http.js';

export const getSheet = eventId => http.get(`/events/${eventId}/attendance`);
export const saveSheet = (eventId, sheet) =>
  http.put(`/events/${eventId}/attendance`, sheet);
export const getOwnHistory = period =>
  http.get('/me/attendance', { params: period });
export const getMemberHistory = (id, period) =>
  http.get(`/members/${id}/attendance`, { params: period });
export const getTodo = () => http.get('/todo');
