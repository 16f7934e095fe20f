// All clubs send through one mail account, so its state belongs to none of them.

/** Makes servers take turns at judging refusals, until the transaction ends. */
export const lockMailFaults = database =>
  database.run('lock table mail_hold in exclusive mode');

export const findHold = database =>
  database.maybe('select since from mail_hold');

export const saveHold = (database, probeAt, now) =>
  database.run(
    `insert into mail_hold (since, tried_at, probe_at) values ($now, $now, $probeAt)
     on conflict (single) do update set tried_at = $now, probe_at = $probeAt`,
    { probeAt, now },
  );

export const hurryProbe = (database, now) =>
  database.run('update mail_hold set probe_at = $now', { now });

/**
 * Ends the hold and the row of refusals that came before a mail that got through.
 * If that was of another mailing (`createdAt`), the refused one is itself disliked.
 */
export const clearFaults = (database, { begunAt, createdAt }) =>
  database.run(
    `with lifted as (
       delete from mail_hold where since <= $begunAt
     ), ended as (
       delete from mail_refusals where refused_at <= $begunAt returning message_id
     )
     update messages set failing_since = $begunAt
     where held and due_at <= $begunAt and failing_since is null and created_at <> $createdAt
       and (club_id, created_at) in (
         select club_id, created_at from messages join ended on id = message_id)`,
    { begunAt, createdAt },
  );

/**
 * Adds to the row of refusals. Returns how many `addresses` have had this reply,
 * and how many of those were `unexpected`: nothing had failed there before.
 */
export async function addRefusal(database, { id, email, reply }, now) {
  await database.run(
    `insert into mail_refusals (message_id, email, reply, refused_at, mail_failed, address_failed)
     select id, $email, $reply, $now, failing_since is not null, exists (
       select from mail_failures f
       where f.club_id = g.club_id and f.member_id = g.member_id and f.email = $email)
     from messages g where id = $id
     on conflict (message_id) do update set email = $email, reply = $reply, refused_at = $now`,
    { id, email, reply, now },
  );
  return database.one(
    `select count(distinct email) as addresses,
       count(distinct email) filter (where not mail_failed and not address_failed) as unexpected
     from mail_refusals where reply = $reply`,
    { reply },
  );
}

export const noteGivenUp = (database, id) =>
  database.run(
    'update mail_refusals set given_up = true where message_id = $id',
    { id },
  );

/** Puts back what was given up for this reply, and takes the blame off its addresses. */
export const reopenGivenUp = (database, { reply, dueAt }) =>
  database.run(
    `with refusals as (
       update mail_refusals set given_up = false where given_up and reply = $reply returning *
     ), reopened as (
       update messages g set due_at = $dueAt, held = false,
         failing_since = coalesce(failing_since, refused_at)
       from refusals where g.id = message_id
       returning club_id, member_id, address_failed
     )
     delete from mail_failures where (club_id, member_id) in (
       select club_id, member_id from reopened where not address_failed)`,
    { reply, dueAt },
  );
