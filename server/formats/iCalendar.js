import { escape, ICalCalendar, ICalEventStatus } from 'ical-generator';

const REFRESH_SECONDS = 3600;

// Pasted text can hold control characters, which make a calendar invalid.
const printable = text => text?.replace(/[^\P{Cc}\t\r\n]/gu, ' ');

/** Events as an iCalendar file. Times are in UTC, which every calendar app reads alike. */
export const writeICalendar = (name, events) =>
  new ICalCalendar({
    // The library escapes an event's text, but not the calendar's name.
    name: escape(printable(name)),
    prodId: { company: 'Tsudoi', product: 'Tsudoi' },
    ttl: REFRESH_SECONDS,
    events: events.map(event => ({
      id: event.id,
      sequence: event.revision,
      stamp: event.updatedAt,
      start: event.startsAt,
      end: event.endsAt,
      summary: printable(event.title),
      location: printable(event.place),
      status:
        event.status === 'cancelled'
          ? ICalEventStatus.CANCELLED
          : ICalEventStatus.CONFIRMED,
    })),
  }).toString();
