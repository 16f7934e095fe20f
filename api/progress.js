import { http } from './http.js';

export const getProgress = (workId, clubCode) =>
  http.get('/progress', { params: { workId }, clubCode });
