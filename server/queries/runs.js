import { jsonRows } from './fragments.js';
import { isOnLeave } from './leaves.js';
import { COUNTS, fromRecords } from './rates.js';

// A run is read back from its end, so its cost follows its length and not the club's age.

const ABSENCES_TO_DRIFT = 4;

const fromTheirs = period => fromRecords('r.member_id = m.id', period);

/** As `at`, when the member `m` last had such a record in a period. */
const lastTime = (condition, period) => `(
  select coalesce((
    select e.starts_at ${fromTheirs(period)} and ${condition}
    order by e.starts_at desc limit 1), '-infinity') as at offset 0)`;

/** Those who are expected at meetings on this day, and have kept missing them. */
export function driftingOn(day) {
  const soFar = `e.starts_at >= p.from_date and e.starts_at < ${day} + 1`;
  return jsonRows(`
    select m.id as "memberId", m.name, m.kana, run.*
    from members m
    join memberships p on p.member_id = m.id and p.kind = 'member'
      and ${day} between p.from_date and coalesce(p.to_date, 'infinity')
    cross join lateral ${lastTime(`(r.result = 'present' or r.made_up)`, soFar)} came
    cross join lateral (
      select count(*) as "absencesRunning",
        min(e.starts_at::date) filter (where e.committee_id is null) as "absentSince"
      ${fromTheirs(`${soFar} and e.starts_at > came.at`)}
        and r.result = 'absent' and not r.exempt and not r.honorary
    ) run
    where m.club_id = $club and m.active and not m.exempt_from_attendance
      and not ${isOnLeave('m.id', day)} and run."absencesRunning" >= ${ABSENCES_TO_DRIFT}
    order by run."absencesRunning", m.sort_key, m.id`);
}

export const findDrifting = (db, day) =>
  db.one(`select ${driftingOn('$day::date')} as drifting`, { day });

/** These members' counts by month before a day, back to their last uncovered absence. */
export const listPastRuns = (db, memberIds, before) =>
  db.many(
    `select m.id as "memberId", m.perfect_since as "perfectSince",
       ${jsonRows(`
         select from_date as "from", to_date as "to" from memberships
         where member_id = m.id and kind <> 'staff' order by from_date`)} as periods,
       ${jsonRows(`
         select date_trunc('month', e.starts_at)::date as "from", ${COUNTS}
         ${fromTheirs('e.starts_at >= lapse.at and e.starts_at < $before::date')}
         group by 1`)} as months
     from members m cross join lateral
       ${lastTime(`r.result = 'absent' and r.made_up is null`, 'e.starts_at < $before::date')} lapse
     where m.club_id = $club and m.id = any($memberIds)`,
    { memberIds, before },
  );
