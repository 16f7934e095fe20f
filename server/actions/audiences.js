import { holdCommittee } from '../queries/committees.js';
import { lockEvent } from '../queries/storedEvents.js';

/** Finds the event or committee that something is to be for, and keeps it from being deleted. */
export async function holdAudience(db, { committeeId, eventId }) {
  if (eventId) await lockEvent(db, eventId);
  if (committeeId) await holdCommittee(db, committeeId);
}
