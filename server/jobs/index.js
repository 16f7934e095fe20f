import { MAIL_CONNECTIONS } from '../channels/mail.js';
import { refreshDemo } from '../demo/index.js';
import { cleanUp } from './cleanUp.js';
import { deliverMessages } from './delivery.js';
import { queueDueMessages } from './scheduler.js';

const worker = { name: 'delivery', everyMs: 500, run: deliverMessages };

/** Any number of servers may run these at once. */
export const jobs = [
  { name: 'scheduler', everyMs: 500, run: queueDueMessages },
  // A worker to each connection, so that no leased message waits for one.
  ...Array(MAIL_CONNECTIONS).fill(worker),
  { name: 'clean-up', everyMs: 3_600_000, run: cleanUp },
  { name: 'demo', everyMs: 60_000, run: refreshDemo },
];
