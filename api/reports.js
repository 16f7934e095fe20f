import { http } from './http.js';

export const reportPath = ({ from, to }) =>
  `/reports/attendance?${new URLSearchParams({ from, to })}`;
export const getReport = (period, signal) =>
  http.get(reportPath(period), { signal });

export const monthReportPath = month => `/reports/month?month=${month}`;
export const getMonthReport = month => http.get(monthReportPath(month));
export const setMonthSent = marked => http.put('/reports/month/sent', marked);

export const getBulletinFigures = eventId =>
  http.get('/reports/bulletin', { params: { eventId } });

export const bookPath = ({ from, to }) =>
  `/reports/book?${new URLSearchParams({ from, to })}`;
export const getBook = (period, signal) =>
  http.get(bookPath(period), { signal });
