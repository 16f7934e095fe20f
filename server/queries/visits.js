export const VISIT_FIELDS = `
  k.id, k.member_id as "memberId", k.visited_club as "visitedClub", k.date, k.status,
  k.from_sheet as "fromSheet"`;

/** A member's other make-ups on a make-up's date that have these `statuses`, approved first. */
export const listOthersThatDay = (db, { id, memberId, date }, statuses) =>
  db.many(
    `select ${VISIT_FIELDS} from makeups k
     where k.club_id = $club and k.member_id = $memberId and k.date = $date
       and k.status = any($statuses) and k.id is distinct from $id and k.book_event_id is null
     order by k.status`,
    { id, memberId, date, statuses },
  );

/**
 * The pending and approved make-ups of the days on which a member has several. On
 * each, the one with the best claim to the credit comes first.
 */
export const listSharingDays = db =>
  db.many(
    `select ${VISIT_FIELDS}, m.name, k.kept_double as kept
     from (select distinct member_id, date from makeups where club_id = $club and shares_day) shared
     join makeups k using (member_id, date)
     join members m on m.club_id = $club and m.id = k.member_id
     where k.status <> 'rejected' and k.book_event_id is null and not m.erased
     order by k.date desc, m.sort_key, k.status, k.from_sheet desc, k.created_at, k.id`,
  );

export const keepDouble = (db, id) =>
  db.run(
    'update makeups set kept_double = true where club_id = $club and id = $id',
    { id },
  );
