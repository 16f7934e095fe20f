import { readFile } from 'node:fs/promises';
import { button, field, radio, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { addYouth, IN_2026, IN_2027, seatsIn } from '../support/years.js';

async function choose(page, label, content) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, label).click(),
  ]);
  await chooser.setFiles({
    name: 'roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

test('the secretariat settles a date and a column in the preview, then imports', async ({
  club,
  open,
}) => {
  await club.addMember('Aiko', { position: 'Treasurer' });
  const page = await open(club.secretary, 'members/import');
  await choose(
    page,
    'Choose a file',
    'Name,Position,Joined,Handy\nAiko,President,,\nPia Quenby,,03/04/2021,202-555-0104',
  );
  await expect(text(page, '2 questions to answer')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();

  await radio(page, '3 Apr 2021').click();
  await radio(page, 'Not imported').click();
  await expect(text(page, 'Ready to import')).toBeVisible();
  await page.getByRole('button', { name: /^Handy/ }).click();
  await radio(page.getByRole('dialog'), 'Phone').click();
  await expect(text(page, 'Phone: 202-555-0104')).toBeVisible();
  await radio(page, '1 Changed').click();
  await expect(text(page, 'Position: Treasurer → President')).toBeVisible();
  expect((await club.secretary.get('/members')).items).toHaveLength(2);

  await button(page, 'Import').click();
  await button(page.getByRole('dialog'), 'Import').click();
  await expect(text(page, 'Roster imported')).toBeVisible();
  await button(page, 'See the members').click();
  await expect(text(page, 'Pia Quenby')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'Pia Quenby,,,,202-555-0104,,2021-04-03',
  );
});

test('a file that cannot be read says why, and another can be chosen', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'members/import');
  await choose(page, 'Choose a file', '%PDF-1.7');
  await expect(text(page, 'A PDF cannot be imported').first()).toBeVisible();

  await choose(page, 'Choose a file', 'Name,Email\nPia,pia.example.org');
  await expect(
    text(page, 'E-mail “pia.example.org”: Enter an e-mail address'),
  ).toBeVisible();
  await choose(
    page,
    'Choose the file again',
    'Name,Email\nPia,pia@example.org',
  );
  await expect(button(page, 'Import')).toBeEnabled();
});

test('next year’s file is imported after its questions, with a row left out', async ({
  club,
  open,
}) => {
  const { secretary } = club;
  await addYouth(club);
  const page = await open(secretary, 'members/import');
  await choose(
    page,
    'Choose a file',
    `Name,E-mail,Position,Committee,Status,Company,Joined
Ben,ben@example.net,President,Youth,Regular,Oake & Sons,2015-07-01
Chie,chie@example.org,,Youth Chair,Regular,
Slip,slip@example.org,,,Regular,`,
  );
  await button(page, 'Accept all 2 suggestions').click();
  await page.getByRole('radio', { name: /^Replace next year’s/ }).click();
  await expect(text(page, 'Offices and seats that end')).toBeVisible();
  await button(page, 'Line 4: Leave out').click();
  await expect(button(page, 'Line 4: Put back')).toBeVisible();
  await button(page, 'Import').click();
  await expect(page.getByRole('dialog')).toContainText(
    '2 offices or seats end',
  );
  await button(page.getByRole('dialog'), 'Import').click();
  await expect(text(page, 'Roster imported')).toBeVisible();

  expect(await seatsIn(secretary)).toEqual(IN_2026);
  expect(await seatsIn(secretary, 2027)).toEqual(IN_2027);
  expect((await secretary.get('/members')).items).toMatchObject([
    { name: 'Aiko', active: true },
    { email: 'ben@example.net', fields: [{ value: 'Oake & Sons' }] },
    { name: 'Chie' },
    { id: secretary.id },
  ]);
});

test('the secretariat adds a field, fills it in, renames it and deletes it', async ({
  club,
  open,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const page = await open(secretary, 'members/fields');
  const saveName = async name => {
    await field(page, 'Name of the field').fill(name);
    await button(page, 'Save').click();
    await expect(button(page, `Delete ${name}`)).toBeVisible();
  };
  await button(page, 'Add a field').click();
  await saveName('Firm');

  await page.goto(`${aiko.url}/app/members/${aiko.id}`);
  await button(page, 'Edit member').click();
  await field(page, 'Firm').fill('Harbour Tea');
  await field(page, 'Perfect attendance since').fill('2012');
  await button(page, 'Save').click();
  await expect(text(page, 'Harbour Tea')).toBeVisible();

  await page.goto(`${aiko.url}/app/members/fields`);
  await text(page, 'Filled in for 1 person').click();
  await saveName('Company');
  await button(page, 'Delete Company').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'No fields yet')).toBeVisible();
  expect(await secretary.get(`/members/${aiko.id}`)).toMatchObject({
    perfectSince: 2012,
    fields: [],
  });
});
