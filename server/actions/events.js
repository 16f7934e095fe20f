import { randomUUID } from 'node:crypto';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/accept.js';
import { eventSchema } from '../../common/schemas/events.js';
import { dateOf } from '../../common/time.js';
import { lockClub } from '../queries/clubs.js';
import { holdCommittee } from '../queries/committees.js';
import { listDoubles, upsertEvents } from '../queries/storedEvents.js';
import { writeHistory } from '../queries/history.js';
import { authorize } from '../rights.js';
import {
  editedEvent,
  movesHeldAhead,
  newEvent,
  settleEventEdit,
  textBytesOf,
} from '../rules/events.js';
import { changesAnything, followingEdits } from '../rules/following.js';
import {
  eventAdded,
  eventChanged,
  eventRenumbered,
  seriesAdded,
  underSeries,
} from '../rules/history/events.js';
import { seriesTimes } from '../rules/series.js';
import { recreditEvent } from './credits.js';
import { lockManaged, lockRest } from './eventLocks.js';
import { inviteToEvents, tellOfEdits } from './eventMessages.js';
import { numberNew, renumberForEdits, withRenumbered } from './numbering.js';
import { followQuestions, reviseQuestions } from './questions.js';

// An agenda is checked as it comes in, and one that was stored may be over today's limit.
const draftSchema = eventSchema.omit(['agenda']);

/** Checks and writes events. One with no time for its invitation invites now. */
async function saveEvents(db, member, drafts, now) {
  db.reserve(drafts.length * textBytesOf(drafts[0]));
  drafts.forEach(draft => accept(draftSchema, draft));
  const [{ committeeId }] = drafts;
  if (committeeId) await holdCommittee(db, committeeId);
  drafts.forEach(draft => authorize(member, 'events.manage', draft));

  const events = drafts.map(draft => ({
    ...draft,
    inviteAt: draft.inviteAt ?? now,
  }));
  await upsertEvents(db, events, now);
  return events;
}

/** Two who plan the same meetings at once take turns, so that the second is warned. */
async function requireNoDoubles(db, list) {
  await lockClub(db);
  const days = list.map(({ startsAt }) => dateOf(startsAt));
  const events = await listDoubles(db, list[0], days);
  if (events.length > 0) throw new Refusal('alreadyPlanned', { events });
}

/** `entriesOf(events)` is what the history says of them. */
async function createEvents(db, member, list, entriesOf, now) {
  const drafts = list.map(facts =>
    newEvent({ ...facts, createdBy: member.id }),
  );
  const { events, renumbered } = await numberNew(db, member, drafts, now);
  if (list[0].refuseDoubles) await requireNoDoubles(db, list);
  await saveEvents(db, member, events, now);
  await inviteToEvents(db, events, now);
  await writeHistory(db, [
    ...entriesOf(events),
    ...renumbered.map(eventRenumbered),
  ]);
  return events;
}

export async function createEvent(db, member, facts, now) {
  const entriesOf = events => events.map(eventAdded);
  const [event] = await createEvents(db, member, [facts], entriesOf, now);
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
  await createEvents(db, member, meetings, seriesAdded, now);
  return seriesId;
}

/** Returns each meeting's `before` and `after`, changed or not. */
export async function editEvent(
  db,
  member,
  id,
  { scope, ticks = [], renumber = true, answerDecisions, ...body },
  now,
) {
  const { club } = db;
  const first = await lockManaged(db, member, id);
  if (first.status === 'cancelled') throw new Refusal('eventCancelled');

  const { number, ...changes } = settleEventEdit(first, body);
  const edit = { before: first, after: editedEvent(club, first, changes) };
  accept(draftSchema, edit.after);
  if (movesHeldAhead(edit, now)) throw new Refusal('reopenToMove');
  const rest = await lockRest(db, member, first, scope, ['scheduled']);
  const following = followingEdits(club, edit, rest, ticks);

  const { edits, cleared, history } = await reviseQuestions(
    db,
    [edit, ...following.filter(changesAnything)],
    answerDecisions,
  );
  const all = [edit, ...following];
  const wish = { number, renumber };
  const renumbered = await renumberForEdits(db, member, all, wish, now);
  const saved = await saveEvents(
    db,
    member,
    edits.map(({ after }) => after),
    now,
  );
  if (first.status === 'held') await recreditEvent(db, id);
  await tellOfEdits(
    db,
    edits.map(({ before }, i) => ({ before, after: saved[i] })),
    now,
  );
  await followQuestions(db, saved, cleared, now);
  await writeHistory(db, [
    ...underSeries('series.change', edits, eventChanged),
    ...history,
    ...renumbered.map(eventRenumbered),
  ]);
  return withRenumbered(all, renumbered);
}
