import { nextNumberSchema } from '../../common/schemas/numbering.js';
import { readNextNumber } from '../actions/numbering.js';
import { clubToday } from '../rules/clubTime.js';
import { publicHolidays } from '../rules/holidays.js';
import { theDraft } from './subjects.js';

// What the editors offer before anything is saved.

export default [
  {
    route: 'GET /next-number',
    access: 'club.use',
    query: nextNumberSchema,
    on: call => theDraft({ ...call, body: call.query }),
    handle: ({ db, member, query, now }) =>
      readNextNumber(db, member, query, now),
  },
  {
    route: 'GET /holidays',
    access: 'club.use',
    handle: ({ db: { club }, member, now }) =>
      publicHolidays(club, clubToday(club, now), member.language),
  },
];
