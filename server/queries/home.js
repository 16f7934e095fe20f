import { may, verbsOf } from '../rights.js';
import { SELECT_LATEST_NOTICES } from './announcements.js';
import { viewer } from './audience.js';
import { MAIL_HELD_SINCE } from './deliveries.js';
import { NEXT_MEETING, TODAYS_DOORS, UNANSWERED_EVENTS } from './events.js';
import { jsonRows } from './fragments.js';
import { UNANSWERED_POLLS } from './polls.js';
import { OWN_MONTHS } from './rates.js';

// A month of them, where a whole year's series may have been cancelled.
const CANCELLED_SHOWN = 5;

/** One that `meeting` replaces on the same day is not named. */
const cancelledBefore = meeting =>
  jsonRows(`
    select e.id, e.title, e.starts_at as "startsAt" from events e
    where e.club_id = $club and e.type = 'regular_meeting' and e.status = 'cancelled'
      and e.ends_at > $now and e.starts_at >= date_trunc('day', $now)
      and e.starts_at < coalesce((${meeting} ->> 'startsAt')::timestamptz::date, 'infinity')
    order by e.starts_at limit ${CANCELLED_SHOWN}`);

// Today's stays until it is closed, even after its end.
const DESK_MEETING = `(
  select id from events
  where club_id = $club and type = 'regular_meeting' and status = 'scheduled'
    and ends_at > date_trunc('day', $now)
  order by ends_at limit 1)`;

const home = (moreFields = '') => `
  with coming as materialized (select ${NEXT_MEETING} as meeting)
  select meeting as "nextMeeting", ${cancelledBefore('meeting')} as "cancelledMeetings",
    ${UNANSWERED_EVENTS} as events, ${UNANSWERED_POLLS} as polls,
    notices.*, ${OWN_MONTHS} as months ${moreFields}
  from coming, (${SELECT_LATEST_NOTICES}) notices`;

const HOME = home();
const SECRETARIAT_HOME = home(
  `, ${MAIL_HELD_SINCE} as "mailHeldSince", ${DESK_MEETING} as "deskMeetingId",
   (select links_bulletin from clubs where id = $club) as "linksBulletin"`,
);
const HELPERS_HOME = home(`, ${TODAYS_DOORS} as doors`);

function homeFor(member) {
  if (may(member, 'club.manage')) return SECRETARIAT_HOME;
  return verbsOf(member).includes('door.keep') ? HELPERS_HOME : HOME;
}

/** Everything on Home, in one statement. `year` is the fiscal year's period. */
export const findHome = (db, member, year, now) =>
  db.one(homeFor(member), {
    ...viewer(member),
    ...year,
    now,
  });
