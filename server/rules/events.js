import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_REMINDERS } from '../../common/schemas/events.js';
import {
  dateOf,
  isAfter,
  shiftWallClock,
  wallClockMinutes,
} from '../../common/time.js';
import { readClubTime } from './clubTime.js';

const TIMES = ['startsAt', 'endsAt', 'deadlineAt'];

/** A whole event from the facts that were given. */
export const newEvent = facts => ({
  id: randomUUID(),
  status: 'scheduled',
  countsForAttendance: facts.type === 'regular_meeting',
  reminderOffsetsHours: DEFAULT_REMINDERS,
  ...facts,
});

/** Whether members who were invited must hear of an edit. */
export const needsChangeNotice = (before, after) =>
  before.place !== after.place ||
  TIMES.some(field => Date.parse(before[field]) !== Date.parse(after[field]));

const shifted = (club, time, minutes) =>
  readClubTime(club, shiftWallClock(time, minutes));

/** An unsent invitation keeps its distance from the start. Null means at once. */
function inviteAtAfter(club, before, after) {
  // A poll's event only waits for its editor to be saved.
  if (!before.inviteAt || before.pollId) return null;
  const inviteAt = shifted(
    club,
    before.inviteAt,
    wallClockMinutes(before.startsAt, after.startsAt),
  );
  return isAfter(after.deadlineAt, inviteAt) ? inviteAt : null;
}

export function editedEvent(club, before, changes) {
  const after = { ...before, ...changes };
  const { inviteAt = inviteAtAfter(club, before, after) } = changes;
  const {
    committeeId = after.type === 'committee' ? before.committeeId : null,
  } = changes;
  return { ...after, inviteAt, committeeId };
}

/**
 * What an edit of `first` means for a `later` meeting of its series: only what
 * it changed, so that each keeps its own agenda, with times on the later's own day.
 */
export function changesForLater(club, first, changes, later) {
  const after = { ...first, ...changes };
  const differs = field => !isDeepStrictEqual(first[field], after[field]);
  // A new start brings its end and deadline, or they could fall out of order.
  const fields = [
    ...Object.keys(changes).filter(differs),
    ...(differs('startsAt') ? TIMES : []),
  ];
  const midnight = ({ startsAt }) => `${dateOf(startsAt)}T00:00`;
  const gap = wallClockMinutes(midnight(first), midnight(later));

  return Object.fromEntries(
    fields
      // Inviting to one meeting at once must not invite to a whole year.
      .filter(field => field !== 'inviteAt' || after.inviteAt)
      .map(field => [
        field,
        [...TIMES, 'inviteAt'].includes(field)
          ? shifted(club, after[field], gap)
          : after[field],
      ]),
  );
}
