import { listCommitteeNames } from '../queries/committees.js';
import { groupBy } from '../rules/groups.js';
import { saveNewCommittees } from './committees.js';
import { bringBack } from './retirement.js';
import { changeSeats, OFFICERS } from './seats.js';

/** The ids of committees, by name. Those that the club lacks are added last, or brought back. */
async function provideCommittees(db, names, { tense, today }) {
  const known = await listCommitteeNames(db, today);
  const find = wanted => known.find(({ name }) => name === wanted);
  const found = names.flatMap(name => find(name) ?? []);
  const added = await saveNewCommittees(
    db,
    names.filter(name => !find(name)).map(name => ({ name })),
  );
  if (tense !== 'past') await bringBack(db, found, today);
  return new Map([...found, ...added].map(({ id, name }) => [name, id]));
}

/** Gives an import's seats and offices in a `clubYear`, and vacates those that are `ending`. */
export async function saveImportedSeats(db, { entries, ending }, year) {
  // A coming year's are saved even if unchanged, or they would go on following this year's.
  const savesAll = year.tense === 'future';
  const seats = entries.flatMap(entry =>
    entry[savesAll ? 'seats' : 'newSeats'].map(seat => ({
      ...seat,
      memberId: entry.after.id,
    })),
  );
  const ids = await provideCommittees(
    db,
    [...new Set(seats.map(({ name }) => name))],
    year,
  );
  const offices = entries
    .filter(({ office, replaces }) =>
      savesAll ? office : 'position' in replaces,
    )
    .map(({ after, office }) => ({
      committeeId: OFFICERS,
      memberId: after.id,
      role: office,
    }));
  const moves = groupBy(
    [
      ...offices,
      ...seats.map(seat => ({ ...seat, committeeId: ids.get(seat.name) })),
      ...ending.map(seat => ({ ...seat, role: null })),
    ],
    ({ committeeId }) => committeeId,
  );
  await changeSeats(
    db,
    year,
    [...moves].map(([committeeId, moved]) => ({
      committeeId,
      seats: moved,
      keepsOthers: true,
    })),
  );
}
