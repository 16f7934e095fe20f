import { addMilliseconds } from 'date-fns/addMilliseconds';
import { deliver } from '../actions/delivery.js';
import { MAIL_TIMEOUT_MS } from '../channels/mail.js';
import { PUSH_TIMEOUT_MS } from '../channels/push.js';
import { leaseMessage } from '../queries/unscoped/outbox.js';

// Longer than any send may take, so only a dead worker's lease runs out.
const LEASE_MS = PUSH_TIMEOUT_MS + MAIL_TIMEOUT_MS + 5000;

/**
 * One worker on the outbox. It holds a single message at a time: killed, it
 * loses none and repeats at most that one; slowed, it holds up no other.
 */
export async function deliverMessages(parts, signal) {
  let lastClubId = null;
  while (!signal.aborted) {
    const now = parts.clock.now();
    const until = addMilliseconds(now, LEASE_MS);
    const lease = await leaseMessage(
      parts.database,
      { lastClubId, until },
      now,
    );
    if (!lease) return;
    await deliver(parts, lease, now);
    lastClubId = lease.club.id;
  }
}
