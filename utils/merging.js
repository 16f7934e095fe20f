import { foldTyped } from '../common/folding.js';
import { statedPeriods } from '../common/membership.js';
import { mayBeNamed } from '../common/names.js';
import { mergedDetails } from '../common/schemas/removal.js';
import { describeAmendment, describeDays } from './membership.js';
import { counted, describeSeats, listOf, point } from './removal.js';

export function agreeOn(field, { [field]: one }, { [field]: other }) {
  if (!one || !other) return false;
  return ['name', 'kana'].includes(field)
    ? mayBeNamed([{ name: one }], other).length > 0
    : foldTyped(one) === foldTyped(other);
}

function describeHoldings(t, { before, duplicate, after }) {
  const held = [
    ...counted(t, after.holdings, [
      'records',
      'replies',
      'makeups',
      'leaves',
      'polls',
    ]),
    describeSeats(t, after.seats),
  ];
  const twice =
    before.holdings.replies +
    duplicate.holdings.replies -
    after.holdings.replies;
  return [
    t(held.some(Boolean) ? 'merging.together' : 'merging.nothing'),
    ...held,
    twice > 0 && t('merging.replies', { count: twice }),
    after.doubles > 0 && t('merging.doubles', { count: after.doubles }),
  ];
}

const describeDetails = (t, { before, duplicate }) =>
  mergedDetails
    .filter(field => duplicate[field] && !agreeOn(field, before, duplicate))
    .map(field =>
      t(before[field] ? 'merging.dropped' : 'merging.filled', {
        label: t(`members.${field}`),
        kept: before[field],
        value: duplicate[field],
      }),
    );

const describePeriods = (words, { before, after }) => [
  ...statedPeriods(after.periods).map(period =>
    words.t('merging.period', {
      kind: words.t(`members.kind.${period.kind}`),
      days: describeDays(words, period),
    }),
  ),
  after.active && !before.active && words.t('merging.returns'),
];

function describeRights(t, { before, duplicate, after }) {
  const rightsOf = ({ role, duties }) => [
    ...(role === 'member' ? [] : [t(`members.role.${role}`)]),
    ...duties.map(duty => t(`duties.name.${duty}`)),
  ];
  const ended = [...new Set([before, duplicate].flatMap(rightsOf))].filter(
    right => !rightsOf(after).includes(right),
  );
  const gained = after.manages.filter(name => !before.manages.includes(name));
  return [
    ended.length > 0 && t('merging.rightsEnd', { rights: listOf(t, ended) }),
    gained.length > 0 &&
      t('merging.manages', { committees: listOf(t, gained) }),
  ];
}

export function describeMerge(words, preview) {
  const { t, format } = words;
  const { before, after } = preview;
  const rates = {
    before: format.rate(before.rate),
    after: format.rate(after.rate),
  };
  const count = after.invitations;
  return [
    point('albums-outline', describeHoldings(t, preview)),
    point(
      'bar-chart-outline',
      describeAmendment(words, preview),
      before.rate !== after.rate && t('merging.ownRate', rates),
    ),
    point('person-outline', describeDetails(t, preview)),
    point('calendar-outline', describePeriods(words, preview)),
    point('key-outline', t('merging.access'), describeRights(t, preview)),
    point('mail-outline', count > 0 && t('merging.invitations', { count })),
  ];
}

/** What tells one entry for a person from another. */
export const describePerson = (
  { t, format },
  { email, phone, joinedOn, active },
) =>
  [
    email ?? phone ?? t('members.noEmail'),
    t('members.joined', { date: format.date(joinedOn) }),
    !active && t('members.deactivated'),
  ]
    .filter(Boolean)
    .join('\n');

/** Those who share more of a member's details come first. */
export function likelyFirst(member, others) {
  const shared = other =>
    mergedDetails.filter(field => agreeOn(field, member, other)).length;
  const likeness = new Map(others.map(other => [other, shared(other)]));
  return [...others].sort((a, b) => likeness.get(b) - likeness.get(a));
}
