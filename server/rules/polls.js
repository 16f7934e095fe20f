import { tz } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import { isAfter } from '../../common/time.js';
import { clubTime } from './clubTime.js';

// Time for the secretariat to add the place before members are invited.
const MINUTES_TO_EDIT = 15;

/** The fields of a new poll whose time has already passed. */
export const pastFields = ({ closesAt, candidates }, now) =>
  [
    ['closesAt', closesAt],
    ...candidates.map(({ startsAt }, i) => [
      `candidates[${i}].startsAt`,
      startsAt,
    ]),
  ]
    .filter(([, time]) => !isAfter(time, now))
    .map(([field]) => field);

/** The facts of the event that fixing a poll on `startsAt` makes. */
export function eventOfPoll(club, { title, committeeId }, startsAt, now) {
  const inviteAt = addMinutes(now, MINUTES_TO_EDIT);
  const dayBefore = subDays(startsAt, 1, { in: tz(club.timezone) });
  return {
    type: committeeId ? 'committee' : 'event',
    committeeId,
    title,
    startsAt,
    endsAt: clubTime(club, addHours(startsAt, 1)),
    deadlineAt: isAfter(dayBefore, inviteAt)
      ? clubTime(club, dayBefore)
      : startsAt,
    // With no time to wait, it invites at once.
    inviteAt: isAfter(startsAt, inviteAt) ? clubTime(club, inviteAt) : null,
  };
}
