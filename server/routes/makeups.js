import {
  makeupListSchema,
  makeupSchema,
  previewSchema,
  rejectionSchema,
  settlementSchema,
} from '../../common/schemas/makeups.js';
import { previewCredit } from '../actions/credits.js';
import {
  addMakeup,
  decideMakeup,
  readMakeup,
  readMakeups,
  reopenMakeup,
  settleDouble,
  withdrawMakeup,
} from '../actions/makeups.js';
import { suggestMakeups } from '../actions/makeupSuggestions.js';
import { rehearseAmendment } from '../actions/rates.js';
import { authorize } from '../rights.js';

export default [
  {
    route: 'GET /makeups',
    access: 'club.use',
    query: makeupListSchema,
    handle({ db, member, query: { scope, ...filter }, now }) {
      if (scope === 'club') authorize(member, 'makeups.review');
      const ownerId = scope === 'club' ? null : member.id;
      return readMakeups(db, { ...filter, ownerId }, now);
    },
  },
  {
    route: 'GET /makeups/preview',
    access: 'club.use',
    query: previewSchema,
    handle({ db, member, query: { memberId, ...visit } }) {
      if (memberId) authorize(member, 'makeups.review');
      return previewCredit(db, memberId ?? member.id, visit);
    },
  },
  {
    route: 'GET /makeups/suggestions',
    access: 'makeups.review',
    handle: ({ db, now }) => suggestMakeups(db, now),
  },
  {
    route: 'POST /makeups',
    access: 'club.use',
    body: makeupSchema,
    status: 201,
    handle({ db, member, body, now }) {
      if (body.memberId || body.approve) authorize(member, 'makeups.review');
      if (!body.memberId) authorize(member, 'meetings.attend');
      return addMakeup(db, member, body, now);
    },
  },
  {
    route: 'DELETE /makeups/:id',
    access: 'club.use',
    handle: ({ db, member, params }) => withdrawMakeup(db, member, params.id),
  },
  {
    route: 'POST /makeups/:id/approve',
    access: 'makeups.review',
    handle: ({ db, member, params, now }) =>
      decideMakeup(db, member, params.id, { status: 'approved' }, now),
  },
  {
    route: 'POST /makeups/:id/reject',
    access: 'makeups.review',
    body: rejectionSchema,
    handle: ({ db, member, params, body, now }) =>
      decideMakeup(db, member, params.id, { ...body, status: 'rejected' }, now),
  },
  {
    route: 'POST /makeups/:id/reopen',
    access: 'makeups.review',
    handle: ({ db, params, now }) => reopenMakeup(db, params.id, now),
  },
  {
    route: 'POST /makeups/:id/settle',
    access: 'makeups.review',
    body: settlementSchema,
    async handle({ db, member, params, body, now }) {
      await settleDouble(db, member, params.id, body, now);
      return readMakeup(db, params.id, now);
    },
  },
  {
    route: 'POST /makeups/:id/settle/preview',
    access: 'makeups.review',
    preview: true,
    handle: ({ db: outside, member, params, now }) =>
      rehearseAmendment(outside, async db => ({
        meetings: await settleDouble(db, member, params.id, {}, now),
      })),
  },
];
