import { http } from './http.js';

export const mergeMembers = ({ kept, duplicate }) =>
  http.post(`/members/${kept.id}/merge`, { duplicateId: duplicate.id });
export const previewMerge = ({ kept, duplicate }) =>
  http.preview(`/members/${kept.id}/merge`, { duplicateId: duplicate.id });
export const deleteMember = id => http.delete(`/members/${id}`);
export const previewDeletion = id => http.preview(`/members/${id}/delete`);
export const eraseMember = id => http.post(`/members/${id}/erase`);
export const previewErasure = id => http.preview(`/members/${id}/erase`);
