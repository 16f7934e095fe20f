/** Takes messages out of the outbox unsent. */
export const dropMessages = (db, ids) =>
  db.run(
    'update messages set due_at = null where club_id = $club and id = any($ids)',
    { ids },
  );

/** Puts messages back at the head of the queue, if they are still leased `until` then. */
export const releaseMessages = (db, ids, until) =>
  db.run(
    `update messages set due_at = created_at
     where club_id = $club and id = any($ids) and due_at = $until`,
    { ids, until },
  );

export const postponeMessage = (db, { id, dueAt, failingSince, pushed }) =>
  db.run(
    `update messages set due_at = $dueAt, failing_since = $failingSince, pushed = $pushed
     where club_id = $club and id = $id and due_at is not null`,
    { id, dueAt, failingSince, pushed },
  );

/**
 * Takes a message out of the outbox. If it had mail for `email`, a `failure` is
 * kept for the secretariat to see, and a success clears the last one.
 */
export const finishMessage = (db, { id, email, failure }) =>
  db.run(
    `with finished as (
       update messages set due_at = null where club_id = $club and id = $id
       returning member_id
     ), cleared as (
       delete from mail_failures
       where club_id = $club and member_id = (select member_id from finished)
         and $email::text is not null and $failure::text is null
     )
     insert into mail_failures (club_id, member_id, email, reason)
     select $club, member_id, $email, $failure from finished where $failure is not null
     on conflict (club_id, member_id) do update set email = $email, reason = $failure`,
    { id, email, failure },
  );
