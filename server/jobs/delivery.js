import { setTimeout as sleep } from 'node:timers/promises';
import { deliver } from '../actions/delivery.js';
import { dueMessages } from '../actions/outbox.js';

export const POLL_MS = 250;

// How long the rest wait for a mail that goes by itself.
const ALONE_MS = 5000;

const atMost = (ms, work) =>
  Promise.race([work, sleep(ms, null, { ref: false })]);

/**
 * Empties the outbox. A message is in hand from its send until its outcome is
 * recorded, so a killed server loses none and repeats only those few. No more are
 * in hand than there are connections, so a sign-in code gets the next free one.
 */
export async function deliverMessages(parts, signal) {
  const { connections, pace } = parts.channels.mail;
  const inHand = new Set();
  let ended = 0;
  let faults = 0;

  function start(due) {
    const sending = deliver(parts, due)
      .then(fault => {
        if (fault) faults += 1;
      })
      // Its lease runs out, and it is tried again.
      .catch(error =>
        parts.log.error(
          { err: error.cause ?? error, messageId: due.message.id },
          'delivery failed',
        ),
      )
      .finally(() => {
        inHand.delete(sending);
        ended += 1;
      });
    inHand.add(sending);
    return sending;
  }

  /** Returns early at a fault, which may have changed how the rest should go. */
  async function startDue() {
    const faultsBefore = faults;
    for await (const due of dueMessages(parts)) {
      const sending = start(due);
      const aloneMs = due.wary ? ALONE_MS : pace.gapMs;
      if (aloneMs > 0) await atMost(aloneMs, sending);
      if (inHand.size === connections) await Promise.race(inHand);
      await pace.untilFree(signal);
      if (signal.aborted || faults > faultsBefore) return;
    }
  }

  try {
    while (!signal.aborted) {
      const endedBefore = ended;
      await startDue();
      // An outcome recorded during that look may have made something else due.
      if (inHand.size === 0 && ended === endedBefore) return;
      // A slow recipient must not keep whatever falls due meanwhile waiting.
      await atMost(POLL_MS, Promise.all(inHand));
    }
  } finally {
    await Promise.all(inHand);
  }
}

export const retryCodes = ({ channels }, signal) =>
  channels.codeMail.retry(signal);
