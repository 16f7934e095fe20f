import { button, field, openTab, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, dateCard, mark, marking } from '../support/polls.js';

test('9. Poll to event', async ({ club, open }) => {
  const poll = await club.secretary.post('/polls', aPoll());
  for (const name of ['Aiko', 'Ben']) {
    const member = await club.addMember(name);
    await member.put(
      `/polls/${poll.id}/answers`,
      marking(poll, 'no', 'yes', 'maybe'),
    );
  }
  const page = await open(club.secretary, `polls/${poll.id}`);
  const second = dateCard(page, 'Wed 21 Apr');
  await expect(text(page, '2 of 3 have answered')).toBeVisible();
  await expect(second).toContainText('Best so far');
  await button(second, 'Names').click();
  await expect(second).toContainText('○ Yes: Aiko, Ben');

  await button(second, 'Fix date').click();
  await button(page.getByRole('dialog'), 'Fix date').click();
  await field(page, 'Place').fill('Lighthouse Grill');
  await button(page, 'Save').click();
  await expect(text(page, 'Wed 21 Apr, 18:30–19:30')).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'Fixed for Wed 21 Apr, 18:30')).toBeVisible();
  await expect(button(page, 'Fix date')).toHaveCount(0);

  await button(page, 'Back').click();
  await openTab(page, 'Calendar');
  await button(page, 'Wed 21 Apr, Fixed poll').click();
  await expect(
    page.getByRole('button', {
      name: 'Spring dinner 18:30–19:30 Lighthouse Grill',
    }),
  ).toBeVisible();
});

test('a member answers from Home, and changes their mind', async ({
  club,
  open,
}) => {
  await club.secretary.post('/polls', aPoll());
  const page = await open(await club.addMember('Aiko'));
  await text(page, 'Spring dinner').click();
  await button(page, 'Save my answers').click();
  await expect(text(page, 'Mark at least one date')).toBeVisible();

  await mark(page, 'Tue 27 Apr', 'No').click();
  await mark(page, 'Tue 20 Apr', 'Yes').click();
  await button(page, 'Save my answers').click();
  await expect(mark(page, 'Tue 20 Apr', '○ 1')).toBeChecked();

  await mark(page, 'Tue 20 Apr', 'Maybe').click();
  await button(page, 'Save my answers').click();
  await expect(mark(page, 'Tue 20 Apr', '△ 1')).toBeChecked();
  await expect(mark(page, 'Wed 21 Apr', '× 0')).not.toBeChecked();
  await expect(mark(page, 'Tue 27 Apr', '× 1')).toBeChecked();

  await button(page, 'Back').click();
  await expect(button(page, 'Polls')).toBeVisible();
  await expect(text(page, 'Spring dinner')).toBeHidden();
});

test('an answer to a poll that closed meanwhile says so, and locks the marks', async ({
  server,
  club,
  open,
}) => {
  const poll = await club.secretary.post('/polls', aPoll());
  const page = await open(await club.addMember('Aiko'), `polls/${poll.id}`);
  const yes = mark(page, 'Tue 20 Apr', 'Yes');
  await yes.click();
  server.clock.set(poll.closesAt);
  await button(page, 'Save my answers').click();

  await expect(text(page, 'This poll is closed')).toBeVisible();
  await expect(yes).not.toBeChecked();
  await expect(yes).toBeDisabled();
});

test('the editor refuses a repeated or past date, and keeps what was typed', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'polls');
  await expect(text(page, 'No polls yet')).toBeVisible();
  await button(page, 'New poll').click();
  await field(page, 'Title').fill('花見の会');
  await expect(button(page, 'Remove date 1')).toBeHidden();
  for (let dates = 2; dates < 10; dates += 1)
    await button(page, 'Add a date').click();
  await expect(text(page, 'A poll can have at most 10 dates')).toBeVisible();

  await field(page, 'Date 2: date').fill('2027-04-19');
  await button(page, 'Send poll').click();
  await expect(text(page, 'The same one is listed twice')).toBeVisible();

  await field(page, 'Date 2: date').fill('2026-04-20');
  await button(page, 'Send poll').click();
  await expect(
    text(page, 'This time has already passed').first(),
  ).toBeVisible();

  await button(page, 'Remove date 2').click();
  await button(page, 'Send poll').click();
  await expect(page.getByRole('heading', { name: '花見の会' })).toBeVisible();
  await expect(page.getByRole('radiogroup')).toHaveCount(9);
});

test('the secretariat corrects a poll, then deletes it', async ({
  club,
  open,
}) => {
  const poll = await club.secretary.post('/polls', aPoll());
  const page = await open(club.secretary, `polls/${poll.id}`);
  await button(page, 'Edit poll').click();
  await field(page, 'Closes: date').fill('2027-04-15');
  await button(page, 'Save').click();
  await expect(text(page, 'Open until Thu 15 Apr, 17:00')).toBeVisible();

  await button(page, 'Delete poll').click();
  await button(page.getByRole('dialog'), 'Delete poll').click();
  await expect(text(page, 'No polls yet')).toBeVisible();
});
