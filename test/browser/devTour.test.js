import { fileURLToPath } from 'node:url';
import { sampleClub, testLogins } from '../../dev/sampleClub.js';
import { startDevServer } from '../../dev/server.js';
import { button, field, openTab, text } from '../support/browser.js';
import { withDatabase } from '../support/database.js';
import { expect, test } from '../support/fixtures.js';
import { freePort } from '../support/release.js';

async function takeTour(context, url) {
  const sent = await context.newPage();
  await sent.goto(`${url}/dev/`);
  const app = await context.newPage();
  await app.goto(url);

  await field(app, 'Club code').fill(sampleClub.code);
  await button(app, 'Continue').click();
  await button(app, 'Sign in').click();
  await app.getByLabel('E-mail address').fill(testLogins.secretariat);
  await button(app, 'Send me a code').click();
  const [code] = /\d{8}/.exec(
    await text(sent, 'Your code for signing in').textContent(),
  );
  await field(app, '8-digit code').fill(code);
  await button(app, 'Sign in').click();

  await openTab(app, 'Admin');
  await button(app, 'New event').click();
  await field(app, 'Title').fill('Tour lunch');
  await button(app, 'Save').click();

  const push = sent.getByRole('article').filter({ hasText: 'To Aiko Mori' });
  await button(push, 'Absent').click();
  await expect(push).toContainText('Saved: absent');
  await expect(app.getByRole('radio', { name: '1 Absent' })).toBeVisible();
}

test('the README’s tour works on the dev server', ({ context }) =>
  withDatabase(async databaseUrl => {
    const port = await freePort();
    const appDir = fileURLToPath(new URL('../../dev/dist', import.meta.url));
    const stop = await startDevServer({
      databaseUrl,
      host: '127.0.0.1',
      port,
      expoPort: port,
      appDir,
    });
    await takeTour(context, `http://localhost:${port}`).finally(async () => {
      await context.close();
      await stop();
    });
  }));
