import { answerTo, fits, isFullFor } from '../../common/questions.js';
import { Refusal } from '../../common/Refusal.js';
import { responseSchema } from '../../common/schemas/responses.js';
import { settleEdit } from './edits.js';

/** A form, which says what it saw, is behind the times. Any other sender is mistaken. */
function requireFitting(questions, { answers, was }) {
  const at = answers.findIndex(answer => !fits(questions, answer));
  if (at < 0) return;
  throw was
    ? new Refusal('questionsChanged')
    : Refusal.ofFields({ [`answers[${at}]`]: { code: 'questions.unknown' } });
}

const asStored = (questions, answers) =>
  questions
    .flatMap(question => answerTo(question, answers) ?? [])
    .map(({ questionId, choiceId, number }) =>
      choiceId ? { questionId, choiceId } : { questionId, number },
    );

/**
 * The `answers` of an attender's reply after an `edit`. A full choice that it asks
 * for is refused. One that filled up while they were absent is among `placesLost`.
 */
export function settleAnswers(questions, stored, edit) {
  const { answers: earlier } = stored;
  const fullAmong = answers =>
    questions
      .flatMap(({ choices }) => choices)
      .filter(choice => isFullFor(stored, choice))
      .filter(({ id }) => answers.some(({ choiceId }) => choiceId === id));
  const standing = answers =>
    answers.filter(
      answer => fits(questions, answer) && fullAmong([answer]).length === 0,
    );

  if (!edit.answers) {
    const placesLost = fullAmong(earlier).map(({ label }) => label);
    return {
      answers: standing(earlier),
      ...(placesLost.length > 0 && { placesLost }),
    };
  }

  requireFitting(questions, edit);
  const [full] = fullAmong(edit.answers);
  if (full)
    throw new Refusal('choiceFull', { choice: full.label, choiceId: full.id });

  const seen = edit.was?.answers;
  const { answers } = settleEdit(
    responseSchema,
    { answers: standing(earlier) },
    {
      answers: edit.answers,
      was: Array.isArray(seen) ? { answers: standing(seen) } : {},
    },
  );
  return { answers: asStored(questions, answers) };
}

const limitsOf = questions =>
  new Map(
    questions
      .flatMap(({ choices }) => choices)
      .filter(({ limit }) => limit)
      .map(({ id, limit }) => [id, limit]),
  );

export const takesPlace = (questions, answers) =>
  answers.some(({ choiceId }) => limitsOf(questions).has(choiceId));

/**
 * An attender who has left the audience keeps a place only while nobody needs it, so that
 * their return breaks no limit. These are the replies that lose one, as they then stand.
 */
export function crowdedOut(questions, replies) {
  const left = limitsOf(questions);
  function findsRoom({ choiceId }) {
    const places = left.get(choiceId) ?? Infinity;
    left.set(choiceId, places - 1);
    return places > 0;
  }
  return replies
    .filter(({ answer }) => answer === 'attend')
    .sort((a, b) => b.counts - a.counts)
    .flatMap(reply => {
      const answers = reply.answers.filter(findsRoom);
      const stands = reply.counts || answers.length === reply.answers.length;
      return stands ? [] : { ...reply, answers };
    });
}
