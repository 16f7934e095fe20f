import { isDeepStrictEqual } from 'node:util';
import { pick } from '../../../common/pick.js';
import { outlineOf } from '../../../common/questions.js';
import { eventSchema } from '../../../common/schemas/events.js';
import { dateOf } from '../../../common/time.js';

const TIMES = ['startsAt', 'endsAt', 'deadlineAt', 'inviteAt'];
const FIELDS = Object.keys(eventSchema.fields);

const factsOf = event => ({
  ...pick(event, FIELDS),
  questions: event.questions.length > 0 ? event.questions.map(outlineOf) : null,
  inviteAt: event.invitedAt ? null : (event.inviteAt ?? null),
});

const stateOf = event => [event.status, factsOf(event)];

export const eventAdded = event => ({
  action: 'event.add',
  eventId: event.id,
  after: factsOf(event),
});

export const eventChanged = ({ before, after }) => ({
  action: 'event.change',
  eventId: after.id,
  before: factsOf(before),
  after: factsOf(after),
});

export const eventRenumbered = ({ id, before, after }) => ({
  action: 'event.renumber',
  eventId: id,
  before: { number: before },
  after: { number: after },
});

const statusChanged =
  action =>
  ({ before, after }) => ({
    action,
    eventId: after.id,
    before: pick(before, ['status']),
    after: pick(after, ['status']),
  });

export const eventCancelled = statusChanged('event.cancel');
export const eventRestored = statusChanged('event.restore');
export const eventReopened = statusChanged('event.reopen');

export const eventDeleted = ({ before }) => ({
  action: 'event.delete',
  eventId: before.id,
  before: factsOf(before),
});

const aboutSeries = meetings => ({
  title: meetings[0].title,
  count: meetings.length,
  firstOn: dateOf(meetings[0].startsAt),
  lastOn: dateOf(meetings.at(-1).startsAt),
});

/** What the meetings share is recorded once. */
export const seriesAdded = meetings => [
  {
    action: 'series.add',
    about: aboutSeries(meetings),
    after: pick(
      factsOf(meetings[0]),
      FIELDS.filter(field => !TIMES.includes(field)),
    ),
  },
  ...meetings.map(meeting => ({
    action: 'event.addInSeries',
    eventId: meeting.id,
    after: pick(meeting, [...TIMES, 'place']),
  })),
];

/** An entry for each edit, headed by one for the series if there are several. */
export function underSeries(action, edits, entryOf) {
  const made = edits.filter(
    ({ before, after }) => !isDeepStrictEqual(stateOf(before), stateOf(after)),
  );
  const entries = made.map(entryOf);
  if (made.length < 2) return entries;
  const about = aboutSeries(made.map(({ after }) => after));
  return [{ action, about }, ...entries];
}
