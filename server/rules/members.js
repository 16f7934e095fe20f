import { randomUUID } from 'node:crypto';
import { foldTyped } from '../../common/folding.js';
import { standingOf } from '../../common/membership.js';
import { memberSchema } from '../../common/schemas/members.js';
import { withValues } from './clubFields.js';
import { changedPeriods, firstPeriods } from './membership.js';

/** A spreadsheet drops a member number's leading zeros, and may group its thousands. */
export const memberNumberKey = number =>
  foldTyped(number).replace(/^0+(?=.)|[,.](?=\d{3}\b)/g, '');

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
      fields: withValues([], facts.fields),
    },
    firstPeriods(facts, today),
  );

export const changedMember = (before, changes, today) =>
  withPeriods(
    {
      ...before,
      ...changes,
      fields: withValues(before.fields, changes.fields),
    },
    changedPeriods(before.periods, changes, today),
  );

/** What history keeps of a member. Their office and the club's fields have entries of their own. */
export const recordedFacts = member =>
  Object.fromEntries(
    Object.keys(memberSchema.fields)
      .filter(field => !['position', 'fields'].includes(field))
      .map(field => [field, member[field]]),
  );
