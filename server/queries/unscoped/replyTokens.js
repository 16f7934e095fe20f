import { CLUB_FIELDS } from '../clubs.js';
import { jsonRow } from '../fragments.js';

export const findReplyToken = (database, token) =>
  database.maybe(
    `select t.event_id as "eventId", t.member_id as "memberId",
       ${jsonRow(`select ${CLUB_FIELDS}`)} as club
     from reply_tokens t join clubs c on c.id = t.club_id
     where t.token = $token`,
    { token },
  );
