import { MEMBER_LANGUAGE } from './members.js';

export const listContacts = db =>
  db.many(
    `select m.id, m.name, m.email, m.phone, m.role, m.active, ${MEMBER_LANGUAGE} as language
     from members m join clubs c on c.id = m.club_id
     where m.club_id = $club
     order by m.sort_key`,
  );

export const insertAttempt = (db, attempt) =>
  db.run(
    `insert into sign_in_attempts
       (key_hash, club_id, contact, member_ids, code_challenge, code_hash, expires_at)
     values ($keyHash, $club, $contact, $memberIds, $codeChallenge, $codeHash, $expiresAt)`,
    attempt,
  );

/** Spends one try in one step, so that parallel guesses are counted too. */
export const tryCode = (db, guess) =>
  db.maybe(
    `update sign_in_attempts set tries = tries + 1, verified = (code_hash = $codeHash)
     where club_id = $club and key_hash = $keyHash
       and not verified and tries < $mostTries and expires_at >= $now
     returning verified, tries, contact, member_ids as "memberIds"`,
    guess,
  );

export const grantAttempt = (db, grant) =>
  db.run(
    `update sign_in_attempts
     set grant_hash = $grantHash, member_ids = array[$memberId::uuid], expires_at = $expiresAt
     where club_id = $club and key_hash = $keyHash and verified and grant_hash is null
       and $memberId = any(member_ids) and expires_at >= $now`,
    grant,
  );
