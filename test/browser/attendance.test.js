import { hold, sheetOf, turnTheYear } from '../support/attendance.js';
import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const row = (page, name) => page.getByRole('checkbox', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const answer = (page, name) => button(page.getByRole('dialog'), name).click();

test('a closed sheet is corrected: a result, an exemption and a later member', async ({
  club,
  open,
}) => {
  await club.addMember('Aiko');
  const meeting = await hold(club, '2027-03-30');
  const page = await open(club.secretary, sheetOf(meeting).slice(1));

  await row(page, 'Aiko').click();
  await button(page, 'Discard changes').click();
  await answer(page, 'Discard changes');
  await expect(row(page, 'Aiko')).not.toBeChecked();

  await button(page, 'More choices for Aiko').click();
  await answer(page, 'Exempt at this meeting');
  await expect(text(page, '1 member who joined later')).toBeVisible();
  await button(page, 'Add to the sheet').click();
  await answer(page, 'Setsuko Jimu');
  await row(page, 'Setsuko Jimu').click();
  await button(page, 'Save corrections').click();
  await expect(text(page, 'Attendance saved')).toBeVisible();

  expect((await club.secretary.get(sheetOf(meeting))).records).toMatchObject([
    { name: 'Aiko', result: 'absent', exempt: true },
    { name: 'Setsuko Jimu', result: 'present', exempt: false },
  ]);
});

test('the report takes any period, and leads to the meetings behind a figure', async ({
  club,
  open,
}) => {
  const [aiko, ben] = [
    await club.addMember('Aiko'),
    await club.addMember('Ben'),
  ];
  await hold(club, '2027-02-23', { present: [aiko, ben] });
  await hold(club, '2027-03-30', { present: [aiko] });
  const page = await open(club.secretary, 'report');
  const clubRate = name => page.getByRole('heading', { name });

  await expect(clubRate('75.0%')).toBeVisible();
  await choose(page, 'This month');
  await expect(clubRate('—')).toBeVisible();
  await choose(page, 'Other dates');
  await field(page, 'Last day').fill('2027-02-28');
  await button(page, 'Show').click();
  await expect(text(page, 'cannot be before the first')).toBeVisible();
  await field(page, 'First day').fill('2027-02-01');
  await button(page, 'Show').click();
  await expect(clubRate('100.0%')).toBeVisible();
  await choose(page, 'Last month');
  await expect(clubRate('50.0%')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Excel' }).click();
  expect((await download).suggestedFilename()).toBe(
    'Attendance 2027-03-01 to 2027-03-31.xlsx',
  );

  await choose(page, 'Perfect attendance');
  await expect(text(page, 'Aiko')).toBeVisible();
  await expect(text(page, 'Ben')).toBeHidden();
  await choose(page, 'Members');
  await text(page, 'Ben').click();
  await expect(
    page.getByRole('button', { name: /30 Mar 2027.*Absent/ }),
  ).toBeVisible();
  await expect(text(page, '23 Feb')).toBeHidden();
});

test('a phone in Los Angeles shows Tokyo’s 1 July in the new year', async ({
  server,
  club,
  open,
}) => {
  const aiko = await turnTheYear(server, club);

  const phone = await open(aiko);
  await text(phone, '100.0%').click();
  await expect(text(phone, 'July 2027–June 2028')).toBeVisible();
  await expect(text(phone, 'Thu 1 Jul 2027')).toBeVisible();
  await button(phone, 'Previous year').click();
  await expect(text(phone, 'Wed 30 Jun 2027')).toBeVisible();
  await expect(text(phone, 'Thu 1 Jul 2027')).toBeHidden();
  await expect(button(phone, 'Previous year')).toBeDisabled();

  const desk = await open(club.secretary, 'report');
  await choose(desk, 'Meetings');
  await text(desk, 'Thu 1 Jul 2027').click();
  await expect(text(desk, 'Thu 1 Jul, 07:30')).toBeVisible();
});

test('leave excuses a member on the sheet until it is deleted', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const meeting = await club.addMeeting();
  const page = await open(club.secretary, `members/${aiko.id}`);
  await button(page, 'Add leave').click();
  await field(page, 'Last day').fill('2027-04-30');
  await answer(page, 'Save');
  await expect(text(page, '5 Apr 2027–30 Apr 2027')).toBeVisible();

  const sheet = await open(club.secretary, sheetOf(meeting).slice(1));
  await expect(row(sheet, /Aiko.*On leave.*Excused/)).toBeVisible();
  await expect(button(sheet, 'Close meeting')).toBeDisabled();
  await expect(row(sheet, 'Aiko')).toBeDisabled();

  await page.getByRole('button', { name: 'Delete the leave' }).click();
  await answer(page, 'Delete');
  await expect(text(page, 'Deleted')).toBeVisible();
  await sheet.reload();
  await expect(row(sheet, /Aiko.*Absent/)).toBeVisible();
});
