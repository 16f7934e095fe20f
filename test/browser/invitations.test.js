import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { nextHeadlines } from '../support/invitations.js';
import { aPoll } from '../support/polls.js';
import { importRoster } from '../support/rosters.js';

test('the tally, a poll and To do offer to invite those whom an import added', async ({
  server,
  club,
  open,
}) => {
  const { secretary } = club;
  const { id } = await club.addMeeting();
  await secretary.post('/polls', aPoll());
  const outing = await secretary.post('/polls', aPoll({ title: 'Outing' }));
  await importRoster(secretary, 'Name,Email\nAiko,aiko@example.org');
  await nextHeadlines(server);

  const tally = await open(secretary, `events/${id}`);
  await expect(text(tally, 'Not invited yet')).toBeVisible();
  await expect(button(tally, 'Remind 1 who has not replied')).toBeVisible();
  await button(tally, 'Invite 1 member').click();
  await expect(tally.getByRole('dialog')).toContainText('at once to Aiko.');
  await button(tally, 'Invite now').click();
  await expect(text(tally, 'Inviting 1 member')).toBeVisible();
  await expect(text(tally, 'Not invited yet')).toBeHidden();
  expect(await nextHeadlines(server)).toEqual(['aiko: April lunch']);

  const poll = await open(secretary, `polls/${outing.id}`);
  await expect(text(poll, 'Not invited yet: Aiko')).toBeVisible();
  await button(poll, 'Invite 1 member').click();
  await button(poll, 'Invite now').click();
  await expect(text(poll, 'Not invited yet')).toBeHidden();
  expect(await nextHeadlines(server)).toEqual(['aiko: Date poll – Outing']);

  const admin = await open(secretary, 'admin');
  await text(admin, 'Invite to Spring dinner').click();
  await button(admin, 'Invite now').click();
  await expect(text(admin, 'Inviting 1 member')).toBeVisible();
  await expect(text(admin, 'To do')).toBeHidden();
  expect(await nextHeadlines(server)).toEqual([
    'aiko: Date poll – Spring dinner',
  ]);
});
