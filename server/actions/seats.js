import { Refusal } from '../../common/Refusal.js';
import { shiftDate } from '../../common/time.js';
import { listCommitteeNames } from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { deleteLineups, insertLineups, listLineups } from '../queries/seats.js';
import { editedLineup } from '../rules/seats.js';

/** The club's officers are a lineup like a committee's, whose roles are their offices. */
export const OFFICERS = null;

async function standingOn(db, day) {
  const lineups = await listLineups(db, day);
  return new Map(lineups.map(lineup => [lineup.committeeId, lineup]));
}

async function replaceLineups(db, lineups, period) {
  const committeeIds = lineups.map(({ committeeId }) => committeeId);
  await deleteLineups(db, committeeIds, period);
  const seated = await insertLineups(db, lineups);
  if (seated < lineups.flatMap(({ seats }) => seats).length)
    throw new Refusal('notFound');
}

const hasMoves = ({ moves }) => moves.length > 0;

/** Dates a lineup from a day, unless it is a committee's first: that stands for the past too. */
const startingOn =
  day =>
  ({ committeeId, seats, standing }) => {
    const isFirst = committeeId !== OFFICERS && !standing;
    return { committeeId, seats, startsOn: isFirst ? '-infinity' : day };
  };

async function correctPast(db, { from, to }, edited) {
  const changed = edited.filter(hasMoves);
  const next = shiftDate(to, 1);
  const following = await standingOn(db, next);
  // The years after it must not carry on from the correction.
  const pinned = changed
    .filter(
      ({ committeeId }) =>
        committeeId === OFFICERS || following.has(committeeId),
    )
    .map(({ committeeId }) => ({
      committeeId,
      seats: following.get(committeeId)?.seats ?? [],
      startsOn: next,
    }));
  await replaceLineups(db, [...changed.map(startingOn(from)), ...pinned], {
    from,
    to: next,
  });
}

const changeFromToday = (db, { today }, edited) =>
  replaceLineups(db, edited.filter(hasMoves).map(startingOn(today)), {
    from: today,
    to: today,
  });

/** Saved even if unchanged: that is what prepares a year. */
async function prepare(db, { from, to, today, isNext }, edited) {
  // After a change of the fiscal month, next year's seats may be dated before it begins.
  const early = edited.filter(
    ({ standing }) => isNext && standing?.startsOn < from,
  );
  await deleteLineups(
    db,
    early.map(({ committeeId }) => committeeId),
    { from: shiftDate(today, 1), to },
  );
  await replaceLineups(
    db,
    edited.map(({ committeeId, seats }) => ({
      committeeId,
      seats,
      startsOn: from,
    })),
    { from, to },
  );
}

const SAVE = { past: correctPast, present: changeFromToday, future: prepare };

/**
 * Changes seats in a `clubYear`, under the club's lock. Each edit is a `committeeId`
 * or `OFFICERS`, and its `seats: [{memberId, role}]`. They replace the list, unless
 * the edit `keepsOthers`; a null role then vacates a seat.
 */
export async function changeSeats(db, year, edits) {
  const lineups = await standingOn(db, year.day);
  const edited = edits.map(({ committeeId, ...edit }) => {
    const standing = lineups.get(committeeId);
    const outcome = editedLineup(standing?.seats ?? [], edit, year);
    return { committeeId, standing, ...outcome };
  });
  await SAVE[year.tense](db, year, edited);

  const committees = await listCommitteeNames(db, year.today);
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
