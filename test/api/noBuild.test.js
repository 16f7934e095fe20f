import { expect, test } from '../support/fixtures.js';
import { inCheckout } from '../support/release.js';

test.use({ handedIn: { appDir: inCheckout('never-built') } });

test('without a build the API runs, and /app/ says what to do', async ({
  server: { nobody },
}) => {
  expect(await nobody.get('/health')).toEqual({ ok: true });
  expect(await nobody.tries.get('/app/')).toMatchObject({
    status: 404,
    body: expect.stringContaining('npm run build'),
  });
});
