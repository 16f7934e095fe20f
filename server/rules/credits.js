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

/** A book's make-ups, by the id of their meeting. */
const marksAmong = makeups =>
  new Map(
    makeups.filter(one => one.fromBook).map(mark => [mark.tiedEventId, mark]),
  );

/**
 * The absences that a visit may take. One that was made before a book's import, within reach
 * of a "made up" mark, is that mark's visit rather than one for an absence that the book left open.
 */
function choicesOf(visit, absences, marks, club) {
  const near = absences.filter(within(windowOf(visit.date, club)));
  const mayBeIt = ({ id }) => visit.date <= marks.get(id)?.enteredOn;
  return near.some(mayBeIt)
    ? near.filter(absence => mayBeIt(absence) || !absence.inBook)
    : near.filter(({ id }) => !marks.has(id));
}

/**
 * Which of one member's absences each of their make-ups covers, as a Map from
 * make-up to absence. Both have a `date`. Give `makeups` in order of creation and
 * `absences` in order of time: sorting is stable, so those orders settle ties.
 *
 * A visit with a `tiedEventId` takes that absence first, or else goes by its date like any
 * other. One that is only `fromBook` covers its own meeting, unless a visit does.
 */
export function creditMakeups({ makeups, absences }, club) {
  const credits = new Map();
  const open = new Set(absences);
  function credit(makeup, absence) {
    if (open.delete(absence)) credits.set(makeup, absence);
  }

  const byId = new Map(absences.map(absence => [absence.id, absence]));
  const visits = makeups.filter(({ fromBook }) => !fromBook);
  const marks = marksAmong(makeups);
  for (const visit of visits)
    if (visit.tiedEventId) credit(visit, byId.get(visit.tiedEventId));
  for (const visit of visits.filter(one => !credits.has(one)).sort(byDate)) {
    const choices = choicesOf(visit, [...open], marks, club);
    credit(visit, nearestOf(choices, visit, club));
  }
  for (const [id, mark] of marks) credit(mark, byId.get(id));
  return credits;
}

/**
 * What one more make-up would add to a ledger. It `covers` an absence only if one more
 * is then covered in all. If it takes another make-up's, that one moves to `alsoCovered`.
 * If it adds nothing, `alreadyCovered` is the book's mark that it is taken for, or else the
 * absence that it is nearest to.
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
  const taken = after.get(hoped);
  if (coverOf.get(taken)?.fromBook)
    return { ...nothing, alreadyCovered: { ...taken, by: 'book' } };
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
