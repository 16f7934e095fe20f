import { setTimeout as sleep } from 'node:timers/promises';
import { deliver } from '../actions/delivery.js';
import { dueMessages } from '../actions/outbox.js';
import { MAIL_CONNECTIONS } from '../channels/mail.js';

export const POLL_MS = 250;

/**
 * Empties the outbox. A message is in hand from its send until its outcome is
 * recorded, so a killed server loses none and repeats only those few.
 */
export async function deliverMessages(parts, signal) {
  const inHand = new Set();
  function start({ db, message }) {
    const sending = deliver(parts, db, message)
      // Its lease runs out, and it is tried again.
      .catch(error =>
        parts.log.error(
          { err: error.cause ?? error, messageId: message.id },
          'delivery failed',
        ),
      )
      .finally(() => inHand.delete(sending));
    inHand.add(sending);
  }

  try {
    while (!signal.aborted) {
      for await (const due of dueMessages(parts)) {
        start(due);
        if (inHand.size === MAIL_CONNECTIONS) await Promise.race(inHand);
        if (signal.aborted) return;
      }
      if (inHand.size === 0) return;
      // A slow recipient must not keep whatever falls due meanwhile waiting.
      await Promise.race([Promise.all(inHand), sleep(POLL_MS)]);
    }
  } finally {
    await Promise.all(inHand);
  }
}
