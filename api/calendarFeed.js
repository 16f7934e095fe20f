import { http, repeatable } from './http.js';

export const getFeed = () => http.get('/me/calendar-feed');
export const issueFeed = () =>
  http.post('/me/calendar-feed', undefined, repeatable);
export const endFeed = () => http.delete('/me/calendar-feed');
