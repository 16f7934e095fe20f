import { hold, mark, onDay } from '../support/attendance.js';
import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const tick = (page, name) => page.getByRole('checkbox', { name });

test('a series counts on from the last meeting and leaves out holidays, and is renumbered in one step', async ({
  club,
  open,
}) => {
  const meetings = async () =>
    (await club.secretary.get('/events?from=2027-04-01&to=2027-12-31')).items;
  const numbered = async () =>
    (await meetings()).map(one => `${one.startsAt.slice(5, 10)} ${one.number}`);
  await hold(club, '2027-03-30', {}, { number: 2410 });

  const page = await open(club.secretary, 'series/new');
  await field(page, 'Title').fill('Lunch');
  await field(page, 'From').fill('2050-12-01');
  await field(page, 'Until').fill('2051-01-31');
  await expect(text(page, 'to December 2050')).toBeVisible();
  await field(page, 'From').fill('2027-09-14');
  await field(page, 'Until').fill('2027-10-12');
  await page.getByRole('radio', { name: 'Mon', exact: true }).click();
  await expect(tick(page, /20 Sep · Respect for the Aged/)).not.toBeChecked();
  await tick(page, 'Mon 11 Oct').click();
  await expect(field(page, 'First meeting’s number (optional)')).toHaveValue(
    '2411',
  );
  await button(page, 'Create 3 meetings').click();
  await expect
    .poll(numbered)
    .toEqual(['09-27 2411', '10-04 2412', '10-11 2413']);

  await page.goto(`${club.secretary.url}/app/events/new?date=2027-10-01`);
  const number = field(page, 'Meeting number (optional)');
  await expect(number).toHaveValue('2412');
  await field(page, 'Title').fill('Moon viewing');
  await button(page, 'Save').click();
  await expect(text(page, 'Moon viewing No. 2412')).toBeVisible();

  await button(page, 'Edit event').click();
  await number.fill('2500');
  await expect(tick(page, 'Renumber the following')).toBeChecked();
  await button(page, 'Save').click();
  await expect
    .poll(numbered)
    .toEqual(['09-27 2411', '10-01 2500', '10-04 2501', '10-11 2502']);
});

test('an event is made a make-up in the editor, and reads as the club’s own to a member', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2027-03-30', {}, { title: 'Lunch', number: 2410 });
  const board = await club.addMeeting({
    ...onDay('2027-04-01'),
    type: 'event',
    title: 'Board',
    number: 10,
  });

  const desk = await open(club.secretary, `events/${board.id}`);
  await button(desk, 'Edit event').click();
  await desk.getByRole('radio', { name: 'Counts as a make-up' }).click();
  await button(desk, 'Save').click();
  await expect(button(desk, 'Edit event')).toBeVisible();
  await expect(text(desk, 'Counts as a make-up')).toBeVisible();
  await mark(club, board, { present: [aiko] });

  const page = await open(aiko, 'makeups');
  await expect(text(page, 'Board No. 10')).toBeVisible();
  await expect(text(page, 'Our own club’s event')).toBeVisible();
  await expect(text(page, 'Covers Tue 30 Mar: Lunch No. 2410')).toBeVisible();
});
