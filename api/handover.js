import { http, savesNothing } from './http.js';

export const previewHandover = (id, terms) =>
  http.post(`/members/${id}/handover/preview`, terms, savesNothing);
export const handOver = (id, terms) =>
  http.post(`/members/${id}/handover`, terms);
