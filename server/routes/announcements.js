import { withWas } from '../../common/edits.js';
import {
  announcementSchema,
  correctionSchema,
} from '../../common/schemas/announcements.js';
import { pageSchema } from '../../common/schemas/page.js';
import {
  correctAnnouncement,
  removeAnnouncement,
  sendAnnouncement,
} from '../actions/announcements.js';
import {
  findAnnouncement,
  insertRead,
  listAnnouncements,
  listYetToRead,
} from '../queries/announcements.js';
import { paged, whole } from '../queries/fragments.js';

export default [
  {
    route: 'GET /announcements',
    access: 'club.use',
    query: pageSchema,
    handle: async ({ db, member, query }) =>
      paged(await listAnnouncements(db, member, query)),
  },
  {
    route: 'GET /announcements/:id',
    access: 'club.use',
    handle: ({ db, member, params, now }) =>
      findAnnouncement(db, member, params.id, now),
  },
  {
    route: 'POST /announcements/:id/read',
    access: 'club.use',
    noHistory: 'Reading changes no record',
    transaction: false,
    async handle({ db, member, params, now }) {
      await insertRead(db, member, params.id, now);
    },
  },
  {
    route: 'GET /announcements/:id/unread',
    access: 'notices.manage',
    handle: async ({ db, params }) => whole(await listYetToRead(db, params.id)),
  },
  {
    route: 'POST /announcements',
    access: 'notices.manage',
    body: announcementSchema,
    status: 201,
    async handle({ db, member, body, now }) {
      const id = await sendAnnouncement(db, member, body, now);
      return findAnnouncement(db, member, id, now);
    },
  },
  {
    route: 'PATCH /announcements/:id',
    access: 'notices.manage',
    body: withWas(correctionSchema),
    async handle({ db, member, params, body, now }) {
      await correctAnnouncement(db, params.id, body, now);
      return findAnnouncement(db, member, params.id, now);
    },
  },
  {
    route: 'DELETE /announcements/:id',
    access: 'notices.manage',
    handle: ({ db, params }) => removeAnnouncement(db, params.id),
  },
];
