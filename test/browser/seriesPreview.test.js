import { button, field, radio, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { expect, test } from '../support/fixtures.js';
import { addSeries, kindsSentTo, reread } from '../support/series.js';

const entry = (page, name) => page.getByRole('group', { name });

async function saveFollowing(page) {
  await radio(page, 'This and following').click();
  await button(page, 'Save').click();
}

const placesOf = async (club, events) =>
  (await reread(club, events)).map(({ place }) => place);

test('moving a series shows that its dinner stays a dinner, and that one invitation goes', async ({
  club,
  open,
}) => {
  const events = await addSeries(club, { from: '2027-04-15' });
  await club.secretary.patch(`/events/${events[2].id}`, {
    startsAt: '2027-04-29T18:30',
    endsAt: '2027-04-29T20:30',
  });
  const page = await open(club.secretary, `events/${events[0].id}/edit`);
  await field(page, 'Starts: date').fill('2027-04-16');
  await field(page, 'Ends: time').fill('14:00');
  await saveFollowing(page);
  await expectAccessible(page, 'Nothing is sent to members now');
  await button(page, 'Go back').click();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await field(page, 'Send the invitation: date').fill('');
  await field(page, 'Send the invitation: time').fill('');
  await button(page, 'Save').click();
  await expect(
    text(page, 'An invitation to 1 meeting goes to 1 member'),
  ).toBeVisible();
  await expect(entry(page, '22 Apr')).toContainText(
    '→ Fri 23 Apr, 12:30–14:00',
  );
  await expect(entry(page, '29 Apr')).toContainText(
    '→ Fri 30 Apr, 18:30–20:30',
  );
  expect(await kindsSentTo(club.secretary)).toEqual([]);

  await button(page, 'Save 3 meetings').click();
  await expect(button(page, 'Edit event')).toBeVisible();
  expect((await reread(club, events))[2].startsAt).toBe(
    '2027-04-30T18:30:00+09:00',
  );
  expect(await kindsSentTo(club.secretary)).toEqual(['invitation']);
});

test('one meeting’s place is spread from the preview, on a slow line and past another’s edit', async ({
  club,
  open,
}) => {
  const events = await addSeries(club);
  const [first, second] = events.map(({ id }) => `events/${id}`);
  await club.secretary.patch(`/${first}`, { place: 'Annex' });
  const page = await open(club.secretary, `${first}/edit`);
  await saveFollowing(page);
  await expect(text(page, 'Tick what should change')).toBeVisible();

  const held = [];
  await page.route('**/preview', route =>
    held.length < 2 ? held.push(route) : route.continue(),
  );
  await page.getByRole('checkbox', { name: 'Annex (3 meetings)' }).click();
  await entry(page, '29 Apr').getByRole('checkbox').click();
  await expect.poll(() => held).toHaveLength(2);
  await expect(button(page, 'Finish with no change')).toBeDisabled();
  await held[1].continue();
  await expect(button(page, 'Save 2 meetings')).toBeEnabled();
  await held[0].continue();
  await held[0].request().response();

  await club.secretary.patch(`/${second}`, { place: 'Pier' });
  await button(page, 'Save 2 meetings').click();
  await expect(text(page, 'Something changed meanwhile')).toBeVisible();
  await expect(entry(page, '15 Apr')).toContainText('Pier→ Annex');
  expect((await placesOf(club, events))[1]).toBe('Pier');

  await button(page, 'Save 2 meetings').click();
  await expect(button(page, 'Edit event')).toBeVisible();
  expect(await placesOf(club, events)).toEqual([
    'Annex',
    'Annex',
    'Annex',
    'Harbour Hotel',
  ]);
});
