import { foldName } from '../../common/nameFolding.js';
import { nameKeyer } from '../../common/names.js';
import { groupBy } from './groups.js';

/** What can tell people apart, the most familiar first. */
const traits = [
  { by: 'detail', of: ({ kana }) => kana },
  { by: 'joinedIn', of: ({ joinedOn }) => joinedOn.slice(0, 4) },
  { by: 'detail', of: ({ position }) => position },
  { by: 'detail', of: ({ committees }) => committees?.[0]?.name },
  // Not even for the secretariat if hidden, since their lists are printed for others.
  { by: 'detail', of: ({ email, hideEmail }) => (hideEmail ? null : email) },
  { by: 'detail', of: ({ phone, hidePhone }) => (hidePhone ? null : phone) },
  { by: 'joinedOn', of: ({ joinedOn }) => joinedOn },
];

const allDiffer = values =>
  new Set(values.map(value => foldName(value ?? ''))).size === values.length;

/** By a trait that they all have, else by one that only one lacks, else by number. */
function marksOf(people) {
  const telling = traits
    .map(({ by, of }) => ({ by, values: people.map(of) }))
    .filter(({ values }) => allDiffer(values));
  const numbers = { by: 'number', values: people.map((_, i) => `${i + 1}`) };
  const { by, values } =
    telling.find(trait => trait.values.every(Boolean)) ?? telling[0] ?? numbers;
  return people
    .map(({ id }, i) => ({ memberId: id, by, value: values[i] }))
    .filter(({ value }) => value);
}

/**
 * What tells apart those who share a name, as `{memberId, by, value}`. It uses only
 * the facts that it is given, so give it the people as their reader may see them.
 */
export function namesakesAmong(people) {
  const keyOf = nameKeyer();
  return [...groupBy(people, ({ name }) => keyOf(name)).values()]
    .filter(group => group.length > 1)
    .map(group => group.sort((one, other) => one.id.localeCompare(other.id)))
    .flatMap(marksOf);
}
