import { clockOf, dateOf } from './time.js';

// Only links: nothing reaches Google until a member follows one.
const addressOf = fields =>
  `https://calendar.google.com/calendar/render?${new URLSearchParams(fields)}`;

export const googleFeedLink = webcalUrl => addressOf({ cid: webcalUrl });

export function googleEventLink(event, { format }) {
  const times = [event.startsAt, event.endsAt];
  const isAllDay = times.every(time => clockOf(time) === '00:00');
  return addressOf({
    action: 'TEMPLATE',
    text: format.eventName(event),
    dates: times
      .map(time => (isAllDay ? dateOf(time) : new Date(time).toISOString()))
      .join('/')
      .replace(/[-:]|\.\d+/g, ''),
    location: event.place ?? '',
  });
}
