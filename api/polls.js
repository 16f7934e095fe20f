import { http } from './http.js';

export const getPolls = after => http.get('/polls', { params: { after } });
export const getPoll = id => http.get(`/polls/${id}`);
export const createPoll = poll => http.post('/polls', poll);
export const editPoll = (id, changes) => http.patch(`/polls/${id}`, changes);
export const deletePoll = id => http.delete(`/polls/${id}`);
export const answerPoll = (id, answers) =>
  http.put(`/polls/${id}/answers`, answers);
export const fixPoll = (id, candidateId) =>
  http.post(`/polls/${id}/fix`, { candidateId });
