import { LATEST_ANNOUNCEMENTS, UNREAD_COUNT } from './announcements.js';
import { MAIL_HELD_SINCE } from './deliveries.js';
import { NEXT_MEETING, UNANSWERED_EVENTS } from './events.js';
import { viewer } from './fragments.js';
import { UNANSWERED_POLLS } from './polls.js';
import { OWN_MONTHS } from './rates.js';

const HOME = `
  select ${NEXT_MEETING} as "nextMeeting", ${UNANSWERED_EVENTS} as events,
    ${UNANSWERED_POLLS} as polls, ${LATEST_ANNOUNCEMENTS} as announcements,
    ${UNREAD_COUNT} as "unreadCount", ${OWN_MONTHS} as months`;

const SECRETARIAT_HOME = `${HOME}, ${MAIL_HELD_SINCE} as "mailHeldSince"`;

/** Everything on Home, in one statement. `year` is the fiscal year's period. */
export const findHome = (db, member, year, now) =>
  db.one(member.role === 'secretariat' ? SECRETARIAT_HOME : HOME, {
    ...viewer(member),
    ...year,
    now,
  });
