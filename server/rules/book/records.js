import { creditMakeups } from '../credits.js';
import { groupBy } from '../groups.js';
import { resultOf } from './meetings.js';

const placeOf = ({ fromBook, creditedEventId, tiedEventId }) =>
  fromBook ? tiedEventId : (creditedEventId ?? tiedEventId);

/** Each mark of these days, beside the record and the make-ups that the club has there. */
function entriesOf(days, makeups) {
  const atMeetings = groupBy(makeups, placeOf);
  return days.flatMap(({ date, meeting: { id: eventId, results }, marks }) => {
    const byMember = groupBy(
      atMeetings.get(eventId) ?? [],
      one => one.memberId,
    );
    return [...marks].map(([memberId, mark]) => {
      const [stored, covers] = [results.get(memberId), byMember.get(memberId)];
      const was = stored === 'absent' && covers ? 'madeUp' : stored;
      return { eventId, memberId, date, mark, stored, covers, was };
    });
  });
}

/** A visit that the club already has, and that no mark claims, is taken for the nearest mark. */
function adoptions(uncovered, spare, club) {
  const spareOf = groupBy(spare, ({ memberId }) => memberId);
  return [...groupBy(uncovered, ({ memberId }) => memberId)].flatMap(
    ([memberId, absences]) => [
      ...creditMakeups(
        { makeups: spareOf.get(memberId) ?? [], absences },
        club,
      ),
    ],
  );
}

/**
 * What it takes for the club's records and approved `makeups` to say what these days do.
 * A book takes back only the make-ups that a book gave: an entered visit is `kept`.
 */
export function planRecords(days, makeups, club) {
  const entries = entriesOf(days, makeups);
  const madeUp = entries.filter(({ mark }) => mark === 'madeUp');
  const uncovered = madeUp.filter(({ covers }) => !covers);
  const unclaimed = entries.flatMap(
    ({ mark, covers }) => (mark !== 'madeUp' && covers) || [],
  );
  const visits = unclaimed.filter(({ fromBook }) => !fromBook);
  const adopted = new Map(
    adoptions(
      uncovered,
      [...visits, ...makeups.filter(one => !placeOf(one))],
      club,
    ),
  );
  const served = new Set(adopted.values());

  const ties = new Map([
    ...visits.map(visit => [visit, null]),
    ...madeUp.flatMap(({ covers = [], eventId }) =>
      covers.map(one => [one, eventId]),
    ),
    ...[...adopted].map(([visit, { eventId }]) => [visit, eventId]),
  ]);
  const staysCovered = ({ mark, covers }) =>
    mark === 'absent' &&
    covers?.some(one => !one.fromBook && !adopted.has(one));
  const differing = entries.filter(({ was, mark }) => was && was !== mark);

  return {
    records: entries.filter(({ mark, stored }) => resultOf(mark) !== stored),
    replaced: differing.filter(entry => !staysCovered(entry)),
    kept: differing.filter(staysCovered),
    makeups: {
      added: uncovered.filter(entry => !served.has(entry)),
      droppedIds: unclaimed.filter(one => one.fromBook).map(({ id }) => id),
      ties: [...ties]
        .filter(([{ tiedEventId }, eventId]) => tiedEventId !== eventId)
        .map(([{ id }, eventId]) => ({ id, eventId })),
    },
  };
}
