import { wasDoorUsed } from './arrivals.js';
import { TODAY } from './audience.js';
import { eventLabel, jsonRows } from './fragments.js';
import { COUNTS, fromRecords, IS_COUNTED } from './rates.js';
import { visitorsOf } from './visitors.js';

const EARLIER_OFFERED = 8;

const IS_CLUBS = `e.club_id = $club and e.counts_for_attendance and e.committee_id is null`;

// Replies alone are no attendance.
const HAS_FIGURES = `(e.status = 'held' or e.status = 'scheduled' and e.starts_at < ${TODAY} + 1
  and ${wasDoorUsed('e')})`;

const SELECT_MEETING = `
  select ${eventLabel('e')}, e.status = 'held' as closed, ${visitorsOf('e')} as visitors,
    ${HAS_FIGURES} as "hasFigures"
  from events e where ${IS_CLUBS}`;

/** This meeting of the whole club, or else the latest that has figures, if any has. */
export const findBulletinMeeting = (db, id, now) =>
  id
    ? db.one(`${SELECT_MEETING} and e.id = $id`, { id, now })
    : db.maybe(
        `${SELECT_MEETING} and ${HAS_FIGURES} order by e.starts_at desc, e.id limit 1`,
        { now },
      );

/** The club's last few closed meetings before a time, the latest first, with their counts. */
export const listEarlierMeetings = (db, before) =>
  db.many(
    `select earlier.*, ${jsonRows(`
       select r.exempt, r.honorary, ${COUNTS} ${fromRecords('true', 'e.id = earlier.id')}
       group by r.exempt, r.honorary`)} as groups
     from (
       select ${eventLabel('e')} from events e
       where ${IS_COUNTED} and e.committee_id is null and e.starts_at < $before
       order by e.starts_at desc, e.id limit ${EARLIER_OFFERED}
     ) earlier order by "startsAt" desc, id`,
    { before },
  );
