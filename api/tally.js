import { http } from './http.js';

export const remindNow = eventId => http.post(`/events/${eventId}/remind`);
export const noteMeals = (eventId, edit) =>
  http.patch(`/events/${eventId}/meals`, edit);
