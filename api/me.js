import { http } from './http.js';

export const getHome = () => http.get('/home');
export const getForOffline = period => http.get('/offline', { params: period });
export const getAccount = clubCode => http.get('/me', { clubCode });
export const editPreferences = (clubCode, preferences) =>
  http.patch('/me', preferences, { clubCode });
