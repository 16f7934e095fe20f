import { randomUUID } from 'node:crypto';
import { DEFAULT_REMINDERS } from '../../common/schemas/events.js';

/** A whole event from the facts that were given. */
export const newEvent = facts => ({
  id: randomUUID(),
  status: 'scheduled',
  countsForAttendance: facts.type === 'regular_meeting',
  reminderOffsetsHours: DEFAULT_REMINDERS,
  ...facts,
});

/** Whether members who were invited must hear of an edit. */
export const needsChangeNotice = (before, after) =>
  before.place !== after.place ||
  ['startsAt', 'endsAt', 'deadlineAt'].some(
    field => Date.parse(before[field]) !== Date.parse(after[field]),
  );
