import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CONNECT_TIMEOUT_MS } from './pool.js';

/** Brings the schema up to date. Servers that start together take turns. */
export const migrate = (connectionString, log) =>
  runner({
    databaseUrl: {
      connectionString,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    },
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: line => log?.debug(line),
  });
