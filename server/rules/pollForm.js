import { limits } from '../../common/limits.js';
import { choice, record } from '../../common/schemas/fields.js';
import { marks } from '../../common/schemas/polls.js';

// As on the reply page, each mark comes with the one that the page showed there. A
// poll's dates never change, so a field ends in its date's place among them.

export const pollFormSchema = record(
  Object.fromEntries(
    [...Array(limits.candidates).keys()].flatMap(n =>
      ['mark', 'shown'].map(name => [name + n, choice(marks)]),
    ),
  ),
);

const answersFrom = (candidates, markAt) =>
  candidates
    .map(({ id }, n) => ({ candidateId: id, mark: markAt(n) }))
    .filter(({ mark }) => mark);

/** A form as two sets of answers: the one that was `typed`, and the one that was `shown`. */
export const readPollForm = ({ candidates }, form) => ({
  typed: answersFrom(candidates, n => form[`mark${n}`] ?? form[`shown${n}`]),
  shown: answersFrom(candidates, n => form[`shown${n}`]),
});
