import { importProblems } from './importProblems.js';

/** A person as they would be. `replaces` has the old value of each field that is written. */
function rowOf({ lines, outcome, after, replaces, seats, notes }) {
  const { name, kana, position, email, phone, joinedOn } = after;
  return {
    line: lines[0],
    lines,
    outcome,
    name,
    kana,
    position,
    email,
    phone,
    joinedOn,
    committees: seats,
    replaces,
    notes,
  };
}

/** An import as the secretariat sees it, before it is saved or after. */
export function importPreview({ entries, ...reading }) {
  const count = wanted =>
    entries.filter(({ outcome }) => outcome === wanted).length;
  return {
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    rows: entries.map(rowOf),
    ...reading,
    ...importProblems(reading),
  };
}
