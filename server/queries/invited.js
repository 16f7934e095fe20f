// Who has been invited. Each argument is the alias of a row in the caller's statement.

export const holdsInvitation = (event, member) => `exists (
  select from messages told
  where told.event_id = ${event}.id and told.member_id = ${member}.id)`;
