import {
  describeAttendance,
  describeBookFile,
} from '../../common/reports/attendance.js';
import { describeMonth } from '../../common/reports/month.js';
import {
  bulletinSchema,
  monthReportSchema,
  monthSentSchema,
  reportSchema,
} from '../../common/schemas/attendance.js';
import { wordsFor } from '../../common/words.js';
import { readBulletinFigures } from '../actions/bulletinFigures.js';
import {
  readMarkedReport,
  readMonthReport,
  readPeriodReport,
  setMonthSent,
  withNamesApart,
} from '../actions/reports.js';
import { listCoverableIds } from '../queries/credits.js';
import { bookOf } from '../rules/attendanceBook.js';
import { reportWorkbook } from '../views/report.js';
import { fileOfPeriod, spreadsheet } from './responders.js';

// Programs find these by their place in the file.
const FIRST_TABLES = ['members', 'meetings', 'grid'];

async function asAsked(call, report, describe, leading) {
  const { db, member, query, now } = call;
  if (!query.format) return report;
  const words = wordsFor(member.language, member.dateStyle);
  const named = await withNamesApart(db, member, report, now);
  return spreadsheet(
    call,
    reportWorkbook(words, describe(words, db.club, named), leading),
  );
}

const listOrFile = call => (call.query.format ? fileOfPeriod(call) : 'list');

export default [
  {
    route: 'GET /reports/attendance',
    access: 'reports.read',
    long: listOrFile,
    query: reportSchema,
    async handle(call) {
      const { db, member, now } = call;
      const { format, ...period } = call.query;
      const report = await readPeriodReport(db, member, period, now, {
        withMarks: Boolean(format),
      });
      return asAsked(call, report, describeAttendance, FIRST_TABLES);
    },
  },
  {
    route: 'GET /reports/book',
    access: 'reports.read',
    long: listOrFile,
    query: reportSchema,
    async handle(call) {
      const { db, member, now } = call;
      const { format, ...period } = call.query;
      const report = await readMarkedReport(db, member, period, now);
      return format
        ? asAsked(call, report, describeBookFile, ['grid'])
        : bookOf(report, await listCoverableIds(db, period));
    },
  },
  {
    route: 'GET /reports/month',
    access: 'reports.read',
    long: listOrFile,
    query: monthReportSchema,
    async handle(call) {
      const { db, member, query, now } = call;
      const report = await readMonthReport(db, member, query.month, now);
      return asAsked(call, report, describeMonth);
    },
  },
  {
    route: 'PUT /reports/month/sent',
    access: 'club.manage',
    body: monthSentSchema,
    handle: ({ db, body, now }) => setMonthSent(db, body, now),
  },
  {
    route: 'GET /reports/bulletin',
    access: 'reports.read',
    query: bulletinSchema,
    handle: ({ db, member, query, now }) =>
      readBulletinFigures(db, member, query.eventId, now),
  },
];
