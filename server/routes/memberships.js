import { withWas } from '../../common/edits.js';
import { correctionSchema } from '../../common/schemas/membership.js';
import { correctPeriods, markNeverMember } from '../actions/memberships.js';
import { rehearseAmendment } from '../actions/rates.js';
import { findMember } from '../queries/members.js';
import { clubYear } from '../rules/years.js';

const correcting = ({ db, params, body, now }) =>
  correctPeriods(db, params.id, body, now);

const marking = ({ db, params, now }) => markNeverMember(db, params.id, now);

const doing = action => async call => {
  const { db, member, params, now } = call;
  await action(call);
  return findMember(db, member, params.id, clubYear(db.club, now));
};

const previewing = action => call =>
  rehearseAmendment(call.db, async db => ({
    meetings: await action({ ...call, db }),
  }));

export default [
  {
    route: 'PATCH /members/:id/periods',
    access: 'members.manage',
    body: withWas(correctionSchema),
    handle: doing(correcting),
  },
  {
    route: 'POST /members/:id/periods/preview',
    access: 'members.manage',
    body: withWas(correctionSchema),
    preview: true,
    handle: previewing(correcting),
  },
  {
    route: 'POST /members/:id/never-member',
    access: 'members.manage',
    handle: doing(marking),
  },
  {
    route: 'POST /members/:id/never-member/preview',
    access: 'members.manage',
    preview: true,
    handle: previewing(marking),
  },
];
