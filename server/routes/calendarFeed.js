import { issueFeedToken, readFeed } from '../actions/calendarFeeds.js';
import { findFeedState, saveFeedHash } from '../queries/calendarFeeds.js';
import { textOfType } from './responders.js';

export default [
  {
    route: 'GET /me/calendar-feed',
    access: 'club.use',
    handle: ({ db, member }) => findFeedState(db, member.id),
  },
  {
    route: 'POST /me/calendar-feed',
    access: 'club.use',
    noHistory: 'A member’s own subscription',
    status: 201,
    // A transaction would keep the secret address, as an Idempotency-Key's result.
    transaction: false,
    async handle({ db, sessionId, publicUrl }) {
      const token = await issueFeedToken(db, sessionId);
      return { url: `${publicUrl}/feeds/${token}.ics` };
    },
  },
  {
    route: 'DELETE /me/calendar-feed',
    access: 'club.use',
    noHistory: 'A member’s own subscription',
    async handle({ db, sessionId }) {
      await saveFeedHash(db, sessionId, null);
    },
  },
  {
    route: 'GET /feeds/:token.ics',
    access: 'public',
    long: 'file',
    async handle(call) {
      const calendar = await readFeed(call, call.params.token);
      return textOfType('text/calendar', calendar);
    },
  },
];
