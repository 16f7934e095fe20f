import { Refusal } from '../../common/Refusal.js';
import { shiftDate } from '../../common/time.js';
import { lockClub } from '../queries/clubs.js';
import { findCommittee } from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { findComing, setRetired } from '../queries/retirement.js';
import { deleteLineups } from '../queries/seats.js';
import { clubYear } from '../rules/years.js';

/**
 * Retires a committee today, or `atYearEnd`, and says what that leaves. It keeps
 * its last seats, so that their holders still have its events and papers.
 */
export async function retireCommittee(db, id, { atYearEnd }, now) {
  const year = clubYear(await lockClub(db), now);
  const before = await findCommittee(db, id, year);
  const day = atYearEnd ? shiftDate(year.to, 1) : year.today;
  await setRetired(db, [id], day, true);
  const dropped = await deleteLineups(db, [id], {
    from: shiftDate(year.today, 1),
    to: 'infinity',
  });

  const { retiredOn } = await findCommittee(db, id, year);
  await writeHistory(db, [
    {
      action: 'committee.retire',
      about: { name: before.name },
      before,
      after: { retiredOn },
    },
  ]);
  return {
    retiredOn,
    dropsPreparedSeats: dropped > 0,
    ...(await findComing(db, id, retiredOn, now)),
  };
}

/** Brings committees back with the members that they last had. The caller holds the club's lock. */
export async function bringBack(db, committees, today) {
  const retired = committees.filter(({ retiredOn }) => retiredOn);
  await setRetired(
    db,
    retired.map(({ id }) => id),
    today,
    false,
  );
  await writeHistory(
    db,
    retired.map(({ name }) => ({
      action: 'committee.restore',
      about: { name },
    })),
  );
}

export async function restoreCommittee(db, id, year) {
  await lockClub(db);
  await bringBack(db, [await findCommittee(db, id, year)], year.today);
}

/** Nothing new is planned for a retired committee. What it has already runs its course. */
export async function refuseRetired(db, { committeeId }, now) {
  if (!committeeId) return;
  const { retired } = await findCommittee(
    db,
    committeeId,
    clubYear(db.club, now),
  );
  if (retired) throw new Refusal('committeeRetired');
}
