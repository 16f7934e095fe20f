import { valueOf } from '../../common/questions.js';

/** A cell for each question, which only an attender fills. */
export const answerCells = (t, questions, { answers }) =>
  questions.map(question =>
    answers ? (valueOf(question, answers) ?? t('questions.missing')) : null,
  );

export const totalRows = (t, questions) =>
  questions.flatMap(({ kind, label, choices, total }) => [
    [],
    [label],
    ...(kind === 'number' ? [[t('questions.total'), total]] : []),
    ...choices.map(choice => [choice.label, choice.count]),
  ]);
