import { aVisit, hold, makeUp, rateOf } from '../support/attendance.js';
import { button, field, openTab, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const radio = (page, name) => page.getByRole('radio', { name });

test('7. Rate with make-up', async ({ club, open }) => {
  const aiko = await club.addMember('Aiko');
  for (const date of ['2027-03-02', '2027-03-09', '2027-03-16'])
    await hold(club, date, { present: [aiko] });
  await hold(club, '2027-03-23');

  const phone = await open(aiko);
  await expect(text(phone, '75.0%')).toBeVisible();
  await button(phone, 'Make-ups').click();
  await button(phone, 'New make-up').click();
  await field(phone, 'Visited club').fill('Hillside Club');
  await field(phone, 'Date').fill('2027-03-28');
  await expect(text(phone, 'covers the absence on Tue 23 Mar')).toBeVisible();
  await button(phone, 'Submit').click();
  await expect(text(phone, 'Pending')).toBeVisible();

  const desk = await open(club.secretary);
  await openTab(desk, 'Admin');
  await text(desk, 'Review 1 make-up').click();
  await button(desk, 'Approve').click();
  await expect(text(desk, 'Nothing to review')).toBeVisible();

  await phone.reload();
  await expect(text(phone, 'Covers Tue 23 Mar')).toBeVisible();
  await button(phone, 'Back').click();
  await expect(text(phone, '100.0%')).toBeVisible();
});

test('8. Make-up rejection', async ({ club, open }) => {
  const aiko = await club.addMember('Aiko');
  await aiko.post('/makeups', aVisit('2027-04-02'));

  const desk = await open(club.secretary, 'makeups/approvals');
  await button(desk, 'Reject').click();
  const dialog = desk.getByRole('dialog');
  await button(dialog, 'Reject').click();
  await expect(text(dialog, 'Give a reason for rejecting')).toBeVisible();
  expect((await aiko.get('/makeups')).items[0].status).toBe('pending');

  await field(dialog, 'Reason').fill('That club did not meet');
  await button(dialog, 'Reject').click();
  await expect(text(desk, 'Nothing to review')).toBeVisible();

  const phone = await open(aiko, 'makeups');
  await expect(text(phone, 'Rejected')).toBeVisible();
  await expect(text(phone, 'Reason: That club did not meet')).toBeVisible();
});

test('a member is told what is wrong with a date, and can take an application back', async ({
  club,
  open,
}) => {
  const page = await open(await club.addMember('Aiko'), 'makeups/new');
  await field(page, 'Visited club').fill('Hillside Club');
  await field(page, 'Date').fill('2027-04-06');
  await button(page, 'Submit').click();
  await expect(text(page, 'cannot be in the future')).toBeVisible();
  await field(page, 'Date').fill('2027-02-03');
  await expect(text(page, 'at most 60 days back')).toBeVisible();
  await field(page, 'Date').fill('2027-02-04');
  await button(page, 'Submit').click();

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'No make-ups yet')).toBeVisible();
});

test('the secretariat enters an old make-up, reopens it and approves it again', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2026-10-06');

  const page = await open(club.secretary, 'makeups/approvals');
  await button(page, 'Enter for a member').click();
  await field(page, 'Visited club').fill('Hillside Club');
  await field(page, 'Date').fill('2026-10-08');
  await button(page, 'Save as approved').click();
  await expect(text(page, 'Choose a member')).toBeVisible();
  await expect(text(page, '60 days')).toBeHidden();
  await radio(page, 'Aiko').click();
  await button(page, 'Save as approved').click();
  await text(page, 'Covers Tue 6 Oct').click();

  await button(page, 'Reopen').click();
  await button(page.getByRole('dialog'), 'Reopen').click();
  await expect.poll(() => rateOf(aiko)).toBe(0);
  await radio(page, 'Pending').click();
  await button(page, 'Approve').click();
  await expect.poll(() => rateOf(aiko)).toBe(100);
});

test('a new make-up window says first that past rates will move', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2026-10-06');
  await makeUp(club, aiko, '2027-04-02');

  const page = await open(club.secretary, 'settings');
  await field(page, 'Club name').fill('Sakura Rotary Club');
  await radio(page, 'In the same fiscal year').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Past rates will change')).toBeVisible();
  expect(await rateOf(aiko)).toBe(0);

  await button(page, 'Change the rule').click();
  await expect(text(page, 'Sakura Rotary Club')).toBeVisible();
  expect(await rateOf(aiko)).toBe(100);
});
