import { LEAVE_OUT } from '../../../common/importProblems.js';
import { attends } from '../../../common/membership.js';
import { nameKeyer } from '../../../common/names.js';
import { Refusal } from '../../../common/Refusal.js';
import { exposedSecretariat } from '../contacts.js';
import { groupBy } from '../groups.js';
import { memberNumberKey } from '../members.js';
import { asker } from '../tables/doubts.js';
import { entryOf } from './entries.js';
import { groupRows } from './grouping.js';
import { matchPeople } from './matching.js';

/** Each name is compared many times, and its key takes a while to make. */
function keysOnce() {
  const keyOf = nameKeyer();
  const keys = new Map();
  return name => keys.get(name) ?? keys.set(name, keyOf(name)).get(name);
}

function tryEntry(match, context) {
  try {
    return { entry: entryOf(match, context) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const [[field, { code }]] = Object.entries(error.fields);
    const { line, [field]: value = '' } = match.person;
    return { problem: { line, code, field, value } };
  }
}

function secretariatProblems(entries, roster) {
  const exposed = exposedSecretariat(roster);
  if (!exposed) return [];
  return entries
    .filter(
      ({ after, replaces }) =>
        after.email === exposed.email && 'email' in replaces,
    )
    .map(({ lines: [line] }) => ({
      line,
      code: 'roster.problems.secretariatEmail',
      field: 'email',
      value: exposed.email,
      name: exposed.name,
    }));
}

function numberProblems(entries, roster) {
  const keyOf = ({ memberNumber }) => memberNumberKey(memberNumber ?? '');
  const holders = groupBy(roster, keyOf);
  return entries
    .filter(({ replaces }) => 'memberNumber' in replaces)
    .flatMap(({ lines: [line], after }) => {
      const other = holders.get(keyOf(after)).find(one => one !== after);
      if (!other) return [];
      const { memberNumber: value } = after;
      const code = 'members.numberTaken';
      return { line, code, field: 'memberNumber', value, name: other.name };
    });
}

/** The seats and offices that a year's file does not name. A kind that it lacks altogether stays. */
function endingSeats(entries, holders) {
  const given = new Map(entries.map(entry => [entry.after.id, entry]));
  const hasOffices = entries.some(({ office }) => office);
  const hasSeats = entries.some(({ seats }) => seats.length > 0);
  return holders.flatMap(({ id: memberId, name, position, committees }) => {
    const { office, seats = [] } = given.get(memberId) ?? {};
    const offices =
      hasOffices && position && !office
        ? [{ id: null, name: null, role: position }]
        : [];
    const lost = committees.filter(
      held => hasSeats && !seats.some(seat => seat.name === held.name),
    );
    return [...offices, ...lost].map(seat => ({
      memberId,
      name,
      committeeId: seat.id,
      committee: seat.name,
      role: seat.role,
    }));
  });
}

/**
 * What importing a file that has been read would do to the club's `members`: the `entries`,
 * one for each person; who is `missing` from it; and, if it `replacesSeats`, those `ending`.
 */
export function planImport({ people, otherNames, isExport }, members, options) {
  const { ask, doubts } = asker(options.answers);
  const keyOf = keysOnce();
  const nameOf = ({ name }) => keyOf(name);
  const names = new Set(members.map(nameOf));
  const hasNamesake = person => names.has(nameOf(person));
  const context = { ...options, ask, keyOf, isExport, hasNamesake };

  const grouped = groupRows(people, members, context);
  const { matches, inQuestion } = matchPeople(grouped, members, context);
  const tries = matches.map(match => tryEntry(match, context));
  const entries = tries.flatMap(({ entry }) => entry ?? []);

  const revised = new Set(entries.map(({ before }) => before));
  const untouched = members.filter(member => !revised.has(member));
  const roster = [...untouched, ...entries.map(({ after }) => after)];
  // Whoever is on a row that is left out, or not settled yet, is neither missing nor unseated.
  const mentioned = new Set([
    ...otherNames.map(keyOf),
    ...inQuestion,
    ...matches.map(({ member }) => member),
  ]);
  const absent = untouched.filter(
    member => !mentioned.has(member) && !mentioned.has(nameOf(member)),
  );
  const seated = [...revised, ...absent].filter(member => member?.active);
  const byLine = new Map(people.map(({ line, name }) => [line, name]));

  return {
    entries,
    missing: absent.filter(member => member.active && attends(member)),
    ending: options.replacesSeats ? endingSeats(entries, seated) : [],
    skipped: doubts()
      .filter(({ answer }) => answer === LEAVE_OUT)
      .map(({ line }) => ({ line, text: byLine.get(line) })),
    doubts: doubts(),
    problems: [
      ...tries.flatMap(({ problem }) => problem ?? []),
      ...secretariatProblems(entries, roster),
      ...numberProblems(entries, roster),
    ].map(problem => ({ ...problem, canLeaveOut: true })),
  };
}
