import { viewer, viewerSeesEvent } from './audience.js';
import { inPeriod } from './fragments.js';

const idsWhere = condition => `array(
  select e.id from events e
  where e.club_id = $club and e.counts_for_attendance and ${inPeriod('e')} and ${condition}
  order by e.starts_at desc, e.id)`;

/** A period's counted meetings that this member cannot see, and those still to be closed. */
export const findReportGaps = (db, member, { from, to }, now) =>
  db.one(
    `select ${idsWhere(`not ${viewerSeesEvent('e')}`)} as "unseenIds",
       ${idsWhere(`${viewerSeesEvent('e')} and e.status = 'scheduled' and e.starts_at <= $now`)}
         as "unclosedIds"`,
    { ...viewer(member), from, to, now },
  );
