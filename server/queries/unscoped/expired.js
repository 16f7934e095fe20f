import { endingSessions } from '../sessions.js';
import { SESSION_LIFE } from './sessions.js';

const ago = interval => `$now::timestamptz - ${interval}`;

// Until then, an old link still says what became of its thing.
const LONG_AGO = ago(`interval '90 days'`);

const EXPIRED = [
  // An event's messages stay in the inbox until it is over.
  `messages g where created_at < ${LONG_AGO}
     and not exists (select from events e where e.id = g.event_id and e.ends_at > $now)`,
  `personal_links l where coalesce(
     (select ends_at from events where id = l.event_id),
     (select coalesce(fixed.starts_at, 'infinity')
      from polls p left join poll_candidates fixed on fixed.id = p.fixed_candidate_id
      where p.id = l.poll_id),
     issued_at) < ${LONG_AGO}`,
  `invitations i using events e where e.id = i.event_id and e.ends_at < ${LONG_AGO}`,
  // Any other poll can be opened again, so it keeps these and its links.
  'invitations i using polls p where p.id = i.poll_id and p.fixed_candidate_id is not null',
  `ended_sessions where ended_at < ${ago(`interval '1 year'`)}`,
  `idempotency_keys where created_at < ${ago(`interval '7 days'`)}`,
  'sign_in_attempts where greatest(expires_at, grant_expires_at) < $now',
  'rate_counts where resets_at <= $now',
];

export async function deleteExpired(database, now) {
  await database.run(endingSessions(`last_used_at <= ${ago(SESSION_LIFE)}`), {
    reason: 'expired',
    now,
  });
  for (const rows of EXPIRED)
    await database.run(`delete from ${rows}`, { now });
}
