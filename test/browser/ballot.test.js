import { holdAnswer } from '../support/badLine.js';
import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, dateCard, mark, marking } from '../support/polls.js';

test('counts refresh around marks not yet saved, and any mark can be blanked', async ({
  club,
  open,
}) => {
  const poll = await club.secretary.post('/polls', aPoll());
  const path = `/polls/${poll.id}`;
  const aiko = await club.addMember('Aiko');
  await aiko.put(`${path}/answers`, marking(poll, 'yes', 'no'));
  const page = await open(aiko, path.slice(1));

  await mark(page, 'Wed 21 Apr', 'No').click();
  await club.secretary.put(`${path}/answers`, marking(poll, 'yes'));
  await expect(mark(page, 'Tue 20 Apr', '○ 2')).toBeChecked();
  const answer = await holdAnswer(page, `${path}/answers`);
  await button(page, 'Save my answers').click();
  await mark(page, 'Tue 20 Apr', 'Yes').click();
  await answer.pass();
  await expect(mark(page, 'Wed 21 Apr', '× 0')).not.toBeChecked();
  await expect(button(page, 'Save my answers')).toBeEnabled();
  await expect(mark(page, 'Tue 20 Apr', '○ 2')).not.toBeChecked();
  await expect(text(page, 'This change is not saved yet')).toBeVisible();

  await button(page, 'Save my answers').click();
  await expect(text(page, '1 of 2 have answered')).toBeVisible();
  expect((await aiko.get(path)).myAnswers).toEqual([]);
});

test('a date that has passed is not the best, and cannot be fixed', async ({
  server,
  club: { secretary },
  open,
}) => {
  const poll = await secretary.post('/polls', aPoll());
  await secretary.put(
    `/polls/${poll.id}/answers`,
    marking(poll, 'yes', 'maybe'),
  );
  server.clock.set('2027-04-21T09:00:00+09:00');
  const page = await open(secretary, `polls/${poll.id}`);
  const [past, tonight] = ['Tue 20 Apr', 'Wed 21 Apr'].map(day =>
    dateCard(page, day),
  );
  await expect(past).toContainText('Passed');
  await expect(button(past, 'Fix date')).toBeHidden();
  await expect(tonight).toContainText('Best date');

  await button(tonight, 'Fix date').click();
  server.clock.set('2027-04-21T19:00:00+09:00');
  await button(page.getByRole('dialog'), 'Fix date').click();
  await expect(text(page, 'This date has already passed')).toBeVisible();
});
