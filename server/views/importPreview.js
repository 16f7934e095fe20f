import { FACTS } from '../rules/roster/facts.js';
import { hashOf } from '../rules/secrets.js';
import { importProblems } from './importProblems.js';

/** A person as they would be. `replaces` has the old value of each fact that is written. */
const rowOf = ({ lines, after, newSeats, fieldChanges, ...entry }) => ({
  line: lines[0],
  lines,
  outcome: entry.outcome,
  ...Object.fromEntries(['name', ...FACTS].map(fact => [fact, after[fact]])),
  committees: newSeats.map(({ name }) => name),
  seats: newSeats,
  leaves: entry.newLeaves,
  fields: fieldChanges.map(({ fieldId, ...change }) => change),
  replaces: entry.replaces,
  notes: entry.notes,
});

/** An import as the secretariat sees it, given the club's `committees`. */
export function importPreview(reading, plan, committees) {
  const { people, otherNames, isExport, keptNames, ...file } = reading;
  const rows = plan.entries.map(rowOf);
  const count = wanted =>
    rows.filter(({ outcome }) => outcome === wanted).length;
  const both = list => [...reading[list], ...plan[list]];
  const isStanding = name =>
    committees.some(known => known.name === name && !known.retired);
  return {
    ...file,
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    rows,
    ...importProblems({ problems: both('problems'), doubts: both('doubts') }),
    skipped: both('skipped').sort((a, b) => a.line - b.line),
    missing: plan.missing.map(({ id, name }) => ({ memberId: id, name })),
    ending: plan.ending,
    newCommittees: [...new Set(rows.flatMap(row => row.committees))].filter(
      name => !isStanding(name),
    ),
    digest: hashOf(JSON.stringify([rows, plan.ending])).toString('base64url'),
    newFields: plan.newFields.map(({ name }) => name),
  };
}
