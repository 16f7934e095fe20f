import { CLUB_FIELDS } from '../clubs.js';
import { jsonRow } from '../fragments.js';

/** Takes due messages for half a minute, grouped by club. */
export const leaseMessages = (database, now) =>
  database.many(
    `with leased as (
       update messages set due_at = $now::timestamptz + interval '30 seconds'
       where id in (
         select id from messages where due_at <= $now
         order by due_at limit 100 for update skip locked)
       returning id, club_id)
     select array_agg(leased.id) as ids, ${jsonRow(`select ${CLUB_FIELDS}`)} as club
     from leased join clubs c on c.id = leased.club_id
     group by c.id`,
    { now },
  );
