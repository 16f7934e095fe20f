import { Refusal } from '../../common/Refusal.js';
import { isAfter } from '../../common/time.js';
import { lockEvent } from '../queries/events.js';
import {
  inviteDue,
  remindUnanswered,
  tellInvited,
} from '../queries/messages.js';
import {
  lockDueEvents,
  planReminders,
  skipReminders,
  takeDueReminders,
} from '../queries/reminders.js';
import { needsChangeNotice } from '../rules/events.js';

// Each of these runs in the transaction that holds its events' rows, so that a
// message is written exactly when its cause is, and by one server only.

const idsOf = events => events.map(({ id }) => id);

export async function inviteToEvents(db, events, now) {
  await inviteDue(db, idsOf(events), now);
  await planReminders(db, idsOf(events), now);
}

export async function tellOfEdits(db, edits, now) {
  const movedIds = edits
    .filter(({ before, after }) => needsChangeNotice(before, after))
    .map(({ after }) => after.id);
  // First, or those whom this very edit invites would hear of a change too.
  await tellInvited(db, 'change', movedIds, now);
  await inviteToEvents(
    db,
    edits.map(({ after }) => after),
    now,
  );
}

export async function tellOfCancellation(db, events, now) {
  await skipReminders(db, idsOf(events));
  await tellInvited(db, 'cancellation', idsOf(events), now);
}

/** Sends the club's invitations and reminders whose time has come. */
export async function queueDueEvents(db, now) {
  const events = await lockDueEvents(db, now);
  await inviteToEvents(db, events, now);
  const unanswered = await takeDueReminders(db, idsOf(events), now);
  await remindUnanswered(db, idsOf(unanswered), now);
}

/** A reminder besides the planned ones. Returns how many members it goes to. */
export async function remindNow(db, id, now) {
  const { status, deadlineAt, invitedAt } = await lockEvent(db, id);
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (isAfter(now, deadlineAt)) throw new Refusal('deadlinePassed');
  if (!invitedAt) throw new Refusal('notInvitedYet');
  return remindUnanswered(db, [id], now);
}
