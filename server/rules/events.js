import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { movedTo, plannedInviteAt } from '../../common/eventTimes.js';
import { Refusal } from '../../common/Refusal.js';
import {
  countsForAttendance,
  DEFAULT_REMINDERS,
  eventSchema,
} from '../../common/schemas/events.js';
import { dateOf, isAfter, wallClockMinutes } from '../../common/time.js';
import { clubTime, readClubTime } from './clubTime.js';
import { settleEdit } from './edits.js';
import { withIds } from './questions.js';

/** A whole event from the facts that were given. */
export const newEvent = facts => ({
  id: randomUUID(),
  status: 'scheduled',
  countsForAttendance: countsForAttendance(facts),
  countsAsMakeup: false,
  expectSilent: false,
  reminderOffsetsHours: DEFAULT_REMINDERS,
  ...facts,
  questions: withIds(facts.questions ?? []),
});

/** The size of what each copy of an event repeats. */
export const textBytesOf = ({ title, place, agenda, questions }) =>
  Buffer.byteLength(JSON.stringify([title, place, agenda, questions]));

/** Whether an edit would have members present at a meeting that is still to come. */
export const movesHeldAhead = ({ before, after }, now) =>
  before.status === 'held' &&
  Date.parse(after.startsAt) !== Date.parse(before.startsAt) &&
  isAfter(after.startsAt, now);

/** What whoever restores an event should know. `doubles` may have taken its place. */
export const restoringEffects = (event, doubles, now) => ({
  invitesAt:
    event.inviteAt && isAfter(event.inviteAt, now) ? event.inviteAt : null,
  deadlinePassed: isAfter(now, event.deadlineAt) && isAfter(event.endsAt, now),
  doubles: doubles
    .filter(({ startsAt }) => dateOf(startsAt) === dateOf(event.startsAt))
    .map(({ title }) => title),
});

/**
 * An event's wall-clock times with the club's offsets, still in their order.
 * Those that are as `stored` keep its very instants.
 */
export function readTimes(club, times, stored = {}) {
  const read = name =>
    stored[name]?.startsWith(times[name])
      ? stored[name]
      : readClubTime(club, times[name]);
  const startsAt = read('startsAt');
  const start = Date.parse(startsAt);

  // A time that a clock change skips reads as an hour later, and can overtake.
  function inOrder(name) {
    const time = name === 'startsAt' ? startsAt : read(name);
    const minutes = wallClockMinutes(times.startsAt, times[name]);
    return Math.sign(Date.parse(time) - start) === Math.sign(minutes)
      ? time
      : clubTime(club, addMinutes(start, minutes));
  }
  return Object.fromEntries(
    Object.keys(times).map(name => [name, inOrder(name)]),
  );
}

/**
 * An unsent invitation keeps its distance from the start or, if that would leave
 * no time to reply, from the deadline. Null means at once.
 */
function inviteAtAfter(club, before, after) {
  if (!plannedInviteAt(before)) return null;
  const inviteAt =
    after.startsAt === before.startsAt
      ? before.inviteAt
      : readClubTime(club, movedTo(before, after.startsAt).inviteAt);
  if (isAfter(after.deadlineAt, inviteAt)) return inviteAt;
  const toReply = Date.parse(before.deadlineAt) - Date.parse(before.inviteAt);
  return clubTime(club, Date.parse(after.deadlineAt) - toReply);
}

/** `settleEdit` for an event, whose invitation may have gone since its sender looked. */
export function settleEventEdit(stored, edit) {
  const { inviteAt: seenInviteAt, ...was } = edit.was ?? {};
  if (!stored.invitedAt)
    return settleEdit(
      eventSchema,
      { ...stored, inviteAt: plannedInviteAt(stored) },
      edit,
    );
  if (edit.inviteAt && seenInviteAt !== undefined)
    throw new Refusal('invitedMeanwhile');
  return settleEdit(eventSchema, stored, { ...edit, was });
}

export function editedEvent(club, before, changes) {
  const after = { ...before, ...changes };
  const { inviteAt = inviteAtAfter(club, before, after) } = changes;
  const {
    committeeId = after.type === 'committee' ? before.committeeId : null,
  } = changes;
  return { ...after, inviteAt, committeeId };
}
