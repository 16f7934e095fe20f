import { sendWithheldToEvent } from '../actions/eventMessages.js';
import { sendWithheldToPoll } from '../actions/pollMessages.js';

export default [
  {
    route: 'POST /events/:id/invite',
    access: 'members.manage',
    handle: async ({ db, params, now }) => ({
      invited: await sendWithheldToEvent(db, params.id, now),
    }),
  },
  {
    route: 'POST /polls/:id/invite',
    access: 'members.manage',
    handle: async ({ db, member, params, now }) => ({
      invited: await sendWithheldToPoll(db, member, params.id, now),
    }),
  },
];
