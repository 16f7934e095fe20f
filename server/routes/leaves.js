import { periodSchema } from '../../common/schemas/period.js';
import { whole } from '../queries/fragments.js';
import { deleteLeave, insertLeave, listLeaves } from '../queries/leaves.js';
import { findMember } from '../queries/members.js';

export default [
  {
    route: 'GET /members/:id/leaves',
    access: 'secretariat',
    async handle({ db, member, params }) {
      await findMember(db, member, params.id);
      return whole(await listLeaves(db, params.id));
    },
  },
  {
    route: 'POST /members/:id/leaves',
    access: 'secretariat',
    body: periodSchema,
    status: 201,
    handle: ({ db, params, body }) => insertLeave(db, params.id, body),
  },
  {
    route: 'DELETE /members/:id/leaves/:leaveId',
    access: 'secretariat',
    async handle({ db, params }) {
      await deleteLeave(db, params.id, params.leaveId);
    },
  },
];
