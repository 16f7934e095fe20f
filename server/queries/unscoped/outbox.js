import { CLUB_FIELDS } from '../clubs.js';
import { jsonRow } from '../fragments.js';
import { DUE_EVENT_IDS } from '../reminders.js';

/** The clubs that have an invitation or a reminder to send. The demo sends nothing. */
export const listClubsDue = (database, now) =>
  database.many(
    `select ${CLUB_FIELDS} from clubs c
     where not c.is_demo
       and c.id in (select club_id from events where id = any(${DUE_EVENT_IDS}))`,
    { now },
  );

const firstDue = condition => `(
  select id from messages where due_at <= $now and ${condition}
  order by club_id, due_at limit 1 for no key update skip locked)`;

/**
 * Takes one due message, which no other worker gets before `until`. Clubs take
 * turns: it is from the next one after `lastClubId`, or else from the first.
 */
export const leaseMessage = (database, { lastClubId, until }, now) =>
  database.maybe(
    `update messages g set due_at = $until, first_tried_at = coalesce(first_tried_at, $now)
     where id = coalesce(${firstDue('club_id > $lastClubId')}, ${firstDue('true')})
     returning id, first_tried_at as "firstTriedAt",
       ${jsonRow(`select ${CLUB_FIELDS} from clubs c where c.id = g.club_id`)} as club`,
    { lastClubId, until, now },
  );
