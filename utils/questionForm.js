// A row that is not saved yet has no id, so a `key` tells it from the others.

export const keyOf = ({ id, key }) => id ?? key;

const nextKey = rows => Math.max(0, ...rows.map(({ key = 0 }) => key)) + 1;

export const withNewChoice = choices => [
  ...choices,
  { key: nextKey(choices), label: '', limit: null },
];

const blankChoices = () => withNewChoice(withNewChoice([]));

export const withNewQuestion = questions => [
  ...questions,
  {
    key: nextKey(questions),
    kind: 'choice',
    label: '',
    choices: blankChoices(),
  },
];

/** A question's choices are set aside while it asks for a number. */
export function ofKind(question, kind) {
  if (kind === question.kind) return question;
  return kind === 'number'
    ? { ...question, kind, choices: [], setAside: question.choices }
    : { ...question, kind, choices: question.setAside ?? blankChoices() };
}

export const movedUp = (rows, at) => [
  ...rows.slice(0, at - 1),
  rows[at],
  rows[at - 1],
  ...rows.slice(at + 1),
];
