import { eventLabel, existsByKey, jsonRow } from './fragments.js';
import { nameOf } from './names.js';
import { readPage } from './pages.js';

/** The event whose sheet gave `makeups k`, if one did. */
export const sourceEventOf = makeup =>
  jsonRow(`
  select ${eventLabel('source')} from events source
  where source.id = ${makeup}.source_event_id and ${makeup}.from_sheet`);

/** Whether a make-up is a mark in an imported book, and so has no place or date of its own. */
export const isFromBook = makeup => `${makeup}.book_event_id is not null`;

const MAKEUP_FIELDS = `
  k.id, k.member_id as "memberId", k.visited_club as "visitedClub", k.date,
    k.meeting_type as "meetingType", k.note, k.status, k.reviewed_by as "reviewedBy",
    k.reviewed_at as "reviewedAt", k.reject_reason as "rejectReason",
    k.credited_event_id as "creditedEventId",
    (select ${nameOf('m')} from members m where m.id = k.member_id) as "memberName",
    ${jsonRow(`
      select e.title, e.number, e.starts_at as "startsAt" from events e
      where e.id = k.credited_event_id`)} as "creditedEvent",
    ${sourceEventOf('k')} as "sourceEvent", ${isFromBook('k')} as "fromBook"`;

/** With `$ownerId`, only that member's. */
const selectMakeups = fields => `
  select ${fields} from makeups k
  where k.club_id = $club and ($ownerId::uuid is null or k.member_id = $ownerId)`;

export const findMakeup = (db, id, ownerId) =>
  db.one(`${selectMakeups(MAKEUP_FIELDS)} and k.id = $id`, { id, ownerId });

const HAS_ITS_VISIT = `${isFromBook('k')} and ${existsByKey(`
  select from makeups visit where visit.credited_event_id = k.book_event_id
    and visit.member_id = k.member_id and visit.id <> k.id`)}`;

/** The latest visit first. A book's mark gives way to the visit that it stood for. */
export const listMakeups = (db, { ownerId, status, after }) =>
  readPage(
    db,
    {
      select: selectMakeups,
      fields: MAKEUP_FIELDS,
      row: 'k',
      filter: `($status::text is null or k.status = $status) and not (${HAS_ITS_VISIT})`,
      order: { 'k.date': 'date', 'k.created_at': 'timestamptz' },
    },
    { ownerId, status, after },
  );

export const insertMakeup = (db, makeup, now) =>
  db.one(
    `insert into makeups
       (club_id, member_id, visited_club, date, meeting_type, note, created_at)
     select $club, m.id, $visitedClub, $date, $meetingType, $note, $now
     from members m where m.club_id = $club and m.id = $memberId and not m.erased
     returning id`,
    { meetingType: null, note: null, ...makeup, now },
  );

export const saveDecision = (db, id, decision) =>
  db.run(
    `update makeups set status = $status, reject_reason = $reason,
       reviewed_by = $reviewedBy, reviewed_at = $reviewedAt,
       credited_event_id = null, tied_event_id = null, kept_double = false
     where club_id = $club and id = $id`,
    { reason: null, reviewedBy: null, reviewedAt: null, ...decision, id },
  );

export const deleteMakeup = (db, id) =>
  db.run('delete from makeups where club_id = $club and id = $id', { id });
