import { Refusal } from '../../common/Refusal.js';
import { findArrival } from '../queries/arrivals.js';
import { findCheckInDoor } from '../queries/checkIn.js';
import { expiryOf, issueCode } from '../rules/eventCodes.js';
import { refuseUnlessOpen, saveTap } from './arrivals.js';

export async function newCheckInToken(db, member, eventId, now) {
  const door = await findCheckInDoor(db, member, eventId, now);
  refuseUnlessOpen(door);
  return issueCode(door, now);
}

/** Expiry comes last, so that nobody is sent back to scan again in vain. */
function stateOf({ status }, { listed, arrived }, hasExpired) {
  if (!listed) return 'notListed';
  if (status !== 'scheduled') return status;
  if (arrived) return 'arrived';
  return hasExpired ? 'expired' : 'ready';
}

/** What confirming this code would come to. */
export async function readCheckIn(db, member, { id, token }, now) {
  const door = await findCheckInDoor(db, member, id, now);
  const expiry = expiryOf(door, token);
  if (!expiry) throw new Refusal('notFound');

  const arrival = await findArrival(db, id, member.id);
  return {
    event: door.event,
    state: stateOf(door, arrival, now >= expiry),
    arrivedAt: arrival.arrivedAt,
  };
}

/** Someone who is in already keeps their first arrival. */
export async function checkIn(db, member, code, now) {
  const before = await readCheckIn(db, member, code, now);
  if (before.state === 'arrived') return before;
  if (before.state === 'expired') throw new Refusal('checkInExpired');

  const { arrived, arrivedAt } = await saveTap(
    db,
    { eventId: code.id, memberId: member.id, arrived: true, via: 'self' },
    now,
  );
  return arrived ? { ...before, state: 'arrived', arrivedAt } : before;
}
