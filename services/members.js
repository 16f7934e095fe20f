import { http } from './http.js';

export const getMembers = () => http.get('/members');
export const getMember = id => http.get(`/members/${id}`);
export const createMember = member => http.post('/members', member);
export const editMember = (id, changes) =>
  http.patch(`/members/${id}`, changes);
