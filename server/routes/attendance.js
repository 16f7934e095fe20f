import { sheetSchema } from '../../common/schemas/attendance.js';
import { periodSchema } from '../../common/schemas/period.js';
import { closeSheet, readSheet, reopenMeeting } from '../actions/attendance.js';
import { readAttendance, rehearseAmendment } from '../actions/rates.js';
import { listUnsettledDoubles } from '../actions/visits.js';
import { findEvent } from '../queries/events.js';
import { attendanceFor, ownAttendanceFor } from '../actions/reportReaders.js';
import { findTodo } from '../queries/todo.js';

export default [
  {
    route: 'GET /events/:id/attendance',
    access: 'attendance.record',
    handle: ({ db, params, now }) => readSheet(db, params.id, now),
  },
  {
    route: 'PUT /events/:id/attendance',
    access: 'attendance.record',
    body: sheetSchema,
    async handle({ db, params, body, now }) {
      await closeSheet(db, params.id, body, now);
      return readSheet(db, params.id, now);
    },
  },
  {
    route: 'POST /events/:id/reopen',
    access: 'attendance.record',
    async handle({ db, member, params, now }) {
      await reopenMeeting(db, params.id, now);
      return findEvent(db, member, params.id, now);
    },
  },
  {
    route: 'POST /events/:id/reopen/preview',
    access: 'attendance.record',
    preview: true,
    handle: ({ db: outside, params, now }) =>
      rehearseAmendment(outside, db => reopenMeeting(db, params.id, now)),
  },
  {
    route: 'GET /me/attendance',
    access: 'club.use',
    query: periodSchema.partial(),
    async handle({ db, member, query, now }) {
      const attendance = await readAttendance(db, member.id, query, now);
      return ownAttendanceFor(db, member, attendance, now);
    },
  },
  {
    route: 'GET /members/:id/attendance',
    access: 'reports.read',
    query: periodSchema.partial(),
    async handle({ db, member, params, query, now }) {
      const attendance = await readAttendance(db, params.id, query, now);
      return attendanceFor(db, member, attendance, now);
    },
  },
  {
    route: 'GET /todo',
    access: 'club.manage',
    handle: async ({ db, now }) => ({
      ...(await findTodo(db, now)),
      doubledMakeups: await listUnsettledDoubles(db),
    }),
  },
];
