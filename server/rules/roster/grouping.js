import { foldTyped } from '../../../common/folding.js';
import { LEAVE_OUT } from '../../../common/importProblems.js';
import { groupBy } from '../groups.js';
import { memberNumberKey } from '../members.js';
import { leavingOut } from '../tables/doubts.js';
import { conflictOn, FACTS, seemDifferent } from './facts.js';

// One person may be on several rows, such as one for each committee.

const OFFERED = 5;

const byLine = (one, other) => one.line - other.line;

/** What some rows say together. The first to give a fact stands. */
const personOn = rows => ({
  ...rows.reduceRight((facts, row) => ({ ...facts, ...row }), {}),
  rows,
});

const sameAsLine = ({ line }) => ({
  value: `line:${line}`,
  code: 'roster.choices.sameAsLine',
  forAll: 'roster.choices.same',
  otherLine: line,
});

const choicesAmong = people => [
  ...people.map(sameAsLine),
  { value: 'other', code: 'roster.choices.other' },
  leavingOut,
];

/** Rows with one member number, or else with one name and address, go together. */
function byIdentity(rows, keyOf) {
  const contactOf = ({ name, email = '' }) => `${keyOf(name)} ${email}`;
  const numbered = groupBy(
    rows.filter(({ memberNumber, email }) => memberNumber && email),
    contactOf,
  );
  const identityOf = row => {
    const [twin, another] = numbered.get(contactOf(row)) ?? [];
    const number = row.memberNumber ?? (!another && twin?.memberNumber);
    return number ? `#${memberNumberKey(number)}` : contactOf(row);
  };
  return [...groupBy(rows, identityOf).values()].map(personOn);
}

/** Among namesakes, rows that say nothing of who they are may belong with any of the others. */
function joinNamesakes(people, ask) {
  const together = (...some) =>
    personOn(some.flatMap(({ rows }) => rows).sort(byLine));
  if (people.length === 2)
    return seemDifferent(...people) ? people : [together(...people)];

  const bare = people.find(one => !one.email && !one.memberNumber);
  const others = people.filter(one => one !== bare);
  if (!bare || others.length === 0) return people;
  const answer = ask({
    key: `namesake:${bare.line}`,
    line: bare.line,
    code: 'roster.problems.eitherOfTwo',
    name: bare.name,
    choices: choicesAmong(others.slice(0, OFFERED)),
  });
  if (answer === 'other') return people;
  return others.map(one =>
    answer === sameAsLine(one).value ? together(one, bare) : one,
  );
}

/** The `field` and `value` in which a row differs from what was `said`, if it does. */
function contradictionIn(row, said, keyOf) {
  const field =
    keyOf(row.name) === keyOf(said.name)
      ? FACTS.find(
          fact => typeof row[fact] === 'string' && conflictOn(fact, row, said),
        )
      : 'name';
  if (field) return { field, value: row[field] };
  if (['email', 'memberNumber'].some(fact => row[fact] && said[fact]))
    return undefined;
  const value = row.particulars.find(
    (text, i) =>
      text &&
      said.particulars[i] &&
      foldTyped(text) !== foldTyped(said.particulars[i]),
  );
  return value && { field: 'clubField', value };
}

/** A row that contradicts the earlier ones may be someone else after all. */
function partDisagreeing({ rows: [first, ...later] }, keyOf, ask) {
  const rows = [first];
  const parted = [];
  let said = first;
  for (const row of later) {
    const contradiction = contradictionIn(row, said, keyOf);
    const answer =
      contradiction &&
      ask({
        key: `disagrees:${row.line}`,
        line: row.line,
        code: 'roster.problems.disagrees',
        ...contradiction,
        name: first.name,
        otherLine: first.line,
        choices: choicesAmong([first]),
      });
    if (answer === 'other') parted.push(personOn([row]));
    else if (!contradiction || (answer && answer !== LEAVE_OUT)) {
      rows.push(row);
      said = { ...row, ...said };
    }
  }
  return [personOn(rows), ...parted];
}

/** A file's rows as people, each with its `rows`. One in doubt, or left out, is in none. */
export function groupRows(rows, members, { keyOf, isExport, ask }) {
  if (isExport) return rows.map(row => personOn([row]));
  const nameOf = ({ name }) => keyOf(name);
  const inClub = groupBy(members, nameOf);
  return [...groupBy(byIdentity(rows, keyOf), nameOf)]
    .flatMap(([name, people]) =>
      // The club may have a namesake for each of them.
      inClub.get(name)?.length >= people.length
        ? people
        : joinNamesakes(people, ask),
    )
    .flatMap(person => partDisagreeing(person, keyOf, ask))
    .sort(byLine);
}
