import { http } from './http.js';

const pathOf = ({ id, token }) =>
  `/events/${encodeURIComponent(id)}/check-in/${encodeURIComponent(token)}`;

export const getCheckInCode = eventId =>
  http.get(`/events/${eventId}/check-in-code`);
export const getCheckIn = code => http.get(pathOf(code));
export const checkIn = code => http.put(pathOf(code));
