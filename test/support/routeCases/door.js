import { on } from './parts.js';

const TAP_ID = '5f0c1d52-6f0e-4b53-9d0a-3a1f4c7e2b10';

const VISITOR = { name: 'Akira Noda', club: 'Lakeside', paid: true };

export default {
  'GET /events/:id/door': on('todaysEvent'),
  'GET /events/:id/check-in-code': on('todaysEvent'),
  'PUT /events/:id/arrivals/:memberId': ({ todaysEvent, member }) => ({
    params: [todaysEvent, member],
    json: {
      arrived: false,
      tappedMsAgo: 0,
      tapId: TAP_ID,
      replaces: [TAP_ID],
      takesBack: false,
    },
  }),
  'POST /events/:id/visitors': ({ todaysEvent }) => ({
    params: [todaysEvent],
    json: { ...VISITOR, refuseDoubles: false },
  }),
  'PATCH /events/:id/visitors/:visitorId': ({ todaysEvent, visitor }) => ({
    params: [todaysEvent, visitor],
    json: { ...VISITOR, was: {} },
  }),
  'DELETE /events/:id/visitors/:visitorId': on('todaysEvent', 'spareVisitor'),
};
