import { reportSchema } from '../../common/schemas/attendance.js';
import { toldApart } from '../actions/namesakes.js';
import { readReport } from '../actions/rates.js';
import { reportFor } from '../actions/reportReaders.js';
import { reportWorkbook } from '../views/report.js';
import { spreadsheet } from './responders.js';

export default [
  {
    route: 'GET /reports/attendance',
    access: 'reports.read',
    query: reportSchema,
    async handle({ db, member, query: { format, ...period }, now }) {
      const withMarks = Boolean(format);
      const whole = await readReport(db, period, { withMarks });
      const report = await reportFor(db, member, whole, now);
      if (!format) return report;
      const members = (await toldApart(db, member, now))(report.members);
      return spreadsheet({
        ...reportWorkbook({ ...report, members }, db.club, member.language),
        format,
      });
    },
  },
];
