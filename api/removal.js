import { http, savesNothing } from './http.js';

const preview = (path, body) =>
  http.post(`${path}/preview`, body, savesNothing);

export const mergeMembers = ({ kept, duplicate }) =>
  http.post(`/members/${kept.id}/merge`, { duplicateId: duplicate.id });
export const previewMerge = ({ kept, duplicate }) =>
  preview(`/members/${kept.id}/merge`, { duplicateId: duplicate.id });
export const deleteMember = id => http.delete(`/members/${id}`);
export const previewDeletion = id => preview(`/members/${id}/delete`);
export const eraseMember = id => http.post(`/members/${id}/erase`);
export const previewErasure = id => preview(`/members/${id}/erase`);
