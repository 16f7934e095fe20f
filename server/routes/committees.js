import { withWas } from '../../common/edits.js';
import { committeeSchema } from '../../common/schemas/committees.js';
import {
  addCommittee,
  changeCommittee,
  removeCommittee,
} from '../actions/committees.js';
import { findCommittee, listCommittees } from '../queries/committees.js';
import { whole } from '../queries/fragments.js';

export default [
  {
    route: 'GET /committees',
    access: 'member',
    handle: async ({ db }) => whole(await listCommittees(db)),
  },
  {
    route: 'GET /committees/:id',
    access: 'member',
    handle: ({ db, params }) => findCommittee(db, params.id),
  },
  {
    route: 'POST /committees',
    access: 'secretariat',
    body: committeeSchema,
    status: 201,
    async handle({ db, body }) {
      const { id } = await addCommittee(db, body);
      return findCommittee(db, id);
    },
  },
  {
    route: 'PATCH /committees/:id',
    access: 'secretariat',
    body: withWas(committeeSchema.partial()),
    async handle({ db, params, body }) {
      await changeCommittee(db, params.id, body);
      return findCommittee(db, params.id);
    },
  },
  {
    route: 'DELETE /committees/:id',
    access: 'secretariat',
    handle: ({ db, params }) => removeCommittee(db, params.id),
  },
];
