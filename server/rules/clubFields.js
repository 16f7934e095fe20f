// A member's values of the club's own fields are a list of `{fieldId, value}`.

const byField = values =>
  new Map(values.map(({ fieldId, value }) => [fieldId, value]));

/** The values after some are set, or with null cleared. */
export const withValues = (values, changes = []) =>
  [...byField([...values, ...changes])]
    .filter(([, value]) => value)
    .map(([fieldId, value]) => ({ fieldId, value }));

export function changedValues(before, after) {
  const [was, is] = [before, after].map(byField);
  return [...new Set([...was.keys(), ...is.keys()])]
    .filter(fieldId => was.get(fieldId) !== is.get(fieldId))
    .map(fieldId => ({
      fieldId,
      before: { value: was.get(fieldId) ?? null },
      after: { value: is.get(fieldId) ?? null },
    }));
}
