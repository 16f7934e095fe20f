import { withWas } from '../../common/edits.js';
import { committeeSchema } from '../../common/schemas/committees.js';
import { yearSchema } from '../../common/schemas/year.js';
import {
  addCommittee,
  changeCommittee,
  removeCommittee,
} from '../actions/committees.js';
import { findCommittee, listCommittees } from '../queries/committees.js';
import { whole } from '../queries/fragments.js';
import { clubYear } from '../rules/years.js';

export default [
  {
    route: 'GET /committees',
    access: 'club.use',
    query: yearSchema,
    handle: async ({ db, query, now }) =>
      whole(await listCommittees(db, clubYear(db.club, now, query.year))),
  },
  {
    route: 'GET /committees/:id',
    access: 'club.use',
    query: yearSchema,
    handle: ({ db, params, query, now }) =>
      findCommittee(db, params.id, clubYear(db.club, now, query.year)),
  },
  {
    route: 'POST /committees',
    access: 'committees.manage',
    body: committeeSchema,
    status: 201,
    async handle({ db, body, now }) {
      const year = clubYear(db.club, now, body.year);
      const { id } = await addCommittee(db, body, year);
      return findCommittee(db, id, year);
    },
  },
  {
    route: 'PATCH /committees/:id',
    access: 'committees.manage',
    body: withWas(committeeSchema.partial()),
    async handle({ db, params, body, now }) {
      const year = clubYear(db.club, now, body.year);
      await changeCommittee(db, params.id, body, year);
      return findCommittee(db, params.id, year);
    },
  },
  {
    route: 'DELETE /committees/:id',
    access: 'committees.manage',
    handle: ({ db, params }) => removeCommittee(db, params.id),
  },
];
