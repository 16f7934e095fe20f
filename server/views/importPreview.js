import { describeProblem } from '../../common/rosterProblems.js';
import { wordsFor } from '../../common/words.js';

const { t } = wordsFor('en');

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
export function importPreview({ entries, problems, ...reading }) {
  const count = wanted =>
    entries.filter(({ outcome }) => outcome === wanted).length;
  return {
    created: count('created'),
    updated: count('updated'),
    unchanged: count('unchanged'),
    rows: entries.map(rowOf),
    problems: problems
      .toSorted((a, b) => a.line - b.line)
      .map(problem => ({ ...problem, message: describeProblem(t, problem) })),
    ...reading,
  };
}
