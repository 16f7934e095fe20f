import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import {
  dateOf,
  fromDay,
  shiftDate,
  toDay,
  wallClockOf,
} from '../common/time.js';

export const markerKinds = ['meeting', 'event', 'poll'];

/** The weeks that touch a month, each as its seven dates from Sunday. */
export const weeksOf = ({ from, to }) =>
  eachWeekOfInterval({ start: toDay(from), end: toDay(to) }).map(sunday =>
    Array.from({ length: 7 }, (_, i) => shiftDate(fromDay(sunday), i)),
  );

/** An event of several days is on each of them. */
export const eventsOn = (events, date) =>
  events.filter(
    ({ startsAt, endsAt }) =>
      dateOf(startsAt) <= date && wallClockOf(endsAt) > `${date}T00:00`,
  );

export function markerOf({ type, pollId }) {
  if (pollId) return 'poll';
  return type === 'regular_meeting' ? 'meeting' : 'event';
}

/** One marker for each kind among a day's events. It is `cancelled` if they all are. */
export const markersOf = events =>
  markerKinds.flatMap(kind => {
    const ofKind = events.filter(event => markerOf(event) === kind);
    const cancelled = ofKind.every(({ status }) => status === 'cancelled');
    return ofKind.length > 0 ? { kind, cancelled } : [];
  });
