import { clubFields } from '../clubs.js';
import { jsonRow } from '../fragments.js';

/** The link of each of these tokens that has one, with its `index`. */
export const listLinks = (database, tokens) =>
  database.many(
    `select given.place - 1 as index, l.kind, l.member_id as "memberId",
       l.event_id as "eventId", l.poll_id as "pollId",
       ${jsonRow(`select ${clubFields('c')} from clubs c where c.id = l.club_id`)} as club
     from unnest($tokens::text[]) with ordinality as given (token, place)
     join personal_links l using (token)`,
    { tokens },
  );
