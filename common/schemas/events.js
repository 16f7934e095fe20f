import { withWas } from '../edits.js';
import { limits } from '../limits.js';
import { isAfter } from '../time.js';
import {
  choice,
  dateTime,
  flag,
  id,
  isDateTime,
  list,
  longText,
  record,
  REQUIRED,
  rule,
  text,
  wholeNumber,
} from './fields.js';
import { answerDecisions, questionList } from './questions.js';

export const eventTypes = ['regular_meeting', 'event', 'committee'];
export const scopes = ['one', 'following'];
export const DEFAULT_REMINDERS = [48, 24];

/** What a meeting of a series can share with the others, or have its own of. */
export const meetingDetails = [
  'day',
  'time',
  'deadline',
  'place',
  'title',
  'agenda',
  'questions',
  'type',
  'counts',
  'reminders',
  'silence',
];

/** Unless it says otherwise, a regular meeting does. */
export const countsForAttendance = event =>
  event.countsForAttendance ?? event.type === 'regular_meeting';

// Dropping a committee in silence would show its event to the whole club.
const committeeOfType = () =>
  id().when('type', ([type], field) =>
    type === 'committee'
      ? field.required({ code: 'events.chooseCommittee' })
      : field.oneOf([null], { code: 'events.notACommitteeEvent' }),
  );

const against = (other, code, holds) =>
  rule(
    { code },
    (value, { parent }) =>
      !isDateTime(value) ||
      !isDateTime(parent[other]) ||
      holds(value, parent[other]),
  );

const fields = {
  type: choice(eventTypes).required(REQUIRED),
  title: text().required(REQUIRED),
  number: wholeNumber(1, limits.meetingNumber)
    .transform(value =>
      typeof value === 'string' && !value.trim() ? null : value,
    )
    .nullable(),
  startsAt: dateTime().required(REQUIRED),
  endsAt: dateTime().required(REQUIRED),
  deadlineAt: dateTime().required(REQUIRED),
  inviteAt: dateTime(),
  place: text(),
  agenda: longText(),
  questions: questionList,
  committeeId: id(),
  countsForAttendance: flag(),
  countsAsMakeup: flag(),
  expectSilent: flag(),
  reminderOffsetsHours: list(wholeNumber(1, limits.reminderHours), {
    max: limits.reminders,
  }),
};

/** Which meetings an edit or a cancellation is for, and the preview that it must match. */
export const scopeSchema = record({ scope: choice(scopes), digest: text() });

/** The details that later meetings take though they had their own. */
const ticks = list(
  record({
    eventId: id().required(REQUIRED),
    detail: choice(meetingDetails).required(REQUIRED),
  }),
  {
    max: limits.seriesMeetings * meetingDetails.length,
    uniqueBy: tick => JSON.stringify([tick.eventId, tick.detail]),
  },
);

/** Each field by itself. The event they make is then held to `eventSchema`. */
export const eventChangesSchema = withWas(record(fields).partial()).shape({
  ...scopeSchema.fields,
  ticks,
  renumber: flag(),
  answerDecisions,
});

export const eventSchema = record({
  ...fields,
  committeeId: committeeOfType(),
  countsAsMakeup: fields.countsAsMakeup.test(
    rule(
      { code: 'counting.notBoth' },
      (on, { parent }) => !(on && countsForAttendance(parent)),
    ),
  ),
  endsAt: fields.endsAt.test(
    against('startsAt', 'events.endsTooEarly', isAfter),
  ),
  deadlineAt: fields.deadlineAt.test(
    against(
      'startsAt',
      'events.deadlineTooLate',
      (deadline, start) => !isAfter(deadline, start),
    ),
  ),
  inviteAt: fields.inviteAt.test(
    against('deadlineAt', 'events.invitesTooLate', (invite, deadline) =>
      isAfter(deadline, invite),
    ),
  ),
});
