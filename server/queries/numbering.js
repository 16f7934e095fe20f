import { viewer, viewerSeesEvent } from './audience.js';

// The regular meetings have one count, and so has each committee. Other events have
// nothing in common but their series.
const IN_COUNT = `(e.type = $type and e.committee_id is not distinct from $committeeId
  and (e.type <> 'event' or e.series_id = $seriesId))`;

const countOf = ({ type, committeeId, seriesId }) => ({
  type,
  committeeId,
  seriesId,
});

/** The last numbered meeting before an event, in the count that it would join. */
export const findLastNumbered = (db, member, event, now) =>
  db.maybe(
    `select e.number, e.starts_at as "startsAt" from events e
     where e.club_id = $club and ${IN_COUNT} and ${viewerSeesEvent('e')}
       and e.number is not null and e.starts_at < $startsAt
     order by e.starts_at desc, e.number desc limit 1`,
    { ...viewer(member), ...countOf(event), startsAt: event.startsAt, now },
  );

/** An event and those in its count `from` a time on, held until the transaction ends. */
export const lockCount = (db, event, { from, withUnnumbered = false }) =>
  db.many(
    `select e.id, e.status, e.starts_at as "startsAt", e.ordinal,
       e.committee_id as "committeeId", e.counts_as_makeup as "countsAsMakeup",
       e.counts_for_attendance as "countsForAttendance"
     from events e
     where e.club_id = $club and e.starts_at >= $from and (${IN_COUNT} or e.id = $id)
       and (e.ordinal is not null or $withUnnumbered)
     order by e.starts_at, e.ordinal, e.number nulls first, e.id for no key update`,
    { ...countOf(event), id: event.id, from, withUnnumbered },
  );

/** A cancelled meeting keeps its `updated_at`, which says what was cancelled with it. */
export const saveOrdinals = (db, meetings, now) =>
  db.run(
    `update events e set ordinal = given.ordinal, revision = e.revision + 1,
       updated_at = case e.status when 'cancelled' then e.updated_at else $now end
     from json_to_recordset($meetings) as given (id uuid, ordinal int)
     where e.club_id = $club and e.id = given.id`,
    { meetings: JSON.stringify(meetings), now },
  );
