import { reportSchema } from '../../common/schemas/attendance.js';
import { readReport } from '../actions/rates.js';
import { reportWorkbook } from '../views/report.js';
import { spreadsheet } from './responders.js';

export default [
  {
    route: 'GET /reports/attendance',
    access: 'reports.read',
    query: reportSchema,
    async handle({ db, member, query: { format, ...period } }) {
      if (!format) return readReport(db, period);
      const report = await readReport(db, period, { withMarks: true });
      return spreadsheet({
        ...reportWorkbook(report, db.club, member.language),
        format,
      });
    },
  },
];
