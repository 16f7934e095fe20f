import { CLUB_FIELDS } from '../clubs.js';
import { jsonRow } from '../fragments.js';
import { OWN_FIELDS } from '../me.js';

export const SESSION_LIFE = `interval '2160 hours'`;

/** Who holds a token: `{id, stale, club, member}`, or null. */
export const findSession = (database, tokenHash, now) =>
  database.maybe(
    `select s.id,
       not c.is_demo and s.last_used_at < $now::timestamptz - interval '10 minutes' as stale,
       ${jsonRow(`select ${CLUB_FIELDS}`)} as club,
       ${jsonRow(`select ${OWN_FIELDS}`)} as member
     from sessions s
     join members m on m.auth_subject = s.subject and m.active
     join clubs c on c.id = s.club_id
     where s.token_hash = $tokenHash
       and s.last_used_at > $now::timestamptz - ${SESSION_LIFE}`,
    { tokenHash, now },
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
