import { keyedWriteSchema } from '../../common/schemas/outcomes.js';
import { settleKey } from '../actions/idempotency.js';

export default [
  {
    route: 'POST /outcomes',
    access: 'club.use',
    noHistory: 'It only asks after another write',
    body: keyedWriteSchema,
    handle: call => settleKey(call, call.body),
  },
];
