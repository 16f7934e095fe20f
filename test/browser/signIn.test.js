import { catalogue } from '../../common/errors/catalogue.js';
import { justBefore } from '../support/badLine.js';
import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { signInOnScreen } from '../support/hostedLogin.js';

test('1. Club code lookup', async ({ server, page }) => {
  await server.demoVisitor();
  await page.goto(server.url);
  await field(page, 'Club code').fill('zz99');
  await button(page, 'Continue').click();
  await expect(text(page, 'Club code not found')).toBeVisible();

  await field(page, 'Club code').fill('Demo');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Harbour Service Club')).toBeVisible();
  await expect(button(page, 'Attend')).toBeEnabled();
});

test('2. Demo is read-only', async ({ server, open }) => {
  const page = await open(await server.demoVisitor());
  const countReplies = () =>
    server.database.one('select count(*) from responses');
  const before = await countReplies();

  await button(page, 'Attend').click();
  await expect(text(page, 'Not available in demo')).toBeVisible();
  await expect(text(page, 'Not answered')).toBeVisible();
  expect(await countReplies()).toEqual(before);
});

test('a link to a screen survives signing in', async ({
  server,
  club,
  page,
}) => {
  const { id } = await club.addMeeting();
  await page.goto(`${server.url}/app/events/${id}`);
  await signInOnScreen(page, server.mailbox, club.code, club.secretary.email);
  await expect(
    page.getByRole('heading', { name: 'April lunch' }),
  ).toBeVisible();
});

test('a 401 returns to Sign-in with the club code kept', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await club.addMeeting();
  const page = await open(aiko);
  await expect(button(page, 'Attend')).toBeVisible();

  await justBefore(page, '/response', () =>
    club.secretary.patch(`/members/${aiko.id}`, { active: false }),
  );
  await button(page, 'Attend').click();
  await expect(text(page, 'Club code: sakura')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    aiko.token,
  );
});

test('a return with a stale code says that signing in failed', async ({
  server,
  club,
  page,
}) => {
  await page.goto(`${server.url}/app/?club=${club.code}`);
  await button(page, 'Sign in').click();
  await page.waitForURL(/auth\/login/);
  const state = new URL(page.url()).searchParams.get('state');

  await page.goto(`${server.url}/app/signed-in?code=stale&state=${state}`);
  await expect(page.getByRole('alert')).toContainText(
    catalogue.signInFailed.en,
  );
  await expect(button(page, 'Sign in')).toBeEnabled();
});
