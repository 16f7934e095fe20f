import { addHours } from 'date-fns/addHours';
import { addClub } from './clubs.js';

/** A meeting's times for a server on the real clock. */
export function comingTimes(deadline = addHours(new Date(), 100)) {
  return {
    deadlineAt: deadline.toISOString(),
    startsAt: addHours(deadline, 1).toISOString(),
    endsAt: addHours(deadline, 2).toISOString(),
  };
}

export const addLiveClub = release =>
  addClub({ ...release, clock: { now: () => new Date() } });
