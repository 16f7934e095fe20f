import { create, http } from './http.js';

export const getEvents = period => http.get('/events', { params: period });
export const getEvent = id => http.get(`/events/${id}`);
export const createEvent = event => create('/events', event);
export const editEvent = (id, changes) => http.patch(`/events/${id}`, changes);
export const cancelEvent = id => http.post(`/events/${id}/cancel`);
export const sendReply = (id, reply) =>
  http.put(`/events/${id}/response`, reply);
