import { answers } from '../answers.js';
import { withWas } from '../edits.js';
import { limits } from '../limits.js';
import { choice, record, REQUIRED, text, wholeNumber } from './fields.js';
import { answerList } from './questions.js';

const TEN_YEARS_MS = 3650 * 86_400_000;

export const responseSchema = record({
  answer: choice(answers).required(REQUIRED),
  comment: text(limits.comment),
  guests: wholeNumber(0, limits.guests),
  answers: answerList,
});

export const noteSchema = responseSchema.omit(['answer']);

/** An edit, which says what its fields `was`, can leave the answer as it stands. */
export const replyEditSchema = withWas(responseSchema).shape({
  answer: choice(answers).test({
    message: REQUIRED,
    test: (answer, { parent }) => answer !== undefined || Boolean(parent.was),
  }),
  tap: record({
    run: text().required(REQUIRED),
    number: wholeNumber(1, 1_000_000_000).required(REQUIRED),
  }).default(undefined),
});

export const tokenReplySchema = record({
  token: text().required(REQUIRED),
  answer: choice(answers).required(REQUIRED),
  answers: answerList,
  tappedMsAgo: wholeNumber(0, TEN_YEARS_MS),
});
