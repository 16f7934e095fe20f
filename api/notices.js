import { http, repeatable } from './http.js';

export const getNotices = after =>
  http.get('/announcements', { params: { after } });
export const getNotice = (id, clubCode) =>
  http.get(`/announcements/${id}`, { clubCode });
export const getYetToRead = id => http.get(`/announcements/${id}/unread`);
export const getReach = params =>
  http.get('/announcement-audience', { params });
export const markRead = (id, clubCode) =>
  http.post(`/announcements/${id}/read`, undefined, {
    ...repeatable,
    clubCode,
  });
export const withdrawNotice = (id, params) =>
  http.delete(`/announcements/${id}`, { params });
export const sendNotice = notice => http.post('/announcements', notice);
export const correctNotice = (id, changes) =>
  http.patch(`/announcements/${id}`, changes);
