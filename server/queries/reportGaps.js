import { viewer, viewerSeesEvent } from './audience.js';
import { eventLabel, inPeriod, jsonRows } from './fragments.js';

const FROM_MEETINGS = `
  from events e where e.club_id = $club and e.counts_for_attendance and ${inPeriod('e')}`;

const IS_UNCLOSED = `e.status = 'scheduled' and e.starts_at <= $now`;

/**
 * A period's counted meetings that this member cannot see, and those that its figures lack.
 * All of those are counted, and the `unclosed` that the member can see are named.
 */
export const findReportGaps = (db, member, { from, to }, now) =>
  db.one(
    `select array(select e.id ${FROM_MEETINGS} and not ${viewerSeesEvent('e')}) as "unseenIds",
       ${jsonRows(`
         select ${eventLabel('e')} ${FROM_MEETINGS} and ${IS_UNCLOSED} and ${viewerSeesEvent('e')}
         order by e.starts_at, e.id`)} as unclosed,
       count(*) filter (where ${IS_UNCLOSED}) as "meetingsUnclosed",
       count(*) filter (where e.status = 'scheduled' and e.starts_at > $now) as "meetingsToCome"
     ${FROM_MEETINGS}`,
    { ...viewer(member), from, to, now },
  );
