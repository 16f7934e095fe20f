export function verdictOf({ problems, created, updated }) {
  if (problems.length > 0) return 'problems';
  return created + updated > 0 ? 'ready' : 'same';
}

export const describeCounts = (t, { created, updated, unchanged }) =>
  t('roster.counts', { created, updated, unchanged });
