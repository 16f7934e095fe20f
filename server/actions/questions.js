import { answerLines, fits } from '../../common/questions.js';
import { Refusal } from '../../common/Refusal.js';
import { subjectOf } from '../../common/schemas/questions.js';
import { lockAnswered, updateAnswers } from '../queries/answers.js';
import { tellCleared } from '../queries/messages.js';
import { crowdedOut } from '../rules/answers.js';
import {
  askAlike,
  effectsOn,
  labelsById,
  summed,
  withIds,
} from '../rules/questions.js';

function requireDecided(edits, replies, { labels, decisions }) {
  const effects = edits.flatMap(({ before, after }) =>
    effectsOn(
      replies
        .filter(({ eventId, counts }) => counts && eventId === before.id)
        .flatMap(({ answers }) => answers),
      after.questions,
      { stored: before.questions, labels },
    ),
  );
  const decided = decisions.map(subjectOf);
  if (effects.some(effect => !decided.includes(subjectOf(effect))))
    throw new Refusal('answersAffected', { effects: summed(effects) });
}

/** Those of an event's replies that lose answers, with what they have `lost` in words. */
const clearedBy = ({ before, after }, replies) =>
  replies
    .filter(({ eventId }) => eventId === before.id)
    .map(({ answers, ...reply }) => ({
      ...reply,
      answers: answers.filter(answer => fits(after.questions, answer)),
      lost: answerLines(
        before.questions,
        answers.filter(answer => !fits(after.questions, answer)),
      ),
    }))
    .filter(({ lost }) => lost.length > 0);

/**
 * Gives the questions of locked events their ids, and clears each answer that would
 * mean something else. With `decisions`, it refuses any effect that they leave out.
 * Returns the `edits` to save, the replies that were `cleared`, and `history` that keeps what they lost.
 */
export async function reviseQuestions(db, drafts, decisions) {
  const intent = { labels: labelsById(drafts[0].before.questions), decisions };
  const edits = drafts.map(({ before, after }) => {
    const stored = before.questions;
    const questions = withIds(after.questions, { stored, ...intent });
    return { before, after: { ...after, questions } };
  });
  const changed = drafts.filter(
    ({ before, after }) => !askAlike(before, after),
  );
  if (changed.length === 0) return { edits, cleared: [], history: [] };

  const replies = await lockAnswered(
    db,
    changed.map(({ before }) => before.id),
  );
  if (decisions) requireDecided(changed, replies, intent);
  const cleared = edits.flatMap(edit => clearedBy(edit, replies));
  await updateAnswers(db, cleared);
  return {
    edits,
    cleared,
    history: cleared.map(({ eventId, memberId, lost }) => ({
      action: 'reply.clear',
      eventId,
      memberId,
      before: { answers: lost },
    })),
  };
}

/** Call it under these events' locks, once their places have grown fewer. */
export async function releasePlaces(db, events) {
  const replies = await lockAnswered(
    db,
    events.map(({ id }) => id),
  );
  const losing = events.flatMap(({ id, questions }) =>
    crowdedOut(
      questions,
      replies.filter(({ eventId }) => eventId === id),
    ),
  );
  if (losing.length > 0) await updateAnswers(db, losing);
}

/** What follows for the answers to edited `events`, once those are saved with their audiences. */
export async function followQuestions(db, events, cleared, now) {
  await releasePlaces(db, events);
  const attending = cleared.filter(({ answer }) => answer === 'attend');
  if (attending.length > 0) await tellCleared(db, attending, now);
}
