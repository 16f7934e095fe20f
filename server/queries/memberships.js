import {
  dayOfEvent,
  isMemberBetween,
  kindBetween,
  latestKind,
} from './audience.js';
import { eventLabel, jsonRow, jsonRows } from './fragments.js';

/** Those who left on a day that nobody has given. */
export const UNDATED_LEAVERS = jsonRows(`
  select m.id as "memberId", m.name from members m
  where m.club_id = $club and not m.erased
    and m.id in (select member_id from memberships where club_id = $club and end_unknown)
  order by m.sort_key, m.id`);

/** The club's first account, until someone says whether it attends meetings. */
export const KIND_TO_CONFIRM = jsonRow(`
  select id as "memberId", name from members
  where club_id = $club and kind_assumed and active`);

export const findKindAssumed = async db =>
  (await db.one(`select ${KIND_TO_CONFIRM} as member`)).member;

export const setKindAssumed = (db, memberId, assumed) =>
  db.run(
    `update members set kind_assumed = $assumed
     where club_id = $club and id = $memberId and kind_assumed <> $assumed`,
    { memberId, assumed },
  );

/** The person, if they are staff and were a member on none of these days. */
export const findStaff = (db, memberId, { from, to }) =>
  db.maybe(
    `select m.name from members m
     where m.club_id = $club and m.id = $memberId
       and coalesce(${kindBetween('m', '$from::date', '$to::date')}, ${latestKind('m')}) = 'staff'
       and not ${isMemberBetween('m', '$from::date', '$to::date')}`,
    { memberId, from, to },
  );

const DAY = dayOfEvent('e');

/**
 * Brings someone's rows on closed sheets into line with their periods. A member who
 * came on a day outside them stays. Returns the meetings, oldest first, each with its
 * `change`: `removed`, or the kind that they now count as.
 */
export const amendRecords = (db, memberId) =>
  db.many(
    `with judged as (
       select ${eventLabel('e')}, r.result, case
         when day.kind = 'staff' or not ${isMemberBetween('m', `'-infinity'`, `'infinity'`)}
           or day.kind is null and r.result <> 'present' then 'removed'
         when r.honorary <> (day.kind = 'honorary') then day.kind end as change
       from attendance_records r
       join events e on e.id = r.event_id join members m on m.id = r.member_id
       cross join lateral (select ${kindBetween('m', DAY, DAY)} as kind) day
       where r.club_id = $club and r.member_id = $memberId
     ), removed as (
       delete from attendance_records r using judged
       where r.member_id = $memberId and r.event_id = judged.id and change = 'removed'
     ), recounted as (
       update attendance_records r set honorary = change = 'honorary' from judged
       where r.member_id = $memberId and r.event_id = judged.id and change <> 'removed'
     )
     select * from judged where change is not null order by "startsAt", id`,
    { memberId },
  );
