import { Refusal } from '../../common/Refusal.js';
import { findResponse, upsertResponse } from '../queries/responses.js';
import { findReplyToken } from '../queries/unscoped/replyTokens.js';
import { refuseUnknownToken } from './rateLimits.js';

/** Saves a reply, however it came, and returns the answer that now stands. */
export async function saveReply(db, { tappedMsAgo = 0, ...reply }, now) {
  const { status, open, response } = await upsertResponse(
    db,
    {
      ...reply,
      guests: reply.answer === 'absent' ? 0 : reply.guests,
      answeredAt: new Date(now - tappedMsAgo),
    },
    now,
  );
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (!open) throw new Refusal('deadlinePassed');
  return response ?? findResponse(db, reply);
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
