import { button, field, text } from '../support/browser.js';
import { pickWith } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';
import { addYouth, NEW_YEAR, seat, seatsIn } from '../support/years.js';

const row = (page, name) => page.getByRole('button', { name });
const dialog = page => page.getByRole('dialog');

test('a member looks at last year, where one who has left is named but is no link', async ({
  server,
  club,
  open,
}) => {
  const { aiko, chie, prepare } = await addYouth(club);
  await prepare();
  server.clock.set(NEW_YEAR);
  await club.secretary.patch(`/members/${aiko.id}`, { active: false });

  const page = await open(chie, 'committees');
  await expect(button(page, 'Ben President')).toBeVisible();
  await expect(button(page, 'Prepare next year')).toBeHidden();
  await button(page, 'Previous year').click();
  await expect(text(page, 'President (has left the club)')).toBeVisible();
  await row(page, /^Youth/).click();
  await expect(text(page, 'Chair (has left the club)')).toBeVisible();
  await expect(text(page, 'July 2026–June 2027')).toBeVisible();
  await expect(row(page, 'Aiko')).toBeHidden();
});

test('next year’s form asks about another’s edit, and this year’s forms say that they stop short of it', async ({
  club,
  open,
}) => {
  const { ben, chie, id, path } = await addYouth(club);
  const page = await open(club.secretary, 'committees');
  await button(page, 'Prepare next year').click();
  await button(page, 'Chair Aiko').click();
  await page.getByRole('checkbox', { name: 'Chie' }).click();
  await button(page, 'Done').click();
  await button(page, 'Add an office').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await button(page, 'Done').click();
  await expect(text(page, 'This is required')).toBeVisible();
  await field(page, 'Office').fill('Treasurer');
  await button(page, 'Done').click();
  await button(page, 'New committee').click();
  await field(page, 'Name').fill('Jubilee');
  await page.getByRole('checkbox', { name: 'Aiko' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Members Aiko')).toBeVisible();

  await club.secretary.patch(path, {
    year: 2027,
    members: [seat(ben, 'chair')],
  });
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Chie (Chair)' }).click();
  await row(dialog(page), /^Save/).click();
  await expect(button(page, 'Change this year')).toBeVisible();
  expect(await seatsIn(ben, 2027)).toEqual({
    Officers: 'Aiko President, Ben Treasurer',
    Youth: 'Chie chair, Ben member',
    Jubilee: 'Aiko member',
  });
  expect((await seatsIn(ben)).Jubilee).toBe('');

  const hint = 'lasts only until 30 Jun 2027';
  await button(page, 'Change this year').click();
  await expect(text(page, hint)).toBeVisible();
  await page.goto(`${ben.url}/app/committees/${id}/edit`);
  await expect(text(page, hint)).toBeVisible();
  await page.goto(`${ben.url}/app/members/${chie.id}/edit`);
  await field(page, 'Position').fill('Archivist');
  await expect(text(page, hint)).toBeVisible();
  await field(page, 'Position').fill('');
  await page.goto(`${ben.url}/app/members/import`);
  const roster = Buffer.from('Name,Committee\nChie,Youth');
  await pickWith(page, 'Choose a file', 'roster.csv', roster);
  await expect(text(page, hint)).toBeVisible();
});

test('a committee is retired, is not silently added again, and is brought back', async ({
  club,
  open,
}) => {
  const { meetOn } = await addYouth(club);
  await meetOn('2027-05-01');
  const page = await open(club.secretary, 'committees');
  await row(page, /^Youth/).click();
  await button(page, 'Retire').click();
  await button(page, 'Today').click();
  await expect(dialog(page)).toContainText('Meeting of 2027-05-01');
  await button(dialog(page), 'Retire').click();
  await expect(text(page, 'Retired from 5 Apr 2027')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'New committee').click();
  await field(page, 'Name').fill('youth committee');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('You can bring it back');
  await button(page, 'Go back').click();
  await field(page, 'Name').fill('');
  await button(page, 'Back').click();

  await row(page, /^Youth Retired/).click();
  await button(page, 'Bring back').click();
  await expect(button(page, 'Retire')).toBeVisible();
  expect((await club.secretary.get('/committees')).items).toHaveLength(1);
});

test('the only secretary is warned, and types her new address twice', async ({
  club,
  open,
}) => {
  const { secretary } = club;
  const page = await open(secretary, `members/${secretary.id}/edit`);
  await expect(field(page, 'E-mail')).toHaveValue(secretary.email);
  await expect(text(page, 'only secretariat account')).toBeHidden();
  await field(page, 'E-mail').fill('ofice@example.org');
  await expect(text(page, 'only secretariat account')).toBeVisible();
  await field(page, 'New e-mail, once more').fill('office@example.org');
  await button(page, 'Save').click();
  await expect(text(page, 'The two addresses are not the same')).toBeVisible();
  await secretary.get('/home');

  await field(page, 'E-mail').fill('Office@example.org');
  await button(page, 'Save').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  const again = await club.signIn(secretary);
  expect((await again.get(`/members/${secretary.id}`)).email).toBe(
    'office@example.org',
  );
});

test('another name typed over a secretary’s leads to the handover', async ({
  club: { secretary },
  open,
}) => {
  const page = await open(secretary, `members/${secretary.id}/edit`);
  await field(page, 'Name').fill('Setsuko A. Jimu');
  await expect(button(page, 'Hand over')).toHaveCount(0);
  await field(page, 'Name').fill('Ben Oake');
  await expect(text(page, 'All that Setsuko Jimu has done')).toBeVisible();
  await button(page, 'Hand over').click();
  await button(dialog(page), 'Leave').click();
  await expect(text(page, 'Someone on the roster')).toBeVisible();
});
