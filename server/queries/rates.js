import { LETTERS, NO_RECORD } from '../../common/marks.js';
import { isMemberBetween, kindBetween } from './audience.js';
import { eventLabel, inPeriod, jsonRow, jsonRows } from './fragments.js';
import { isFromBook, sourceEventOf } from './makeups.js';
import { nameOf } from './names.js';

export const IS_COUNTED = `
  e.club_id = $club and e.status = 'held' and e.counts_for_attendance`;

export const fromMakeupFor = (event, record) => `
  from makeups k where k.credited_event_id = ${event}.id and k.member_id = ${record}.member_id`;

export const makeupFor = (event, record) =>
  jsonRow(`
  select k.visited_club as "visitedClub", k.date, ${sourceEventOf('k')} as "sourceEvent",
    ${isFromBook('k')} as "fromBook"
  ${fromMakeupFor(event, record)}`);

/**
 * The period's counted meetings as `e`, with the records that meet `condition`
 * as `r`. `offset 0` makes PostgreSQL look records up meeting by meeting, so the
 * cost follows the period and not the length of the club's history.
 */
export const fromRecords = (condition, period = inPeriod('e')) => `
  from events e cross join lateral (
    select r.member_id, r.result, r.exempt, r.honorary,
      case when r.result = 'absent' then (select true ${fromMakeupFor('e', 'r')}) end as made_up
    from attendance_records r where r.event_id = e.id and ${condition} offset 0
  ) r
  where ${IS_COUNTED} and ${period}`;

export const COUNTS = `
  count(*) filter (where result = 'present') as present,
  count(*) filter (where result = 'absent') as absent,
  count(*) filter (where result = 'excused') as excused,
  count(made_up) as "madeUp"`;

const monthsOf = memberId =>
  jsonRows(`
    select to_char(e.starts_at, 'YYYY-MM') as month, ${COUNTS}
    ${fromRecords(`r.member_id = ${memberId}`)}
    group by 1 order by 1`);

export const OWN_MONTHS = monthsOf('$viewerId');

/** One member's counts by month, and the meetings behind them, newest first. */
export const findAttendance = (db, memberId, period) =>
  db.one(
    `select ${nameOf('m')} as name, ${monthsOf('$memberId')} as months,
       ${jsonRows(`
         select ${eventLabel('e')}, r.result,
           ${makeupFor('e', 'r')} as makeup
         ${fromRecords('r.member_id = $memberId')}
         order by e.starts_at desc, e.id`)} as meetings,
       exists (
         select from events e join attendance_records r on r.event_id = e.id
         where ${IS_COUNTED} and e.starts_at < $from::date and r.member_id = $memberId
       ) as "hasEarlier"
     from members m where m.club_id = $club and m.id = $memberId`,
    { ...period, memberId },
  );

// A full join is always hashed or merged, however few rows PostgreSQL expects.
const MARKS = `(
  with marked as materialized (select distinct member_id from counts where event_id is null)
  select json_build_object(
    'memberIds', array(select member_id from marked order by member_id),
    'byMeeting', (
      select coalesce(json_object_agg(e.id, (
        select string_agg(coalesce(letter, '${NO_RECORD}'), '' order by member_id)
        from marked full join (
          select r.member_id, case
            when r.result = 'present' then '${LETTERS.present}'
            when r.result = 'excused' then '${LETTERS.excused}'
            when (select true ${fromMakeupFor('e', 'r')}) then '${LETTERS.madeUp}'
            else '${LETTERS.absent}' end as letter
          from attendance_records r where r.event_id = e.id
        ) sheet using (member_id))), '{}')
      from events e where ${IS_COUNTED} and ${inPeriod('e')})))`;

/**
 * A period's counts by member and by meeting, from one pass over its records.
 * `withMarks` adds what each member was at each meeting, for `marksReader`.
 */
export const findReportCounts = (db, period, { withMarks } = {}) =>
  db.one(
    `with counts as (
       select r.member_id, e.id as event_id, r.exempt, r.honorary, ${COUNTS}
       ${fromRecords('true')}
       group by r.exempt, r.honorary, grouping sets (r.member_id, e.id)
     )
     select ${jsonRows(`
       select m.id as "memberId", ${nameOf('m')} as name, m.kana, m.active,
         coalesce(c.exempt, m.exempt_from_attendance) as exempt,
         coalesce(c.honorary, ${kindBetween('m', '$from::date', '$to::date')} = 'honorary') as honorary,
         coalesce(c.groups, '[]') as groups
       from members m left join (
         select member_id, bool_or(exempt) as exempt, bool_or(honorary) as honorary,
           json_agg(counts) as groups
         from counts where event_id is null group by member_id
       ) c on c.member_id = m.id
       where m.club_id = $club
         and (c.member_id is not null or ${isMemberBetween('m', '$from::date', '$to::date')})
       order by m.sort_key, m.id`)} as members,
     ${jsonRows(`
       select ${eventLabel('e')}, json_agg(c) as groups
       from counts c join events e on e.club_id = $club and e.id = c.event_id
       group by e.id order by e.starts_at, e.id`)} as meetings
     ${withMarks ? `, ${MARKS} as marks` : ''}`,
    period,
  );
