import { refreshDemo } from '../demo/index.js';
import { deliverMessages } from './delivery.js';

/** Any number of servers may run these at once. */
export const jobs = [
  { name: 'delivery', everyMs: 500, run: deliverMessages },
  { name: 'demo', everyMs: 60_000, run: refreshDemo },
];
