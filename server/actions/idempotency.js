import { Refusal } from '../../common/Refusal.js';
import {
  claimKey,
  findKeyResult,
  saveKeyResult,
} from '../queries/idempotency.js';
import { hashOf } from '../rules/secrets.js';

// Stands in place of a result. No route answers with a bare string.
const GIVEN_UP = 'givenUp';

async function firstResult({ db, member, now }, { method, path, key }, work) {
  // A POST's key is stored without its method, as in the databases of older releases.
  const name = `${method} ${path} ${key}`.replace(/^POST /, '');
  const row = { memberId: member.id, keyHash: hashOf(name) };
  if (!(await claimKey(db, row, now))) return findKeyResult(db, row);
  const result = await work();
  await saveKeyResult(db, row, result);
  return result;
}

/** Does `work` the first time a member sends a key, and repeats its result after. */
export async function oncePerKey(call, write, work) {
  const result = await firstResult(call, write, work);
  if (result === GIVEN_UP) throw new Refusal('givenUp');
  return result;
}

/** Says what became of a write, for good: one that has not arrived never will. */
export async function settleKey(call, write) {
  const result = await firstResult(call, write, () => GIVEN_UP);
  return result === GIVEN_UP ? { saved: false } : { saved: true, result };
}
