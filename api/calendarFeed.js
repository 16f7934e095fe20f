import { http, repeatable } from './http.js';

export const getFeed = () => http.get('/me/calendar-feed');
export const issueFeed = () =>
  http.post('/me/calendar-feed', undefined, repeatable);
export const endFeed = () => http.delete('/me/calendar-feed');
export const getEventFileLink = id => http.get(`/events/${id}/calendar-link`);
