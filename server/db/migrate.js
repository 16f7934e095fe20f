import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { advising } from '../failures.js';
import { LIVE_CONNECTION } from './pool.js';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(connectionString, log) {
  const dbClient = new pg.Client({ connectionString, ...LIVE_CONNECTION });
  // The statement in hand fails with the same error, and is the one to report it.
  dbClient.on('error', () => {});
  await dbClient
    .connect()
    .catch(advising('Check DATABASE_URL, and that PostgreSQL is running.'));
  await runner({
    dbClient,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: line => log?.debug(line),
  }).finally(() => dbClient.end());
}
