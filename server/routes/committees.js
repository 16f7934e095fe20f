import { withWas } from '../../common/edits.js';
import {
  committeeListSchema,
  committeeSchema,
  retirementSchema,
} from '../../common/schemas/committees.js';
import { withDoubleCheck } from '../../common/schemas/doubles.js';
import { yearSchema } from '../../common/schemas/year.js';
import {
  addCommittee,
  changeCommittee,
  removeCommittee,
} from '../actions/committees.js';
import { restoreCommittee, retireCommittee } from '../actions/retirement.js';
import { findCommittee, listCommittees } from '../queries/committees.js';
import { whole } from '../queries/fragments.js';
import { clubYear } from '../rules/years.js';

export default [
  {
    route: 'GET /committees',
    access: 'club.use',
    query: committeeListSchema,
    async handle({ db, query: { year, status }, now }) {
      const all = await listCommittees(db, clubYear(db.club, now, year));
      return whole(
        all.filter(({ retired }) => retired === (status === 'retired')),
      );
    },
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
    body: withDoubleCheck(committeeSchema),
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
    body: withDoubleCheck(withWas(committeeSchema.partial())),
    async handle({ db, params, body, now }) {
      const year = clubYear(db.club, now, body.year);
      await changeCommittee(db, params.id, body, year);
      return findCommittee(db, params.id, year);
    },
  },
  {
    route: 'POST /committees/:id/retire',
    access: 'committees.manage',
    body: retirementSchema,
    handle: ({ db, params, body, now }) =>
      retireCommittee(db, params.id, body, now),
  },
  {
    route: 'POST /committees/:id/retire/preview',
    access: 'committees.manage',
    body: retirementSchema,
    preview: true,
    handle: ({ db: outside, params, body, now }) =>
      outside.rehearse(db => retireCommittee(db, params.id, body, now)),
  },
  {
    route: 'POST /committees/:id/restore',
    access: 'committees.manage',
    async handle({ db, params, now }) {
      const year = clubYear(db.club, now);
      await restoreCommittee(db, params.id, year);
      return findCommittee(db, params.id, year);
    },
  },
  {
    route: 'DELETE /committees/:id',
    access: 'committees.manage',
    handle: ({ db, params }) => removeCommittee(db, params.id),
  },
];
