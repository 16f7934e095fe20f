export async function listCommitteeNames(db) {
  const rows = await db.many(
    'select name from committees where club_id = $club order by sort_order, id',
  );
  return rows.map(({ name }) => name);
}

/** Seats members on committees by name. Those that the club lacks are added last. */
export const addSeatsByName = (db, seats) =>
  db.run(
    `with given as (
       select * from unnest($memberIds::uuid[], $names::text[])
         with ordinality as seat (member_id, name, place)
     ), known as (
       select distinct on (name) id, name from committees
       where club_id = $club order by name, sort_order
     ), added as (
       insert into committees (club_id, name, sort_order)
       select $club, name, row_number() over (order by min(place))
         + (select coalesce(max(sort_order), 0) from committees where club_id = $club)
       from given where name not in (select name from known) group by name
       returning id, name
     )
     insert into committee_memberships (club_id, committee_id, member_id, role)
     select $club, k.id, member_id, 'member'
     from given join (table known union all table added) k using (name)
     on conflict do nothing`,
    {
      memberIds: seats.map(({ memberId }) => memberId),
      names: seats.map(({ name }) => name),
    },
  );
