import { bare, on, REPLY, VISIT, YEAR } from './parts.js';

const IN_YEAR = { query: { year: 2026 } };

export default {
  'PUT /auth/cookie': bare,
  'POST /auth/signout': bare,
  'GET /home': bare,
  'GET /me': bare,
  'GET /club': bare,
  'GET /messages': bare,
  'GET /namesakes': bare,
  'GET /holidays': bare,
  'PATCH /me': () => ({
    json: {
      language: 'ja',
      mailPreference: 'always',
      muteReminders: false,
      muteAnnouncements: false,
      hidePhone: false,
      hideEmail: false,
    },
  }),
  'GET /me/attendance': () => ({ query: YEAR }),
  'GET /me/calendar-feed': bare,
  'POST /me/calendar-feed': bare,
  'DELETE /me/calendar-feed': bare,
  'PUT /devices': () => ({
    json: { pushToken: 'a-push-token', platform: 'ios' },
  }),
  'DELETE /devices': bare,
  'POST /outcomes': () => ({
    json: { method: 'POST', path: '/makeups', key: 'a-lost-one' },
  }),
  'GET /progress': () => ({ query: { workId: 'a-long-one' } }),

  'GET /members': () => IN_YEAR,
  'GET /members/:id': ({ member }) => ({ params: [member], ...IN_YEAR }),
  'GET /officers': () => IN_YEAR,
  'GET /committees': () => ({
    query: { ...IN_YEAR.query, status: 'standing' },
  }),
  'GET /committees/:id': ({ committee }) => ({
    params: [committee],
    ...IN_YEAR,
  }),

  'GET /offline': () => ({ query: YEAR }),
  'GET /events': () => ({ query: YEAR }),
  'GET /events/:id': on('event'),
  'GET /events/:id/calendar-link': on('event'),
  'PUT /events/:id/response': ({ event }) => ({ params: [event], json: REPLY }),

  'GET /makeups': ({ makeup }) => ({
    query: { status: 'pending', after: makeup },
  }),
  'GET /makeups/preview': () => ({ query: { date: VISIT.date } }),
  'POST /makeups': () => ({ json: VISIT }),
  'DELETE /makeups/:id': on('spareMakeup'),

  'GET /polls': ({ poll }) => ({ query: { after: poll } }),
  'GET /polls/:id': on('poll'),
  'PUT /polls/:id/answers': ({ poll, candidate }) => ({
    params: [poll],
    json: { answers: [{ candidateId: candidate, mark: 'yes' }] },
  }),

  'GET /announcements': ({ notice }) => ({ query: { after: notice } }),
  'GET /announcements/:id': on('notice'),
  'POST /announcements/:id/read': on('notice'),
  'GET /document-categories': bare,
  'GET /documents': ({ document }) => ({
    query: { category: 'newsletter', after: document },
  }),
  'GET /documents/:id': on('document'),
  'GET /documents/:id/file': on('document'),
};
