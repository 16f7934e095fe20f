import {
  makeupListSchema,
  makeupSchema,
  previewSchema,
  rejectionSchema,
} from '../../common/schemas/makeups.js';
import { previewCredit } from '../actions/credits.js';
import {
  addMakeup,
  decideMakeup,
  readMakeups,
  reopenMakeup,
  withdrawMakeup,
} from '../actions/makeups.js';
import { requireSecretariat } from '../rules/members.js';

export default [
  {
    route: 'GET /makeups',
    access: 'member',
    query: makeupListSchema,
    handle({ db, member, query: { scope, ...filter }, now }) {
      if (scope === 'club') requireSecretariat(member);
      const ownerId = scope === 'club' ? null : member.id;
      return readMakeups(db, { ...filter, ownerId }, now);
    },
  },
  {
    route: 'GET /makeups/preview',
    access: 'member',
    query: previewSchema,
    handle({ db, member, query: { date, memberId } }) {
      if (memberId) requireSecretariat(member);
      return previewCredit(db, memberId ?? member.id, date);
    },
  },
  {
    route: 'POST /makeups',
    access: 'member',
    body: makeupSchema,
    status: 201,
    handle({ db, member, body, now }) {
      if (body.memberId || body.approve) requireSecretariat(member);
      return addMakeup(db, member, body, now);
    },
  },
  {
    route: 'DELETE /makeups/:id',
    access: 'member',
    handle: ({ db, member, params }) => withdrawMakeup(db, member, params.id),
  },
  {
    route: 'POST /makeups/:id/approve',
    access: 'secretariat',
    handle: ({ db, member, params, now }) =>
      decideMakeup(db, member, params.id, { status: 'approved' }, now),
  },
  {
    route: 'POST /makeups/:id/reject',
    access: 'secretariat',
    body: rejectionSchema,
    handle: ({ db, member, params, body, now }) =>
      decideMakeup(db, member, params.id, { ...body, status: 'rejected' }, now),
  },
  {
    route: 'POST /makeups/:id/reopen',
    access: 'secretariat',
    handle: ({ db, params, now }) => reopenMakeup(db, params.id, now),
  },
];
