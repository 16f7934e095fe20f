import { setImmediate as nextTick } from 'node:timers/promises';
import { addMinutes } from 'date-fns/addMinutes';
import { findReplyTo } from '../queries/office.js';
import { faultOf } from '../rules/mailFaults.js';
import { nextCodeTry } from '../rules/retries.js';
import { senderOf } from '../views/messages.js';
import { codeMail } from '../views/signIn.js';
import { holdMail, resumeMail } from './mailFaults.js';
import { allowForLostCodes } from './rateLimits.js';

// The faults that are not of one address.
const OUTAGES = ['account', 'unclear'];

/**
 * Mails sign-in codes ahead of the outbox, and retries each while it lives. They
 * wait in this server's memory, because the database must never hold one.
 */
export function createCodeMailer({ database, mail, clock, log }) {
  const inHand = new Set();
  let waiting = [];
  let pausedUntil = 0;
  const logFailure = error => log.error({ err: error }, 'delivery failed');

  /** Returns the fault, if there was one. */
  async function post({ facts }) {
    try {
      const replyTo = await findReplyTo(database.forClub(facts.club));
      await mail.send({
        ...codeMail(facts),
        ...senderOf({ ...facts.club, replyTo }),
      });
      return null;
    } catch (error) {
      log.error({ err: error }, 'sign-in code not sent');
      return faultOf(error);
    }
  }

  async function attempt(code) {
    // The page is answered first, or its delay would give away a known address.
    await nextTick();
    const begunAt = clock.now();
    const fault = await post(code);
    if (!fault) {
      pausedUntil = 0;
      await resumeMail(database, begunAt);
      return;
    }

    const now = clock.now();
    const dueAt = nextCodeTry(code.askedAt, now);
    if (fault.kind !== 'recipient') waiting.push({ ...code, dueAt, fault });
    if (fault.kind === 'account') {
      pausedUntil = dueAt;
      await holdMail(database, now);
    }
  }

  function start(code) {
    const sending = attempt(code)
      .catch(logFailure)
      .finally(() => inHand.delete(sending));
    inHand.add(sending);
    return sending;
  }

  async function giveUp(codes) {
    waiting = waiting.filter(code => !codes.includes(code));
    if (codes.some(({ fault }) => OUTAGES.includes(fault.kind)))
      await allowForLostCodes(database, clock.now()).catch(logFailure);
  }

  async function takeDue(now) {
    await giveUp(
      waiting.filter(
        ({ askedAt, facts }) => now >= addMinutes(askedAt, facts.minutes),
      ),
    );
    const index = waiting.findIndex(({ dueAt }) => dueAt <= now);
    return index >= 0 && now >= pausedUntil && waiting.splice(index, 1)[0];
  }

  return {
    /** Takes `{club, member, code, minutes}`, and does nothing before it returns. */
    send(facts) {
      start({ facts, askedAt: clock.now() });
    },

    /** One at a time, so that a refused login is not tried once for each code. */
    async retry(signal) {
      await Promise.all(inHand);
      while (!signal.aborted) {
        const code = await takeDue(clock.now());
        if (!code) return;
        await start(code);
      }
    },

    async close() {
      await Promise.all(inHand);
      await giveUp(waiting);
    },
  };
}
