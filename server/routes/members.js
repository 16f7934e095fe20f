import { withWas } from '../../common/edits.js';
import { withDoubleCheck } from '../../common/schemas/doubles.js';
import { memberSchema } from '../../common/schemas/members.js';
import { yearSchema } from '../../common/schemas/year.js';
import { addMember, changeMember } from '../actions/members.js';
import { readNamesakes } from '../actions/namesakes.js';
import { whole } from '../queries/fragments.js';
import { findMember, listMembers } from '../queries/members.js';
import { seesExemptInRoster } from '../rights.js';
import { clubYear } from '../rules/years.js';

const shownTo = reader => person =>
  person.id === reader.id || seesExemptInRoster(reader)
    ? person
    : { ...person, exemptFromAttendance: null };

export default [
  {
    route: 'GET /members',
    access: 'club.use',
    query: yearSchema,
    async handle({ db, member, query, now }) {
      const year = clubYear(db.club, now, query.year);
      return whole((await listMembers(db, member, year)).map(shownTo(member)));
    },
  },
  {
    route: 'GET /members/:id',
    access: 'club.use',
    query: yearSchema,
    async handle({ db, member, params, query, now }) {
      const year = clubYear(db.club, now, query.year);
      return shownTo(member)(await findMember(db, member, params.id, year));
    },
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
