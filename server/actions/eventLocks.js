import { lockEvent, lockFollowing } from '../queries/storedEvents.js';
import { authorize, may } from '../rights.js';

// A preview's transaction begins after its route has checked the event.
export async function lockManaged(db, member, id) {
  const event = await lockEvent(db, id);
  authorize(member, 'events.manage', event);
  return event;
}

/**
 * The later meetings that a `scope` takes in, of those with these `statuses`. One
 * that is not this member's to manage is passed over.
 */
export async function lockRest(db, member, first, scope, statuses) {
  if (scope !== 'following') return [];
  const rest = await lockFollowing(db, first, statuses);
  return rest.filter(later => may(member, 'events.manage', later));
}
