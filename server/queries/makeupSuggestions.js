import { jsonRows } from './fragments.js';
import { fromRecords } from './rates.js';

const VISITS_LOOKED_AT = 500;
const LATELY = `e.starts_at > $now::timestamptz - interval '5 weeks'`;

/** Who has lately had an absence that nothing covers, and the club's `visits`. The latest first. */
export const findRecentMakingUp = (db, now) =>
  db.one(
    `select array(
       select r.member_id ${fromRecords(`r.result = 'absent'`, LATELY)} and r.made_up is null
       group by r.member_id
       order by bool_and(r.exempt or r.honorary), max(e.starts_at) desc, r.member_id
     ) as "absentIds",
     ${jsonRows(`
       select k.visited_club as "visitedClub", k.member_id as "memberId"
       from makeups k join members m on m.id = k.member_id
       where k.club_id = $club and k.status = 'approved' and not m.erased
         and not k.from_sheet and k.book_event_id is null
       order by k.date desc, k.created_at desc, k.id limit ${VISITS_LOOKED_AT}`)} as visits`,
    { now },
  );
