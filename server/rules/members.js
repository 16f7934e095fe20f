import { randomUUID } from 'node:crypto';
import { Refusal } from '../../common/Refusal.js';

/** A whole member from the few facts that were given. */
export const newMember = (facts, today) => ({
  id: randomUUID(),
  role: 'member',
  active: true,
  exemptFromAttendance: false,
  joinedOn: today,
  ...facts,
});

export function requireSecretariat({ role }) {
  if (role !== 'secretariat') throw new Refusal('secretariatOnly');
}
