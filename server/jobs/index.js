import { refreshDemo } from '../demo/index.js';
import { cleanUp } from './cleanUp.js';
import { deliverMessages, POLL_MS, retryCodes } from './delivery.js';
import { queueDueMessages } from './scheduler.js';

/** Any number of servers may run these at once. */
export const jobs = [
  { name: 'scheduler', everyMs: 500, run: queueDueMessages },
  { name: 'codes', everyMs: POLL_MS, run: retryCodes },
  { name: 'delivery', everyMs: POLL_MS, run: deliverMessages },
  { name: 'clean-up', everyMs: 3_600_000, run: cleanUp },
  { name: 'demo', everyMs: 60_000, run: refreshDemo },
];
