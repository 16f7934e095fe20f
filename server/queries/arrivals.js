import { dayOfEvent, inEventAudience } from './audience.js';
import { nameOf } from './names.js';

/**
 * Ties a row of `arrivals` to its event. One that was put off leaves behind the taps from
 * before its new day, and has them again if it is moved back.
 */
export const isArrivalAt = (
  arrival,
  event,
) => `(${arrival}.event_id = ${event}.id
  and (${arrival}.tapped_at < ${event}.moved_at
    and ${arrival}.tapped_at < ${dayOfEvent(event)}) is not true)`;

export const wasDoorUsed = event => `exists (
  select from arrivals tap join members comer on comer.id = tap.member_id
  where ${isArrivalAt('tap', event)} and tap.arrived and ${inEventAudience(event, 'comer')} offset 0)`;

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
     left join arrivals a on ${isArrivalAt('a', 'e')} and a.member_id = m.id
     where e.club_id = $club and e.id = $eventId`,
    { eventId, memberId },
  );

/** Saves a tap and returns the arrival, or null if a later tap or a move overtook it. */
export const upsertArrival = (db, tap) =>
  db.maybe(
    `with saved as (
       insert into arrivals as old
         (club_id, event_id, member_id, arrived, via, tapped_at, tapped_by, tap_id)
       values ($club, $eventId, $memberId, $arrived, $via, $tappedAt, $tappedBy, $tapId)
       on conflict (event_id, member_id) do update set
         arrived = $arrived, via = $via, tapped_at = $tappedAt, tapped_by = $tappedBy,
         tap_id = $tapId, settled = false
       where old.tapped_at <= $tappedAt or $isSequel
       returning *
     )
     select a.member_id as "memberId", ${arrivalFields('a')}
     from saved a join events e on ${isArrivalAt('a', 'e')}`,
    { tapId: null, ...tap },
  );
