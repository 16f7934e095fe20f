import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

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
  await page.getByRole('checkbox', { name: 'Tue 4 May' }).click();
  await button(page, 'Create 5 meetings').click();
  await expect(text(page, 'The meetings are on the calendar')).toBeVisible();

  await page.goto(
    `${club.secretary.url}/app/events/${(await meetings())[3].id}`,
  );
  await button(page, 'Edit event').click();
  await field(page, 'Place').fill('Annex');
  await page.getByRole('radio', { name: 'This and following' }).click();
  await button(page, 'Save').click();
  await button(page, 'Cancel event').click();
  await button(page, 'Cancel this and following').click();

  const kept = { place: null, status: 'scheduled' };
  const changed = { place: 'Annex', status: 'cancelled' };
  await expect
    .poll(meetings)
    .toMatchObject([kept, kept, kept, changed, changed]);
});
