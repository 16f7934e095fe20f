export const choiceOf = (label, ...choices) => ({
  kind: 'choice',
  label,
  choices: choices.map(one => (one.label ? one : { label: one })),
});

export const OUTING = [
  choiceOf('Menu', 'Fish', 'Meat'),
  choiceOf('Travel', { label: 'Bus', limit: 2 }, 'Own car'),
  { kind: 'number', label: 'Children' },
];

/** The answers that pick these labels, or give this number. */
export const picking = ({ questions }, ...values) =>
  values.flatMap(value =>
    questions.flatMap(({ id: questionId, kind, choices }) => {
      if (kind === 'number' && typeof value === 'number')
        return { questionId, number: value };
      return choices
        .filter(({ label }) => label === value)
        .map(({ id }) => ({ questionId, choiceId: id }));
    }),
  );

/** Tries to attend with these answers, or with none in one tap. */
export const attend = (member, event, ...values) =>
  member.tries.put(`/events/${event.id}/response`, {
    answer: 'attend',
    ...(values.length > 0 && { answers: picking(event, ...values) }),
  });

export const totalsIn = ({ questions }) =>
  Object.fromEntries(
    questions.flatMap(({ kind, label, choices, total }) =>
      kind === 'number'
        ? [[label, total]]
        : choices.map(choice => [choice.label, choice.count]),
    ),
  );

export const totalsOf = async ({ secretary }, { id }) =>
  totalsIn((await secretary.get(`/events/${id}`)).tally);

export const replyOf = async (member, { id }) =>
  (await member.get(`/events/${id}`)).myResponse;

/** An event's questions, ids and all, with labels replaced. */
export const reworded = ({ questions }, labels) =>
  JSON.parse(JSON.stringify(questions), (key, value) =>
    key === 'label' ? (labels[value] ?? value) : value,
  );
