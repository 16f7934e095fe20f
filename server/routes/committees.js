import { listCommittees } from '../queries/committees.js';
import { whole } from '../queries/fragments.js';

export default [
  {
    route: 'GET /committees',
    access: 'member',
    handle: async ({ db }) => whole(await listCommittees(db)),
  },
];
