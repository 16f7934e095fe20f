import { http } from './http.js';

export const previewHandover = (id, terms) =>
  http.preview(`/members/${id}/handover`, terms);
export const handOver = (id, terms) =>
  http.post(`/members/${id}/handover`, terms);
