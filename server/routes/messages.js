import { remindNow } from '../actions/eventMessages.js';
import { whole } from '../queries/fragments.js';
import { listMessages } from '../queries/inbox.js';
import { noteCatchUp } from '../queries/reach.js';
import { asNotification } from '../views/messages.js';
import { theEvent } from './subjects.js';

export default [
  {
    route: 'GET /messages',
    access: 'club.use',
    async handle({ db, member, sessionId, now }) {
      if (!db.club.isDemo) await noteCatchUp(db, sessionId, now);
      const messages = await listMessages(db, member.id, now);
      return whole(messages.map(message => asNotification(message, db.club)));
    },
  },
  {
    route: 'POST /events/:id/remind',
    access: 'events.manage',
    on: theEvent,
    handle: async ({ db, params, now }) => ({
      reminded: await remindNow(db, params.id, now),
    }),
  },
];
