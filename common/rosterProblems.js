/** A problem in a roster file, with the cell that it is about, if any. */
export function describeProblem(t, problem) {
  const { code, field, value } = problem;
  const reason = t(code, problem);
  if (!field) return reason;
  return t(value ? 'roster.cellProblem' : 'roster.blankProblem', {
    field: t(`roster.fields.${field}`),
    value,
    reason,
  });
}
