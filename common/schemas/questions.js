import { limits } from '../limits.js';
import {
  choice,
  flag,
  id,
  list,
  record,
  REQUIRED,
  rule,
  text,
  wholeNumber,
} from './fields.js';

export const questionKinds = ['choice', 'number'];

const label = () => text(limits.label).required(REQUIRED);

// Their order matters, so two people's edits are not combined item by item.
const inOrder = (fields, size) =>
  list(record({ id: id().default(null), label: label(), ...fields }), {
    ...size,
    uniqueBy: item => item.label ?? item,
  }).meta({ uniqueBy: undefined });

const limit = wholeNumber(1, limits.places)
  .transform(value => (value === '' ? null : value))
  .nullable()
  .default(null);

export const questionList = inOrder(
  {
    kind: choice(questionKinds).required(REQUIRED),
    choices: inOrder({ limit }, { max: limits.choices })
      .default([])
      .when('kind', ([kind], choices) =>
        kind === 'choice'
          ? choices.min(1, { code: 'questions.needsChoice' })
          : choices.max(0, { code: 'questions.takesNoChoices' }),
      ),
  },
  { max: limits.questions },
);

export const answerList = list(
  record({
    questionId: id().required(REQUIRED),
    choiceId: id(),
    number: wholeNumber(0, limits.answerNumber).nullable(),
  }).test(
    rule(
      { code: 'questions.choiceOrNumber' },
      ({ choiceId = null, number = null }) =>
        (choiceId === null) !== (number === null),
    ),
  ),
  { max: limits.questions, uniqueBy: answer => answer.questionId },
);

/** A question or one of its choices, by the labels that they had before an edit. */
export const subjectOf = ({ question, choice: chosen = null }) =>
  JSON.stringify([question, chosen]);

/** The effects on answers that an editor has seen, and whether a rewording `keep`s them. */
export const answerDecisions = list(
  record({ question: label(), choice: text(limits.label), keep: flag() }),
  { max: limits.seriesMeetings * limits.questions, uniqueBy: subjectOf },
);
