import { clubFields } from '../clubs.js';
import { jsonRow } from '../fragments.js';
import { localeFieldsOn } from '../locales.js';
import { ownFields } from '../me.js';

export const SESSION_LIFE = `interval '2160 hours'`;

/** The session of each of these tokens that has one, with its `club`, `member` and `index`. */
export const listSessions = (database, tokenHashes, now) =>
  database.many(
    `select given.place - 1 as index, s.id, s.language, s.date_style as "dateStyle",
       not c.is_demo and s.last_used_at < $now::timestamptz - interval '10 minutes' as stale,
       ${jsonRow(`select ${clubFields('c')}`)} as club,
       ${jsonRow(`select ${ownFields('m', 'c')}, ${localeFieldsOn('s', 'm', 'c')}`)} as member
     from unnest($tokenHashes::bytea[]) with ordinality as given (token_hash, place)
     join sessions s using (token_hash)
     join members m on m.auth_subject = s.subject and m.active
     join clubs c on c.id = s.club_id
     where s.last_used_at > $now::timestamptz - ${SESSION_LIFE}`,
    { tokenHashes, now },
  );

/** The `reason` that a token has ended, if it ever was one. */
export const findEnding = (database, tokenHash, now) =>
  database.maybe(
    `select reason from ended_sessions where token_hash = $tokenHash
     union all
     select 'expired' from sessions
     where token_hash = $tokenHash and last_used_at <= $now::timestamptz - ${SESSION_LIFE}`,
    { tokenHash, now },
  );

/** Spends the grant that the hosted page gave the app, and every code of its visit. */
export const takeGrant = (database, grantHash, now) =>
  database.maybe(
    `with visit as (
       select id from sign_in_attempts
       where (club_id, key_hash) = (
         select club_id, key_hash from sign_in_attempts
         where grant_hash = $grantHash and grant_expires_at >= $now)
       order by id for update
     ), spent as (
       delete from sign_in_attempts where id in (select id from visit) returning *
     )
     select a.contact, a.granted_to as "memberId", a.challenge_hash as "challengeHash",
       a.hits, ${jsonRow(`select ${clubFields('c')}`)} as club
     from spent a join clubs c on c.id = a.club_id
     where a.grant_hash = $grantHash and a.granted_to = any(a.member_ids)`,
    { grantHash, now },
  );
