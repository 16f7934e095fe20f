export function verdictOf({ problems, changes }) {
  if (problems.some(({ choices }) => !choices)) return 'problems';
  if (problems.length > 0) return 'questions';
  return Object.values(changes).some(Boolean) ? 'ready' : 'same';
}

export const describeChanges = (t, { changes }) =>
  Object.entries(changes)
    .filter(([, number]) => number > 0)
    .map(([what, number]) =>
      t('book.change', { label: t(`book.changes.${what}`), number }),
    )
    .join('\n');

export const isImported = ({ outcome }) =>
  ['created', 'joined', 'closed'].includes(outcome);
