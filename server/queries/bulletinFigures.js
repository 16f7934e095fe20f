import { wasDoorUsed } from './arrivals.js';
import { TODAY, viewer, viewerSeesEvent } from './audience.js';
import { eventLabel, jsonRows } from './fragments.js';
import { COUNTS, fromRecords, IS_COUNTED } from './rates.js';
import { visitorsOf } from './visitors.js';

const EARLIER_OFFERED = 8;

// A counted meeting of the whole club has them, but replies alone are no attendance.
const HAS_FIGURES = `(e.counts_for_attendance and e.committee_id is null
  and e.starts_at < ${TODAY} + 1
  and (e.status = 'held' or e.status = 'scheduled' and ${wasDoorUsed('e')}))`;

const SELECT_MEETING = `
  select ${eventLabel('e')}, e.status = 'held' as closed, ${visitorsOf('e')} as visitors,
    ${HAS_FIGURES} as "hasFigures"
  from events e where e.club_id = $club`;

/** This event, or else the latest that has figures, if any has. */
export const findBulletinMeeting = (db, member, id, now) =>
  id
    ? db.one(`${SELECT_MEETING} and e.id = $id and ${viewerSeesEvent('e')}`, {
        ...viewer(member),
        id,
        now,
      })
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
