import { keyedWriteSchema, workSchema } from '../../common/schemas/outcomes.js';
import { settleKey } from '../actions/idempotency.js';
import { readProgress } from '../actions/progress.js';

export default [
  {
    route: 'POST /outcomes',
    access: 'club.use',
    noHistory: 'It only asks after another write',
    body: keyedWriteSchema,
    handle: call => settleKey(call, call.body),
  },
  {
    route: 'GET /progress',
    access: 'club.use',
    query: workSchema,
    handle: ({ member, query }) => readProgress(member, query.workId),
  },
];
