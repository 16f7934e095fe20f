import { Refusal } from '../../common/Refusal.js';
import { responseSchema } from '../../common/schemas/responses.js';
import { writeHistory } from '../queries/history.js';
import {
  findResponse,
  lockResponse,
  upsertResponse,
} from '../queries/responses.js';
import { findReplyToken } from '../queries/unscoped/replyTokens.js';
import { settleEdit } from '../rules/edits.js';
import { replyEntered } from '../rules/history/attendance.js';
import { refuseUnknownToken } from './rateLimits.js';

/**
 * Saves a reply, however it came, and returns the answer that now stands, with
 * `guestsCleared` if it took any off.
 */
export async function saveReply(db, { tappedMsAgo = 0, ...reply }, now) {
  const { status, open, response, earlierGuests } = await upsertResponse(
    db,
    {
      ...reply,
      guests: reply.answer === 'absent' ? 0 : reply.guests,
      answeredAt: new Date(now - tappedMsAgo),
    },
    now,
  );
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (!open)
    throw new Refusal(reply.enteredBy ? 'meetingClosed' : 'deadlinePassed');
  if (!response) return findResponse(db, reply);
  const guestsCleared =
    reply.answer === 'absent' && (reply.guests ?? earlierGuests);
  return guestsCleared ? { ...response, guestsCleared } : response;
}

/** With `was`, saves a reply only if it undoes nobody else's change. */
export function editReply(db, { was, ...reply }, now) {
  const needsStored = !reply.answer || Object.keys(was ?? {}).length > 0;
  if (!needsStored) return saveReply(db, reply, now);

  return db.transaction(async tx => {
    const stored = (await lockResponse(tx, reply)) ?? {};
    const { answer = stored.answer } = reply;
    if (!answer) throw new Refusal('notFound');
    // Someone absent has no guests to disagree about.
    const { guests, ...guestless } = stored;
    settleEdit(responseSchema, answer === 'absent' ? guestless : stored, {
      ...reply,
      was,
    });
    return saveReply(tx, { ...reply, answer }, now);
  });
}

/** A reply made for someone else. Unlike their own, it has no deadline and leaves history. */
export async function enterReply(db, reply, now) {
  const before = await lockResponse(db, reply);
  const after = await editReply(
    db,
    { ...reply, via: 'secretariat', enteredBy: db.actor.member.id },
    now,
  );
  await writeHistory(db, replyEntered(reply, before, after));
  return after;
}

/** Whose reply token this is: `{db, eventId, memberId}`. */
export async function openReplyToken(call, token) {
  const found = await findReplyToken(call.database, token);
  if (!found) return refuseUnknownToken(call);
  const { club, eventId, memberId } = found;
  return { db: call.database.forClub(club), eventId, memberId };
}

export async function replyByToken(call, { token, ...reply }) {
  const { db, eventId, memberId } = await openReplyToken(call, token);
  return saveReply(
    db,
    { ...reply, eventId, memberId, via: 'notification' },
    call.now,
  );
}
