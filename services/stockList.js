import { hashKey } from '@tanstack/react-query';
import { isWithin, monthOf, periodReadFor } from '../common/periods.js';
import { dateOf, isAfter } from '../common/time.js';
import { selectClock, selectRelease } from '../redux/clubsSlice.js';
import { selectSavedReads } from '../redux/savedReadsSlice.js';
import { store } from '../redux/store.js';
import { timeOn } from '../utils/clubClock.js';
import { getCommittees, getOfficers } from '../api/committees.js';
import { getForOffline } from '../api/me.js';
import { getMembers, getNamesakes } from '../api/members.js';

// What is read ahead of need. A read is `[its hook's query key, data]`, and the most
// needed come last, as the oldest make way when the device's space is full.

const MONTHS_AHEAD = [0, 1, 2];
const ROSTER_LIFE_MS = 24 * 60 * 60_000;

const ROSTER = [
  [['officers'], getOfficers],
  [['committees'], getCommittees],
  [['namesakes'], getNamesakes],
  [['members'], getMembers],
];

/** The roster is large and seldom changes, so it is read once a day, and after an upgrade. */
export function readRoster(client, clubCode) {
  const state = store.getState();
  const old = selectSavedReads(state, clubCode)
    .filter(
      ({ release, savedAt }) =>
        release !== selectRelease(state, clubCode) ||
        Date.now() - savedAt > ROSTER_LIFE_MS,
    )
    .map(({ key }) => key);
  return Promise.all(
    ROSTER.filter(
      ([key]) => !client.getQueryData(key) || old.includes(hashKey(key)),
    ).map(async ([key, get]) => [key, await get()]),
  );
}

const startsIn = period => event => isWithin(period, dateOf(event.startsAt));

const lacks = ({ items }, { id }) => !items.some(item => item.id === id);

const wouldBeOn = ({ items, next }, notice) =>
  !next || isAfter(notice.sentAt, items.at(-1).sentAt);

/** The `reads` of meetings and notices, and whether an earlier one `isWithdrawn` since. */
export async function readComing() {
  const today = dateOf(timeOn(selectClock(store.getState())));
  const months = MONTHS_AHEAD.map(ahead =>
    periodReadFor(monthOf(today, ahead)),
  );
  const period = { from: months[0].from, to: months.at(-1).to };
  const { home, events, eventDetails, announcements, announcementDetails } =
    await getForOffline(period);
  const byId = (noun, things) =>
    things.map(thing => [[noun, thing.id], thing]).reverse();

  return {
    reads: [
      ...byId('notice', announcementDetails),
      [['notices'], { pages: [announcements], pageParams: [null] }],
      ...months.map(month => [
        ['events', month],
        { ...events, items: events.items.filter(startsIn(month)) },
      ]),
      ...byId('event', eventDetails),
      [['home'], home],
    ],
    isWithdrawn: ([noun], thing) =>
      (noun === 'event' && startsIn(period)(thing) && lacks(events, thing)) ||
      (noun === 'notice' &&
        wouldBeOn(announcements, thing) &&
        lacks(announcements, thing)),
  };
}

/** Whether Home offers a meeting or notice that could not be opened offline. */
export function isBehindHome(client) {
  const { nextMeeting, announcements = [] } =
    client.getQueryData(['home']) ?? {};
  const isUnsaved = noun => thing =>
    thing && !client.getQueryData([noun, thing.id]);
  return (
    isUnsaved('event')(nextMeeting) || announcements.some(isUnsaved('notice'))
  );
}
