import { escape, ICalCalendar, ICalEventStatus } from 'ical-generator';
import { clockOf, dateOf } from '../../common/time.js';
import { readClubTime } from '../rules/clubTime.js';

const REFRESH_SECONDS = 3600;

// Pasted text can hold control characters, which make a calendar invalid.
const printable = text => text?.replace(/[^\P{Cc}\t\r\n]/gu, ' ');

// Where clocks change at midnight, a day can begin at 01:00.
const beginsADay = (club, time) =>
  clockOf(time) <= '01:00' &&
  time === readClubTime(club, `${dateOf(time)}T00:00`);

const spanOf = (club, { startsAt, endsAt }) =>
  beginsADay(club, startsAt) && beginsADay(club, endsAt)
    ? { allDay: true, start: dateOf(startsAt), end: dateOf(endsAt) }
    : { start: startsAt, end: endsAt };

/** Events as an iCalendar file. Times are in UTC, which every calendar app reads alike. */
export const writeICalendar = (club, events, { format }) =>
  new ICalCalendar({
    // The library escapes an event's text, but not the calendar's name.
    name: escape(printable(club.name)),
    prodId: { company: 'Tsudoi', product: 'Tsudoi' },
    ttl: REFRESH_SECONDS,
    events: events.map(event => ({
      id: event.id,
      sequence: event.revision,
      stamp: event.updatedAt,
      ...spanOf(club, event),
      summary: printable(format.eventName(event)),
      location: printable(event.place),
      status:
        event.status === 'cancelled'
          ? ICalEventStatus.CANCELLED
          : ICalEventStatus.CONFIRMED,
    })),
  }).toString();
