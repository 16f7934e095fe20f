import { keyedWriteSchema } from '../../common/schemas/outcomes.js';
import { settleKey } from '../actions/idempotency.js';

export default [
  {
    route: 'POST /outcomes',
    access: 'club.use',
    body: keyedWriteSchema,
    handle: call => settleKey(call, call.body),
  },
];
