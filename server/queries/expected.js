import { may } from '../rights.js';
import { dayOfEvent } from './audience.js';
import { isOnLeave } from './leaves.js';

// The one answer to "who is coming?", for the door, the meal count and closing. `event`
// and `member` are aliases in the caller's statement, and `reply` is that of their row
// of `responses`, left joined. The caller sees to it that they are in the audience.

/**
 * What an event makes of a member's silence: `expected`, or why not, which is for the
 * secretariat alone. It is null if the event assumes nothing.
 */
export const assumptionAbout = (event, member) => `case
  when not ${event}.expect_silent then null
  when ${isOnLeave(`${member}.id`, dayOfEvent(event))} then 'onLeave'
  when ${member}.usually_absent @> ${event}.starts_at then 'usuallyAbsent'
  else 'expected' end`;

export const isExpectedIfSilent = (event, member) =>
  `(${assumptionAbout(event, member)} = 'expected') is true`;

export const isExpected = (event, member, reply) =>
  `coalesce(${reply}.answer = 'attend', ${isExpectedIfSilent(event, member)})`;

/** The same, as told to a `reader`. Leaving out some of the silent would show who is on leave. */
export const seemsExpected = (reader, event, member, reply) =>
  may(reader, 'members.manage')
    ? isExpected(event, member, reply)
    : `coalesce(${reply}.answer = 'attend', ${event}.expect_silent)`;
