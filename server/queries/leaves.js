const LEAVE_FIELDS = `
  id, member_id as "memberId", from_date as "from", to_date as "to"`;

export const isOnLeave = (memberId, date) => `exists (
  select from leaves l
  where l.club_id = $club and l.member_id = ${memberId}
    and ${date} between l.from_date and l.to_date)`;

export const listLeaves = (db, memberId) =>
  db.many(
    `select ${LEAVE_FIELDS} from leaves
     where club_id = $club and member_id = $memberId order by from_date desc, id`,
    { memberId },
  );

/** These members, each with their `leaves`. */
export async function withLeaves(db, members) {
  const all = await db.many(
    `select member_id as id,
       json_agg(json_build_object('from', from_date, 'to', to_date) order by from_date) as leaves
     from leaves where club_id = $club group by member_id`,
  );
  const byMember = new Map(all.map(({ id, leaves }) => [id, leaves]));
  return members.map(one => ({ ...one, leaves: byMember.get(one.id) ?? [] }));
}

export const insertLeaves = (db, leaves) =>
  db.run(
    `insert into leaves (club_id, member_id, from_date, to_date)
     select $club, "memberId", "from", "to"
     from json_to_recordset($leaves) as given ("memberId" uuid, "from" date, "to" date)`,
    { leaves: JSON.stringify(leaves) },
  );

export const insertLeave = (db, memberId, period) =>
  db.one(
    `insert into leaves (club_id, member_id, from_date, to_date)
     select $club, m.id, $from, $to from members m
     where m.club_id = $club and m.id = $memberId and not m.erased
     returning ${LEAVE_FIELDS}`,
    { ...period, memberId },
  );

export const deleteLeave = (db, memberId, id) =>
  db.one(
    `delete from leaves where club_id = $club and member_id = $memberId and id = $id
     returning ${LEAVE_FIELDS}`,
    { memberId, id },
  );
