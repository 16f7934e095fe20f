import { jsonRows } from './fragments.js';

const VISITOR_FIELDS = 'v.id, v.name, v.home_club as club, v.paid';

const selectVisitors = eventId => `
  select ${VISITOR_FIELDS} from visitors v
  where v.club_id = $club and v.event_id = ${eventId} order by v.position`;

export const visitorsOf = event => jsonRows(selectVisitors(`${event}.id`));

export const listVisitors = (db, eventId) =>
  db.many(selectVisitors('$eventId'), { eventId });

export const findVisitor = (db, eventId, id) =>
  db.one(
    `select ${VISITOR_FIELDS} from visitors v
     where v.club_id = $club and v.event_id = $eventId and v.id = $id`,
    { eventId, id },
  );

export const insertVisitor = (db, eventId, { name, club, paid = false }) =>
  db.one(
    `insert into visitors as v (club_id, event_id, name, home_club, paid)
     values ($club, $eventId, $name, $homeClub, $paid) returning ${VISITOR_FIELDS}`,
    { eventId, name, homeClub: club, paid },
  );

export const updateVisitor = (db, { id, name, club, paid }) =>
  db.one(
    `update visitors v set name = $name, home_club = $homeClub, paid = $paid
     where v.club_id = $club and v.id = $id returning ${VISITOR_FIELDS}`,
    { id, name, homeClub: club, paid },
  );

export const deleteVisitor = (db, eventId, id) =>
  db.one(
    `delete from visitors v where v.club_id = $club and v.event_id = $eventId and v.id = $id
     returning ${VISITOR_FIELDS}`,
    { eventId, id },
  );
