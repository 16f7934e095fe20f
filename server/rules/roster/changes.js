import { isSecretary } from '../../../common/membership.js';
import { nameFinder } from '../../../common/names.js';
import { conflictOn, FACTS, isGiven } from './facts.js';

/** A member keeps their name's spelling, and any middle name that the file lacks. */
function isRenamed({ name }, member) {
  if (name === member.name) return false;
  const { same, alike } = nameFinder([member])(name);
  const isShortened = alike.length > 0 && name.length < member.name.length;
  return same.length === 0 && !isShortened;
}

const leavingDoubt = ({ line }, { name }) => ({
  key: `leaving:${line}`,
  line,
  code: 'roster.doubts.leaving',
  name,
  choices: ['deactivate', 'keep'].map(value => ({
    value,
    code: `roster.choices.${value}`,
  })),
  suggested: 'deactivate',
});

/** What the file says, where a leaving date that has come means that they have left. */
function statedFacts(person, today) {
  const facts = Object.fromEntries(FACTS.map(field => [field, person[field]]));
  if (facts.leftOn > today) return { ...facts, leftOn: null, active: null };
  return facts.leftOn ? { ...facts, active: false } : facts;
}

/** The facts in which the file has no say over this member. */
function overruled(person, facts, member, ask) {
  const isInMonth = (field, note) =>
    person.notes.includes(note) &&
    member[field]?.slice(0, 7) === person[field].slice(0, 7);
  const leaves = facts.active === false;
  const stays =
    leaves &&
    (facts.leftOn < member.rejoinedOn ||
      (member.active &&
        (isSecretary(member) || ask(leavingDoubt(person, member)) === 'keep')));
  return {
    // A new address would sign them out, and a stale one would lock the club out.
    email: isSecretary(member) && isGiven(member.email),
    joinedOn:
      facts.joinedOn === member.rejoinedOn ||
      isInMonth('joinedOn', 'joinMonth'),
    leftOn: stays || isInMonth('leftOn', 'leftMonth'),
    active: stays,
    kind: !member.active || (leaves && !stays),
    // It is entered once, since a count of years would move it with each year's file.
    perfectSince: isGiven(member.perfectSince),
  };
}

/** What a person's rows say that is not so already. A blank erases nothing. */
export function changesOf({ person, member }, { today, ask }) {
  const facts = statedFacts(person, today);
  const ignored = member ? overruled(person, facts, member, ask) : {};
  const isNews = field =>
    isGiven(member?.[field])
      ? conflictOn(field, facts, member)
      : facts[field] || (field === 'active' && facts.active === false);
  return {
    ...(member && isRenamed(person, member) && { name: person.name }),
    ...Object.fromEntries(
      FACTS.filter(field => !ignored[field] && isNews(field)).map(field => [
        field,
        facts[field],
      ]),
    ),
  };
}
