import { http } from './http.js';

export const sendWithheld = ({ eventId, pollId }) =>
  http.post(pollId ? `/polls/${pollId}/invite` : `/events/${eventId}/invite`);
