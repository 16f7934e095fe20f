import { http } from './http.js';

export const getChanges = filter => http.get('/history', { params: filter });
