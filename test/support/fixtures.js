import { test as base } from '@playwright/test';
import { signedInStorage } from './browser.js';
import { stayConnected, withMigratedDatabase } from './database.js';
import { startTestServer } from './server.js';

export { expect } from '@playwright/test';

/** Also for tests that need none of these: Playwright starts new workers for any other `test`. */
export const test = base.extend({
  /** More parts for the server, through `test.use`. */
  handedIn: [{}, { option: true }],

  databaseUrl: [
    // Playwright reads a fixture's needs from this pattern, even when it has none.
    // eslint-disable-next-line no-empty-pattern
    ({}, provide) => withMigratedDatabase(provide),
    { scope: 'worker' },
  ],

  connection: [
    async ({ databaseUrl }, provide) => {
      const connection = stayConnected(databaseUrl);
      await provide(connection);
      await connection.close();
    },
    { scope: 'worker' },
  ],

  async server({ databaseUrl, connection, handedIn }, provide, testInfo) {
    const server = await startTestServer(databaseUrl, {
      connected: await connection.emptied(),
      ...handedIn,
    });
    await provide(server);
    await server.stop();
    if (testInfo.status !== 'passed')
      process.stderr.write(server.logged.join(''));
  },

  club: async ({ server }, provide) => provide(await server.addClub()),

  /** `open(caller, path)` is a new browser, signed in as them, at a screen's path. */
  async open({ browser }, provide) {
    const contexts = [];
    const crashes = [];
    await provide(async (caller, path = '', options = {}) => {
      const { cookies, origins } = await signedInStorage(caller);
      const context = await browser.newContext({
        ...options,
        storageState: { cookies, origins: [] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => crashes.push(error));
      // Given the storage itself, Playwright starts one more page just to fill it.
      const filling = await page.addInitScript(
        items =>
          items.forEach(({ name, value }) => localStorage.setItem(name, value)),
        origins[0].localStorage,
      );
      await page.goto(`${caller.url}/app/${path}`);
      await filling.dispose();
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    base.expect(crashes).toEqual([]);
  },
});
