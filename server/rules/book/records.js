import { creditMakeups } from '../credits.js';
import { groupBy } from '../groups.js';
import { resultOf } from './meetings.js';

const placeOf = ({ fromBook, creditedEventId, tiedEventId }) =>
  fromBook ? tiedEventId : (creditedEventId ?? tiedEventId);

/**
 * Each mark of these days, beside the record that the club has there. Its make-ups are
 * apart, in `coversOf`, so that a plan does not keep them in memory.
 */
function entriesOf(days, makeups) {
  const atMeetings = groupBy(makeups, placeOf);
  const coversOf = new Map();
  const entries = days.flatMap(
    ({ date, meeting: { id: eventId, results }, marks }) => {
      const byMember = groupBy(
        atMeetings.get(eventId) ?? [],
        one => one.memberId,
      );
      return [...marks].map(([memberId, mark]) => {
        const [stored, covers] = [
          results.get(memberId),
          byMember.get(memberId),
        ];
        const was = stored === 'absent' && covers ? 'madeUp' : stored;
        const entry = { eventId, memberId, date, mark, stored, was };
        if (covers) coversOf.set(entry, covers);
        return entry;
      });
    },
  );
  return { entries, coversOf };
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
  const { entries, coversOf } = entriesOf(days, makeups);
  const madeUp = entries.filter(({ mark }) => mark === 'madeUp');
  const uncovered = madeUp.filter(entry => !coversOf.has(entry));
  const unclaimed = entries.flatMap(
    entry => (entry.mark !== 'madeUp' && coversOf.get(entry)) || [],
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
    ...madeUp.flatMap(entry =>
      (coversOf.get(entry) ?? []).map(one => [one, entry.eventId]),
    ),
    ...[...adopted].map(([visit, { eventId }]) => [visit, eventId]),
  ]);
  const staysCovered = entry =>
    entry.mark === 'absent' &&
    coversOf.get(entry)?.some(one => !one.fromBook && !adopted.has(one));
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
