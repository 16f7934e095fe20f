import { deviceSchema, preferencesSchema } from '../../common/schemas/me.js';
import { readHome } from '../actions/home.js';
import { savePreferences } from '../queries/me.js';
import { deleteDevice, saveDevice } from '../queries/sessions.js';

export default [
  {
    route: 'GET /home',
    access: 'member',
    handle: ({ db, member, now }) => readHome(db, member, now),
  },
  {
    route: 'PATCH /me',
    access: 'member',
    body: preferencesSchema,
    handle: ({ db, member, body }) => savePreferences(db, member.id, body),
  },
  {
    route: 'PUT /devices',
    access: 'member',
    body: deviceSchema,
    async handle({ db, member, sessionId, body, now }) {
      await saveDevice(db, { ...body, sessionId, memberId: member.id }, now);
      return body;
    },
  },
  {
    route: 'DELETE /devices',
    access: 'member',
    async handle({ db, sessionId }) {
      await deleteDevice(db, sessionId);
    },
  },
];
