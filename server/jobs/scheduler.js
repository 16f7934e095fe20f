import { queueDueEvents } from '../actions/eventMessages.js';
import { listClubsDue } from '../queries/unscoped/outbox.js';

/**
 * Puts due invitations and reminders in the outbox, a club at a time.
 * One club's failure is thrown only after the others have had their turn.
 */
export async function queueDueMessages({ database, clock }, signal) {
  const failures = [];
  for (const club of await listClubsDue(database, clock.now())) {
    if (signal.aborted) break;
    await database
      .forClub(club)
      .transaction(db => queueDueEvents(db, clock.now()))
      .catch(error => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
