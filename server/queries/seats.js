import { belongsBetween, lineupsOn } from './audience.js';
import { jsonRows } from './fragments.js';

/**
 * Whether a seat's holder is listed in the year `$from` to `$to`, of `$tense`. The
 * others keep their seats unseen, for their return.
 */
export const isListed = member => `case when $tense = 'past'
  then ${belongsBetween(member, '$from::date', '$to::date')} else ${member}.active end`;

/** The lineups that stand on a day: `{committeeId, seats}`, with null for the officers. */
export const listLineups = (db, day) =>
  db.many(
    `select l.committee_id as "committeeId", ${jsonRows(`
       select m.id as "memberId", seat.role, m.active
       from seats seat join members m on m.id = seat.member_id
       where seat.lineup_id = l.id`)} as seats
     from lineups l where l.id = any(${lineupsOn('$day')})`,
    { day },
  );

export async function findOffice(db, memberId, { day }) {
  const seat = await db.maybe(
    `select seat.role from seats seat join lineups l on l.id = seat.lineup_id
     where l.id = any(${lineupsOn('$day')}) and l.committee_id is null
       and seat.member_id = $memberId`,
    { memberId, day },
  );
  return seat?.role ?? null;
}

export const deleteLineups = (db, committeeIds, { from, to }) =>
  db.run(
    `delete from lineups
     where club_id = $club and starts_on between $from and $to
       and array_position($committeeIds::uuid[], committee_id) is not null`,
    { committeeIds, from, to },
  );

/** Returns how many of the seats are for members that the club has. */
export const insertLineups = (db, lineups) =>
  db.run(
    `with given as materialized (
       select gen_random_uuid() as id, *
       from json_to_recordset($lineups) as given ("committeeId" uuid, "startsOn" date, seats json)
     ), added as (
       insert into lineups (id, club_id, committee_id, starts_on)
       select id, $club, "committeeId", "startsOn" from given
     )
     insert into seats (club_id, lineup_id, member_id, role)
     select $club, given.id, m.id, seat.role
     from given, json_to_recordset(given.seats) as seat ("memberId" uuid, role text)
     join members m on m.club_id = $club and m.id = seat."memberId"`,
    { lineups: JSON.stringify(lineups) },
  );
