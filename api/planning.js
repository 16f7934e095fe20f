import { http } from './http.js';

export const getNextNumber = event =>
  http.get('/next-number', { params: event });
export const getHolidays = () => http.get('/holidays');
