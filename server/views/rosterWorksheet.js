import { writeSeats } from '../rules/roster/committees.js';
import {
  EXPORTED_FIELDS,
  STATUS_WORDS,
  writeLeaves,
  writePeriods,
} from '../rules/roster/exported.js';

const holdsFor =
  member =>
  ([fact, value]) =>
    fact === 'duty' ? member.duties.includes(value) : member[fact] === value;

const statusOf = (t, member) =>
  Object.entries(STATUS_WORDS)
    .filter(([, facts]) => Object.entries(facts).every(holdsFor(member)))
    .map(([word]) => t(word))
    .join('; ');

/** The roster, with the club's own `fields` last, as the import reads it back. */
export function rosterWorksheet({ t }, club, members, fields) {
  const rowOf = member => {
    const cells = {
      ...member,
      committees: writeSeats(t, member.committees),
      status: statusOf(t, member),
      periods: writePeriods(t, member.periods),
      leaves: writeLeaves(member.leaves),
    };
    const values = new Map(member.fields.map(one => [one.fieldId, one.value]));
    return [
      ...EXPORTED_FIELDS.map(field => cells[field]),
      ...fields.map(({ id }) => values.get(id) ?? null),
    ];
  };

  return {
    name: t('spreadsheets.roster'),
    title: club.name,
    rows: [
      [
        ...EXPORTED_FIELDS.map(field => t(`roster.fields.${field}`)),
        ...fields.map(({ name }) => name),
      ],
      ...members.map(rowOf),
    ],
  };
}
