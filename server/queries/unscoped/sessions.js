import { CLUB_FIELDS } from '../clubs.js';
import { jsonRow } from '../fragments.js';
import { OWN_FIELDS } from '../me.js';

export const SESSION_LIFE = `interval '2160 hours'`;

/** Who holds each of these tokens: `{id, stale, club, member}` with its `index`, if anyone. */
export const listSessions = (database, tokenHashes, now) =>
  database.many(
    `select given.place - 1 as index, s.id,
       not c.is_demo and s.last_used_at < $now::timestamptz - interval '10 minutes' as stale,
       ${jsonRow(`select ${CLUB_FIELDS}`)} as club,
       ${jsonRow(`select ${OWN_FIELDS}`)} as member
     from unnest($tokenHashes::bytea[]) with ordinality as given (token_hash, place)
     join sessions s using (token_hash)
     join members m on m.auth_subject = s.subject and m.active
     join clubs c on c.id = s.club_id
     where s.last_used_at > $now::timestamptz - ${SESSION_LIFE}`,
    { tokenHashes, now },
  );

/** Spends the one-time code that the hosted page gave the app. */
export const takeGrant = (database, grantHash, now) =>
  database.maybe(
    `delete from sign_in_attempts a using clubs c
     where a.grant_hash = $grantHash and a.expires_at >= $now and c.id = a.club_id
     returning a.contact, a.member_ids[1] as "memberId",
       a.code_challenge as "codeChallenge",
       ${jsonRow(`select ${CLUB_FIELDS}`)} as club`,
    { grantHash, now },
  );
