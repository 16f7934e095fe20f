import {
  dayOfEvent,
  inEventAudience,
  joinsAudienceLater,
  kindBetween,
  latestKind,
} from './audience.js';
import { jsonRows } from './fragments.js';
import { isOnLeave } from './leaves.js';
import { nameOf } from './names.js';

const DAY = dayOfEvent('e');

// Once a meeting is held its records are the sheet, whatever becomes of the roster.
const PEOPLE = jsonRows(`
  select m.id as "memberId", ${nameOf('m')} as name, m.kana, reply.answer, away."onLeave",
    coalesce(r.exempt, m.exempt_from_attendance) as exempt,
    coalesce(r.honorary, coalesce(${kindBetween('m', DAY, DAY)}, ${latestKind('m')}) = 'honorary')
      as honorary,
    coalesce(r.result, case
      when reply.answer = 'attend' then 'present'
      when away."onLeave" then 'excused'
      else 'absent' end) as result,
    case
      when r.result is not null then 'listed'
      when ${inEventAudience('e', 'm')} then case e.status when 'held' then 'later' else 'listed' end
      when ${joinsAudienceLater('e', 'm')} then 'later'
      else 'outside' end as standing
  from members m
  left join attendance_records r on r.event_id = e.id and r.member_id = m.id
  left join responses reply on reply.event_id = e.id and reply.member_id = m.id
  cross join lateral (select ${isOnLeave('m.id', DAY)} as "onLeave") away
  where m.club_id = $club
  order by m.sort_key, m.id`);

/**
 * An event with all the club's `people`, each with their record or its prefill.
 * Their `standing` is `listed`, `later` for those who joined the audience since
 * and may be added, or `outside`.
 */
export const findSheet = (db, id, now) =>
  db.one(
    `select e.id, e.title, e.status, e.starts_at as "startsAt",
       e.counts_for_attendance as "countsForAttendance", ${PEOPLE} as people
     from events e where e.club_id = $club and e.id = $id`,
    { id, now },
  );

/** Writes these records, and makes the meeting held. */
export const saveRecords = (db, eventId, records) =>
  db.run(
    `with held as (
       update events set status = 'held', invite_at = null
       where club_id = $club and id = $eventId
     )
     insert into attendance_records (club_id, event_id, member_id, result, exempt, honorary)
     select $club, $eventId, "memberId", result, exempt, honorary
     from json_to_recordset($records)
       as given ("memberId" uuid, result text, exempt boolean, honorary boolean)
     on conflict (event_id, member_id) do update set
       result = excluded.result, exempt = excluded.exempt`,
    { eventId, records: JSON.stringify(records) },
  );
