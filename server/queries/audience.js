import { isFor } from './fragments.js';
import { isOnLeave } from './leaves.js';

/** Whether `members m` is among those whom something for this committee is for. */
export const inAudienceOf = committeeId =>
  `(m.club_id = $club and m.active and ${isFor(committeeId, 'm.id')})`;

// Each of these needs `events e` and `members m`.

export const IN_AUDIENCE = inAudienceOf('e.committee_id');

export const HAS_REPLIED =
  'exists (select from responses r where r.event_id = e.id and r.member_id = m.id)';

/** Why the member is spared this event's reminders, or null if they are not. */
export const WHY_SPARED = `case
  when m.exempt_from_attendance then 'exempt'
  when ${isOnLeave('m.id', 'e.starts_at::date')} then 'onLeave'
  when m.mute_reminders then 'muted' end`;

export const NEEDS_REMINDING = `(
  ${IN_AUDIENCE} and ${WHY_SPARED} is null and not ${HAS_REPLIED})`;
