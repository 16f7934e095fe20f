/** What a session's links are signed with, or null once it has ended. */
export const findSessionKey = (database, id) =>
  database.maybe('select token_hash as key from sessions where id = $id', {
    id,
  });
