import { http } from './http.js';

export const getEvents = period => http.get('/events', { params: period });
export const getEvent = (id, options) => http.get(`/events/${id}`, options);
export const createEvent = event => http.post('/events', event);
export const editEvent = (id, changes) => http.patch(`/events/${id}`, changes);
export const previewEdit = (id, changes) =>
  http.preview(`/events/${id}`, changes);
export const cancelEvent = (id, which) =>
  http.post(`/events/${id}/cancel`, which);
export const previewCancellation = (id, which) =>
  http.preview(`/events/${id}/cancel`, which);
export const restoreEvent = (id, which) =>
  http.post(`/events/${id}/restore`, which);
export const previewRestoration = (id, which) =>
  http.preview(`/events/${id}/restore`, which);
export const reopenEvent = id => http.post(`/events/${id}/reopen`);
export const previewReopening = id => http.preview(`/events/${id}/reopen`);
export const deleteEvent = (id, which) =>
  http.delete(`/events/${id}`, { params: which });
export const previewDeletion = (id, which) =>
  http.preview(`/events/${id}/delete`, which);
export const createSeries = series => http.post('/event-series', series);
