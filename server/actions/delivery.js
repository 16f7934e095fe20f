import { pushInTime } from '../channels/push.js';
import { finishMessage, holdMessage } from '../queries/deliveries.js';
import { faultOf } from '../rules/mailFaults.js';
import { asMail, asNotification } from '../views/messages.js';
import { resumeMail, retryAlone, settleFault } from './mailFaults.js';

/** Answers `sent`, `failed`, or `closed` when no push leads to this member. */
async function byPush({ channels, log }, club, outgoing) {
  const { pushTokens } = outgoing.member;
  if (outgoing.pushed) return 'sent';
  if (!channels.push || pushTokens.length === 0) return 'closed';

  const message = asNotification(outgoing, club);
  const results = await Promise.allSettled(
    pushTokens.map(pushToken =>
      pushInTime(channels.push, { pushToken, message }),
    ),
  );
  if (results.some(({ status }) => status === 'fulfilled')) return 'sent';
  log.warn({ messageId: message.id }, 'push not sent');
  return 'failed';
}

const wantsMail = ({ member: { email, mailPreference }, pushed }) =>
  email && { always: true, auto: !pushed, never: false }[mailPreference];

async function byMail(parts, { db, wary }, outgoing) {
  const { channels, clock, database, log, publicUrl } = parts;
  const { id, member, pushed } = outgoing;
  const begunAt = clock.now();
  try {
    await channels.mail.send(asMail(outgoing, db.club, publicUrl));
  } catch (error) {
    const fault = faultOf(error);
    log.warn({ err: error, fault: fault.kind, messageId: id }, 'mail not sent');
    await settleFault(
      db,
      { ...outgoing, email: member.email },
      fault,
      clock.now(),
    );
    return fault;
  }
  await finishMessage(db, { id, pushed, mailed: true });
  if (wary) await resumeMail(database, begunAt, outgoing);
  return null;
}

/**
 * Sends a leased message by the roads that lead to its member, and records how it
 * went. Returns its mail's fault, if there was one.
 */
export async function deliver(parts, due) {
  const { db, message, paused } = due;
  const push = await byPush(parts, db.club, message);
  const outgoing = { ...message, pushed: push === 'sent' };

  if (wantsMail(outgoing)) {
    if (!paused) return byMail(parts, due, outgoing);
    await holdMessage(db, outgoing);
  } else if (push === 'failed') {
    await retryAlone(db, outgoing, parts.clock.now());
  } else {
    await finishMessage(db, outgoing);
  }
  return null;
}
