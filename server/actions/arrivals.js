import { Refusal } from '../../common/Refusal.js';
import { findArrival, upsertArrival } from '../queries/arrivals.js';
import { lockEvent } from '../queries/events.js';
import { writeHistory } from '../queries/history.js';

/**
 * Saves the actor's tap, `{eventId, memberId, arrived, via}`, and returns the arrival that
 * now stands. One that `undoes` a certain tap leaves any other alone. The event's lock
 * puts it wholly before a closing, or after it.
 */
export async function saveTap(db, { tappedMsAgo = 0, undoes, ...tap }, now) {
  const { eventId, memberId } = tap;
  const { status } = await lockEvent(db, eventId);
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (status === 'held') throw new Refusal('meetingClosed');

  const { name, listed, tapId, ...before } = await findArrival(
    db,
    eventId,
    memberId,
  );
  if (!listed) throw new Refusal('notOnSheet', { name });
  const isRepeat = tap.tapId && tap.tapId === tapId;
  if (isRepeat || (undoes && undoes !== tapId)) return before;

  const after = await upsertArrival(db, {
    ...tap,
    tappedAt: new Date(now - tappedMsAgo),
    tappedBy: db.actor.member.id,
  });
  // An arrival is its own record of who, when and how, until it is undone.
  if (before.arrived && after?.arrived === false)
    await writeHistory(db, [{ action: 'arrival.undo', eventId, memberId }]);
  return after ?? before;
}
