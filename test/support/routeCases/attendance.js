import { on, VISIT, YEAR } from './parts.js';

export default {
  'GET /events/:id/attendance': on('heldEvent'),
  'PUT /events/:id/attendance': ({ heldEvent, member }) => ({
    params: [heldEvent],
    json: {
      seenStatus: 'held',
      records: [
        {
          memberId: member,
          result: 'excused',
          exempt: false,
          seenArrived: false,
        },
      ],
    },
  }),
  'GET /reports/attendance': () => ({ query: { ...YEAR, format: 'csv' } }),
  'GET /reports/book': () => ({ query: { ...YEAR, format: 'csv' } }),
  'GET /makeups/suggestions': () => ({}),
  'GET /reports/month': () => ({ query: { month: '2027-03', format: 'csv' } }),
  'PUT /reports/month/sent': () => ({ json: { month: '2027-03', sent: true } }),
  'GET /reports/bulletin': ({ heldEvent }) => ({
    query: { eventId: heldEvent },
  }),

  // Members' routes, with the fields that are the secretariat's.
  'GET /makeups': ({ makeup }) => ({ query: { scope: 'club', after: makeup } }),
  'GET /makeups/preview': ({ member }) => ({
    query: { date: VISIT.date, memberId: member, approve: true },
  }),
  'POST /makeups': ({ member }) => ({
    json: { ...VISIT, memberId: member, approve: true },
  }),

  'POST /makeups/:id/approve': on('makeup'),
  'POST /makeups/:id/reject': ({ makeupToReject }) => ({
    params: [makeupToReject],
    json: { reason: 'No card' },
  }),
  'POST /makeups/:id/reopen': on('approvedMakeup'),
};
