import { describeAmendment } from './membership.js';

// A preview is told as a list of points, each `{icon, lines}`.

export const point = (icon, ...lines) => ({
  icon,
  lines: lines.flat().filter(Boolean),
});

export const listOf = (t, items) => items.join(t('members.nameSeparator'));

/** A line for each of these `holdings` that there is any of. */
export const counted = (t, holdings, names) =>
  names
    .filter(name => holdings[name] > 0)
    .map(name =>
      t('removal.counted', {
        label: t(`removal.holdings.${name}`),
        number: holdings[name],
      }),
    );

export function describeSeats(t, seats) {
  const names = seats.map(({ committee, role }) =>
    committee
      ? t('removal.seat', { committee, role: t(`committees.role.${role}`) })
      : role,
  );
  return names.length > 0 && t('removal.seats', { seats: listOf(t, names) });
}

export function describeDeletion(words, { holdings, seats, ...amendment }) {
  const { t } = words;
  const authored = counted(t, holdings, ['events', 'notices', 'reviews']);
  return [
    point(
      'trash-outline',
      t('removal.delete.goes'),
      describeSeats(t, seats),
      counted(t, holdings, ['leaves', 'polls']),
    ),
    point('bar-chart-outline', describeAmendment(words, amendment)),
    point(
      'archive-outline',
      authored.length > 0 && t('removal.delete.authored'),
      authored,
    ),
    point('time-outline', t('removal.delete.history')),
  ];
}

function describeMentions({ t, format }, mentions) {
  const lines = mentions.map(({ kind, title, date, copies }) =>
    t('removal.erase.mention', {
      kind: t(`removal.erase.writing.${kind}`),
      title,
      date: format.date(date),
      count: copies,
    }),
  );
  return lines.length > 0 && [t('removal.erase.mentioned'), ...new Set(lines)];
}

export function describeErasure(words, { holdings, sharedWith, mentions }) {
  const { t } = words;
  const makeupDetails = holdings.makeups - holdings.unapprovedMakeups;
  return [
    point(
      'trash-outline',
      t('removal.erase.goes'),
      counted(t, { ...holdings, makeupDetails }, [
        'comments',
        'makeupDetails',
        'unapprovedMakeups',
      ]),
    ),
    point(
      'bar-chart-outline',
      t('removal.erase.stays'),
      counted(t, holdings, ['records', 'replies']),
    ),
    point('people-outline', t('removal.erase.roster')),
    point(
      'call-outline',
      sharedWith.length > 0 &&
        t('removal.erase.shared', { names: listOf(t, sharedWith) }),
    ),
    point('search-outline', describeMentions(words, mentions)),
    point('document-text-outline', t('removal.erase.untouched')),
  ];
}
