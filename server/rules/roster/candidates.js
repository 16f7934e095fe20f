import { isSecretary } from '../../../common/membership.js';
import { nameFinder } from '../../../common/names.js';
import { groupBy } from '../groups.js';
import { memberNumberKey } from '../members.js';
import { leavingOut } from '../tables/doubts.js';
import { phoneKeysOf } from './facts.js';

// Whom a person in the file may be, when it is not sure, and how that is asked.

const OFFERED = 5;
const CONSIDERED = 20;

/** Sharing one of these, two people are likely to be one, whatever their names. */
function cluesOf({ memberNumber, email, phone, joinedOn }) {
  const phones = phoneKeysOf(phone);
  return [
    [memberNumber && `#${memberNumberKey(memberNumber)}`],
    [email, joinedOn],
    ...phones.map(number => [email, number]),
  ]
    .filter(parts => parts.every(Boolean))
    .map(parts => parts.join(' '));
}

const likeness = (person, member) =>
  ['email', 'phone', 'joinedOn', 'kana'].filter(
    field => person[field] && person[field] === member[field],
  ).length +
  (member.active === (person.active !== false && !person.leftOn) ? 0.5 : 0);

/** Gives the function that lists which of these members a person may be, the likeliest first. */
export function candidateFinder(members, keyOf) {
  const find = nameFinder(members);
  const named = new Map();
  const byClue = groupBy(
    members.flatMap(member => cluesOf(member).map(clue => ({ clue, member }))),
    ({ clue }) => clue,
  );
  const secretaries = groupBy(members.filter(isSecretary), one => one.email);

  return person => {
    const key = keyOf(person.name);
    if (!named.has(key)) {
      const { same, alike } = find(person.name);
      named.set(key, [...same, ...alike].slice(0, CONSIDERED));
    }
    const found = new Set([
      ...named.get(key),
      ...cluesOf(person)
        .flatMap(clue => byClue.get(clue)?.slice(0, CONSIDERED) ?? [])
        .map(({ member }) => member),
      ...(secretaries.get(person.email) ?? []),
    ]);
    return [...found].sort((a, b) => likeness(person, b) - likeness(person, a));
  };
}

const detailsOf = ({ memberNumber, email, phone, joinedOn }) =>
  [memberNumber, email, phone, joinedOn].filter(Boolean);

const sameAs = member => ({
  value: member.id,
  code: `roster.choices.${member.active ? 'sameAs' : 'sameAsFormer'}`,
  forAll: 'roster.choices.same',
  name: member.name,
  details: detailsOf(member).join(' · '),
});

export const SOMEONE_NEW = 'new';

export function personDoubt(person, candidates) {
  const [best, next] = candidates;
  // Nobody else can have the secretariat's address.
  const secretary = candidates.find(
    member => isSecretary(member) && member.email === person.email,
  );
  const isClear = !next || likeness(person, best) > likeness(person, next);
  const doubt = {
    key: `person:${person.line}`,
    line: person.line,
    detail: [person.name, ...detailsOf(person)].join(' · '),
  };
  if (secretary) {
    return {
      ...doubt,
      code: 'roster.problems.secretariatEmail',
      field: 'email',
      value: person.email,
      name: secretary.name,
      choices: [sameAs(secretary), leavingOut],
    };
  }
  return {
    ...doubt,
    code: next ? 'roster.problems.eitherOfTwo' : 'roster.doubts.person',
    name: person.name,
    choices: [
      ...candidates.slice(0, OFFERED).map(sameAs),
      { value: SOMEONE_NEW, code: 'roster.choices.new' },
      leavingOut,
    ],
    suggested: isClear && likeness(person, best) >= 1 ? best.id : undefined,
  };
}
