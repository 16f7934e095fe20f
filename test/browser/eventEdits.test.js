import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, fixDate } from '../support/polls.js';
import { kindsSentTo } from '../support/series.js';

test('an open editor does not move a meeting back, and asks about a place that both changed', async ({
  club,
  open,
}) => {
  const path = `events/${(await club.addMeeting()).id}`;
  const page = await open(club.secretary, `${path}/edit`);
  await field(page, 'Agenda').fill('A talk');
  await field(page, 'Place').fill('Annex');
  await club.secretary.patch(`/${path}`, {
    startsAt: '2027-04-14T12:30',
    endsAt: '2027-04-14T13:30',
    place: 'Pier',
  });

  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Pier' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(button(page, 'Edit event')).toBeVisible();
  expect(await club.secretary.get(`/${path}`)).toMatchObject({
    startsAt: '2027-04-14T12:30:00+09:00',
    place: 'Pier',
    agenda: 'A talk',
  });
  expect(await kindsSentTo(club.secretary)).toEqual(['change', 'invitation']);
});

test('an open editor does not undo a poll’s new closing time', async ({
  club: { secretary },
  open,
}) => {
  const path = `polls/${(await secretary.post('/polls', aPoll())).id}`;
  const page = await open(secretary, `${path}/edit`);
  await field(page, 'Title').fill('Summer dinner');
  await secretary.patch(`/${path}`, { closesAt: '2027-04-18T17:00' });

  await button(page, 'Save').click();
  await expect(text(page, 'Open until Sun 18 Apr, 17:00')).toBeVisible();
  const stale = { title: 'Supper', was: { title: 'Spring dinner' } };
  expect((await secretary.tries.patch(`/${path}`, stale)).body).toMatchObject({
    code: 'editedMeanwhile',
    current: { title: 'Summer dinner' },
  });
});

test('a poll’s event invites when its editor says, and the poll shows where it has moved', async ({
  club: { secretary },
  open,
}) => {
  const poll = await fixDate(
    secretary,
    await secretary.post('/polls', aPoll()),
    0,
  );
  const path = `events/${poll.eventId}`;
  const page = await open(secretary, `${path}/edit`);
  await field(page, 'Send the invitation: date').fill('2027-04-13');
  await field(page, 'Send the invitation: time').fill('09:00');
  await button(page, 'Save').click();

  await button(page, 'Edit event').click();
  await expect(field(page, 'Send the invitation: time')).toHaveValue('09:00');
  await field(page, 'Starts: date').fill('2027-04-27');
  await expect(field(page, 'Send the invitation: date')).toHaveValue(
    '2027-04-20',
  );
  await field(page, 'Send the invitation: date').fill('2027-04-13');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit event')).toBeVisible();
  expect(await secretary.get(`/${path}`)).toMatchObject({
    inviteAt: '2027-04-13T09:00:00+09:00',
    invitedAt: null,
  });

  await page.goto(`${secretary.url}/app/polls/${poll.id}`);
  await expect(text(page, 'Moved to Tue 27 Apr, 18:30')).toBeVisible();
});

test('putting off an invitation that has gone meanwhile is said, and the rest is kept', async ({
  server,
  club,
  open,
}) => {
  const { id } = await club.addMeeting({ inviteAt: '2027-04-05T09:10' });
  const page = await open(club.secretary, `events/${id}/edit`);
  await field(page, 'Agenda').fill('A talk');
  await field(page, 'Send the invitation: date').fill('2027-04-08');
  server.clock.advance({ minutes: 10 });
  await server.runJobs();

  await button(page, 'Save').click();
  await expect(text(page, 'The invitation has gone meanwhile')).toBeVisible();
  await expect(field(page, 'Send the invitation: date')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit event')).toBeVisible();
  await expect(text(page, 'A talk')).toBeVisible();
});
