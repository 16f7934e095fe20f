import { inEventAudience } from './audience.js';
import { nameOf } from './names.js';

/** The fields of a left joined row of `arrivals`. Only `arrived` is set until they have. */
export const arrivalFields = arrival => `
  ${arrival}.arrived is true as arrived,
  case when ${arrival}.arrived then ${arrival}.tapped_at end as "arrivedAt",
  case when ${arrival}.arrived then ${arrival}.via end as "arrivedVia",
  case when ${arrival}.arrived then ${arrival}.tapped_by end as "tappedBy"`;

/** Anyone of the club's arrival at an event, and whether they are `listed` at its door. */
export const findArrival = (db, eventId, memberId) =>
  db.one(
    `select m.id as "memberId", ${arrivalFields('a')}, a.tap_id as "tapId",
       ${nameOf('m')} as name, ${inEventAudience('e', 'm')} as listed
     from events e join members m on m.club_id = $club and m.id = $memberId
     left join arrivals a on a.event_id = e.id and a.member_id = m.id
     where e.club_id = $club and e.id = $eventId`,
    { eventId, memberId },
  );

/** Saves a tap and returns the arrival, or null if a later tap stands. */
export const upsertArrival = (db, tap) =>
  db.maybe(
    `insert into arrivals as a
       (club_id, event_id, member_id, arrived, via, tapped_at, tapped_by, tap_id)
     values ($club, $eventId, $memberId, $arrived, $via, $tappedAt, $tappedBy, $tapId)
     on conflict (event_id, member_id) do update set
       arrived = $arrived, via = $via, tapped_at = $tappedAt, tapped_by = $tappedBy,
       tap_id = $tapId, settled = false
     where a.tapped_at <= $tappedAt or $isSequel
     returning a.member_id as "memberId", ${arrivalFields('a')}`,
    { tapId: null, ...tap },
  );
