import { deviceSchema, preferencesSchema } from '../../common/schemas/me.js';
import { periodSchema } from '../../common/schemas/period.js';
import { readHome } from '../actions/home.js';
import { readForOffline } from '../actions/offline.js';
import { savePreferences } from '../queries/me.js';
import { deleteDevice, saveDevice } from '../queries/sessions.js';
import { withRights } from '../rights.js';
import { accountOf } from '../views/account.js';

export default [
  {
    route: 'GET /home',
    access: 'club.use',
    handle: ({ db, member, now }) => readHome(db, member, now),
  },
  {
    route: 'GET /offline',
    access: 'club.use',
    query: periodSchema,
    handle: ({ db, member, query, now }) =>
      readForOffline(db, member, query, now),
  },
  {
    route: 'GET /me',
    access: 'club.use',
    handle: ({ db, member, now }) => accountOf(member, db.club, now),
  },
  {
    route: 'PATCH /me',
    access: 'club.use',
    noHistory: 'A member’s own preferences',
    body: preferencesSchema,
    handle: async ({ db, sessionId, body, now }) =>
      withRights(await savePreferences(db, sessionId, body, now)),
  },
  {
    route: 'PUT /devices',
    access: 'club.use',
    noHistory: 'A member’s own phone',
    body: deviceSchema,
    async handle({ db, member, sessionId, body, now }) {
      await saveDevice(db, { ...body, sessionId, memberId: member.id }, now);
      return body;
    },
  },
  {
    route: 'DELETE /devices',
    access: 'club.use',
    noHistory: 'A member’s own phone',
    async handle({ db, sessionId }) {
      await deleteDevice(db, sessionId);
    },
  },
];
