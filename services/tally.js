import { create, http } from './http.js';

export const remindNow = eventId => create(`/events/${eventId}/remind`);
export const enterReply = (eventId, memberId, reply) =>
  http.put(`/events/${eventId}/responses/${memberId}`, reply);
