import { LONGEST_CALL_MS } from './client.js';
import { http } from './http.js';

const pathOf = (name, params) => http.getUri({ url: `/print/${name}`, params });

export const printPaths = {
  door: eventId => pathOf(`events/${eventId}/door`),
  certificate: (eventId, id) => pathOf(`events/${eventId}/visitors/${id}`),
  invitations: (eventId, memberId) =>
    pathOf(`events/${eventId}/invitations`, { memberId }),
  book: ({ from, to }) => pathOf('book', { from, to }),
  report: ({ from, to }) => pathOf('report', { from, to }),
  month: month => pathOf('month', { month }),
  roster: () => pathOf('roster'),
};

export const fetchPrint = (path, config) =>
  http.get(path, { ...config, responseType: 'text', timeout: LONGEST_CALL_MS });
