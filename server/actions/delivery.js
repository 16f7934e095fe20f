import { isRefusedForGood } from '../channels/mail.js';
import { pushInTime } from '../channels/push.js';
import { finishMessage, postponeMessage } from '../queries/deliveries.js';
import { ensureReplyToken } from '../queries/replyLinks.js';
import { nextTry } from '../rules/retries.js';
import { asMail, asNotification } from '../views/messages.js';

// Each road answers `sent`, `failed` (for now), `refused` (for good), or
// `closed` when it does not lead to this member.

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

async function byMail({ channels, log, publicUrl }, club, outgoing, pushed) {
  const { email, mailPreference } = outgoing.member;
  const wanted = { always: true, auto: !pushed, never: false }[mailPreference];
  if (!email || !wanted) return 'closed';

  try {
    await channels.mail.send(asMail(outgoing, club, publicUrl));
    return 'sent';
  } catch (error) {
    log.warn({ err: error, messageId: outgoing.id }, 'mail not sent');
    return isRefusedForGood(error) ? 'refused' : 'failed';
  }
}

/** A change of address ends a member's tokens, perhaps while this was waiting. */
async function withReplyToken(db, outgoing) {
  const { eventId, member, replyToken, subject } = outgoing;
  if (replyToken || !subject.open) return outgoing;
  return {
    ...outgoing,
    replyToken: await ensureReplyToken(db, { eventId, memberId: member.id }),
  };
}

/** Sends a leased message by the roads that lead to its member, and records how it went. */
export async function deliver(parts, db, message) {
  const { id } = message;
  const outgoing = await withReplyToken(db, message);
  const push = await byPush(parts, db.club, outgoing);
  const pushed = push === 'sent';
  const mail = await byMail(parts, db.club, outgoing, pushed);

  if (mail === 'failed' || (push === 'failed' && mail === 'closed')) {
    const now = parts.clock.now();
    const failingSince = message.failingSince ?? now;
    const dueAt = nextTry(failingSince, now);
    if (dueAt) return postponeMessage(db, { id, dueAt, failingSince, pushed });
  }
  return finishMessage(db, {
    id,
    email: mail === 'closed' ? null : message.member.email,
    failure: { refused: 'refused', failed: 'undelivered' }[mail],
  });
}
