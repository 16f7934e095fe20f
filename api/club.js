import { http } from './http.js';

export const getClubSettings = () => http.get('/club');
export const saveClubSettings = settings => http.patch('/club', settings);
