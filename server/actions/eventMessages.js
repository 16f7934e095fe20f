import { needsChangeNotice } from '../../common/eventTimes.js';
import { Refusal } from '../../common/Refusal.js';
import { isAfter } from '../../common/time.js';
import { takeBackCancellations } from '../queries/dropping.js';
import { lockEvent } from '../queries/storedEvents.js';
import { writeHistory } from '../queries/history.js';
import {
  inviteLacking,
  tryLock,
  withdrawFromDropped,
} from '../queries/invitations.js';
import { EVENTS } from '../queries/invitationSubjects.js';
import {
  remindUnanswered,
  tellCancelled,
  tellChanged,
  tellRestored,
} from '../queries/messages.js';
import {
  planReminders,
  skipReminders,
  takeDueInvitations,
  takeDueReminders,
} from '../queries/reminders.js';
import { inviteWithheld } from '../queries/withheldInvitations.js';
import { sentTo } from '../rules/history/entries.js';

// Each of these runs in the transaction that holds its events' rows, so that a
// message is written exactly when its cause is, and by one server only.

const idsOf = events => events.map(({ id }) => id);

const stillAhead = (events, now) =>
  events.filter(
    ({ status, endsAt }) => status !== 'held' && isAfter(endsAt, now),
  );

export async function inviteToEvents(db, events, now) {
  await takeDueInvitations(db, idsOf(events), now);
  await inviteLacking(db, EVENTS, idsOf(events), now);
  await planReminders(db, idsOf(events), now);
}

export async function tellOfEdits(db, edits, now) {
  const events = edits.map(({ after }) => after);
  // First, or those whom this very edit invites would hear of a change too.
  await tellChanged(
    db,
    edits
      .filter(({ before, after }) => needsChangeNotice(before, after))
      .map(({ before }) => before),
    now,
  );
  await withdrawFromDropped(db, EVENTS, idsOf(stillAhead(events, now)), now);
  await inviteToEvents(db, events, now);
}

export async function tellOfCancellation(db, events, now) {
  await skipReminders(db, idsOf(events));
  // The scheduler passes over cancelled events, and may not have seen the last drop.
  await withdrawFromDropped(db, EVENTS, idsOf(stillAhead(events, now)), now);
  await tellCancelled(db, idsOf(events), now);
}

export async function tellOfRestoration(db, events, now) {
  const unaware = await takeBackCancellations(db, idsOf(events), now);
  await withdrawFromDropped(db, EVENTS, idsOf(stillAhead(events, now)), now);
  // First, since whoever is invited now needs no other word.
  await inviteToEvents(db, events, now);
  await tellRestored(db, idsOf(events), idsOf(unaware), now);
}

/** Sends all that an event is due to. If someone holds it, that waits for the next turn. */
export async function queueForEvent(db, id, now) {
  const event = await tryLock(db, EVENTS, id, now);
  if (!event) return;
  if (event.awaited) await withdrawFromDropped(db, EVENTS, [id], now);
  // First, or a latecomer would be reminded in the moment that they are invited.
  if (await takeDueReminders(db, id, now)) await remindUnanswered(db, id, now);
  await inviteToEvents(db, [{ id }], now);
}

async function lockInvitedEvent(db, id, now) {
  const { status, deadlineAt, invitedAt } = await lockEvent(db, id);
  if (status === 'cancelled') throw new Refusal('eventCancelled');
  if (isAfter(now, deadlineAt)) throw new Refusal('deadlinePassed');
  if (!invitedAt) throw new Refusal('notInvitedYet');
}

/** A reminder besides the planned ones. Returns how many members it goes to. */
export async function remindNow(db, id, now) {
  await lockInvitedEvent(db, id, now);
  await inviteLacking(db, EVENTS, [id], now);
  const count = await remindUnanswered(db, id, now);
  await writeHistory(
    db,
    sentTo(count, { action: 'event.remind', eventId: id }),
  );
  return count;
}

/** The secretariat's word for invitations that an import withheld. Returns how many go. */
export async function sendWithheldToEvent(db, id, now) {
  await lockInvitedEvent(db, id, now);
  const count = await inviteWithheld(db, EVENTS, [id], now);
  await writeHistory(
    db,
    sentTo(count, { action: 'event.invite', eventId: id }),
  );
  return count;
}
