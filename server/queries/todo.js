import { TODAY } from './audience.js';
import { MAIL_HELD_SINCE } from './deliveries.js';
import { FIRST_STEPS, HAS_MEMBERS } from './firstSteps.js';
import { jsonRows } from './fragments.js';
import { KIND_TO_CONFIRM, UNDATED_LEAVERS } from './memberships.js';
import { MONTH_REPORTS_DUE } from './monthReports.js';
import { driftingOn } from './runs.js';
import { WITHHELD_INVITATIONS } from './withheldInvitations.js';
import { YEAR_TO_PREPARE_FROM } from './years.js';

/** What waits for the secretariat. */
export const findTodo = (db, now) =>
  db.one(
    `select count(*) as "pendingMakeups", min(k.date) as "oldestMakeupOn",
       ${FIRST_STEPS} as "firstSteps", ${HAS_MEMBERS} as "hasMembers",
       exists (select from events where club_id = $club and starts_at > $now) as "hasComingEvents",
       ${KIND_TO_CONFIRM} as "kindToConfirm", ${UNDATED_LEAVERS} as "undatedLeavers",
       ${MAIL_HELD_SINCE} as "mailHeldSince",
       ${YEAR_TO_PREPARE_FROM} as "yearToPrepareFrom",
       ${jsonRows(`
         select e.id, e.title, e.number, e.starts_at as "startsAt" from events e
         where e.club_id = $club and e.status = 'scheduled'
           and e.counts_for_attendance and e.starts_at <= $now
         order by e.starts_at desc, e.id`)} as "meetingsToClose",
       ${MONTH_REPORTS_DUE} as "monthReports", ${driftingOn(TODAY)} as drifting,
       ${WITHHELD_INVITATIONS} as "withheldInvitations"
     from makeups k where k.club_id = $club and k.status = 'pending'`,
    { now },
  );
