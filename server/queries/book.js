import { results } from '../../common/schemas/attendance.js';
import { HAS_RECORDS } from './attendance.js';
import { dayOfEvent, kindBetween } from './audience.js';
import { TIE_FIELDS } from './credits.js';
import { eventLabel } from './fragments.js';

// A day of an attendance book is a regular meeting or, in Tsudoi's own grid, whatever counts.
const COULD_BE_IN_BOOK = `
  e.club_id = $club and ${dayOfEvent('e')} = any($dates)
  and (e.type = 'regular_meeting' or e.counts_for_attendance and e.status = 'held')`;

export const lockEventsOn = (db, dates) =>
  db.run(
    `select from events e where ${COULD_BE_IN_BOOK} order by e.starts_at for no key update`,
    { dates },
  );

const whoWere = result => `'${result}', array(
  select member_id from attendance_records
  where event_id = e.id and result = '${result}' and ${HAS_RECORDS})`;

/** In the report's order, each with its `results` as a Map by member. */
export async function listEventsOn(db, dates, now) {
  const events = await db.many(
    `select ${eventLabel('e')}, e.type, e.status, e.starts_at <= $now as started,
       e.counts_for_attendance as "countsForAttendance",
       json_build_object(${results.map(whoWere)}) as who
     from events e where ${COULD_BE_IN_BOOK} order by e.starts_at, e.id`,
    { dates, now },
  );
  // A copy of an id for each record would take more memory than the Maps.
  const ids = new Map();
  const shared = id => ids.get(id) ?? ids.set(id, id).get(id);
  return events.map(({ who, ...event }) => ({
    ...event,
    results: new Map(
      results.flatMap(result => who[result].map(id => [shared(id), result])),
    ),
  }));
}

export const listApprovedMakeups = db =>
  db.many(
    `select k.id, k.member_id as "memberId", k.date, k.credited_event_id as "creditedEventId",
       ${TIE_FIELDS}
     from makeups k where k.club_id = $club and k.status = 'approved'
     order by k.created_at, k.id`,
  );

/**
 * Adds held meetings to which nobody is invited. Each takes an hour, from when the club's
 * meetings mostly start or else from noon, and a second one on its date follows it.
 */
export const insertHeldMeetings = (db, meetings, title, now) =>
  db.run(
    `with usual as (
       select coalesce(mode() within group (order by starts_at::time), '12:00') as start
       from events where club_id = $club and type = 'regular_meeting'
     )
     insert into events (id, club_id, type, title, starts_at, ends_at, deadline_at,
       counts_for_attendance, reminder_offsets_hours, status, created_by, updated_at)
     select id, $club, 'regular_meeting', $title, at, at + '1 hour', at,
       true, '{}', 'held', $actorId, $now
     from json_to_recordset($meetings) as given (id uuid, date date, nth int), usual,
       least((date + start)::timestamptz + make_interval(hours => nth - 1),
         date + time '23:59', $now::timestamptz) as at`,
    {
      meetings: JSON.stringify(meetings),
      title,
      actorId: db.actor.member.id,
      now,
    },
  );

/** Makes meetings held with no more records than they have. Only a reopened one has any. */
export const closeAsTheyAre = (db, ids) =>
  db.run(
    `with outdated as (
       delete from attendance_records r using events e
       where e.club_id = $club and e.id = any($ids) and r.event_id = e.id and not ${HAS_RECORDS}
     ), settling as (
       update arrivals set settled = true where club_id = $club and event_id = any($ids)
     )
     update events set status = 'held', invite_at = null where club_id = $club and id = any($ids)`,
    { ids },
  );

export const noteInBook = (db, ids) =>
  db.run(
    'update events set in_book = true where club_id = $club and id = any($ids) and not in_book',
    { ids },
  );

const ENTRIES = `json_to_recordset($entries)
  as given ("eventId" uuid, "memberId" uuid, date date, mark text)`;

const asJson = entries =>
  JSON.stringify(entries, ['eventId', 'memberId', 'date', 'mark']);

/** A record that is there already keeps who was exempt or honorary when it was made. */
export const upsertRecords = (db, entries) =>
  db.run(
    `insert into attendance_records (club_id, event_id, member_id, result, exempt, honorary)
     select $club, "eventId", m.id, replace(mark, 'madeUp', 'absent'), m.exempt_from_attendance,
       ${kindBetween('m', 'given.date', 'given.date')} is not distinct from 'honorary'
     from ${ENTRIES} join members m on m.club_id = $club and m.id = "memberId"
     on conflict (event_id, member_id) do update set result = excluded.result`,
    { entries: asJson(entries) },
  );

/** One that was taken back by hand is approved again. */
export const upsertBookMakeups = (db, entries, place, now) =>
  db.run(
    `insert into makeups (club_id, member_id, book_event_id, credited_event_id, visited_club,
       date, status, reviewed_by, reviewed_at, created_at)
     select $club, "memberId", "eventId", "eventId", $place, date, 'approved', $actorId, $now, $now
     from ${ENTRIES}
     on conflict (book_event_id, member_id) where book_event_id is not null do update set
       status = 'approved', reject_reason = null, reviewed_by = $actorId, reviewed_at = $now`,
    { entries: asJson(entries), place, actorId: db.actor.member.id, now },
  );

export const retieMakeups = (db, { ties, droppedIds }) =>
  db.run(
    `with dropped as (delete from makeups where club_id = $club and id = any($droppedIds))
     update makeups k set tied_event_id = given."eventId"
     from json_to_recordset($ties) as given (id uuid, "eventId" uuid)
     where k.club_id = $club and k.id = given.id`,
    { ties: JSON.stringify(ties), droppedIds },
  );
