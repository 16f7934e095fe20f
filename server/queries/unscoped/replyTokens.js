import { clubFields } from '../clubs.js';
import { jsonRow } from '../fragments.js';

export const findReplyToken = (database, token) =>
  database.maybe(
    `select t.event_id as "eventId", t.member_id as "memberId",
       ${jsonRow(`select ${clubFields('c')}`)} as club
     from reply_tokens t join clubs c on c.id = t.club_id
     where t.token = $token`,
    { token },
  );
