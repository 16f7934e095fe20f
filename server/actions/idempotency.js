import {
  claimKey,
  findKeyResult,
  saveKeyResult,
} from '../queries/idempotency.js';
import { hashOf } from '../rules/secrets.js';

/** Does `work` the first time a member sends a key, and repeats its result after. */
export async function oncePerKey({ db, member, now }, name, work) {
  const key = { memberId: member.id, keyHash: hashOf(name) };
  if (!(await claimKey(db, key, now))) return findKeyResult(db, key);
  const result = await work();
  await saveKeyResult(db, key, result);
  return result;
}
