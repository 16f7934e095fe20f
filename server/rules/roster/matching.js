import { groupBy } from '../groups.js';
import { memberNumberKey } from '../members.js';
import { numberTruster } from '../tables/memberNumbers.js';
import { candidateFinder, personDoubt, SOMEONE_NEW } from './candidates.js';
import { seemDifferent } from './facts.js';

const onlyOf = items => (items.length === 1 ? items[0] : undefined);

/**
 * What makes it sure that a person is a member, the strongest first. They alone have one `key`,
 * which the `pick` among those members has too.
 */
function certainties(people, members, keyOf) {
  const nameOf = ({ name }) => keyOf(name);
  const trustsNumber = numberTruster(people, members, keyOf);
  return [
    {
      key: ({ memberNumber }) => memberNumber && memberNumberKey(memberNumber),
      pick: ([member], person) => trustsNumber(person, member) && member,
    },
    {
      key: one => one.email && `${nameOf(one)} ${one.email}`,
      // A double that was deactivated stands in nobody's way.
      pick: found =>
        onlyOf(found) ?? onlyOf(found.filter(({ active }) => active)),
    },
    {
      key: nameOf,
      pick: (found, person) =>
        found.length === 1 && !seemDifferent(person, found[0]) && found[0],
    },
  ];
}

/**
 * Pairs the file's people with members, as `matches` of `{person, member?}`. Someone in doubt, or
 * left out, has none, and the members whom they may be are `inQuestion`.
 */
export function matchPeople(people, members, { keyOf, ask }) {
  const matched = new Map();
  const free = new Set(members);
  const unmatched = () => people.filter(person => !matched.has(person));
  function pair(person, member) {
    matched.set(person, member);
    free.delete(member);
  }

  for (const { key, pick } of certainties(people, members, keyOf)) {
    const holders = groupBy(free, key);
    for (const [value, [person, rival]] of groupBy(unmatched(), key)) {
      const member =
        value &&
        !rival &&
        holders.has(value) &&
        pick(holders.get(value), person);
      if (member) pair(person, member);
    }
  }

  const candidatesFor = candidateFinder([...free], keyOf);
  const inQuestion = [];
  for (const person of unmatched()) {
    const candidates = candidatesFor(person).filter(one => free.has(one));
    const answer =
      candidates.length > 0
        ? ask(personDoubt(person, candidates))
        : SOMEONE_NEW;
    const member = candidates.find(({ id }) => id === answer);
    if (member || answer === SOMEONE_NEW) pair(person, member);
    else inQuestion.push(...candidates);
  }

  return {
    matches: people
      .filter(person => matched.has(person))
      .map(person => ({ person, member: matched.get(person) })),
    inQuestion,
  };
}
