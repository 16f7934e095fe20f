export const answerTo = (question, answers) =>
  answers.find(({ questionId }) => questionId === question.id);

export const choiceIn = (question, answer) =>
  question.choices.find(({ id }) => id === answer?.choiceId);

/** Whether this is an answer to one of the questions, as they now stand. */
export const fits = (questions, answer) =>
  questions.some(
    question =>
      question.id === answer?.questionId &&
      (question.kind === 'number'
        ? !answer.choiceId
        : choiceIn(question, answer)),
  );

/** Whether a choice has no place for the member whose saved reply this is. */
export const isFullFor = (reply, choice) =>
  choice.full &&
  !(
    reply?.answer === 'attend' &&
    reply.answers?.some(({ choiceId }) => choiceId === choice.id)
  );

/** The chosen label or the number, if the question is answered. */
export function valueOf(question, answers) {
  const answer = answerTo(question, answers);
  return choiceIn(question, answer)?.label ?? answer?.number;
}

/** A label may be a whole sentence, which takes no colon. */
export const labelled = ({ label }, value) =>
  `${label}${/[?？:：.。]$/.test(label) ? '' : ':'} ${value}`;

/** Each answer in words, such as "Menu: Fish". */
export const answerLines = (questions, answers) =>
  questions.flatMap(question => {
    const value = valueOf(question, answers);
    return value === undefined ? [] : labelled(question, value);
  });

/** A question on one line, such as "Travel: Bus (≤20) / Own car". */
export function outlineOf(question) {
  const choices = question.choices.map(({ label, limit }) =>
    limit ? `${label} (≤${limit})` : label,
  );
  return choices.length > 0
    ? labelled(question, choices.join(' / '))
    : question.label;
}

/** A choice as it is offered to the member whose saved reply this is. */
export function offerOf(t, reply, choice) {
  if (isFullFor(reply, choice)) return t('questions.offerFull', choice);
  return choice.left > 0
    ? t('questions.offerLeft', { label: choice.label, count: choice.left })
    : choice.label;
}
