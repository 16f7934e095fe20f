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
