import { bare, on } from './parts.js';

export default {
  'GET /todo': bare,
  'GET /history': ({ event, member, historyEntry }) => ({
    query: {
      eventId: event,
      memberId: member,
      partOf: historyEntry,
      after: historyEntry,
    },
  }),
  'PATCH /club': () => ({
    json: {
      name: 'New name',
      language: 'en',
      fiscalYearStartMonth: 7,
      makeupWindowDays: 30,
      officeEmail: 'office@example.org',
      officePhone: '03-1111-0000',
      officeFax: '03-1111-0001',
      exemptCountWhenPresent: true,
      was: { fiscalYearStartMonth: 7 },
      chairsManage: false,
    },
  }),

  'GET /club/fields': () => ({}),
  'PATCH /club/fields/:id': ({ spareField }) => ({
    params: [spareField],
    json: { name: 'Telefax', was: { name: 'Fax' } },
  }),
  'DELETE /club/fields/:id': on('spareField'),
  'POST /club/fields': () => ({ json: { name: 'Birthday' } }),
};
