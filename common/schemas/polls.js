import { limits } from '../limits.js';
import {
  choice,
  dateTime,
  id,
  list,
  longText,
  record,
  REQUIRED,
  text,
} from './fields.js';

export const marks = ['yes', 'maybe', 'no'];

/** What can still be corrected once members have begun to answer. */
export const pollDetailsSchema = record({
  title: text().required(REQUIRED),
  description: longText(),
  closesAt: dateTime().required(REQUIRED),
});

export const pollSchema = pollDetailsSchema.shape({
  committeeId: id(),
  candidates: list(record({ startsAt: dateTime().required(REQUIRED) }), {
    min: limits.fewestCandidates,
    max: limits.candidates,
    uniqueBy: ({ startsAt }) => startsAt,
  }).required(REQUIRED),
});

export const answersSchema = record({
  answers: list(
    record({
      candidateId: id().required(REQUIRED),
      mark: choice(marks).required(REQUIRED),
    }),
    { max: limits.candidates, uniqueBy: ({ candidateId }) => candidateId },
  ).required(REQUIRED),
});

/** With no mark to take back, a blank ballot is a slip. */
export const firstAnswersSchema = record({
  answers: answersSchema.fields.answers.min(1, { code: 'polls.markOne' }),
});

export const fixSchema = record({ candidateId: id().required(REQUIRED) });
