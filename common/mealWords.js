/** The number ordered, and how the count differs from it now. */
export function describeOrder(t, { total, ordered }) {
  if (ordered === null) return t('meals.notOrdered');
  if (total === ordered) return t('meals.since.same', { ordered });
  return t(total > ordered ? 'meals.since.more' : 'meals.since.fewer', {
    ordered,
    difference: Math.abs(total - ordered),
  });
}

/** Whom a count is made of. Of its `parts`, only members are named when there are none. */
export const describeParts = (t, parts) =>
  Object.entries(parts)
    .filter(([part, count]) => count > 0 || part === 'members')
    .map(([part, count]) => t(`meals.parts.${part}`, { count }))
    .join(t('forms.separator'));
