import { eventLabel, jsonRows } from './fragments.js';
import { acceptsAnswers } from './polls.js';

const ONWARDS = 'datemultirange(daterange($day::date, null))';

/** Makes committees retired, or not, from a day on. */
export const setRetired = (db, ids, day, retired) =>
  db.run(
    `update committees set retired = case when $retired
       then retired + ${ONWARDS} else retired - ${ONWARDS} end
     where club_id = $club and id = any($ids)`,
    { ids, day, retired },
  );

/** A committee's `events` and open `polls` that are still to come, from a day on. */
export const findComing = (db, id, day, now) =>
  db.one(
    `select ${jsonRows(`
         select ${eventLabel('events')} from events
         where club_id = $club and committee_id = $id and status = 'scheduled'
           and starts_at > $now and starts_at >= $day::date
         order by starts_at, id`)} as events,
       ${jsonRows(`
         select p.id, p.title from polls p
         where p.club_id = $club and p.committee_id = $id
           and ${acceptsAnswers('p')} and p.closes_at >= $day::date
         order by p.closes_at, p.id`)} as polls`,
    { id, day, now },
  );
