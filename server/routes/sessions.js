import {
  clubCodeSchema,
  restoreSchema,
  sessionSchema,
} from '../../common/schemas/signIn.js';
import { lookUpClub } from '../actions/clubs.js';
import { describeSession, openSession } from '../actions/sessions.js';
import { endSession } from '../queries/sessions.js';
import { joinToken } from '../rules/tokenHalves.js';
import { dropSession, keepSession, sealedCookie } from './sessionCookies.js';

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
    route: 'PUT /auth/cookie',
    access: 'club.use',
    noHistory: 'Only the browser keeps anything',
    transaction: false,
    handle: keepSession,
  },
  {
    route: 'POST /auth/restore',
    access: 'public',
    noHistory: 'Signing in changes no record',
    body: restoreSchema,
    handle(call) {
      const { clubCode, key } = call.body;
      const sealed = call.cookies[sealedCookie(clubCode)];
      return describeSession(call, joinToken({ key, sealed }));
    },
  },
  {
    route: 'POST /auth/signout',
    access: 'club.use',
    noHistory: 'Signing out changes no record',
    async handle(call) {
      await endSession(call.db, call.sessionId, call.now);
      return dropSession(call);
    },
  },
];
