import { randomUUID } from 'node:crypto';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/check.js';
import { eventSchema } from '../../common/schemas/events.js';
import { dateOf } from '../../common/time.js';
import { lockClub } from '../queries/clubs.js';
import { holdCommittee } from '../queries/committees.js';
import { listDoubles, upsertEvents } from '../queries/events.js';
import { writeHistory } from '../queries/history.js';
import { authorize } from '../rights.js';
import {
  editedEvent,
  movesHeldAhead,
  newEvent,
  settleEventEdit,
} from '../rules/events.js';
import { changesAnything, followingEdits } from '../rules/following.js';
import {
  eventAdded,
  eventChanged,
  seriesAdded,
  underSeries,
} from '../rules/history/events.js';
import { seriesTimes } from '../rules/series.js';
import { recreditClub } from './credits.js';
import { lockManaged, lockRest } from './eventLocks.js';
import { inviteToEvents, tellOfEdits } from './eventMessages.js';
import { reviseQuestions } from './questions.js';

/** Checks and writes events. One with no time for its invitation invites now. */
async function saveEvents(db, member, drafts, now) {
  drafts.forEach(draft => accept(eventSchema, draft));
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

async function createEvents(db, member, list, now) {
  if (list[0].refuseDoubles) await requireNoDoubles(db, list);
  const events = list.map(facts =>
    newEvent({ ...facts, createdBy: member.id }),
  );
  await saveEvents(db, member, events, now);
  await inviteToEvents(db, events, now);
  return events;
}

export async function createEvent(db, member, facts, now) {
  const [event] = await createEvents(db, member, [facts], now);
  await writeHistory(db, [eventAdded(event)]);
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
  const events = await createEvents(db, member, meetings, now);
  await writeHistory(db, seriesAdded(events));
  return seriesId;
}

/** Returns each meeting's `before` and `after`, changed or not. */
export async function editEvent(
  db,
  member,
  id,
  { scope, ticks = [], answerDecisions, ...body },
  now,
) {
  const { club } = db;
  const first = await lockManaged(db, member, id);
  if (first.status === 'cancelled') throw new Refusal('eventCancelled');

  const changes = settleEventEdit(first, body);
  const edit = { before: first, after: editedEvent(club, first, changes) };
  accept(eventSchema, edit.after);
  if (movesHeldAhead(edit, now)) throw new Refusal('reopenToMove');
  const rest = await lockRest(db, member, first, scope, ['scheduled']);
  const following = followingEdits(club, edit, rest, ticks);

  const { edits, history } = await reviseQuestions(
    db,
    [edit, ...following.filter(changesAnything)],
    answerDecisions,
  );
  const saved = await saveEvents(
    db,
    member,
    edits.map(({ after }) => after),
    now,
  );
  if (first.status === 'held') await recreditClub(db);
  await tellOfEdits(
    db,
    edits.map(({ before }, i) => ({ before, after: saved[i] })),
    now,
  );
  await writeHistory(db, [
    ...underSeries('series.change', edits, eventChanged),
    ...history,
  ]);
  return [edit, ...following];
}
