import { Refusal } from '../../common/Refusal.js';
import { findArrival, upsertArrival } from '../queries/arrivals.js';
import { lockEvent } from '../queries/storedEvents.js';
import { writeHistory } from '../queries/history.js';

export function refuseUnlessOpen({ status }) {
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (status === 'held') throw new Refusal('meetingClosed');
}

/**
 * Saves the actor's tap, `{eventId, memberId, arrived, via}`, and returns the arrival that
 * now stands. The event's lock puts it wholly before a closing, or after it.
 */
export async function saveTap(db, { tappedMsAgo = 0, ...tap }, now) {
  const { eventId, memberId } = tap;
  const event = await lockEvent(db, eventId);
  const { name, listed, tapId, ...before } = await findArrival(
    db,
    eventId,
    memberId,
  );

  const isRepeat = tap.tapId && tap.tapId === tapId;
  // An age misses the time on the way, so it can put one device's taps out of order.
  const isSequel = tap.replaces?.includes(tapId) ?? false;
  // With nothing to change it is never too late, or the sheet would be corrected from it.
  if (isRepeat || (tap.takesBack && !isSequel)) return before;

  refuseUnlessOpen(event);
  if (!listed) throw new Refusal('notOnSheet', { name });
  const after = await upsertArrival(db, {
    ...tap,
    isSequel,
    tappedAt: new Date(now - tappedMsAgo),
    tappedBy: db.actor.member.id,
  });
  // An arrival is its own record of who, when and how, until it is undone.
  if (before.arrived && after?.arrived === false)
    await writeHistory(db, [{ action: 'arrival.undo', eventId, memberId }]);
  return after ?? before;
}
