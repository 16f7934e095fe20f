import { jsonRows } from './fragments.js';
import { nameOf } from './names.js';
import { IS_COUNTED } from './rates.js';

/** The months whose last meeting is closed, and whose report has not been sent. */
export const MONTH_REPORTS_DUE = jsonRows(`
  select to_char(due.first_day, 'YYYY-MM') as month,
    count(*) filter (where e.status = 'scheduled') as "meetingsUnclosed"
  from month_reports due join events e on e.club_id = $club
    and e.starts_at >= due.first_day and e.starts_at < due.first_day + interval '1 month'
  where due.club_id = $club and due.sent_at is null
    and e.counts_for_attendance and e.status <> 'cancelled'
  group by due.first_day
  having max(e.starts_at) = max(e.starts_at) filter (where e.status = 'held')
  order by due.first_day desc`);

/** A report that was sent without this meeting is due again. */
export const offerMonthReport = (db, startsAt) =>
  db.run(
    `insert into month_reports (club_id, first_day)
     values ($club, date_trunc('month', $startsAt::timestamptz))
     on conflict (club_id, first_day) do update set sent_at = null`,
    { startsAt },
  );

/** Whether that changed anything. */
export const markMonthSent = (db, from, now) =>
  db.run(
    `insert into month_reports as report (club_id, first_day, sent_at) values ($club, $from, $now)
     on conflict (club_id, first_day) do update set sent_at = $now where report.sent_at is null`,
    { from, now },
  );

/** Whether that changed anything. */
export const markMonthUnsent = (db, from) =>
  db.run(
    `update month_reports set sent_at = null
     where club_id = $club and first_day = $from and sent_at is not null`,
    { from },
  );

// Whenever an undated leaver went, it was before the first sheet that lacks them.
const GONE_BY = `case when p.end_unknown then (
  select min(e.starts_at)::date from events e
  where ${IS_COUNTED} and e.committee_id is null
    and e.starts_at >= greatest(p.to_date + 1, p.from_date)) end`;

/** When a month's report was sent, and all the club's `people` with their `periods`. */
export const findMonth = (db, { from }) =>
  db.one(
    `select (select sent_at from month_reports where club_id = $club and first_day = $from)
         as "sentAt",
       ${jsonRows(`
         select m.id as "memberId", ${nameOf('m')} as name, ${jsonRows(`
           select p.kind, p.from_date as "from", p.to_date as "to",
             p.end_unknown as "endUnknown", ${GONE_BY} as "goneBy"
           from memberships p where p.member_id = m.id order by p.from_date`)} as periods
         from members m where m.club_id = $club order by m.sort_key, m.id`)} as people`,
    { from },
  );
