import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/check.js';
import { eventSchema } from '../../common/schemas/events.js';
import { findCommittee } from '../queries/committees.js';
import { lockEvent, upsertEvents } from '../queries/events.js';
import { newEvent } from '../rules/events.js';
import {
  announceCancelled,
  announceEdited,
  announceNew,
} from './eventNotices.js';

export async function createEvent(db, member, facts, now) {
  if (facts.committeeId) await findCommittee(db, facts.committeeId);
  const event = newEvent({
    ...facts,
    inviteAt: facts.inviteAt ?? now,
    createdBy: member.id,
  });
  await upsertEvents(db, [event], now);
  await announceNew(db, [event], now);
  return event;
}

export async function editEvent(db, id, changes, now) {
  const before = await lockEvent(db, id);
  const after = { ...before, ...changes, inviteAt: changes.inviteAt ?? now };
  accept(eventSchema, { ...after, inviteAt: changes.inviteAt });
  if (changes.committeeId) await findCommittee(db, changes.committeeId);
  await upsertEvents(db, [after], now);
  await announceEdited(db, [{ before, after }], now);
}

export async function cancelEvent(db, id, now) {
  const event = await lockEvent(db, id);
  if (event.status === 'held') throw new Refusal('eventHeld');
  if (event.status === 'cancelled') return;
  await upsertEvents(db, [{ ...event, status: 'cancelled' }], now);
  await announceCancelled(db, [event], now);
}
