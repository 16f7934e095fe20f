import { button, isApi, openTab, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { signInOnScreen } from '../support/hostedLogin.js';

/** As Safari does after a week: only what the server set is left. */
async function comeBackCleared(page, url) {
  await page.goto(`${url}/health`);
  await page.evaluate(() => localStorage.clear());
  await page.goto(`${url}/app/`);
}

test('cleared storage brings back each club, but none that was signed out of offline', async ({
  server,
  club,
  open,
}) => {
  const momiji = await server.addClub({ code: 'momiji', name: 'Momiji Club' });
  const { email } = await momiji.addMember('Aiko');
  await momiji.addMeeting({ title: 'Maple dinner' });
  await club.addMeeting();
  const aiko = await club.addMember('Aiko');
  const page = await open(aiko, 'me');
  await button(page, 'Add another club').click();
  await signInOnScreen(page, server.mailbox, 'momiji', email);
  await expect(text(page, 'Maple dinner')).toBeVisible();

  await comeBackCleared(page, server.url);
  await expect(button(page, 'Attend')).toBeVisible();
  await page.goto(`${server.url}/app/?club=sakura`);
  await expect(text(page, 'April lunch')).toBeVisible();

  await page.route('**/auth/signout', route => route.abort());
  await button(page, 'My page').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(text(page, 'Club code: sakura')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);

  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(text(page, 'You are offline')).toBeVisible();
  await expect(text(page, 'showing saved data')).toBeHidden();
  await page.context().setOffline(false);

  await comeBackCleared(page, server.url);
  await expect(text(page, 'Maple dinner')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'sakura',
  );
  expect((await aiko.tries.get('/home')).status).toBe(200);
});

test('a sign-in outlives a clearing under its tab, and says why once it has ended', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const page = await open(aiko);
  await expect(button(page, 'Make-ups')).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await club.addMember('Newcomer');
  await openTab(page, 'Members');
  await expect(text(page, 'Newcomer')).toBeVisible();

  // Left open, it might hear of the change by itself.
  await page.goto(`${server.url}/health`);
  const live = await open(aiko);
  await club.secretary.patch(`/members/${aiko.id}`, {
    email: 'new@example.org',
  });
  await live.reload();
  await comeBackCleared(page, server.url);
  for (const tab of [live, page]) {
    await expect(
      text(tab, 'Your address on the roster was changed'),
    ).toBeVisible();
    await expect(text(tab, 'Club code: sakura')).toBeVisible();
  }
});

test('a first visit asks the server nothing', async ({ server, page }) => {
  const asked = [];
  page.on('request', request => asked.push(request.url()));
  await page.goto(`${server.url}/app/`);
  await expect(button(page, 'Continue')).toBeVisible();
  expect(asked.filter(isApi)).toEqual([]);
});
