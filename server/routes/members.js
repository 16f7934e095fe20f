import { withWas } from '../../common/edits.js';
import { withDoubleCheck } from '../../common/schemas/doubles.js';
import { memberSchema } from '../../common/schemas/members.js';
import { yearSchema } from '../../common/schemas/year.js';
import { addMember, changeMember } from '../actions/members.js';
import { readNamesakes } from '../actions/namesakes.js';
import { whole } from '../queries/fragments.js';
import { findMember, listMembers } from '../queries/members.js';
import { clubYear } from '../rules/years.js';

export default [
  {
    route: 'GET /members',
    access: 'club.use',
    query: yearSchema,
    handle: async ({ db, member, query, now }) =>
      whole(await listMembers(db, member, clubYear(db.club, now, query.year))),
  },
  {
    route: 'GET /members/:id',
    access: 'club.use',
    query: yearSchema,
    handle: ({ db, member, params, query, now }) =>
      findMember(db, member, params.id, clubYear(db.club, now, query.year)),
  },
  {
    route: 'GET /namesakes',
    access: 'club.use',
    handle: async ({ db, member, now }) =>
      whole(await readNamesakes(db, member, now)),
  },
  {
    route: 'POST /members',
    access: 'members.manage',
    body: withDoubleCheck(memberSchema),
    status: 201,
    async handle({ db, member, body, now }) {
      const { id } = await addMember(db, body, now);
      return findMember(db, member, id, clubYear(db.club, now));
    },
  },
  {
    route: 'PATCH /members/:id',
    access: 'members.manage',
    body: withWas(memberSchema.partial()),
    async handle({ db, member, params, body, now }) {
      await changeMember(db, params.id, body, now);
      return findMember(db, member, params.id, clubYear(db.club, now));
    },
  },
];
