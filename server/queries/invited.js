import { existsByKey } from './fragments.js';

// Who has been invited. Each argument is the alias of a row in the caller's statement.

export const holdsInvitation = (event, member) =>
  existsByKey(`
    select from invitations held
    where held.event_id = ${event}.id and held.member_id = ${member}.id and held.state = 'sent'`);

/** Whether the member's invitation to an event or poll waits for the secretariat's word. */
export const isWithheld = (subject, member) => `${member}.id in (
  select member_id from invitations
  where club_id = $club and state = 'withheld' and ${subject}.id in (event_id, poll_id))`;
