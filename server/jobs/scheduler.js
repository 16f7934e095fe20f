import { queueForEvent } from '../actions/eventMessages.js';
import { queueForPoll } from '../actions/pollMessages.js';
import { checkAudiences } from '../queries/invitations.js';
import { listClubsDue } from '../queries/unscoped/schedule.js';

/**
 * Puts due invitations, withdrawals and reminders in the outbox. Each event and poll has
 * its own transaction, and a failure is thrown only after the others have had their turn.
 */
export async function queueDueMessages({ database, clock }, signal) {
  const failures = [];
  const keep = error => failures.push(error);

  async function queueForClub(clubDb) {
    const { eventIds, pollIds } = await checkAudiences(clubDb, clock.now());
    const attempt = (queue, id) =>
      clubDb.transaction(db => queue(db, id, clock.now())).catch(keep);
    for (const id of eventIds) await attempt(queueForEvent, id);
    for (const id of pollIds) await attempt(queueForPoll, id);
  }

  for (const club of await listClubsDue(database, clock.now())) {
    if (signal.aborted) break;
    await queueForClub(database.forClub(club)).catch(keep);
  }
  if (failures.length > 0) throw failures[0];
}
