import { Refusal } from '../../common/Refusal.js';
import { findEvent } from '../queries/events.js';
import { listAddressees } from '../queries/reach.js';
import { authorize } from '../rights.js';
import { textBytesOf } from '../rules/events.js';

export async function findPrintedEvent(db, member, verb, id, now) {
  const event = await findEvent(db, member, id, now);
  // A read holds no lock, so the event may just have changed hands.
  authorize(member, verb, event);
  if (event.status === 'cancelled') throw new Refusal('eventCancelled');
  return event;
}

/** Those of an event's audience whom its mail does not reach, or any one `memberId` of it. */
export async function readAddressees(db, event, memberId) {
  const { id, status, tally } = event;
  if (status === 'held') throw new Refusal('meetingClosed');
  const ids = memberId
    ? [memberId]
    : tally.unreached.map(person => person.memberId);
  const addressees = await listAddressees(db, id, ids);
  if (addressees.length === 0)
    throw new Refusal(memberId ? 'notFound' : 'nobodyUnreached');
  db.reserve(addressees.length * textBytesOf(event));
  return addressees;
}
