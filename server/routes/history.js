import { historyPageSchema } from '../../common/schemas/history.js';
import { paged } from '../queries/fragments.js';
import { listHistory } from '../queries/historyPages.js';

export default [
  {
    route: 'GET /history',
    access: 'history.read',
    query: historyPageSchema,
    handle: async ({ db, query }) => paged(await listHistory(db, query)),
  },
];
