/** Puts messages back at the head of the queue, if they are still leased `until` then. */
export const releaseMessages = (db, ids, until) =>
  db.run(
    `update messages set due_at = created_at
     where club_id = $club and id = any($ids) and due_at = $until`,
    { ids, until },
  );

export const postponeMessage = (db, { id, dueAt, failingSince, pushed }) =>
  db.run(
    `update messages
     set due_at = $dueAt, failing_since = $failingSince, pushed = $pushed, held = false
     where club_id = $club and id = $id and due_at is not null`,
    { id, dueAt, failingSince, pushed },
  );

/** Keeps a message until the hold on mail ends, and last in the queue if it was turned away. */
export const holdMessage = (db, { id, pushed, turnedAwayAt = null }) =>
  db.run(
    `update messages set held = true, pushed = $pushed,
       due_at = coalesce($turnedAwayAt, created_at),
       turned_away = turned_away or $turnedAwayAt is not null
     where club_id = $club and id = $id and due_at is not null`,
    { id, pushed, turnedAwayAt },
  );

/** Since when some of the club's mail has been held, or null. */
export const MAIL_HELD_SINCE = `(
  select greatest(since, min(waiting.created_at)) from mail_hold, messages waiting
  where waiting.club_id = $club and waiting.held and waiting.due_at is not null
  group by since)`;

/** Takes a message out of the outbox. If it was `mailed`, its member can be reached. */
export const finishMessage = (db, { id, pushed, mailed = false }) =>
  db.run(
    `with finished as (
       update messages set due_at = null, pushed = $pushed where club_id = $club and id = $id
       returning member_id
     )
     delete from mail_failures
     where $mailed and club_id = $club and member_id = (select member_id from finished)`,
    { id, pushed, mailed },
  );

/** Keeps why a message's mail did not go, for the secretariat to see. */
export const saveMailFailure = (db, { id, email, reason }) =>
  db.run(
    `insert into mail_failures (club_id, member_id, email, reason)
     select club_id, member_id, $email, $reason from messages where club_id = $club and id = $id
     on conflict (club_id, member_id) do update set email = $email, reason = $reason`,
    { id, email, reason },
  );
