import { on } from './parts.js';

export default {
  'POST /documents': ({ event }) => ({
    multipart: {
      title: 'Menu',
      category: 'material',
      fileName: 'menu.pdf',
      committeeId: '',
      eventId: event,
      purpose: 'notice',
    },
    file: { name: 'menu.pdf', type: 'application/pdf', content: '%PDF-1.4' },
  }),
  'PATCH /documents/:id': ({ document, event }) => ({
    params: [document],
    json: {
      title: 'Menu',
      category: 'newsletter',
      place: { eventId: event },
      was: {},
    },
  }),
  'POST /documents/:id/preview': ({ document, committee }) => ({
    params: [document],
    json: {
      title: 'Menu',
      category: 'other',
      place: { committeeId: committee },
      was: {},
    },
  }),
  'DELETE /documents/:id': on('spareDocument'),
};
