import { reportSchema } from '../../common/schemas/attendance.js';
import { toldApart } from '../actions/namesakes.js';
import { readReport } from '../actions/rates.js';
import { reportWorkbook } from '../views/report.js';
import { spreadsheet } from './responders.js';

export default [
  {
    route: 'GET /reports/attendance',
    access: 'reports.read',
    query: reportSchema,
    async handle({ db, member, query: { format, ...period }, now }) {
      if (!format) return readReport(db, period);
      const report = await readReport(db, period, { withMarks: true });
      const members = (await toldApart(db, member, now))(report.members);
      return spreadsheet({
        ...reportWorkbook({ ...report, members }, db.club, member.language),
        format,
      });
    },
  },
];
