import { button, field, openTab, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { expect, test } from '../support/fixtures.js';
import { addSeries } from '../support/series.js';

test('a series is previewed, made, then edited and cancelled from one meeting on', async ({
  club,
  open,
}) => {
  const meetings = async () =>
    (await club.secretary.get('/events?from=2027-04-01&to=2027-06-30')).items;
  const page = await open(club.secretary, 'admin');
  await text(page, 'Plan the year’s meetings').click();
  await field(page, 'Title').fill('Lunch');
  await page.getByRole('radio', { name: 'By month' }).click();
  await expect(text(page, 'The invitation for Tue 6 Apr goes')).toBeVisible();
  await page
    .getByRole('checkbox', { name: 'Tue 4 May · Greenery Day' })
    .click();
  await page.getByRole('checkbox', { name: 'Tue 18 May' }).click();
  await button(page, 'Create 5 meetings').click();
  await expect(text(page, 'The meetings are on the calendar')).toBeVisible();

  await page.goto(
    `${club.secretary.url}/app/events/${(await meetings())[3].id}`,
  );
  await button(page, 'Edit event').click();
  await field(page, 'Place').fill('Annex');
  await page.getByRole('radio', { name: 'This and following' }).click();
  await button(page, 'Save').click();
  await button(page, 'Save 2 meetings').click();
  await button(page, 'Cancel event').click();
  await button(page, 'Cancel this and following').click();
  await expectAccessible(page, 'from Tue 1 Jun 2027 to Tue 15 Jun 2027');
  await expect(text(page, 'Nothing is sent to members now')).toBeVisible();
  await button(page, 'Cancel 2 meetings').click();

  const kept = { place: null, status: 'scheduled' };
  const changed = { place: 'Annex', status: 'cancelled' };
  await expect
    .poll(meetings)
    .toMatchObject([kept, kept, kept, changed, changed]);
});

test('an edit that will be mailed says so before it is saved', async ({
  club,
  open,
}) => {
  const { id } = await club.addMeeting();
  const page = await open(club.secretary, `events/${id}/edit`);
  const warning = text(page, 'are told of this change');
  await field(page, 'Title').fill('Spring lunch');
  await expect(warning).toBeHidden();
  await field(page, 'Place').fill('Annex');
  await expect(warning).toBeVisible();
});

test('a series may end at midnight, and meetings on days that have one are asked about', async ({
  club,
  open,
}) => {
  await addSeries(club, {
    weekday: 2,
    from: '2027-04-05',
    until: '2027-05-31',
  });
  const page = await open(club.secretary, 'series/new');
  await field(page, 'Title').fill('Night owls');
  await field(page, 'Starts').clear();
  await field(page, 'Starts').fill('21:00');
  await expect(field(page, 'Ends')).toHaveValue('22:00');
  await field(page, 'Ends').fill('00:00');
  await expect(text(page, 'ends on the next day')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Greenery Day' }).click();
  await button(page, 'Create 13 meetings').click();
  await expect(
    text(page, /Tue 6 Apr, 12:30 +Weekly lunch[^]*and 5 more/),
  ).toBeVisible();
  await button(page, 'Go back').click();
  await button(page, 'Create 13 meetings').click();
  await button(page, 'Create only the other 5').click();
  await expect(text(page, 'The meetings are on the calendar')).toBeVisible();

  await page.goto(`${club.secretary.url}/app/events/new?date=2027-06-29`);
  await field(page, 'Title').fill('Night owls');
  await button(page, 'Save').click();
  await button(page, 'Create anyway').click();
  await expect(button(page, 'Edit event')).toBeVisible();

  const { items } = await club.secretary.get(
    '/events?from=2027-04-01&to=2027-06-30',
  );
  expect(items).toHaveLength(14);
  expect(items.at(-1).endsAt).toBe('2027-06-30T00:00:00+09:00');
});

test('a new series starts from the day and time of the club’s next meeting', async ({
  club,
  open,
}) => {
  await club.addMeeting({
    startsAt: '2027-04-15T18:30',
    endsAt: '2027-04-15T20:00',
  });
  const page = await open(club.secretary);
  await text(page, 'April lunch').first().waitFor();
  await openTab(page, 'Admin');
  await button(page, 'New series').click();

  await expect(page.getByRole('radio', { name: /^Thu/ })).toBeChecked();
  await expect(page.locator('input[type=time]').first()).toHaveValue('18:30');
});
