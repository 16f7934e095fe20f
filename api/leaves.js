import { http } from './http.js';

export const getLeaves = memberId => http.get(`/members/${memberId}/leaves`);
export const createLeave = (memberId, period) =>
  http.post(`/members/${memberId}/leaves`, period);
export const deleteLeave = ({ memberId, id }) =>
  http.delete(`/members/${memberId}/leaves/${id}`);
