import { clubCodeSchema, sessionSchema } from '../../common/schemas/signIn.js';
import { lookUpClub } from '../actions/clubs.js';
import { openSession } from '../actions/sessions.js';
import { deleteSession } from '../queries/sessions.js';

export default [
  {
    route: 'GET /clubs/lookup',
    access: 'public',
    query: clubCodeSchema,
    async handle(call) {
      const { code, name, isDemo, officeEmail, officePhone } = await lookUpClub(
        call,
        call.query.code,
      );
      return {
        code,
        name,
        isDemo,
        ...(officeEmail && { officeEmail }),
        ...(officePhone && { officePhone }),
      };
    },
  },
  {
    route: 'POST /auth/session',
    access: 'public',
    noHistory: 'Signing in changes no record',
    body: sessionSchema,
    handle: call => openSession(call, call.body),
  },
  {
    route: 'POST /auth/signout',
    access: 'club.use',
    noHistory: 'Signing out changes no record',
    async handle({ db, sessionId }) {
      await deleteSession(db, sessionId);
    },
  },
];
