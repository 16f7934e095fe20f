/** The number ordered, and how the count differs from it now. */
export function describeOrder(t, { total, ordered }) {
  if (ordered === null) return t('meals.notOrdered');
  if (total === ordered) return t('meals.since.same', { ordered });
  return t(total > ordered ? 'meals.since.more' : 'meals.since.fewer', {
    ordered,
    difference: Math.abs(total - ordered),
  });
}
