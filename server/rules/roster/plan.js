import { foldName, foldTyped, phoneDigits } from '../../../common/folding.js';
import { exposedSecretariat } from '../contacts.js';
import { newMember } from '../members.js';
import { isJapanese } from '../tables/cells.js';
import { matchPeople } from './matching.js';

// What a file can change, and the form in which two spellings of it are the same.
// A spreadsheet drops a phone number's leading zero.
const FOLDS = {
  kana: foldName,
  position: foldTyped,
  email: foldTyped,
  phone: phone => phoneDigits(phone).replace(/^0/, ''),
  joinedOn: foldTyped,
};
const FIELDS = Object.keys(FOLDS);

const differs = (field, value, other) =>
  Boolean(value) &&
  value !== other &&
  (!other || FOLDS[field](value) !== FOLDS[field](other));

/** What a person's rows say that is not so already. A blank erases nothing. */
const changesOf = ({ rows, member }) =>
  Object.fromEntries(
    FIELDS.map(field => [field, rows.find(row => row[field])?.[field]]).filter(
      ([field, value]) => differs(field, value, member?.[field]),
    ),
  );

function problemsOf({ rows, isUnclear }) {
  if (isUnclear)
    return rows.map(({ line, name }) => ({
      line,
      code: 'roster.problems.eitherOfTwo',
      name,
    }));
  return FIELDS.flatMap(field => {
    const [first, ...later] = rows.filter(row => row[field]);
    return later
      .filter(row => differs(field, row[field], first[field]))
      .map(row => ({
        line: row.line,
        code: 'roster.problems.disagrees',
        field,
        value: row[field],
        name: row.name,
        otherLine: first.line,
      }));
  });
}

/** What the secretariat should know of a row, though it stops nothing. */
function notesOf({ rows: [{ name }], member, hasNamesake }, changes) {
  const notes = {
    joinsToday: !member && !changes.joinedOn,
    namesake: !member && hasNamesake,
    staysInactive: member?.active === false,
    lostZero: isJapanese(name) && /^[1-9]\d{8,9}$/.test(changes.phone),
  };
  return Object.keys(notes).filter(note => notes[note]);
}

function entryOf(match, today) {
  const { rows, member } = match;
  const changes = changesOf(match);
  const seats = new Set(rows.flatMap(({ committees }) => committees));
  member?.committees.forEach(({ name }) => seats.delete(name));
  const isChanged = seats.size > 0 || Object.keys(changes).length > 0;
  const known = isChanged ? 'updated' : 'unchanged';
  return {
    lines: rows.map(({ line }) => line),
    outcome: member ? known : 'created',
    before: member,
    after: member
      ? { ...member, ...changes }
      : newMember({ name: rows[0].name, ...changes }, today),
    replaces: Object.fromEntries(
      Object.keys(changes).map(field => [field, member?.[field] ?? null]),
    ),
    seats: [...seats],
    notes: notesOf(match, changes),
  };
}

function secretariatProblems(entries, members) {
  const roster = new Map(
    [...members, ...entries.map(({ after }) => after)].map(member => [
      member.id,
      member,
    ]),
  );
  const exposed = exposedSecretariat([...roster.values()]);
  if (!exposed) return [];
  return entries
    .filter(({ after }) => after.email === exposed.email && after !== exposed)
    .map(({ lines: [line] }) => ({
      line,
      code: 'roster.problems.secretariatEmail',
      field: 'email',
      value: exposed.email,
      name: exposed.name,
    }));
}

/** What importing these people would do to the club: an entry each, and any problems. */
export function planImport(people, members, today) {
  const matches = matchPeople(people, members);
  const entries = matches
    .filter(({ isUnclear }) => !isUnclear)
    .map(match => entryOf(match, today));
  return {
    entries,
    problems: [
      ...matches.flatMap(problemsOf),
      ...secretariatProblems(entries, members),
    ],
  };
}
