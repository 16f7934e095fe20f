import { addMilliseconds } from 'date-fns/addMilliseconds';
import { MAIL_TIMEOUT_MS } from '../channels/mail.js';
import { PUSH_TIMEOUT_MS } from '../channels/push.js';
import { releaseMessages } from '../queries/deliveries.js';
import { dropMessages } from '../queries/dropping.js';
import { listOutgoing } from '../queries/inbox.js';
import { KINDS } from '../queries/messageKinds.js';
import { issueLinksOf } from '../queries/personalLinks.js';
import { leaseMessages, leaseProbe } from '../queries/unscoped/outbox.js';
import { FIRST_GAP_MS } from '../rules/retries.js';

// A club's turn ends at either of these. What it has not started by then goes
// back, so nothing is sent on an old check of who is due it, or on a lapsed lease.
const TURN_MESSAGES = 25;
const TURN_MS = 200;

// A lease outlasts any send begun under it, so only a dead server's runs out.
const LONGEST_SEND_MS = PUSH_TIMEOUT_MS + MAIL_TIMEOUT_MS;
const LEASE_MS = LONGEST_SEND_MS + 5000;

/**
 * While a message waits, its links may end or its notice gain a file. It is then read
 * again, so that a new link never goes to an address from before it was issued.
 */
async function listWithLinks(db, ids, now) {
  const messages = await listOutgoing(db, ids, now);
  const lacking = messages.filter(({ links }) =>
    links?.some(({ token }) => !token),
  );
  if (lacking.length === 0) return messages;
  for (const { id, kind } of lacking)
    await issueLinksOf(db, KINDS[kind].link, id, now);
  return listOutgoing(db, ids, now);
}

async function* turnOf({ database, clock }, lease) {
  const { club, ids, lastIds, until, ...manner } = lease;
  const db = database.forClub(club);
  const waiting = await listWithLinks(db, ids, clock.now());
  waiting.sort((a, b) => lastIds.includes(a.id) - lastIds.includes(b.id));
  const waitingIds = () => waiting.map(({ id }) => id);
  const outdated = ids.filter(
    id => !waiting.some(message => message.id === id),
  );
  if (outdated.length > 0) await dropMessages(db, outdated, clock.now());

  const endsAt = Math.min(
    clock.now().getTime() + TURN_MS,
    until - LONGEST_SEND_MS,
  );
  try {
    while (waiting.length > 0 && clock.now() < endsAt)
      yield { db, message: waiting.shift(), ...manner };
  } finally {
    if (waiting.length > 0) await releaseMessages(db, waitingIds(), until);
  }
}

/** Yields due messages, each leased and just checked, until there are none. */
export async function* dueMessages(parts) {
  const { database, clock } = parts;
  let lastClubId = null;
  for (;;) {
    const now = clock.now();
    const until = addMilliseconds(now, LEASE_MS);
    const restedAt = addMilliseconds(now, -FIRST_GAP_MS);
    const lease =
      (await leaseMessages(
        database,
        { lastClubId, most: TURN_MESSAGES, until },
        now,
      )) ?? (await leaseProbe(database, { restedAt, until }, now));
    if (!lease) return;
    yield* turnOf(parts, { ...lease, until });
    lastClubId = lease.club.id;
  }
}
