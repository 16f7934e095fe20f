import { Refusal } from '../../common/Refusal.js';
import { dateOf } from '../../common/time.js';
import { keepNoticesOf } from '../queries/announcements.js';
import {
  deleteEvents,
  keepMessagesOf,
  keepPapersOf,
  listTies,
  unfixPollsOf,
} from '../queries/eventDeletion.js';
import { listDoubles, setStatus } from '../queries/storedEvents.js';
import { writeHistory } from '../queries/history.js';
import { restoringEffects } from '../rules/events.js';
import {
  eventCancelled,
  eventDeleted,
  eventRenumbered,
  eventRestored,
  underSeries,
} from '../rules/history/events.js';
import { lockManaged, lockRest } from './eventLocks.js';
import { tellOfCancellation, tellOfRestoration } from './eventMessages.js';
import { renumberForStatus, withRenumbered } from './numbering.js';

// Each action here returns the `before` and `after` of every meeting that it touches,
// with any `effects` that a preview should mention.

const idsOf = events => events.map(({ id }) => id);

const isScheduled = ({ status }) => status === 'scheduled';

const becoming = (status, before, effects) => ({
  before,
  after: { ...before, status },
  effects,
});

async function callOff(db, events, now) {
  await setStatus(db, idsOf(events), 'cancelled', now);
  await tellOfCancellation(db, events, now);
}

export async function cancelEvent(db, member, id, { scope }, now) {
  const first = await lockManaged(db, member, id);
  if (first.status === 'held') throw new Refusal('eventHeld');
  const rest = await lockRest(db, member, first, scope, ['scheduled']);
  const events = [first, ...rest].filter(isScheduled);

  const renumbered = await renumberForStatus(
    db,
    member,
    events,
    'cancelled',
    now,
  );
  await callOff(db, events, now);
  const edits = events.map(event => becoming('cancelled', event));
  await writeHistory(db, [
    ...underSeries('series.cancel', edits, eventCancelled),
    ...renumbered.map(eventRenumbered),
  ]);
  return withRenumbered(edits, renumbered);
}

export async function restoreEvent(db, member, id, { scope }, now) {
  const first = await lockManaged(db, member, id);
  if (first.status !== 'cancelled') throw new Refusal('eventNotCancelled');
  const rest = await lockRest(db, member, first, scope, ['cancelled']);
  // A holiday that was cancelled by itself stays so. Nothing updates a cancelled event.
  const events = [first, ...rest].filter(
    ({ updatedAt }) => updatedAt === first.updatedAt,
  );

  const days = events.map(({ startsAt }) => dateOf(startsAt));
  const doubles = await listDoubles(db, first, days);
  const renumbered = await renumberForStatus(
    db,
    member,
    events,
    'scheduled',
    now,
  );
  const restored = await setStatus(db, idsOf(events), 'scheduled', now);
  await tellOfRestoration(db, events, now);

  const edits = events.map(event => {
    const planned = { ...event, ...restored.find(row => row.id === event.id) };
    return becoming(
      'scheduled',
      event,
      restoringEffects(planned, doubles, now),
    );
  });
  await writeHistory(db, [
    ...underSeries('series.restore', edits, eventRestored),
    ...renumbered.map(eventRenumbered),
  ]);
  return withRenumbered(edits, renumbered);
}

export async function deleteEvent(db, member, id, { scope }, now) {
  const first = await lockManaged(db, member, id);
  if (first.status === 'held') throw new Refusal('reopenToDelete');
  const statuses = ['scheduled', 'cancelled'];
  const rest = await lockRest(db, member, first, scope, statuses);
  const events = [first, ...rest];
  const ids = idsOf(events);

  const ties = await listTies(db, ids, now);
  const expected = ties.filter(({ isExpected }) => isExpected);
  if (ties[0].isExpected) throw new Refusal('cancelToDelete');
  if (expected.length > 0)
    throw new Refusal('cancelLaterToDelete', { meetings: expected.length });

  const renumbered = await renumberForStatus(
    db,
    member,
    events,
    'deleted',
    now,
  );
  // Somebody may have replied from the calendar, ahead of any invitation.
  await callOff(db, events.filter(isScheduled), now);
  await keepMessagesOf(db, ids);
  await keepNoticesOf(db, ids);
  await keepPapersOf(db, ids);
  const polls = await unfixPollsOf(db, ids, now);

  const edits = ties.map(({ isExpected, ...effects }, i) =>
    becoming('deleted', events[i], effects),
  );
  await writeHistory(db, [
    ...underSeries('series.delete', edits, eventDeleted),
    ...polls.map(about => ({ action: 'poll.unfix', about })),
    ...renumbered.map(eventRenumbered),
  ]);
  await deleteEvents(db, ids);
  return withRenumbered(edits, renumbered);
}
