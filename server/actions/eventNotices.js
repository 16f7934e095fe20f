import { inviteDue } from '../queries/messages.js';

export const announceNew = (db, events, now) =>
  inviteDue(
    db,
    events.map(({ id }) => id),
    now,
  );

export const announceEdited = (db, edits, now) =>
  announceNew(
    db,
    edits.map(({ after }) => after),
    now,
  );

export async function announceCancelled() {
  return null;
}
