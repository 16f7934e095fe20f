import { viewer, viewerSeesEvent } from './audience.js';
import { eventLabel, jsonRow } from './fragments.js';

/** What signs an event's codes, its `status`, and the `event` if this member can see it. */
export const findCheckInDoor = (db, member, id, now) =>
  db.one(
    `select c.check_in_key as key, e.id as "eventId", e.status,
       ${jsonRow(`select ${eventLabel('e')}, e.place where ${viewerSeesEvent('e')}`)} as event
     from events e join clubs c on c.id = $club
     where e.club_id = $club and e.id = $id`,
    { ...viewer(member), id, now },
  );
