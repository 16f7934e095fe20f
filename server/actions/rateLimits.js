import { Refusal } from '../../common/Refusal.js';
import { countHit, uncountHit } from '../queries/unscoped/rateCounts.js';
import { hashOf } from '../rules/secrets.js';

// Those by IP leave room for 200 members behind one hotel's Wi-Fi.
const allowances = {
  lookupsByIp: { most: 1000, minutes: 15, refusal: 'tooManyRequests' },
  signInPagesByIp: { most: 3000, minutes: 15, refusal: 'tooManyRequests' },
  codesByIp: { most: 600, minutes: 15, refusal: 'tooManyRequests' },
  guessesByIp: { most: 1000, minutes: 15, refusal: 'tooManyRequests' },
  failedGrantsByIp: { most: 100, minutes: 15, refusal: 'tooManyRequests' },
  unknownTokensByIp: { most: 100, minutes: 15, refusal: 'tooManyRequests' },
  codesByContactAndIp: { most: 5, minutes: 60, refusal: 'tooManyCodes' },
  codesByContact: { most: 30, minutes: 60, refusal: 'tooManyCodes' },
};

/** Spends one of `who`'s allowance. Counts are in PostgreSQL, for all servers. */
export async function spend(database, allowance, who, now) {
  const { most, minutes, refusal } = allowances[allowance];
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
