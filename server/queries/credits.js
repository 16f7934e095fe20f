import { eventLabel, inPeriod, jsonRows } from './fragments.js';
import { isFromBook } from './makeups.js';

/** Whether an absence from `events e` is one that a make-up can cover. */
const CAN_BE_MADE_UP = `
  e.club_id = $club and e.type = 'regular_meeting' and e.counts_for_attendance`;

/** The meeting, if any, that an attendance book has tied `makeups k` to. */
export const TIE_FIELDS = `
  coalesce(k.book_event_id, k.tied_event_id) as "tiedEventId", ${isFromBook('k')} as "fromBook"`;

const SELECT_LEDGERS = `
  select ${jsonRows(`
    select k.id, k.date, k.status, k.credited_event_id as "creditedEventId", ${TIE_FIELDS},
      k.created_at::date as "enteredOn"
    from makeups k where k.member_id = m.id and k.status = any($statuses)
    order by k.created_at, k.id`)} as makeups,
  ${jsonRows(`
    select e.id, e.starts_at::date as date, e.in_book as "inBook"
    from attendance_records r join events e on e.id = r.event_id
    where r.member_id = m.id and r.result = 'absent'
      and e.status = 'held' and ${CAN_BE_MADE_UP}
    order by e.starts_at, e.id`)} as absences
  from members m where m.club_id = $club`;

/**
 * The `{makeups, absences}` of each member who has an approved make-up: among
 * `memberIds`, or else in the whole club.
 */
export const listLedgers = (db, memberIds) =>
  db.many(
    `${SELECT_LEDGERS} and ($memberIds::uuid[] is null or m.id = any($memberIds))
       and exists (
         select from makeups k where k.member_id = m.id and k.status = any($statuses))`,
    { memberIds, statuses: ['approved'] },
  );

export async function listLedgerHolders(db) {
  const holders = await db.many(
    `select distinct member_id as id from makeups where club_id = $club and status = 'approved'`,
  );
  return holders.map(({ id }) => id);
}

/** One member's ledger as it would be if all their applications were approved. */
export const findHopedLedger = (db, memberId) =>
  db.one(`${SELECT_LEDGERS} and m.id = $memberId`, {
    memberId,
    statuses: ['approved', 'pending'],
  });

export const saveCredits = (db, credits) =>
  db.run(
    `update makeups k set credited_event_id = given."eventId"
     from json_to_recordset($credits) as given (id uuid, "eventId" uuid)
     where k.club_id = $club and k.id = given.id`,
    { credits: JSON.stringify(credits) },
  );

/** The meetings that a member's make-ups cover, oldest first. */
export const listCovered = (db, memberId) =>
  db.many(
    `select ${eventLabel('e')}
     from makeups k join events e on e.id = k.credited_event_id
     where k.club_id = $club and k.member_id = $memberId order by e.starts_at`,
    { memberId },
  );

/** The dates of past meetings whose absences are not known yet. */
export const listUnclosedDates = (db, now) =>
  db.many(
    `select e.starts_at::date as date from events e
     where ${CAN_BE_MADE_UP} and e.status = 'scheduled' and e.starts_at <= $now`,
    { now },
  );

export async function listCoverableIds(db, period) {
  const meetings = await db.many(
    `select e.id from events e where ${CAN_BE_MADE_UP} and ${inPeriod('e')}`,
    period,
  );
  return meetings.map(({ id }) => id);
}
