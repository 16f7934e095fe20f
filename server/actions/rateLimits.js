import { Refusal } from '../../common/Refusal.js';
import {
  countHit,
  isWindowOpen,
  keepWindowOpen,
  uncountHit,
} from '../queries/unscoped/rateCounts.js';
import { hashOf } from '../rules/secrets.js';

// Those by IP leave room for 200 members behind one hotel's Wi-Fi.
const allowances = {
  lookupsByIp: { most: 1000, minutes: 15, refusal: 'tooManyRequests' },
  signInPagesByIp: { most: 3000, minutes: 15, refusal: 'tooManyRequests' },
  codesByIp: { most: 600, minutes: 15, refusal: 'tooManyRequests' },
  guessesByIp: { most: 1000, minutes: 15, refusal: 'tooManyRequests' },
  failedGrantsByIp: { most: 100, minutes: 15, refusal: 'tooManyRequests' },
  unknownTokensByIp: { most: 100, minutes: 15, refusal: 'tooManyRequests' },
  codesByContactAndIp: {
    most: 5,
    mostAfterOutage: 15,
    minutes: 60,
    refusal: 'tooManyCodes',
  },
  codesByContact: { most: 30, minutes: 60, refusal: 'tooManyCodes' },
};

const OUTAGE = hashOf('outage');

/**
 * Codes that never came must not lock their member out. Every address gets more
 * for an hour, since giving back only hers would show that it is known.
 */
export const allowForLostCodes = (database, now) =>
  keepWindowOpen(database, {
    keyHash: OUTAGE,
    minutes: allowances.codesByContactAndIp.minutes,
    now,
  });

async function mostOf(database, { most, mostAfterOutage }, now) {
  return mostAfterOutage && (await isWindowOpen(database, OUTAGE, now))
    ? mostAfterOutage
    : most;
}

/** Spends one of `who`'s allowance. Counts are in PostgreSQL, for all servers. */
export async function spend(database, allowance, who, now) {
  const { minutes, refusal } = allowances[allowance];
  const most = await mostOf(database, allowances[allowance], now);
  const keyHash = hashOf(`${allowance} ${who}`);
  const hit = await countHit(database, { keyHash, most, minutes, now });
  if (!hit) throw new Refusal(refusal);
  return hit;
}

/** Gives back what `spend` returned. */
export async function refund(database, hits) {
  for (const hit of hits) await uncountHit(database, hit);
}

/** Only misses are counted, so a valid token is never refused. */
export async function refuseUnknownToken({ database, ip, now }) {
  await spend(database, 'unknownTokensByIp', ip, now);
  throw new Refusal('notFound');
}
