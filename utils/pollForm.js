import { isDateTime } from '../common/schemas/fields.js';
import { shiftDate, shiftWallClock, wallClockOf } from '../common/time.js';

const DAY_MINUTES = 24 * 60;

/** The day after a candidate, at the same time. A `key` tells the form's rows apart. */
export const candidateAfter = ({ key, startsAt }) => ({
  key: key + 1,
  startsAt: isDateTime(startsAt) ? shiftWallClock(startsAt, DAY_MINUTES) : '',
});

export function blankPoll(today, committeeId) {
  const first = { key: 0, startsAt: `${shiftDate(today, 14)}T18:30` };
  return {
    title: '',
    description: '',
    committeeId,
    closesAt: `${shiftDate(today, 7)}T17:00`,
    candidates: [first, candidateAfter(first)],
  };
}

export const pollToForm = ({ title, description, closesAt }) => ({
  title,
  description: description ?? '',
  closesAt: wallClockOf(closesAt),
});
