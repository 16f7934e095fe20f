// What an import finds wrong or doubtful, worded the same for the API and the screen.

const say = ({ t, format }, { code, date, ...values }) =>
  t(code, { ...values, date: date && format.date(date) });

/** A problem or a doubt, with the roster's cell that it is about, if any. */
export function describeProblem(words, problem) {
  const { t } = words;
  const { field, value } = problem;
  const reason = say(words, problem);
  if (!field) return reason;
  return t(value ? 'roster.cellProblem' : 'roster.blankProblem', {
    field: t(`roster.fields.${field}`),
    value,
    reason,
  });
}

export const describeChoice = say;

/** Any line of a file can be left out, by this answer under the line's key. */
export const LEAVE_OUT = 'leaveOut';

export const lineKey = line => `line:${line}`;

export const columnKey = column => `column:${column}`;
