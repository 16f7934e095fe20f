import {
  button,
  field,
  openTab,
  savedReads,
  text,
} from '../support/browser.js';
import { expect, test as base } from '../support/fixtures.js';
import { openFrontDoor } from '../support/frontDoor.js';

const test = base.extend({
  async door({ server }, provide) {
    const door = await openFrontDoor(server);
    await provide(door);
    door.stop();
  },
});

test.use({ serviceWorkers: 'allow' });

const appSaved = page =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

test('with the server stopped, a member opens what they had never opened', async ({
  club,
  door,
  open,
}) => {
  const { secretary } = club;
  await club.addMeeting({ agenda: 'A talk on bees' });
  await secretary.post('/announcements', { title: 'Dues', body: 'Pay by May' });
  const aiko = await club.addMember('Aiko');
  const first = await open({ ...aiko, url: door.url });
  await appSaved(first);
  await expect.poll(() => savedReads(first)).toMatch(/isToday.*Pay by May/s);

  const page = await first.context().newPage();
  const devTools = await page.context().newCDPSession(first);
  const { errors, manifest } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    display: 'kStandalone',
    startUrl: `${door.url}/app/`,
    scope: `${door.url}/`,
  });
  for (const { url } of manifest.icons)
    expect((await fetch(url)).headers.get('Content-Type')).toBe('image/png');
  await devTools.send('Network.clearBrowserCache');
  await openTab(first, 'Calendar');
  await openTab(first, 'Home');
  await expect(first).not.toHaveURL(/calendar/);
  const bookmark = first.url();
  await first.close();

  door.answer502();
  await page.goto(`${door.url}/app/notices`);
  await text(page, 'Dues').click();
  await expect(text(page, 'Pay by May')).toBeVisible();

  door.stop();
  await page.goto(bookmark);
  await text(page, 'April lunch').click();
  await expect(page).toHaveURL(/events/);
  await expect(text(page, 'A talk on bees')).toBeVisible();
  await expect(text(page, 'Offline — showing saved data')).toBeVisible();

  await page.goBack();
  await openTab(page, 'Members');
  await page.getByRole('button', { name: secretary.name }).click();
  await expect(text(page, secretary.email)).toBeVisible();
  expect((await aiko.get('/home')).unreadCount).toBe(1);
});

test('a new release reaches an idle tab, and waits for one that is being typed in', async ({
  club,
  door,
  open,
}, testInfo) => {
  const typing = await open({ ...club.secretary, url: door.url }, 'events/new');
  await field(typing, 'Title').fill('Half typed');
  await appSaved(typing);
  const context = typing.context();
  const idle = await context.newPage();
  await idle.goto(`${door.url}/app/members`);
  const script = page => page.locator('script[src]').first();
  const oldScript = await script(typing).getAttribute('src');
  const minutesPass = count =>
    context.clock.setSystemTime(Date.now() + count * 60_000);
  await minutesPass(1);

  await door.release(testInfo.outputPath('next'));
  await typing.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await expect(script(idle)).toHaveAttribute('src', /-next/);

  await expect(field(typing, 'Title')).toHaveValue('Half typed');
  expect((await fetch(door.url + oldScript)).status).toBe(404);
  expect(
    await typing.evaluate(
      async url => (await fetch(url, { cache: 'no-store' })).status,
      oldScript,
    ),
  ).toBe(200);

  await button(typing, 'Save').click();
  await expect(
    typing.getByRole('heading', { name: 'Half typed' }),
  ).toBeVisible();
  await minutesPass(2);
  await expect(script(typing)).toHaveAttribute('src', /-next/);

  const later = await context.newPage();
  await Promise.all([typing.close(), idle.close()]);
  await later.goto(`${door.url}/app/`);
  await expect.poll(() => later.evaluate(() => caches.keys())).toHaveLength(1);
});
