import { hold, YEAR_REPORT } from '../support/attendance.js';
import { button, field, openTab, radio, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const answer = (page, name) => button(page.getByRole('dialog'), name).click();

test('a clerk who says so days later leaves the rate, and has nothing to reply to', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await club.addMeeting();
  server.clock.advance({ days: 3 });
  await hold(club, '2027-04-06', { present: [aiko] });
  const page = await open(club.secretary);
  await expect(button(page, 'Attend')).toBeVisible();

  await openTab(page, 'Admin');
  await button(page, 'No, office staff').click();
  await expect(text(page, '50.0% → 100.0%')).toBeVisible();
  await answer(page, 'Make office staff');
  await expect(text(page, 'Do you attend meetings')).toBeHidden();
  expect((await club.secretary.get(YEAR_REPORT)).clubRate).toBe(100);

  await openTab(page, 'Members');
  await expect(text(page, '1 member · 1 office staff')).toBeVisible();
  await openTab(page, 'Home');
  await expect(text(page, 'April lunch')).toBeVisible();
  for (const name of ['Attend', 'Make-ups'])
    await expect(button(page, name)).toBeHidden();
  await expect(text(page, 'Your attendance')).toBeHidden();
  await button(page, 'My page').click();
  await expect(text(page, 'Language')).toBeVisible();
  await expect(text(page, 'Your attendance')).toBeHidden();
});

test('a first account that attends is asked once', async ({ club, open }) => {
  const page = await open(club.secretary, 'admin');
  await button(page, 'Yes, as a member').click();
  await expect(text(page, 'Do you attend meetings')).toBeHidden();
  expect((await club.secretary.get('/todo')).kindToConfirm).toBeNull();
});

test('a member leaves on a day, is taken back, and has her dates and sheets corrected', async ({
  club,
  open,
}) => {
  const { id } = await club.addMember('Aiko');
  await hold(club, '2027-03-02');
  const page = await open(club.secretary, 'members/manage');
  await button(page, 'Edit Aiko').click();
  await button(page, 'Deactivate').click();
  await field(page, 'Last day with the club').fill('2027-04-30');
  await answer(page, 'Deactivate');
  await expect(
    text(page.getByRole('dialog'), 'cannot be in the future'),
  ).toBeVisible();
  await field(page, 'Last day with the club').fill('2027-03-31');
  await answer(page, 'Deactivate');
  await expect(button(page, 'Make active again')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'New member').click();
  await field(page, 'Name').fill('Aiko');
  await radio(page, 'Honorary member').click();
  await button(page, 'Save').click();
  await answer(page, 'Take Aiko back, with these details');
  await button(page, 'Aiko Honorary member').click();
  await expect(text(page, 'aiko@example.org')).toBeVisible();

  await button(page, 'Correct dates and kinds').click();
  const lastDay = field(field(page, 'Period 1'), 'Last day');
  await lastDay.fill('2027-04-05');
  await button(page, 'Save').click();
  await expect(text(field(page, 'Period 2'), 'must be after')).toBeVisible();
  await lastDay.fill('2027-02-28');
  await button(page, 'Save').click();
  await expect(text(page, 'taken off (was Absent)')).toBeVisible();
  await answer(page, 'Save and correct the sheets');
  await expect(button(page, 'Edit member')).toBeVisible();
  expect((await club.secretary.get(`/members/${id}`)).periods).toMatchObject([
    { kind: 'member', from: '2015-07-01', to: '2027-02-28' },
    { kind: 'honorary', from: '2027-04-05', to: null },
  ]);
  expect(
    (await club.secretary.get(`/members/${id}/attendance`)).meetings,
  ).toEqual([]);
});

test('a namesake or a second leave is added only when meant, and namesakes are told apart', async ({
  club,
  open,
}) => {
  const { id } = await club.addMember('Ben Oake');
  const leaves = `/members/${id}/leaves`;
  await club.secretary.post(leaves, { from: '2027-04-20', to: '2027-04-30' });
  const meeting = await club.addMeeting();
  const page = await open(club.secretary, 'members/manage');
  await button(page, 'New member').click();
  await field(page, 'Name').fill('Ben Oake');
  await button(page, 'Save').click();
  await answer(page, 'Add as a different person');

  await button(page, 'Ben Oake (joined 2015)').click();
  await button(page, 'Add leave').click();
  for (const lastDay of ['2027-04-25', '2027-04-21']) {
    await field(page, 'Last day').fill(lastDay);
    await answer(page, 'Save');
    await expect(text(page, 'Already entered:')).toBeVisible();
  }
  await answer(page, 'Add it anyway');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await club.secretary.get(leaves)).items).toHaveLength(2);

  const event = `events/${meeting.id}`;
  for (const path of [
    event,
    `${event}/attendance`,
    'makeups/enter',
    'committees/new',
    'report',
  ]) {
    await page.goto(`${club.secretary.url}/app/${path}`);
    for (const year of [2015, 2027])
      await expect(
        text(page, `Ben Oake (joined ${year})`).first(),
      ).toBeVisible();
  }
});
