import { shiftDate } from '../../common/time.js';
import { hold, makeUp, mark, onDay, sheetOf } from '../support/attendance.js';
import { button, radio, sideBarLink, text } from '../support/browser.js';
import { savedBy } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';
import { importRoster } from '../support/rosters.js';

const DESK = { viewport: { width: 1280, height: 800 } };

const lineOf = (page, name) =>
  page.getByRole('row').filter({ has: page.getByRole('rowheader', { name }) });

test('a mark is corrected or made up where it stands, and never over someone else’s change', async ({
  club,
  open,
}) => {
  await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const first = await hold(club, '2027-03-02');
  const second = await hold(club, '2027-03-09');
  await makeUp(club, ben, '2026-11-02');

  const page = await open(club.secretary, '', DESK);
  const dialog = page.getByRole('dialog');
  await sideBarLink(page, 'Attendance book').click();
  await button(page, 'Aiko, Tue 2 Mar: Absent').click();
  await button(dialog, 'Enter a make-up').click();
  await radio(dialog, 'Hillside Club').click();
  await radio(dialog, 'Mon 8 Mar').click();
  await expect(dialog.getByRole('status')).toContainText(
    'This date does not cover the absence on Tue 2 Mar. This covers the absence on Tue 9 Mar.',
  );
  await radio(dialog, 'Thu 4 Mar').click();
  await expect(
    text(dialog, 'This covers the absence on Tue 2 Mar'),
  ).toBeVisible();
  await button(dialog, 'Save as approved').click();
  await expect(button(page, 'Aiko, Tue 2 Mar: Made up')).toBeVisible();
  await expect(lineOf(page, 'Aiko')).toContainText('50.0%');
  await expect(lineOf(page, 'Club')).toContainText('25.0%');

  await button(page, 'Ben, Tue 2 Mar: Absent').click();
  await mark(club, first, { excused: [ben] });
  await button(dialog, 'Change to present').click();
  await expect(text(dialog, 'someone else has just changed')).toBeVisible();
  await expect(button(dialog, 'Change to absent')).toBeVisible();
  await button(dialog, 'Change to present').click();
  await expect(button(page, 'Ben, Tue 2 Mar: Present')).toBeFocused();

  await button(page, 'Ben, Tue 9 Mar: Absent').click();
  await club.secretary.post(`/events/${second.id}/reopen`);
  await button(dialog, 'Change to present').click();
  await expect(text(dialog, 'has been reopened')).toBeVisible();
  const { event } = await club.secretary.get(sheetOf(second));
  expect(event.status).toBe('scheduled');
  await button(dialog, 'Open the sheet').click();
  await expect(button(page, 'Close meeting')).toBeVisible();
});

test('names and dates stay in view through a year, and the keys reach any mark', async ({
  club,
  open,
}) => {
  const names = Array.from({ length: 40 }, (_, i) => `Member ${i + 10}`);
  await importRoster(
    club.secretary,
    ['Name,Joined', ...names.map(name => `${name},2015-07-01`)].join('\n'),
  );
  for (let week = 0; week < 20; week += 1)
    await hold(club, shiftDate('2026-07-07', week * 14));

  const page = await open(club.secretary, 'book?month=nonsense');
  const press = async (key, times = 1) => {
    for (let i = 0; i < times; i += 1) {
      const left = await page.locator(':focus').ariaSnapshot();
      await expect(async () => {
        await page.keyboard.press(key);
        expect(await page.locator(':focus').ariaSnapshot()).not.toBe(left);
      }).toPass();
    }
  };
  await button(page, 'Earlier months').click();
  await expect(text(page, 'Nov 2026–Jan 2027')).toBeVisible();
  await button(page, 'Whole year').click();
  await expect(button(page, 'Later months')).toBeDisabled();
  const latest = button(page, 'Member 10, Tue 30 Mar: Absent');
  await expect(latest).toBeInViewport();
  await expect(page.getByLabel(/^Member 49|7 Jul/)).toHaveCount(0);

  await latest.focus();
  await press('ArrowDown', 30);
  await press('ArrowLeft', 12);
  const reached = button(page, 'Member 40, Tue 13 Oct: Absent');
  await expect(reached).toBeFocused();
  for (const part of [
    reached,
    page.getByRole('rowheader', { name: 'Member 40' }),
    page.getByRole('columnheader', { name: 'Tue 13 Oct' }),
    page.getByRole('rowheader', { name: 'Club' }),
  ])
    await expect(part).toBeInViewport({ ratio: 0.9 });
  await page.keyboard.press('Enter');
  await button(page, 'Change to excused').click();
  await expect(button(page, 'Member 40, Tue 13 Oct: Excused')).toBeFocused();

  await page
    .getByRole('rowheader', { name: 'Member 40' })
    .getByRole('button')
    .dispatchEvent('click');
  await expect(text(page, 'Member’s attendance')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Member 40, Tue 13 Oct: Excused')).toBeInViewport();

  await page.getByRole('searchbox').fill('member 12');
  await expect(page.getByRole('rowheader')).toHaveText([/Member 12/, /Club/]);
});

test('a reader of reports looks and downloads, and changes nothing', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko', { duties: ['reports'] });
  await hold(club, '2027-02-02');
  await hold(club, '2027-03-02');
  await club.addMeeting(onDay('2027-03-09'));
  await makeUp(club, aiko, '2027-03-04');

  const page = await open(aiko, 'duties');
  const dialog = page.getByRole('dialog');
  await text(page, 'Attendance book').click();
  for (const [cell, says] of [
    ['2 Feb: Absent', 'Absent'],
    ['2 Mar: Made up', 'At Hillside Club, Thu 4 Mar'],
    ['9 Mar: Not closed, so not counted', 'Not closed'],
  ]) {
    await button(page, `Aiko, Tue ${cell}`).click();
    await expect(text(dialog, says)).toBeVisible();
    await expect(dialog.getByRole('button')).toHaveText(['Go back']);
    await button(dialog, 'Go back').click();
  }
  const { name } = await savedBy(button(page, 'Excel'));
  expect(name).toBe('Attendance book 2027-02-01 to 2027-04-30.xlsx');
});
