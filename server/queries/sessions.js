export const insertSession = (db, session, now) =>
  db.run(
    `with noted as (
       insert into app_users (club_id, member_id) values ($club, $memberId) on conflict do nothing)
     insert into sessions
       (club_id, member_id, subject, token_hash, by_phone, by_shared_contact, last_used_at)
     select $club, id, auth_subject, $tokenHash, $byPhone, $shared, $now
     from members where club_id = $club and id = $memberId`,
    { byPhone: false, shared: false, ...session, now },
  );

export const touchSession = (db, id, now) =>
  db.run(
    'update sessions set last_used_at = $now where club_id = $club and id = $id',
    { id, now },
  );

/** The statement that ends the sessions which meet a condition, and keeps the `$reason`. */
export const endingSessions = condition => `
  with ended as (delete from sessions where ${condition} returning token_hash, club_id)
  insert into ended_sessions (token_hash, club_id, reason, ended_at)
  select token_hash, club_id, $reason, $now from ended on conflict do nothing`;

export const endSession = (db, id, now) =>
  db.run(endingSessions('club_id = $club and id = $id'), {
    id,
    reason: 'signedOut',
    now,
  });

const OF_MEMBERS = 'club_id = $club and member_id = any($memberIds)';

export const endSessions = (db, memberIds, reason, now) =>
  db.run(endingSessions(OF_MEMBERS), { memberIds, reason, now });

/** Those of these members who are signed in, or signing in, by phone number. */
export async function listPhoneUsers(db, memberIds) {
  const rows = await db.many(
    `select member_id as id from sessions
     where club_id = $club and by_phone and member_id = any($memberIds)
     union
     select member_id from sign_in_attempts, unnest(member_ids) member_id
     where club_id = $club and contact not like '%@%' and member_id = any($memberIds)`,
    { memberIds },
  );
  return rows.map(({ id }) => id);
}

const END_CODES = `
  update sign_in_attempts
  set member_ids = array(select unnest(member_ids) except select unnest($memberIds::uuid[]))
  where club_id = $club and member_ids && $memberIds`;

/**
 * Ends members' tokens, devices, codes, personal links and feeds for good. An invitation
 * whose link has ended counts as sent to no address, so it goes again. One that is
 * locked is passed over: it is being withdrawn, or followed by a message with a link.
 */
export async function endAccess(db, memberIds, reason, now) {
  await endSessions(db, memberIds, reason, now);
  await db.run(
    `with codes as (${END_CODES}), links as (
       delete from personal_links where club_id = $club and member_id = any($memberIds)
       returning coalesce(event_id, poll_id) as subject_id, member_id
     ), unsent as (
       update invitations set email = null
       where member_id = any($memberIds) and (coalesce(event_id, poll_id), member_id) in (
         select subject_id, member_id from invitations i join links using (member_id)
         where coalesce(i.event_id, i.poll_id) = subject_id
         for no key update of i skip locked)
     )
     update members set calendar_feed_hash = null
     where club_id = $club and id = any($memberIds)`,
    { memberIds },
  );
}

/** Ends a member's codes, and any sign-in or feed made through a shared address. */
export async function endSharedAccess(db, memberId, now) {
  const memberIds = [memberId];
  await db.run(endingSessions(`${OF_MEMBERS} and by_shared_contact`), {
    memberIds,
    reason: 'roleChanged',
    now,
  });
  await db.run(
    `with codes as (${END_CODES})
     update members set calendar_feed_hash = null
     where club_id = $club and id = any($memberIds) and feed_by_shared_contact`,
    { memberIds },
  );
}

/** A phone that someone else signed in on before now belongs to this session. */
export const saveDevice = (db, device, now) =>
  db.run(
    `with handed_over as (
       delete from devices
       where club_id = $club and push_token = $pushToken and session_id <> $sessionId)
     insert into devices (session_id, club_id, member_id, push_token, platform, updated_at)
     values ($sessionId, $club, $memberId, $pushToken, $platform, $now)
     on conflict (session_id) do update
       set push_token = $pushToken, platform = $platform, updated_at = $now`,
    { ...device, now },
  );

export const deleteDevice = (db, sessionId) =>
  db.run(
    'delete from devices where club_id = $club and session_id = $sessionId',
    { sessionId },
  );
