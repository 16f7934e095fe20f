import { http } from './http.js';

export const reportPath = ({ from, to }) =>
  `/reports/attendance?${new URLSearchParams({ from, to })}`;
export const getReport = period => http.get(reportPath(period));

export const monthReportPath = month => `/reports/month?month=${month}`;
export const getMonthReport = month => http.get(monthReportPath(month));
export const setMonthSent = marked => http.put('/reports/month/sent', marked);

export const getBulletinFigures = eventId =>
  http.get('/reports/bulletin', { params: { eventId } });

export const bookPath = ({ from, to }) =>
  `/reports/book?${new URLSearchParams({ from, to })}`;
export const getBook = period => http.get(bookPath(period));
