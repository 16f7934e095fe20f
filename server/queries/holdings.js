import { eventLabel } from './fragments.js';
import { chairedOn, TODAY } from './audience.js';
import { lacksInvitation, pairsOf } from './invitations.js';
import { EVENTS, POLLS } from './invitationSubjects.js';
import { rankOfRecord } from './personalData/merging.js';

const count = (table, { by = 'member_id', where = 'true' } = {}) =>
  `(select count(*) from ${table} where club_id = $club and ${by} = m.id and ${where})`;

const AWAITS_ITS_SHEET = `arrived and not exists (
  select from attendance_records where event_id = a.event_id and member_id = m.id)`;

/** How much the club has of someone's, and what they made for it. */
export const countHoldings = (db, id) =>
  db.one(
    `select ${count('attendance_records')} as records,
       ${count('attendance_records', { where: `result = 'present'` })}
         + ${count('arrivals a', { where: AWAITS_ITS_SHEET })} as presences,
       ${count('responses')} as replies,
       ${count('responses', { where: 'comment is not null' })} as comments,
       ${count('makeups')} as makeups,
       ${count('makeups', { where: `status <> 'approved'` })} as "unapprovedMakeups",
       ${count('leaves')} as leaves,
       (select count(distinct poll_id) from poll_answers where member_id = m.id) as polls,
       ${count('events', { by: 'created_by' })} as events,
       ${count('announcements', { by: 'sent_by' })} as notices,
       ${count('makeups', { by: 'reviewed_by' })} as reviews
     from members m where m.club_id = $club and m.id = $id`,
    { id },
  );

/** Each seat that someone has held or is to hold. An office has no `committee`. */
export const listSeatsHeld = (db, id) =>
  db.many(
    `select k.name as committee, seat.role
     from seats seat join lineups l on l.id = seat.lineup_id
     left join committees k on k.id = l.committee_id
     where seat.club_id = $club and seat.member_id = $id
     group by k.id, seat.role order by k.sort_order nulls first, k.name, min(l.starts_on)`,
    { id },
  );

/** The closed meetings that list all of these people, oldest first, with their best result. */
export const listSheetsOf = (db, ids) =>
  db.many(
    `select ${eventLabel('e')},
       (array_agg(r.result order by ${rankOfRecord('r')} desc))[1] as result
     from attendance_records r join events e on e.id = r.event_id
     where r.club_id = $club and r.member_id = any($ids) and e.status = 'held'
     group by e.id having count(*) = cardinality($ids) order by e.starts_at, e.id`,
    { ids },
  );

/** The meetings that a make-up of any of these people covers. */
export const listCoveredMeetings = (db, ids) =>
  db.many(
    `select ${eventLabel('events')} from events
     where club_id = $club
       and id in (select credited_event_id from makeups where member_id = any($ids))`,
    { ids },
  );

const countOwed = subject =>
  `(select count(*) from ${pairsOf(subject)} where m.id = $id and ${lacksInvitation(subject)})`;

/** The `invitations` that someone is about to be sent, and the committees that they `manage`. */
export const findProspects = (db, id, now) =>
  db.one(
    `select ${countOwed(EVENTS)} + ${countOwed(POLLS)} as invitations, array(
       select k.name from committees k, members m
       where $chairsManage and m.id = $id and m.active
         and k.id = any(${chairedOn('m', TODAY)})
       order by k.sort_order) as manages`,
    { id, chairsManage: db.club.chairsManage, now },
  );
