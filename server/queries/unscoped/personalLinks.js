import { clubFields } from '../clubs.js';
import { jsonRow } from '../fragments.js';

export const findLink = (database, kind, token) =>
  database.maybe(
    `select l.member_id as "memberId", l.event_id as "eventId", l.poll_id as "pollId",
       ${jsonRow(`select ${clubFields('c')}`)} as club
     from personal_links l join clubs c on c.id = l.club_id
     where l.token = $token and l.kind = $kind`,
    { kind, token },
  );
