import { describePeriod } from '../common/periods.js';

export function verdictOf({ problems, created, updated, ending }) {
  if (problems.some(({ choices }) => !choices)) return 'problems';
  if (problems.length > 0) return 'doubts';
  return created + updated + ending.length > 0 ? 'ready' : 'same';
}

export const describeCounts = (t, { created, updated, unchanged }) =>
  t('roster.counts', { created, updated, unchanged });

export const describeSeat = (t, { name, role }) =>
  role === 'member'
    ? name
    : t('roster.seat', { name, role: t(`committees.role.${role}`) });

const describeChange = (t, field, before, value) =>
  t(before ? 'roster.change' : 'roster.fact', { field, before, value });

function describeFact({ t, format }, field, before, value) {
  if (typeof value === 'boolean') return t(`roster.flags.${field}.${value}`);
  const shows = {
    joinedOn: format.date,
    leftOn: format.date,
    kind: kind => t(`members.kind.${kind}`),
  };
  const show = shows[field] ?? String;
  const label = t(`roster.fields.${field}`);
  return describeChange(t, label, before && show(before), show(value));
}

/** A line for each thing that the import would write of a person. */
export function describeRow(words, row) {
  const { t } = words;
  const names = row.seats
    .map(seat => describeSeat(t, seat))
    .join(t('members.nameSeparator'));
  return [
    ...Object.entries(row.replaces).map(([field, before]) =>
      describeFact(words, field, before, row[field]),
    ),
    ...(names ? [t('roster.joins', { names })] : []),
    ...row.leaves.map(leave =>
      describeChange(
        t,
        t('roster.fields.leaves'),
        null,
        describePeriod(words, leave),
      ),
    ),
    ...row.fields.map(({ name, was, value }) =>
      describeChange(t, name, was, value),
    ),
  ];
}
