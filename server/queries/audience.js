import { isFor } from './fragments.js';
import { isOnLeave } from './leaves.js';

// Who something is for. Each argument is the alias of a row in the caller's statement.

/** Whether a member is among those whom something for this committee is for. */
export const inAudienceOf = (committeeId, member) => `(
  ${member}.club_id = $club and ${member}.active and ${isFor(committeeId, `${member}.id`)})`;

export const inEventAudience = (event, member) =>
  inAudienceOf(`${event}.committee_id`, member);

export const inPollAudience = (poll, member) =>
  inAudienceOf(`${poll}.committee_id`, member);

export const hasReplied = (event, member) => `exists (
  select from responses given
  where given.event_id = ${event}.id and given.member_id = ${member}.id)`;

/** Why the member is spared this event's reminders, or null if they are not. */
export const whySpared = (event, member) => `case
  when ${member}.exempt_from_attendance then 'exempt'
  when ${isOnLeave(`${member}.id`, `${event}.starts_at::date`)} then 'onLeave'
  when ${member}.mute_reminders then 'muted' end`;

export const needsReminding = (event, member) => `(
  ${inEventAudience(event, member)} and ${whySpared(event, member)} is null
  and not ${hasReplied(event, member)})`;
