import { addHours } from 'date-fns/addHours';
import { addClub } from './clubs.js';
import { addMembers } from './mail.js';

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

/** Members M0, M1 and so on, who with the secretary make `size`. */
export const fillClub = (club, size) =>
  addMembers(
    club,
    Array.from({ length: size - 1 }, (_, i) => `M${i}`),
  );

export const unsentCount = ({ database }) =>
  database.run('select from messages where due_at is not null');
