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

export const eventTypes = ['regular_meeting', 'event', 'committee'];
export const DEFAULT_REMINDERS = [48, 24];

export const reminderOffsets = () =>
  list(wholeNumber(1, limits.reminderHours), { max: limits.reminders });

export const committeeOfType = () =>
  id().when('type', ([type], field) =>
    type === 'committee'
      ? field.required({ code: 'events.chooseCommittee' })
      : field,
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
  startsAt: dateTime().required(REQUIRED),
  endsAt: dateTime().required(REQUIRED),
  deadlineAt: dateTime().required(REQUIRED),
  inviteAt: dateTime(),
  place: text(),
  agenda: longText(),
  committeeId: id(),
  countsForAttendance: flag(),
  reminderOffsetsHours: reminderOffsets(),
};

/** Each field by itself. The event they make is then held to `eventSchema`. */
export const eventChangesSchema = record(fields).partial();

export const eventSchema = record({
  ...fields,
  committeeId: committeeOfType(),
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
