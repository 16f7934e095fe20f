import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, urlOf } from '../../dev/database.js';
import { openDatabase } from '../../server/db/database.js';
import { migrate } from '../../server/db/migrate.js';
import { connect, disconnect } from '../../server/parts.js';

// All workers together must stay well within PostgreSQL's usual 100.
const MOST_KEPT_CONNECTIONS = 8;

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

/** The same with today's schema, and with commits that do not wait for the disk. */
export const withMigratedDatabase = work =>
  withDatabase(async url => {
    const database = openDatabase(url);
    const name = new URL(url).pathname.slice(1);
    await database.run(`alter database ${name} set synchronous_commit = off`);
    await database.close();
    await migrate(url);
    return work(url);
  });

/** Removes whatever an earlier test left. */
export const emptyDatabase = database =>
  database.run(
    `with counts as (delete from rate_counts), hold as (delete from mail_hold)
     delete from clubs`,
  );

/**
 * Connects once for test after test, since a new connection plans every statement
 * again, and a new process for long work loads the whole server.
 */
export function stayConnected(url) {
  // A test's process holds Playwright besides the server.
  const connectAnew = () => connect(url, undefined, { megabytes: Infinity });
  let connected = connectAnew();
  return {
    async emptied() {
      const { open, busy } = await connected.database.one(
        `select count(*) as open, count(*) filter (where state <> 'idle' and pid <> pg_backend_pid()) as busy
         from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend'`,
      );
      // This also waits for whatever the last test left running.
      if (busy > 0 || open > MOST_KEPT_CONNECTIONS) {
        await disconnect(connected);
        connected = connectAnew();
      }
      await emptyDatabase(connected.database);
      return connected;
    },
    close: () => disconnect(connected),
  };
}
