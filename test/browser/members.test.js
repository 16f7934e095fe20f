import { readFile } from 'node:fs/promises';
import { button, field, text } from '../support/browser.js';
import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';

const row = (page, name) => page.getByRole('button', { name }).first();

test('search ignores apostrophe style, spaces, width and kana script', async ({
  club: { secretary },
  open,
}) => {
  await secretary.post('/members', { name: "Fiona O'Dallow" });
  await secretary.post('/members', {
    name: '架空 太郎',
    kana: 'かくう たろう',
  });
  const page = await open(secretary, 'members');

  for (const [name, searches] of [
    ["Fiona O'Dallow", ["O'Dal", 'O’Dal']],
    ['架空 太郎', ['かくう', 'カクウ', 'ｶｸｳ', '架空太郎']],
  ]) {
    for (const typed of searches) {
      await page.getByRole('searchbox').fill('no such name');
      await expect(text(page, 'Nobody matches')).toBeVisible();
      await page.getByRole('searchbox').fill(typed);
      await expect(row(page, name)).toBeVisible();
      await expect(text(page, '1 member')).toBeVisible();
    }
  }
});

test('a committee filter leads to a member, whose detail opens offline too', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko', {
    kana: 'あいこ',
    position: 'Treasurer',
    phone: '090-0000-0001',
  });
  await addCommittee(club, 'Youth', [aiko]);
  const page = await open(await club.addMember('Ben'), 'members');
  await page.getByRole('radio', { name: 'Youth' }).click();
  await expect(text(page, '1 member')).toBeVisible();

  await page.context().setOffline(true);
  await row(page, 'Aiko').click();
  await expect(text(page, 'あいこ')).toBeVisible();
  await expect(button(page, 'Call 090-0000-0001')).toBeVisible();
  await expect(button(page, 'Youth Member')).toBeVisible();
  await expect(button(page, 'Edit member')).toBeHidden();

  const opened = await page.evaluateHandle(() => {
    const urls = [];
    window.open = url => urls.push(url);
    return urls;
  });
  await row(page, 'Send an e-mail').click();
  await expect
    .poll(() => opened.jsonValue())
    .toEqual(['mailto:aiko@example.org']);
});

test('a deactivated member leaves the roster, and returns through Admin', async ({
  club,
  open,
}) => {
  await club.secretary.post('/members', { name: 'Aiko', active: false });
  const roster = await open(club.secretary, 'members');
  await expect(text(roster, '1 member')).toBeVisible();

  const page = await open(club.secretary, 'members/manage');
  await page.getByRole('radio', { name: 'Deactivated' }).click();
  await button(page, 'Edit Aiko').click();
  await button(page, 'Make active again').click();
  await button(page.getByRole('dialog'), 'Make active again').click();
  await expect(button(page, 'Deactivate')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'No deactivated member')).toBeVisible();
  await page.getByRole('radio', { name: 'Active', exact: true }).click();
  await expect(button(page, 'Edit Aiko')).toBeVisible();
});

test('the secretariat makes a committee, changes it and deletes it', async ({
  club,
  open,
}) => {
  await club.addMember('Aiko');
  await club.addMember('Ben');
  const page = await open(club.secretary, 'committees');
  const tick = name => page.getByRole('checkbox', { name }).click();

  await button(page, 'New committee').click();
  await tick('Aiko');
  await tick('Ben');
  await field(page, 'Role of Ben')
    .getByRole('radio', { name: 'Chair', exact: true })
    .click();
  await button(page, 'Save').click();
  await expect(text(page, 'This is required')).toBeVisible();
  await field(page, 'Name').pressSequentially('Youth');
  await button(page, 'Save').click();

  await button(page, 'Youth Chair: Ben Members: Aiko').click();
  await button(page, 'Edit').click();
  await tick('Aiko');
  await button(page, 'Save').click();
  await expect(text(page, '1 member')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'No committees yet')).toBeVisible();
});

test('Admin adds a member and exports the roster', async ({ club, open }) => {
  const page = await open(club.secretary, 'admin');
  await button(page, 'Members').click();
  await button(page, 'New member').click();
  await field(page, 'Name').fill('架空 太郎');
  await button(page, 'Save').click();
  await expect(button(page, '架空 太郎 No e-mail address')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'CSV').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Roster.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('架空 太郎');
});
