import { http, savesNothing } from './http.js';

export const getEvents = period => http.get('/events', { params: period });
export const getEvent = id => http.get(`/events/${id}`);
export const createEvent = event => http.post('/events', event);
export const editEvent = (id, changes) => http.patch(`/events/${id}`, changes);
export const previewEdit = (id, changes) =>
  http.post(`/events/${id}/preview`, changes, savesNothing);
export const cancelEvent = (id, which) =>
  http.post(`/events/${id}/cancel`, which);
export const previewCancellation = (id, which) =>
  http.post(`/events/${id}/cancel/preview`, which, savesNothing);
export const restoreEvent = (id, which) =>
  http.post(`/events/${id}/restore`, which);
export const previewRestoration = (id, which) =>
  http.post(`/events/${id}/restore/preview`, which, savesNothing);
export const reopenEvent = id => http.post(`/events/${id}/reopen`);
export const previewReopening = id =>
  http.post(`/events/${id}/reopen/preview`, {}, savesNothing);
export const deleteEvent = (id, which) =>
  http.delete(`/events/${id}`, { params: which });
export const previewDeletion = (id, which) =>
  http.post(`/events/${id}/delete/preview`, which, savesNothing);
export const createSeries = series => http.post('/event-series', series);
export const sendReply = (id, reply) =>
  http.put(`/events/${id}/response`, reply);
