import { sheetSchema } from '../../common/schemas/attendance.js';
import { periodSchema } from '../../common/schemas/period.js';
import { closeSheet, readSheet } from '../actions/attendance.js';
import { readHistory } from '../actions/rates.js';
import { findTodo } from '../queries/todo.js';

export default [
  {
    route: 'GET /events/:id/attendance',
    access: 'secretariat',
    handle: ({ db, params }) => readSheet(db, params.id),
  },
  {
    route: 'PUT /events/:id/attendance',
    access: 'secretariat',
    body: sheetSchema,
    async handle({ db, params, body, now }) {
      await closeSheet(db, params.id, body.records, now);
      return readSheet(db, params.id);
    },
  },
  {
    route: 'GET /me/attendance',
    access: 'member',
    query: periodSchema.partial(),
    handle: ({ db, member, query, now }) =>
      readHistory(db, member.id, query, now),
  },
  {
    route: 'GET /members/:id/attendance',
    access: 'secretariat',
    query: periodSchema.partial(),
    handle: ({ db, params, query, now }) =>
      readHistory(db, params.id, query, now),
  },
  {
    route: 'GET /todo',
    access: 'secretariat',
    handle: ({ db, now }) => findTodo(db, now),
  },
];
