import { kinds } from './schemas/members.js';

/** How many of these people are of each kind. */
export function describeKinds(t, people) {
  const numberOf = wanted =>
    people.filter(({ kind = 'member' }) => kind === wanted).length;
  return kinds
    .filter(kind => kind === 'member' || numberOf(kind) > 0)
    .map(kind => t(`members.countOf.${kind}`, { count: numberOf(kind) }))
    .join(' · ');
}
