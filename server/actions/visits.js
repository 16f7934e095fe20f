import { Refusal } from '../../common/Refusal.js';
import { listOthersThatDay, listSharingDays } from '../queries/visits.js';
import { doublesAmong, sameVisits } from '../rules/visits.js';

const ALREADY = { pending: 'visitPending', approved: 'visitApproved' };

/** Refuses a make-up if another with these `statuses` is the same visit. Hold the club's lock. */
export async function refuseRepeat(db, makeup, statuses) {
  const others = await listOthersThatDay(db, makeup, statuses);
  const [same] = sameVisits(makeup, others, db.club);
  if (same) throw new Refusal(ALREADY[same.status], { club: same.visitedClub });
}

/** Doubles cannot be entered, but older data has them, and merging two people makes them. */
export const listUnsettledDoubles = async db =>
  doublesAmong(await listSharingDays(db), db.club).flatMap(
    ({ kept, fromSheet, original: { id, visitedClub, status }, ...double }) =>
      kept ? [] : { ...double, original: { id, visitedClub, status } },
  );
