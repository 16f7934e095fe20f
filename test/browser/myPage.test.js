import { button, field, savedReads, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { signInOnScreen } from '../support/hostedLogin.js';

const stored = page =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage)));

const chooseClub = (page, name) => page.getByRole('button', { name }).click();

async function signOut(page) {
  await button(page, 'My page').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

/** Aiko's browser on Sakura's Home, and a way to sign any tab in to her second club. */
async function twoClubs({ server, club, open }) {
  const momiji = await server.addClub({ code: 'momiji', name: 'Momiji Club' });
  const { email } = await momiji.addMember('Aiko');
  const dinner = await momiji.addMeeting({ title: 'Maple dinner' });
  await club.addMeeting();
  const aiko = await club.addMember('Aiko');

  async function addMomiji(page) {
    await button(page, 'My page').click();
    await button(page, 'Add another club').click();
    await signInOnScreen(page, server.mailbox, 'momiji', email);
    await expect(text(page, 'Maple dinner')).toBeVisible();
  }
  return { page: await open(aiko), aiko, dinner, addMomiji };
}

test('notification settings are saved, and go back when they cannot be', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'me');
  const reminders = page.getByRole('checkbox', { name: 'Reminders to reply' });
  await reminders.click();
  await page.getByRole('radio', { name: 'Always' }).click();
  await expect
    .poll(async () => (await club.secretary.get('/home')).member)
    .toMatchObject({
      muteReminders: true,
      muteAnnouncements: false,
      mailPreference: 'always',
    });

  await page.context().setOffline(true);
  await reminders.click();
  await expect(text(page, 'You are offline')).toBeVisible();
  await expect(reminders).not.toBeChecked();
});

test('a member of two clubs switches between them, and signs out of one', async ({
  server,
  club,
  open,
}) => {
  const { page, aiko, addMomiji } = await twoClubs({ server, club, open });
  await addMomiji(page);
  await expect(page.getByText('April lunch')).toHaveCount(0);

  await button(page, 'My page').click();
  await chooseClub(page, 'Sakura Club');
  await expect(text(page, 'April lunch')).toBeVisible();
  await expect(page.getByText('Maple dinner')).toHaveCount(0);

  await signOut(page);
  await expect(text(page, 'Club code: sakura')).toBeVisible();
  await stored(page).not.toMatch(new RegExp(`April lunch|${aiko.token}`));
  expect((await aiko.tries.get('/home')).status).toBe(401);

  await button(page, 'Use another club code').click();
  await chooseClub(page, 'Momiji Club');
  await expect(text(page, 'Maple dinner')).toBeVisible();
});

test('two tabs share their accounts, and each keeps to its own club', async ({
  server,
  club,
  open,
}) => {
  const { page, addMomiji } = await twoClubs({ server, club, open });
  const other = await page.context().newPage();
  await other.goto(server.url);
  await addMomiji(other);

  await button(page, 'Attend').click();
  await expect(text(page, 'Attending')).toBeVisible();
  await expect(text(page, 'April lunch')).toBeVisible();
  await signOut(page);
  await chooseClub(page, 'Momiji Club');
  await expect(text(page, 'Maple dinner')).toBeVisible();

  await signOut(other);
  await expect(text(page, 'Club code: momiji')).toBeVisible();
  await Promise.all([page.reload(), other.reload()]);
  await stored(page).not.toMatch(/Aiko|April lunch|Maple dinner/);
});

test('a link from mail opens the club that it names', async ({
  server,
  club,
  open,
}) => {
  const { page, dinner, addMomiji } = await twoClubs({ server, club, open });
  const link = `${server.url}/app/events/${dinner.id}?club=momiji`;
  await page.goto(link);
  await expect(text(page, 'Club code: momiji')).toBeVisible();

  await chooseClub(page, 'Sakura Club');
  await addMomiji(page);
  await button(page, 'My page').click();
  await chooseClub(page, 'Sakura Club');
  await expect(text(page, 'April lunch')).toBeVisible();
  await page.goto(link);
  await expect(
    page.getByRole('heading', { name: 'Maple dinner' }),
  ).toBeVisible();
});

test('leaving the demo needs no server', async ({ server, open }) => {
  const page = await open(await server.demoVisitor(), 'me');
  await expect(text(page, /\d%$/).first()).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Leave the demo').click();
  await expect(field(page, 'Club code')).toBeVisible();
});

test('a browser whose storage is full still signs out', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const page = await open(aiko, 'me');
  await expect.poll(() => savedReads(page)).toContain('Aiko');
  await button(page, 'Sign out').click();
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // A smaller piece may still fit.
      }
    }
  });
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => JSON.stringify({ ...localStorage, filler: '' })),
    )
    .not.toMatch(/Aiko|token\./);
  await expect.poll(() => aiko.tries.get('/me')).toMatchObject({ status: 401 });
});
