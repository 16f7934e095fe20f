import { randomUUID } from 'node:crypto';

/** A whole member from the few facts that were given. */
export const newMember = (facts, today) => ({
  id: randomUUID(),
  role: 'member',
  active: true,
  exemptFromAttendance: false,
  joinedOn: today,
  ...facts,
});
