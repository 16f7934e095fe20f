import { platform } from '../platform/current.js';
import { anonymously, http, savesNothing } from './http.js';

export const lookUpClub = code =>
  http.get('/clubs/lookup', { ...anonymously, params: { code } });

export const loginAddress = params =>
  http.getUri({ baseURL: platform.apiUrl, url: '/auth/login', params });

export const createSession = proof =>
  http.post('/auth/session', proof, anonymously);

export const endSession = token =>
  http.post('/auth/signout', undefined, {
    ...anonymously,
    headers: { Authorization: `Bearer ${token}` },
  });

export const keepSession = clubCode =>
  http.put('/auth/cookie', undefined, { ...savesNothing, clubCode });

export const restoreSession = (clubCode, key) =>
  http.post('/auth/restore', { clubCode, key }, anonymously);
