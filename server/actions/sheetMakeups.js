import {
  linkEntries,
  listEntriesOnEventDays,
  matchSheets,
} from '../queries/sheetMakeups.js';
import { entriesForEvents } from '../rules/visits.js';

/**
 * Gives each person present at an event that counts as a make-up theirs, unless an
 * approved entry by hand stands for it, and takes back any other. It compares, so it needs to
 * know only the `scope` of a change. Hold the club's lock. Returns whose credit may move.
 */
export async function followSheets(db, scope) {
  const entries = entriesForEvents(
    await listEntriesOnEventDays(db, scope),
    db.club,
  );
  if (entries.length > 0) await linkEntries(db, entries);
  return (await matchSheets(db, scope)).memberIds;
}
