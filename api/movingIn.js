import { http } from './http.js';

export const getWelcomes = () => http.get('/welcome');

export const sendWelcome = ({ memberId, to }) =>
  memberId
    ? http.post(`/members/${memberId}/welcome`)
    : http.post('/welcome', { to });

export const skipStep = step => http.post('/todo/skip', { step });
