import { withWas } from '../../common/edits.js';
import { memberSchema } from '../../common/schemas/members.js';
import { addMember, changeMember } from '../actions/members.js';
import { whole } from '../queries/fragments.js';
import { findMember, listMembers } from '../queries/members.js';

export default [
  {
    route: 'GET /members',
    access: 'member',
    handle: async ({ db, member }) => whole(await listMembers(db, member)),
  },
  {
    route: 'GET /members/:id',
    access: 'member',
    handle: ({ db, member, params }) => findMember(db, member, params.id),
  },
  {
    route: 'POST /members',
    access: 'secretariat',
    body: memberSchema,
    status: 201,
    async handle({ db, member, body, now }) {
      const { id } = await addMember(db, body, now);
      return findMember(db, member, id);
    },
  },
  {
    route: 'PATCH /members/:id',
    access: 'secretariat',
    body: withWas(memberSchema.partial()),
    async handle({ db, member, params, body }) {
      await changeMember(db, params.id, body);
      return findMember(db, member, params.id);
    },
  },
];
