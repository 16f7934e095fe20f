import { arrivalFields, isArrivalAt, wasDoorUsed } from './arrivals.js';
import {
  dayOfEvent,
  inEventAudience,
  joinsAudienceLater,
  kindBetween,
  latestKind,
} from './audience.js';
import { isExpected } from './expected.js';
import { eventLabel, jsonRows } from './fragments.js';
import { isOnLeave } from './leaves.js';
import { nameOf } from './names.js';

const DAY = dayOfEvent('e');

// One that has since been put off is another meeting, to which nobody has come yet.
const IS_REOPENED = `(e.status <> 'held' and e.starts_at <= e.reopened_at) is true`;

// Once a meeting is held its records are the sheet, whatever becomes of the roster.
export const HAS_RECORDS = `(e.status = 'held' or ${IS_REOPENED})`;

const TAPPED_SINCE_REOPENING = `(${IS_REOPENED} and not a.settled) is true`;

const RESULT = `case
  when ${TAPPED_SINCE_REOPENING} and a.arrived then 'present'
  when ${TAPPED_SINCE_REOPENING} and r.result = 'present' then away.result
  when r.result is not null then r.result
  when a.arrived or not door.used and reply.answer = 'attend' then 'present'
  else away.result end`;

const PEOPLE = jsonRows(`
  select m.id as "memberId", ${nameOf('m')} as name, m.kana, reply.answer, away."onLeave",
    ${isExpected('e', 'm', 'reply')} as expected, ${arrivalFields('a')},
    coalesce(r.exempt, m.exempt_from_attendance) as exempt,
    coalesce(r.honorary, coalesce(${kindBetween('m', DAY, DAY)}, ${latestKind('m')}) = 'honorary')
      as honorary,
    ${RESULT} as result, r.result as recorded,
    case
      when r.result is not null then 'listed'
      when ${inEventAudience('e', 'm')} then
        case when ${HAS_RECORDS} and not ${TAPPED_SINCE_REOPENING} then 'later' else 'listed' end
      when ${joinsAudienceLater('e', 'm')} then 'later'
      else 'outside' end as standing
  from members m
  left join attendance_records r on r.event_id = e.id and r.member_id = m.id and ${HAS_RECORDS}
  left join responses reply on reply.event_id = e.id and reply.member_id = m.id
  left join arrivals a on ${isArrivalAt('a', 'e')} and a.member_id = m.id
  cross join lateral (
    select "onLeave", case when "onLeave" then 'excused' else 'absent' end as result
    from (select ${isOnLeave('m.id', DAY)} as "onLeave") that_day
  ) away
  where m.club_id = $club
  order by m.sort_key, m.id`);

/**
 * An event with all the club's `people`, each with the `result` that the sheet starts
 * from, and any that was `recorded`. Their `standing` is `listed`, `later` for those
 * who joined the audience since and may be added, or `outside`.
 */
export const findSheet = (db, id, now) =>
  db.one(
    `select ${eventLabel('e')}, e.status, ${IS_REOPENED} as reopened, door.used as "doorUsed",
       e.counts_for_attendance as "countsForAttendance", e.counts_as_makeup as "countsAsMakeup",
       ${PEOPLE} as people
     from events e cross join lateral (select ${wasDoorUsed('e')} as used offset 0) door
     where e.club_id = $club and e.id = $id`,
    { id, now },
  );

/** Writes these records, and makes the meeting held. If it was not, they are all that it has. */
export const saveRecords = (db, eventId, records) =>
  db.run(
    `with given as (
       select * from json_to_recordset($records)
         as given ("memberId" uuid, result text, exempt boolean, honorary boolean)
     ), closed as (
       update events set status = 'held', invite_at = null
       where club_id = $club and id = $eventId and status <> 'held' returning id
     ), settling as (
       update arrivals set settled = true where event_id = (table closed)
     ), outdated as (
       delete from attendance_records
       where event_id = (table closed) and member_id not in (select "memberId" from given)
     )
     insert into attendance_records (club_id, event_id, member_id, result, exempt, honorary)
     select $club, $eventId, "memberId", result, exempt, honorary from given
     on conflict (event_id, member_id) do update set
       result = excluded.result, exempt = excluded.exempt, honorary = excluded.honorary`,
    { eventId, records: JSON.stringify(records) },
  );

/** Makes a held meeting scheduled again, and returns the `memberIds` whose make-ups covered it. */
export const markReopened = (db, eventId, now) =>
  db.one(
    `update events set status = 'scheduled', reopened_at = $now
     where club_id = $club and id = $eventId
     returning array(select member_id from makeups where credited_event_id = $eventId) as "memberIds"`,
    { eventId, now },
  );
