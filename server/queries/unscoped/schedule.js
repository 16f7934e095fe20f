import { clubFields } from '../clubs.js';
import { DUE_EVENT_IDS } from '../reminders.js';

/** The clubs with something to send, or audiences to check. The demo sends nothing. */
export const listClubsDue = (database, now) =>
  database.many(
    `select ${clubFields('c')} from clubs c
     where not c.is_demo and c.id = any(array(
       select club_id from events where id = any(${DUE_EVENT_IDS})
       union select club_id from audience_checks where due_at <= $now))`,
    { now },
  );
