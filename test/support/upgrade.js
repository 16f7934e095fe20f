import { readFileSync } from 'node:fs';
import pg from 'pg';
import { migrate } from '../../server/db/migrate.js';
import { callerFor } from './caller.js';
import { withDatabase } from './database.js';
import { test as base } from './fixtures.js';
import { startTestServer } from './server.js';

export { expect } from '@playwright/test';

/** When the release's data was saved. */
export const SAVED_AT = '2027-04-05T09:00:00+09:00';

export const releasedFile = name =>
  readFileSync(new URL(`../fixtures/1.0.0/${name}`, import.meta.url));

export const released = name => JSON.parse(releasedFile(`${name}.json`));

export const { ids, tokens } = released('names');

async function load(connectionString, moreSql) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client
    .query(releasedFile('database.sql').toString() + moreSql)
    .finally(() => client.end());
}

export const test = base.extend({
  /** More SQL for the release's database, through `test.use`. */
  beforeUpgrade: ['', { option: true }],

  /** Today's server on the release's database. `as(name)` calls with an old sign-in. */
  server: ({ beforeUpgrade }, provide) =>
    withDatabase(async url => {
      await load(url, beforeUpgrade);
      await migrate(url);
      const server = await startTestServer(url);
      server.clock.set(SAVED_AT);
      await provide({
        ...server,
        as: name => callerFor(server.url, tokens[name]),
      });
      await server.stop();
    }),
});
