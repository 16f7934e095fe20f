import { nextNumberSchema } from '../../common/schemas/numbering.js';
import { readNextNumber } from '../actions/numbering.js';
import { clubToday } from '../rules/clubTime.js';
import { publicHolidays } from '../rules/holidays.js';
import { theDraft } from './subjects.js';

// What the editors offer before anything is saved.

const thePlannedEvent = call => theDraft({ ...call, body: call.query });

export default [
  {
    route: 'GET /next-number',
    access: 'events.manage',
    query: nextNumberSchema,
    on: thePlannedEvent,
    async handle(call) {
      const [event] = await thePlannedEvent(call);
      return readNextNumber(call.db, call.member, event, call.now);
    },
  },
  {
    route: 'GET /holidays',
    access: 'club.use',
    handle: ({ db: { club }, member, now }) =>
      publicHolidays(club, clubToday(club, now), member.language),
  },
];
