import { withDoubleCheck } from '../../common/schemas/doubles.js';
import { periodSchema } from '../../common/schemas/period.js';
import { addLeave, removeLeave } from '../actions/leaves.js';
import { whole } from '../queries/fragments.js';
import { listLeaves } from '../queries/leaves.js';
import { findMember } from '../queries/members.js';
import { clubYear } from '../rules/years.js';

export default [
  {
    route: 'GET /members/:id/leaves',
    access: 'members.manage',
    async handle({ db, member, params, now }) {
      await findMember(db, member, params.id, clubYear(db.club, now));
      return whole(await listLeaves(db, params.id));
    },
  },
  {
    route: 'POST /members/:id/leaves',
    access: 'members.manage',
    body: withDoubleCheck(periodSchema),
    status: 201,
    handle: ({ db, params, body }) => addLeave(db, params.id, body),
  },
  {
    route: 'DELETE /members/:id/leaves/:leaveId',
    access: 'members.manage',
    handle: ({ db, params }) => removeLeave(db, params.id, params.leaveId),
  },
];
