import { VISIT_FIELDS } from './visits.js';

// A `scope` is what may have changed: `{eventId}`, `{memberIds}` or, with neither, anything.
function within({ eventId, memberIds }, event, member) {
  if (eventId) return `${event} = $eventId`;
  return memberIds ? `${member} = any($memberIds)` : 'true';
}

/** Each person present at a closed event that counts as a make-up. */
const earnedIn = scope => `
  select e.id as event_id, r.member_id, e.title, e.starts_at, e.starts_at::date as date
  from events e join attendance_records r on r.event_id = e.id and r.result = 'present'
  where e.club_id = $club and e.counts_as_makeup and e.status = 'held'
    and ${within(scope, 'e.id', 'r.member_id')}`;

const isLinkedIn = scope => `k.club_id = $club and k.source_event_id is not null
  and ${within(scope, 'k.source_event_id', 'k.member_id')}`;

const isFor = (makeup, earned) => `${makeup}.club_id = $club
  and ${makeup}.source_event_id = ${earned}.event_id and ${makeup}.member_id = ${earned}.member_id`;

const WAS_ENTERED = `exists (
  select from makeups entered
  where ${isFor('entered', 'earned')} and not entered.from_sheet and entered.status = 'approved')`;

/** Approved entries by hand, each with an event of that day which it may be for. */
export const listEntriesOnEventDays = (db, scope) =>
  db.many(
    `select ${VISIT_FIELDS}, earned.event_id as "eventId", earned.title
     from (${earnedIn(scope)}) earned join makeups k using (member_id, date)
     where k.club_id = $club and k.status = 'approved' and k.source_event_id is null
       and k.book_event_id is null
       and not ${WAS_ENTERED}
     order by earned.starts_at, earned.event_id, k.created_at, k.id`,
    scope,
  );

export const linkEntries = (db, entries) =>
  db.run(
    `update makeups k set source_event_id = given."eventId"
     from json_to_recordset($entries) as given (id uuid, "eventId" uuid)
     where k.club_id = $club and k.id = given.id`,
    { entries: JSON.stringify(entries) },
  );

/** Brings the sheets' make-ups into line with the sheets, and returns whose have changed. */
export const matchSheets = (db, scope) =>
  db.one(
    `with earned as not materialized (${earnedIn(scope)}), owed as not materialized (
       select * from earned where not ${WAS_ENTERED}
     ), unlinked as (
       update makeups k set source_event_id = null
       where ${isLinkedIn(scope)} and not k.from_sheet
         and (k.status <> 'approved' or not exists (select from earned where ${isFor('k', 'earned')}))
     ), taken as (
       delete from makeups k
       where ${isLinkedIn(scope)} and k.from_sheet
         and not exists (select from owed where ${isFor('k', 'owed')})
       returning k.member_id
     ), revised as (
       update makeups k set visited_club = owed.title, date = owed.date from owed
       where ${isFor('k', 'owed')} and k.from_sheet
         and (k.visited_club, k.date) <> (owed.title, owed.date)
       returning k.member_id
     ), given as (
       insert into makeups
         (club_id, member_id, source_event_id, from_sheet, visited_club, date, status, created_at)
       select $club, member_id, event_id, true, title, date, 'approved', starts_at from owed
       where not exists (select from makeups k where ${isFor('k', 'owed')} and k.from_sheet)
       returning member_id
     )
     select array(table taken union table revised union table given) as "memberIds"`,
    scope,
  );
