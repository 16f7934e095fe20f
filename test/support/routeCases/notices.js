import { aNotice } from '../documents.js';
import { on } from './parts.js';

export default {
  'POST /announcements': ({ document, event }) => ({
    json: aNotice({
      attachmentIds: [document],
      linkFiles: true,
      committeeId: null,
      eventId: event,
    }),
  }),
  'GET /announcement-audience': ({ committee }) => ({
    query: { committeeId: committee, eventId: '' },
  }),
  'PATCH /announcements/:id': ({ notice, document }) => ({
    params: [notice],
    json: aNotice({
      attachmentIds: [document],
      linkFiles: true,
      keepFileIds: [],
      notifyAgain: false,
      was: { attachmentIds: [] },
    }),
  }),
  'DELETE /announcements/:id': ({ spareNotice }) => ({
    params: [spareNotice],
    query: { keepFiles: true },
  }),
  'GET /announcements/:id/unread': on('notice'),
};
