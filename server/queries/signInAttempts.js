import { localeFields } from './locales.js';

export const listContacts = db =>
  db.many(
    `select m.id, m.name, m.kana, m.email, m.phone, m.role, m.active,
       (select min(from_date) from memberships where member_id = m.id) as "joinedOn",
       m.language as "pickedLanguage", ${localeFields('m', 'c')}
     from members m join clubs c on c.id = m.club_id
     where m.club_id = $club
     order by m.sort_key, m.id`,
  );

const MOST_TRIES = 5;

const IS_LIVE = `(tries < ${MOST_TRIES} and expires_at >= $now)`;

export const insertCode = (db, code) =>
  db.run(
    `insert into sign_in_attempts
       (key_hash, club_id, contact, member_ids, challenge_hash, code_hash, hits, expires_at)
     values ($keyHash, $club, $contact, $memberIds, $challengeHash, $codeHash, $hits, $expiresAt)`,
    { ...code, hits: JSON.stringify(code.hits) },
  );

export const findVisitByKey = (db, keyHash, now) =>
  db.maybe(
    `select contact, bool_or(${IS_LIVE}) as live from sign_in_attempts
     where club_id = $club and key_hash = $keyHash group by contact`,
    { keyHash, now },
  );

/**
 * Holds a guess against all of a visit's live codes, which share a miss. One
 * step under their locks, so that parallel guesses are counted too.
 */
export const tryCode = (db, guess) =>
  db.one(
    `with live as (
       select id, tries, code_hash from sign_in_attempts
       where club_id = $club and key_hash = $keyHash and ${IS_LIVE}
       order by id for update
     ), hit as (
       update sign_in_attempts
       set proven_by = array_append(array_remove(proven_by, $attemptHash), $attemptHash)
       where id in (select id from live where code_hash = $codeHash)
       returning id
     ), missed as (
       update sign_in_attempts set tries = (select max(tries) + 1 from live)
       where id in (select id from live) and not exists (select from hit)
       returning tries
     )
     select exists (select from hit) as proven,
       exists (select from missed where tries < ${MOST_TRIES}) as "mayRetry"`,
    guess,
  );

export const findProvenCode = (db, attempt) =>
  db.maybe(
    `select id, contact, member_ids as "memberIds" from sign_in_attempts
     where club_id = $club and key_hash = $keyHash
       and $attemptHash = any(proven_by) and expires_at >= $now
     order by id limit 1`,
    attempt,
  );

/** A code lasts as long as its first grant. Repeating the step adds no more to it. */
export const grantCode = (db, grant) =>
  db.run(
    `update sign_in_attempts set
       grant_hash = $grantHash, granted_to = $memberId, grant_expires_at = $expiresAt,
       expires_at = case when grant_hash is null
         then greatest(expires_at, $expiresAt) else expires_at end
     where club_id = $club and id = $id and $memberId = any(member_ids)`,
    grant,
  );
