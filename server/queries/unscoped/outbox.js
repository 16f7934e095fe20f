import { CLUB_FIELDS } from '../clubs.js';
import { jsonRow } from '../fragments.js';

const firstClubDue = condition =>
  `(select club_id from messages where due_at <= $now and ${condition} order by club_id limit 1)`;

/**
 * Takes up to `most` due messages of one club, which no other server gets before
 * `until`. Clubs take turns: it is the next after `lastClubId`, or else the first.
 * Returns `{club, ids}`, or null.
 */
export const leaseMessages = (database, { lastClubId, most, until }, now) =>
  database.maybe(
    `with leased as (
       update messages set due_at = $until
       where id = any(array(
         select id from messages
         where due_at <= $now
           and club_id = coalesce(${firstClubDue('club_id > $lastClubId')}, ${firstClubDue('true')})
         order by due_at limit $most for no key update skip locked))
       returning id, club_id)
     select ${jsonRow(`select ${CLUB_FIELDS}`)} as club, array_agg(leased.id) as ids
     from leased join clubs c on c.id = leased.club_id
     group by c.id`,
    { lastClubId, most, until, now },
  );
