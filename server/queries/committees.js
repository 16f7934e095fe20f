import { jsonRows } from './fragments.js';

const SELECT_COMMITTEES = `
  select k.id, k.name, k.sort_order as "sortOrder", ${jsonRows(`
    select m.id as "memberId", m.name, seat.role
    from committee_memberships seat join members m on m.id = seat.member_id
    where seat.committee_id = k.id and m.active
    order by array_position(array['chair', 'vice', 'member'], seat.role), m.sort_key`)} as members
  from committees k where k.club_id = $club`;

export const listCommittees = db =>
  db.many(`${SELECT_COMMITTEES} order by k.sort_order, k.name`);

export const findCommittee = (db, id) =>
  db.one(`${SELECT_COMMITTEES} and k.id = $id`, { id });

/** Keeps a committee from being deleted until the transaction ends. */
export const holdCommittee = (db, id) =>
  db.one(
    'select id from committees where club_id = $club and id = $id for key share',
    { id },
  );

/** With no `sortOrder`, it goes last. */
export const insertCommittee = (db, committee) =>
  db.one(
    `insert into committees (club_id, name, sort_order)
     select $club, $name, coalesce($sortOrder, max(sort_order) + 1, 1)
     from committees where club_id = $club
     returning id`,
    committee,
  );

export const updateCommittee = (db, id, changes) =>
  db.one(
    `update committees
     set name = coalesce($name, name), sort_order = coalesce($sortOrder, sort_order)
     where club_id = $club and id = $id returning id`,
    { ...changes, id },
  );

/**
 * Makes these a committee's members, and says how many of them the club has.
 * Deactivated members are not listed, so they keep their seats for their return.
 */
export const replaceSeats = (db, id, seats) =>
  db.run(
    `with given as (
       select * from json_to_recordset($seats) as given ("memberId" uuid, role text)
     ), vacated as (
       delete from committee_memberships seat using members m
       where seat.club_id = $club and seat.committee_id = $id
         and m.id = seat.member_id and m.active and m.id not in (select "memberId" from given)
     )
     insert into committee_memberships (club_id, committee_id, member_id, role)
     select $club, $id, m.id, given.role
     from given join members m on m.club_id = $club and m.id = given."memberId"
     on conflict (committee_id, member_id) do update set role = excluded.role`,
    { id, seats: JSON.stringify(seats) },
  );

export const deleteCommittee = (db, id) =>
  db.one(
    'delete from committees where club_id = $club and id = $id returning id',
    { id },
  );

export const isCommitteeUsed = async (db, id) =>
  (await db.run(
    `select from events where club_id = $club and committee_id = $id
     union all
     select from polls where club_id = $club and committee_id = $id
     limit 1`,
    { id },
  )) > 0;
