import { YEAR } from './parts.js';

const asking = (params, query = {}) => ({ params, query });

export default {
  'GET /print/events/:id/door': ({ todaysEvent }) => asking([todaysEvent]),
  'GET /print/events/:id/visitors/:visitorId': ({ todaysEvent, visitor }) =>
    asking([todaysEvent, visitor]),
  'GET /print/events/:id/invitations': ({ event, member }) =>
    asking([event], { memberId: member }),
  'GET /print/book': () => asking([], YEAR),
  'GET /print/report': () => asking([], YEAR),
  'GET /print/month': () => asking([], { month: '2027-03' }),
  'GET /print/roster': () => asking([]),
};
