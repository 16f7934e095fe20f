import { sheetSchema } from '../../common/schemas/attendance.js';
import { periodSchema } from '../../common/schemas/period.js';
import { closeSheet, readSheet } from '../actions/attendance.js';
import { readHistory } from '../actions/rates.js';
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
      await closeSheet(db, params.id, body.records, now);
      return readSheet(db, params.id, now);
    },
  },
  {
    route: 'GET /me/attendance',
    access: 'club.use',
    query: periodSchema.partial(),
    handle: ({ db, member, query, now }) =>
      readHistory(db, member.id, query, now),
  },
  {
    route: 'GET /members/:id/attendance',
    access: 'reports.read',
    query: periodSchema.partial(),
    handle: ({ db, params, query, now }) =>
      readHistory(db, params.id, query, now),
  },
  {
    route: 'GET /todo',
    access: 'club.manage',
    handle: ({ db, now }) => findTodo(db, now),
  },
];
