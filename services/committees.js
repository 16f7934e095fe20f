import { http } from './http.js';

export const getCommittees = () => http.get('/committees');
