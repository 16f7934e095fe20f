import { Refusal } from '../../common/Refusal.js';
import { responseSchema } from '../../common/schemas/responses.js';
import { findQuestions } from '../queries/answers.js';
import { writeHistory } from '../queries/history.js';
import {
  findResponse,
  lockResponse,
  upsertResponse,
} from '../queries/responses.js';
import { settleAnswers, takesPlace } from '../rules/answers.js';
import { settleEdit } from '../rules/edits.js';
import { replyEntered } from '../rules/history/attendance.js';
import { findHolder } from './personalLinks.js';
import { releasePlaces } from './questions.js';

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

async function saveOverStored(db, { was, answers, ...reply }, now) {
  const stored = (await lockResponse(db, reply)) ?? { answers: [] };
  const { answer = stored.answer } = reply;
  if (!answer) throw new Refusal('notFound');
  // Someone absent has no guests to disagree about.
  const { guests, ...guestless } = stored;
  settleEdit(responseSchema, answer === 'absent' ? guestless : stored, {
    ...reply,
    was,
  });
  if (answer === 'absent' || !(answers || stored.answers.length > 0))
    return saveReply(db, { ...reply, answer }, now);

  const questions = await findQuestions(db, reply);
  const { placesLost, ...settled } = settleAnswers(questions, stored, {
    answers,
    was,
  });
  const saved = await saveReply(db, { ...reply, answer, ...settled }, now);
  if (takesPlace(questions, settled.answers))
    await releasePlaces(db, [{ id: reply.eventId, questions }]);
  return saved.answer === answer ? { ...saved, placesLost } : saved;
}

/**
 * Saves a reply whose answers have room and which, with `was`, undoes nobody else's
 * change. One tap is one statement, unless it brings earlier answers back.
 */
export async function editReply(db, reply, now) {
  const { answer, answers = [], was = {} } = reply;
  if (answer && answers.length === 0 && Object.keys(was).length === 0) {
    const stands = await saveReply(db, reply, now);
    if (answer === 'absent' || stands.answer === answer) return stands;
  }
  return db.transaction(tx => saveOverStored(tx, reply, now));
}

/** A reply made for someone else. Unlike their own, it has no deadline and leaves history. */
export async function enterReply(db, reply, now) {
  const before = await lockResponse(db, reply);
  const after = await editReply(
    db,
    { ...reply, via: 'secretariat', enteredBy: db.actor.member.id },
    now,
  );
  const hasAnswers = [before, after].some(side => side?.answers.length > 0);
  const questions = hasAnswers ? await findQuestions(db, reply) : [];
  await writeHistory(db, replyEntered({ ...reply, questions }, before, after));
  return after;
}

export async function replyByToken(call, { token, ...reply }) {
  const { db, eventId, memberId } = await findHolder(call, 'reply', token);
  return editReply(
    db,
    { ...reply, eventId, memberId, via: 'notification' },
    call.now,
  );
}
