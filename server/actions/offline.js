import { dateOf } from '../../common/time.js';
import {
  listAnnouncementDetails,
  listAnnouncements,
} from '../queries/announcements.js';
import { listEventDetails, listEvents } from '../queries/events.js';
import { whole } from '../queries/fragments.js';
import { may } from '../rights.js';
import { readHome } from './home.js';

const NOTICES = 10;
const EVENTS = 20;
// Each of these names the whole club.
const EVENTS_WITH_TALLIES = 4;

const firstIds = (count, things) =>
  [...new Set(things.map(({ id }) => id))].slice(0, count);

/** What a device saves ahead of need. Each part is just what its own route answers. */
export async function readForOffline(db, member, period, now) {
  const home = await readHome(db, member, now);
  const events = await listEvents(db, member, period, now);
  const announcements = await listAnnouncements(db, member, {}, now);
  const coming = [
    ...(home.nextMeeting ? [home.nextMeeting] : []),
    ...events.filter(({ endsAt }) => dateOf(endsAt) >= dateOf(home.now)),
    ...home.unanswered.filter(({ kind }) => kind === 'event'),
  ];
  const eventIds = firstIds(
    may(member, 'tallies.read') ? EVENTS_WITH_TALLIES : EVENTS,
    coming,
  );
  const noticeIds = firstIds(NOTICES, announcements.items);

  return {
    home,
    events: whole(events),
    eventDetails: await listEventDetails(db, member, eventIds, now),
    announcements,
    announcementDetails: await listAnnouncementDetails(
      db,
      member,
      noticeIds,
      now,
    ),
  };
}
