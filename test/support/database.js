import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, urlOf } from '../../dev/database.js';

/** Gives `work` the address of an empty database, and drops it afterwards. */
export async function withDatabase(work) {
  const url = urlOf(`tsudoi_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  try {
    return await work(url);
  } finally {
    await dropDatabase(url);
  }
}

/** Removes whatever an earlier test left. */
export const emptyDatabase = database =>
  database.run(
    `with counts as (delete from rate_counts), hold as (delete from mail_hold)
     delete from clubs`,
  );
