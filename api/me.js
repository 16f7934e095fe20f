import { http } from './http.js';

/** Less its time of reading, so that an unchanged Home is neither drawn nor saved again. */
export const getHome = () => http.get('/home').then(({ now, ...home }) => home);

export const getForOffline = period => http.get('/offline', { params: period });
export const getAccount = clubCode => http.get('/me', { clubCode });
export const editPreferences = (clubCode, preferences) =>
  http.patch('/me', preferences, { clubCode });
