import { announceDue } from '../actions/eventNotices.js';
import { listClubsDue } from '../queries/unscoped/outbox.js';

/** Puts due invitations and reminders in the outbox, a club at a time. */
export async function queueDueMessages({ database, clock }, signal) {
  for (const club of await listClubsDue(database, clock.now())) {
    if (signal.aborted) return;
    await database
      .forClub(club)
      .transaction(db => announceDue(db, clock.now()));
  }
}
