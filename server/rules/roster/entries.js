import { isSecretary } from '../../../common/membership.js';
import { committeeRoles } from '../../../common/schemas/committees.js';
import { changedMember, newMember, withPeriods } from '../members.js';
import { isJapanese, oneLine, tidy } from '../tables/cells.js';
import { changesOf } from './changes.js';
import { conflictOn } from './facts.js';

/**
 * Whom the changes are made to. A newcomer has been of their kind from the start, and so has the
 * club's first account, whose kind was only assumed.
 */
function baseOf({ person, member }, { kind, joinedOn, leftOn }, today) {
  if (member && !member.kindAssumed) return member;
  const base =
    member ??
    newMember({ name: person.name, joinedOn: joinedOn ?? leftOn }, today);
  const mayUse = !member || person.periods?.at(-1).to === null;
  return withPeriods(
    base,
    (mayUse && person.periods) ||
      base.periods.map(period => ({ ...period, kind: kind ?? period.kind })),
  );
}

/** No leaving date is invented. A member counts as far as they did, and a newcomer not at all. */
function revised(match, changes, today) {
  const base = baseOf(match, changes, today);
  const after = changedMember(base, changes, today);
  if (after.active || !base.active || changes.leftOn) return after;
  const last = after.periods.at(-1);
  const to = match.member ? last.to : '-infinity';
  return withPeriods(
    after,
    after.periods.with(-1, { ...last, to, endUnknown: true }),
  );
}

/** The highest role that a person's rows give them on each committee. */
function seatsOf({ rows }) {
  const seats = rows.flatMap(row => row.seats);
  const roles = new Map();
  for (const { name, role = 'member' } of seats) {
    const held = [role, roles.get(name)];
    roles.set(
      name,
      committeeRoles.find(one => held.includes(one)),
    );
  }
  return [...roles].map(([name, role]) => ({ name, role }));
}

/** Only the file for a whole year puts a chair back among the members. */
const isNewSeat = (member, replacesSeats) => seat => {
  const held = member?.committees.find(({ name }) => name === seat.name);
  return (
    !held ||
    (held.role !== seat.role && (replacesSeats || seat.role !== 'member'))
  );
};

/** The values of the club's own fields that change, as `{fieldId, name, value, was}`. */
function fieldChangesOf({ person, member }, fieldIds) {
  const stored = new Map(
    member?.fields.map(({ fieldId, value }) => [fieldId, value]),
  );
  const given = new Map(person.rows.toReversed().flatMap(({ kept }) => kept));
  return [...given]
    .map(([name, value]) => {
      const fieldId = fieldIds.get(name);
      return { fieldId, name, value, was: stored.get(fieldId) ?? null };
    })
    .filter(({ value, was }) => value !== oneLine(tidy(was ?? '')));
}

/** A file adds leave on days when the member has none, and ends none. */
const newLeavesOf = ({ person, member }) =>
  (person.leaves ?? []).filter(
    ({ from, to }) =>
      !member?.leaves.some(held => held.from <= to && from <= held.to),
  );

/** What the secretariat should know of a person, though it stops nothing. */
function notesOf({ person, member }, changes, { today, hasNamesake }) {
  const hasLeft = person.active === false || person.leftOn <= today;
  const leavesLater = person.leftOn > today;
  const notes = {
    joinsToday: !member && !changes.joinedOn && !changes.leftOn,
    joinsOnLeaving: !member && !changes.joinedOn && changes.leftOn,
    leftUndated: changes.active === false && !changes.leftOn,
    leavesLater,
    namesake: !member && hasNamesake(person),
    staysInactive: member?.active === false && !hasLeft,
    staysSecretary: member && isSecretary(member) && hasLeft && !leavesLater,
    keepsAddress:
      member && !changes.email && conflictOn('email', person, member),
    noRights:
      (person.role && member?.role !== person.role) ||
      (person.duty && !member?.duties.includes(person.duty)),
    lostZero: isJapanese(person.name) && /^[1-9]\d{8,9}$/.test(changes.phone),
  };
  return [
    ...new Set(person.rows.flatMap(row => row.notes)),
    ...Object.keys(notes).filter(note => notes[note]),
  ];
}

/** What importing does to one person. It throws the refusal of dates that do not fit together. */
export function entryOf(match, context) {
  const { person, member } = match;
  const changes = changesOf(match, context);
  const fieldChanges = fieldChangesOf(match, context.fieldIds);
  const after = revised(
    match,
    { ...changes, fields: fieldChanges },
    context.today,
  );
  const seats = seatsOf(person);
  const newSeats = seats.filter(isNewSeat(member, context.replacesSeats));
  const newLeaves = newLeavesOf(match);
  const isChanged = [
    Object.keys(changes),
    newSeats,
    newLeaves,
    fieldChanges,
  ].some(({ length }) => length > 0);
  const known = isChanged ? 'updated' : 'unchanged';
  return {
    lines: person.rows.map(({ line }) => line),
    outcome: member ? known : 'created',
    before: member,
    after,
    replaces: Object.fromEntries(
      Object.keys(changes).map(field => [field, member?.[field] ?? null]),
    ),
    office: person.position && after.position,
    seats,
    newSeats,
    newLeaves,
    fieldChanges,
    confirmsKind: member?.kindAssumed && Boolean(person.kind),
    notes: notesOf(match, changes, context),
  };
}
