import { http } from './http.js';

export const getMembers = () => http.get('/members');
export const getMember = id => http.get(`/members/${id}`);
export const createMember = member => http.post('/members', member);
export const editMember = (id, changes) =>
  http.patch(`/members/${id}`, changes);
export const getNamesakes = () => http.get('/namesakes');

export const correctPeriods = (id, edit) =>
  http.patch(`/members/${id}/periods`, edit);
export const previewPeriods = (id, edit) =>
  http.preview(`/members/${id}/periods`, edit);
export const markNeverMember = id => http.post(`/members/${id}/never-member`);
export const previewNeverMember = id =>
  http.preview(`/members/${id}/never-member`);
