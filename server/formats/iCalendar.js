import {
  escape,
  ICalCalendar,
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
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

const prodId = { company: 'Tsudoi', product: 'Tsudoi' };

// Times are in UTC, which every calendar app reads alike.
const entryOf = (club, event, { format }) => ({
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
});

/** Events as a calendar to subscribe to. */
export const writeICalendar = (club, events, words) =>
  new ICalCalendar({
    // The library escapes an event's text, but not the calendar's name.
    name: escape(printable(club.name)),
    prodId,
    ttl: REFRESH_SECONDS,
    events: events.map(event => entryOf(club, event, words)),
  }).toString();

/** It has no name, or Outlook would open it as a calendar of its own. */
export const writeICalendarEvent = (club, event, words) =>
  new ICalCalendar({
    prodId,
    method: ICalCalendarMethod.PUBLISH,
    events: [entryOf(club, event, words)],
  }).toString();
