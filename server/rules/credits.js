import { isWithin } from '../../common/periods.js';
import { fiscalYearOf, shiftDate } from '../../common/time.js';

/** The days whose meetings a make-up on this date can cover, both ends included. */
export const windowOf = (date, { makeupWindowDays, fiscalYearStartMonth }) =>
  makeupWindowDays === null
    ? fiscalYearOf(date, fiscalYearStartMonth)
    : {
        from: shiftDate(date, -makeupWindowDays),
        to: shiftDate(date, makeupWindowDays),
      };

const within =
  window =>
  ({ date }) =>
    isWithin(window, date);

const byDate = (a, b) => Date.parse(a.date) - Date.parse(b.date);
const distance = (a, b) => Math.abs(byDate(a, b));

const nearestOf = (absences, makeup, club) =>
  absences
    .filter(within(windowOf(makeup.date, club)))
    .sort((a, b) => distance(a, makeup) - distance(b, makeup))[0];

/**
 * Which of one member's absences each of their make-ups covers, as a Map from
 * make-up to absence. Both have a `date`. Give `makeups` in order of creation and
 * `absences` in order of time: sorting is stable, so those orders settle ties.
 *
 * A make-up with a `tiedEventId` takes that absence first. If it is none, a visit
 * goes by its date like any other, and one that is only `fromBook` covers nothing.
 */
export function creditMakeups({ makeups, absences }, club) {
  const credits = new Map();
  const open = new Set(absences);
  function credit(makeup, absence) {
    if (open.delete(absence)) credits.set(makeup, absence);
  }

  const byId = new Map(absences.map(absence => [absence.id, absence]));
  const visits = makeups.filter(({ fromBook }) => !fromBook);
  for (const makeup of new Set([...visits, ...makeups]))
    if (makeup.tiedEventId) credit(makeup, byId.get(makeup.tiedEventId));
  for (const visit of visits.toSorted(byDate))
    if (!credits.has(visit)) credit(visit, nearestOf([...open], visit, club));
  return credits;
}

/**
 * What one more make-up would add to a ledger. It `covers` an absence only if one more
 * is then covered in all. If it takes another make-up's, that one moves to `alsoCovered`.
 * If it adds nothing, `alreadyCovered` is the absence that it is nearest to.
 */
export function gainFrom(hoped, { makeups, absences }, club) {
  const before = [...creditMakeups({ makeups, absences }, club)];
  const coverOf = new Map(before.map(([makeup, absence]) => [absence, makeup]));
  const after = creditMakeups({ makeups: [...makeups, hoped], absences }, club);
  const gained = [...after.values()].find(absence => !coverOf.has(absence));
  const nothing = { covers: null, alsoCovered: null, alreadyCovered: null };

  if (gained) {
    const covers = after.get(hoped);
    return {
      ...nothing,
      covers,
      alsoCovered: gained === covers ? null : gained,
    };
  }
  const nearest = nearestOf(absences, hoped, club);
  if (!nearest) return nothing;
  const by = coverOf.get(nearest).status;
  return { ...nothing, alreadyCovered: { ...nearest, by } };
}

/**
 * What became of an approved make-up. It has not expired while a meeting in its
 * window is `unclosed`, since closing that may still credit it.
 */
export function creditState(makeup, window, { today, unclosed }) {
  if (makeup.status !== 'approved') return null;
  if (makeup.creditedEventId) return 'credited';
  if (makeup.fromBook) return 'unneeded';
  return today <= window.to || unclosed.some(within(window))
    ? 'waiting'
    : 'expired';
}
