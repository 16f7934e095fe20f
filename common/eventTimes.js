import { isDateTime } from './schemas/fields.js';
import { shiftWallClock, wallClockMinutes } from './time.js';

const TOLD_TIMES = ['startsAt', 'endsAt', 'deadlineAt'];
const TIMES = [...TOLD_TIMES, 'inviteAt'];

/** Whether members who were invited must hear of an edit. */
export const needsChangeNotice = (before, after) =>
  before.place !== after.place ||
  TOLD_TIMES.some(name => Date.parse(before[name]) !== Date.parse(after[name]));

/** An event's times on the wall clock, moved together so that it starts at `start`. */
export function movedTo(event, start) {
  const minutes = wallClockMinutes(event.startsAt, start);
  return Object.fromEntries(
    TIMES.filter(name => isDateTime(event[name])).map(name => [
      name,
      shiftWallClock(event[name], minutes),
    ]),
  );
}

/** When an invitation is to go. Null if it has gone, or goes on saving. */
export const plannedInviteAt = ({ inviteAt, invitedAt, invitesOnSave }) =>
  invitedAt || invitesOnSave ? null : inviteAt;

export const onAnyDay = clock => `2000-01-01T${clock}`;

/** How long a series' meetings last. An end that is not after the start is next day's. */
export function meetingMinutes({ startTime, endTime }) {
  const minutes = wallClockMinutes(onAnyDay(startTime), onAnyDay(endTime));
  return minutes > 0 ? minutes : minutes + 24 * 60;
}

/** The wall-clock times of a series' meeting on a date. */
export function meetingTimes(series, date) {
  const startsAt = `${date}T${series.startTime}`;
  return {
    startsAt,
    endsAt: shiftWallClock(startsAt, meetingMinutes(series)),
    deadlineAt: shiftWallClock(startsAt, -60 * series.deadlineHoursBefore),
    inviteAt: shiftWallClock(startsAt, -24 * 60 * series.inviteDaysBefore),
  };
}
