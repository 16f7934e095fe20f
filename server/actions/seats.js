import { Refusal } from '../../common/Refusal.js';
import { shiftDate } from '../../common/time.js';
import { listCommitteeNames } from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { deleteLineups, insertLineups, listLineups } from '../queries/seats.js';
import { editedLineup } from '../rules/seats.js';

/** The club's officers are a lineup like a committee's, whose roles are their offices. */
export const OFFICERS = null;

async function seatsOn(db, day) {
  const lineups = await listLineups(db, day);
  return new Map(lineups.map(({ committeeId, seats }) => [committeeId, seats]));
}

async function replaceLineups(db, lineups, period) {
  const committeeIds = lineups.map(({ committeeId }) => committeeId);
  await deleteLineups(db, committeeIds, period);
  const seated = await insertLineups(db, lineups);
  if (seated < lineups.flatMap(({ seats }) => seats).length)
    throw new Refusal('notFound');
}

/** A change starts today, but a committee's first seats also stand for the past. */
const saveFromToday = (db, { day }, edited, standing) =>
  replaceLineups(
    db,
    edited
      .filter(({ moves }) => moves.length > 0)
      .map(({ committeeId, seats }) => {
        const isFirst = committeeId !== OFFICERS && !standing.has(committeeId);
        return { committeeId, seats, startsOn: isFirst ? '-infinity' : day };
      }),
    { from: day, to: day },
  );

/** Saved even if unchanged: that is what prepares a year. */
async function saveWholeYear(db, { from, to, tense }, edited) {
  const lineups = edited.map(({ committeeId, seats }) => ({
    committeeId,
    seats,
    startsOn: from,
  }));
  if (tense === 'future') return replaceLineups(db, lineups, { from, to });

  // The years after a past one must not carry on from its correction.
  const next = shiftDate(to, 1);
  const following = await seatsOn(db, next);
  const pinned = edited.map(({ committeeId }) => ({
    committeeId,
    seats: following.get(committeeId) ?? [],
    startsOn: next,
  }));
  return replaceLineups(db, [...lineups, ...pinned], { from, to: next });
}

/**
 * Changes seats in a `clubYear`, under the club's lock. Each edit is a `committeeId`
 * or `OFFICERS`, and its `seats: [{memberId, role}]`. They replace the list, unless
 * the edit `keepsOthers`; a null role then vacates a seat.
 */
export async function changeSeats(db, year, edits) {
  const standing = await seatsOn(db, year.day);
  const edited = edits.map(edit => ({
    committeeId: edit.committeeId,
    ...editedLineup(standing.get(edit.committeeId) ?? [], edit, year),
  }));
  const save = year.tense === 'present' ? saveFromToday : saveWholeYear;
  await save(db, year, edited, standing);

  const committees = await listCommitteeNames(db);
  await writeHistory(
    db,
    edited.flatMap(({ committeeId, moves }) => {
      const name = committees.find(({ id }) => id === committeeId)?.name;
      const action = committeeId === OFFICERS ? 'office.change' : 'seat.change';
      const about = { name, year: year.year };
      return moves.map(move => ({ ...move, action, about }));
    }),
  );
}
