import { button, openTab, radio, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const adminTab = page => page.getByRole('tab', { name: 'Admin' });

test('new rights, and their loss, show on whichever screen is next read', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const become = role => club.secretary.patch(`/members/${aiko.id}`, { role });
  const page = await open(aiko, 'members');
  await expect(text(page, 'Setsuko Jimu')).toBeVisible();

  await become('secretariat');
  await openTab(page, 'Calendar');
  await expect(adminTab(page)).toBeVisible();
  await expect(button(page, 'New event on this day')).toBeVisible();

  await become('member');
  await openTab(page, 'Notices');
  await expect(adminTab(page)).toHaveCount(0);
});

test('a secretary who is demoted loses the tally that is on her screen', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko', { role: 'secretariat' });
  const page = await open(aiko, `events/${(await club.addMeeting()).id}`);
  await expect(button(page, 'Edit event')).toBeVisible();

  await club.secretary.patch(`/members/${aiko.id}`, { role: 'member' });
  await expect(button(page, 'Edit event')).toHaveCount(0);
  await expect(button(page, 'Attach a document')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Setsuko');
});

test('what a secretary read leaves her device too when a saved preference tells of her demotion', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko', { role: 'secretariat' });
  await club.addMember('Former', { active: false });
  const page = await open(aiko, 'members');
  const saved = expect.poll(() =>
    page.evaluate(() => JSON.stringify(localStorage)),
  );
  await saved.toContain('Former');
  await page.goto(`${aiko.url}/app/me`, { waitUntil: 'networkidle' });

  await club.secretary.patch(`/members/${aiko.id}`, { role: 'member' });
  await radio(page, 'Always').click();
  await saved.not.toContain('Former');
});

test('the report follows a fiscal year that someone else has changed', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'report');
  await expect(text(page, '1 Jul 2026–30 Jun 2027')).toBeVisible();
  await club.secretary.patch('/club', { fiscalYearStartMonth: 4 });

  await radio(page, 'Last month').click();
  await expect(async () => {
    await radio(page, 'This fiscal year').click();
    await expect(text(page, '1 Apr 2027–31 Mar 2028')).toBeVisible({
      timeout: 1000,
    });
  }).toPass();
});
