import { withWas } from '../../common/edits.js';
import {
  announcementSchema,
  correctionSchema,
  withdrawalSchema,
} from '../../common/schemas/announcements.js';
import { audienceSchema } from '../../common/schemas/audience.js';
import { pageSchema } from '../../common/schemas/page.js';
import {
  correctAnnouncement,
  readReach,
  removeAnnouncement,
  sendAnnouncement,
} from '../actions/announcements.js';
import {
  findAnnouncement,
  insertRead,
  listAnnouncements,
  listYetToRead,
} from '../queries/announcements.js';
import { whole } from '../queries/fragments.js';
import { theAudience, theNotice } from './subjects.js';

export default [
  {
    route: 'GET /announcements',
    access: 'club.use',
    query: pageSchema,
    handle: ({ db, member, query, now }) =>
      listAnnouncements(db, member, query, now),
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
    on: theNotice,
    handle: async ({ db, member, params, now }) =>
      whole(await listYetToRead(db, member, params.id, now)),
  },
  {
    route: 'GET /announcement-audience',
    access: 'notices.manage',
    on: call => theAudience(call, call.query),
    query: audienceSchema,
    handle: ({ db, query, now }) => readReach(db, query, now),
  },
  {
    route: 'POST /announcements',
    access: 'notices.manage',
    on: theAudience,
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
    on: theNotice,
    body: withWas(correctionSchema),
    async handle({ db, member, params, body, now }) {
      await correctAnnouncement(db, member, params.id, body, now);
      return findAnnouncement(db, member, params.id, now);
    },
  },
  {
    route: 'DELETE /announcements/:id',
    access: 'notices.manage',
    on: theNotice,
    query: withdrawalSchema,
    handle: ({ db, member, params, query }) =>
      removeAnnouncement(db, member, params.id, query),
  },
];
