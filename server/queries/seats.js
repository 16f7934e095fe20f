import { belongsBetween, lineupsOn } from './audience.js';
import { jsonRows } from './fragments.js';
import { nameOf } from './names.js';

/**
 * Whether a seat's holder is listed in the year `$from` to `$to`, of `$tense`. The
 * others keep their seats unseen, for their return.
 */
const isListed = member => `case when $tense = 'past'
  then ${belongsBetween(member, '$from::date', '$to::date')} else ${member}.active end`;

/** Who is listed in a lineup: `{memberId, name, role, active, erased}`, chairs first. */
export const holdersIn = lineupId =>
  jsonRows(`
    select m.id as "memberId", ${nameOf('m')} as name, seat.role, m.active, m.erased
    from seats seat join members m on m.id = seat.member_id
    where seat.lineup_id = ${lineupId} and ${isListed('m')}
    order by array_position(array['chair', 'vice', 'member'], seat.role), m.sort_key`);

export const OFFICERS_LINEUP = `(
  select id from lineups where id = any(${lineupsOn('$day')}) and committee_id is null)`;

/** The day on which a committee's prepared seats take over, or with null the officers'. */
export const nextSeatsOn = (committeeId, today) => `(
  select min(starts_on) from lineups
  where club_id = $club and committee_id is not distinct from ${committeeId}
    and starts_on > ${today})`;

/** Whether a committee is retired in a `clubYear`. A past year keeps one that had any part in it. */
export const isRetiredIn = committee => `${committee}.retired @> daterange(
  case when $tense = 'past' then $from::date else $day::date end, $day::date, '[]')`;

/** The lineups that stand on a day, with a `committeeId` of null for the officers. */
export const listLineups = (db, day) =>
  db.many(
    `select l.committee_id as "committeeId", l.starts_on as "startsOn", ${jsonRows(`
       select m.id as "memberId", seat.role, m.active
       from seats seat join members m on m.id = seat.member_id
       where seat.lineup_id = l.id`)} as seats
     from lineups l where l.id = any(${lineupsOn('$day')})`,
    { day },
  );

export async function findOffice(db, memberId, { day }) {
  const seat = await db.maybe(
    `select role from seats where lineup_id = ${OFFICERS_LINEUP} and member_id = $memberId`,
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
