import { randomUUID } from 'node:crypto';
import { standingOf } from '../../common/membership.js';
import { memberSchema } from '../../common/schemas/members.js';
import { changedPeriods, firstPeriods } from './membership.js';

export const withPeriods = (member, periods) => ({
  ...member,
  ...standingOf(periods),
  periods,
});

/** A whole member from the few facts that were given. */
export const newMember = (facts, today) =>
  withPeriods(
    {
      id: randomUUID(),
      role: 'member',
      duties: [],
      exemptFromAttendance: false,
      usuallyAbsent: false,
      ...facts,
    },
    firstPeriods(facts, today),
  );

export const changedMember = (before, changes, today) =>
  withPeriods(
    { ...before, ...changes },
    changedPeriods(before.periods, changes, today),
  );

/** What history keeps of a member. Their office has entries of its own. */
export const recordedFacts = member =>
  Object.fromEntries(
    Object.keys(memberSchema.fields)
      .filter(field => field !== 'position')
      .map(field => [field, member[field]]),
  );
