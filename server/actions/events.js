import { randomUUID } from 'node:crypto';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/check.js';
import { eventSchema } from '../../common/schemas/events.js';
import { holdCommittee } from '../queries/committees.js';
import { lockEvent, lockFollowing, upsertEvents } from '../queries/events.js';
import { changesForLater, editedEvent, newEvent } from '../rules/events.js';
import { seriesTimes } from '../rules/series.js';
import { recreditClub } from './credits.js';
import {
  tellOfCancellation,
  tellOfEdits,
  inviteToEvents,
} from './eventMessages.js';

/** Checks and writes events. One with no time for its invitation invites now. */
async function saveEvents(db, drafts, now) {
  drafts.forEach(draft => accept(eventSchema, draft));
  const [{ committeeId }] = drafts;
  if (committeeId) await holdCommittee(db, committeeId);

  const events = drafts.map(draft => ({
    ...draft,
    inviteAt: draft.inviteAt ?? now,
  }));
  await upsertEvents(db, events, now);
  return events;
}

async function createEvents(db, member, list, now) {
  const events = await saveEvents(
    db,
    list.map(facts => newEvent({ ...facts, createdBy: member.id })),
    now,
  );
  await inviteToEvents(db, events, now);
  return events;
}

export async function createEvent(db, member, facts, now) {
  const [event] = await createEvents(db, member, [facts], now);
  return event;
}

export async function createSeries(db, member, series, now) {
  const seriesId = randomUUID();
  const { skipDates, ...facts } = series;
  const meetings = seriesTimes(db.club, series).map(times => ({
    ...facts,
    ...times,
    seriesId,
  }));
  await createEvents(db, member, meetings, now);
  return seriesId;
}

const lockRest = async (db, first, scope) =>
  scope === 'following' ? lockFollowing(db, first) : [];

export async function editEvent(db, id, { scope, ...changes }, now) {
  const { club } = db;
  const first = await lockEvent(db, id);
  if (first.status === 'cancelled') throw new Refusal('eventCancelled');
  const rest = await lockRest(db, first, scope);

  const saved = await saveEvents(
    db,
    [
      editedEvent(club, first, changes),
      ...rest.map(later =>
        editedEvent(club, later, changesForLater(club, first, changes, later)),
      ),
    ],
    now,
  );
  if (first.status === 'held') await recreditClub(db);
  await tellOfEdits(
    db,
    [first, ...rest].map((before, i) => ({ before, after: saved[i] })),
    now,
  );
}

export async function cancelEvent(db, id, { scope }, now) {
  const first = await lockEvent(db, id);
  if (first.status === 'held') throw new Refusal('eventHeld');

  const cancelled = [first, ...(await lockRest(db, first, scope))]
    .filter(({ status }) => status === 'scheduled')
    .map(event => ({ ...event, status: 'cancelled' }));
  await upsertEvents(db, cancelled, now);
  await tellOfCancellation(db, cancelled, now);
}
