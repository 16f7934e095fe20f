import {
  button,
  field,
  isApi,
  radio,
  savedReads,
  text,
} from '../support/browser.js';
import { meetingDay, tile } from '../support/browserDoor.js';
import { doorOf, whoArrived } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';

const TABLET = { viewport: { width: 1024, height: 768 } };

test('two devices keep one door, with its visitors', async ({
  server,
  club,
  open,
}) => {
  const { helper, meeting } = await meetingDay(server, club);
  const phone = await open(helper);
  const tablet = await open(club.secretary, `events/${meeting.id}`, TABLET);
  await button(phone, 'Open the door').click();
  await button(tablet, 'Open the door').click();

  await tile(phone, 'Aiko').dblclick({ delay: 60 });
  await expect(tile(tablet, 'Aiko')).toBeChecked();
  await expect(tile(tablet, 'Aiko')).toContainText('+2 guests');
  await expect(text(tablet, '1 arrived, 1 to come')).toBeVisible();
  await expect(button(phone, 'Close meeting')).toHaveCount(0);

  await radio(tablet, 'Not here yet 1').click();
  await expect(tablet.getByRole('checkbox')).toHaveText([/Ben/]);
  await tablet.getByRole('searchbox').fill('よしだ');
  await tile(tablet, 'Chie').click();
  await expect(tile(phone, 'Chie')).toBeChecked();
  server.clock.advance({ seconds: 5 });
  await tile(phone, 'Chie').click();
  await button(phone, 'Undo arrival').click();
  await expect(tile(tablet, 'Chie')).not.toBeChecked();

  await button(phone, 'Visitors (0)').click();
  for (const page of [phone, tablet]) {
    await button(page, 'Add a visitor').click();
    await field(page, 'Name').fill('Lena Voss');
  }
  await field(phone, 'Club (optional)').fill('Harbour North');
  await button(phone, 'Save').click();
  await tile(phone, 'Paid: Lena Voss').click();
  await button(tablet, 'Save').click();
  await expect(text(tablet, 'Lena Voss is already among')).toBeVisible();
  await button(tablet, 'Add as another person').click();
  await button(tablet, 'Remove Lena Voss').nth(1).click();
  await button(tablet, 'Delete').click();
  await expect(tile(tablet, 'Paid: Lena Voss')).toHaveCount(1);
  await expect(tile(tablet, 'Paid: Lena Voss')).toBeChecked();

  expect(await whoArrived(club, meeting)).toEqual(['Aiko']);
  await button(tablet, 'Close meeting').click();
  await expect(tablet).toHaveURL(/attendance$/);
});

test('a slow poll turns no tap back, and neither disturbs the other reads', async ({
  server,
  club,
  open,
}) => {
  const { helper, meeting, path } = await meetingDay(server, club);
  const page = await open(helper, path);
  await expect.poll(() => savedReads(page)).toContain('namesakes');
  const before = await savedReads(page);

  const [polls, asked] = [[], new Set()];
  page.on(
    'request',
    request => isApi(request.url()) && asked.add(request.url().split('/')[5]),
  );
  await page.route(server.url + doorOf(meeting), async route => {
    const response = await route.fetch();
    polls.push(() => route.fulfill({ response }));
  });
  await expect.poll(() => polls.length).toBe(1);
  await tile(page, 'Ben').click();
  await expect.poll(() => whoArrived(club, meeting)).toEqual(['Ben']);
  await expect(text(page, 'All taps saved')).toBeVisible();
  await polls[0]();
  await expect.poll(() => polls.length).toBe(2);

  await expect(tile(page, 'Ben')).toBeChecked();
  expect([...asked].sort()).toEqual(['arrivals', 'door']);
  expect(await savedReads(page)).toBe(before);
});

test('the keyboard reaches each of a large club’s names, in order', async ({
  club,
  open,
}) => {
  const names = Array.from({ length: 150 }, (_, i) => `M${100 + i}`);
  await Promise.all(
    names.map(name => club.secretary.post('/members', { name })),
  );
  const meeting = await club.addMeeting();
  const page = await open(club.secretary, `events/${meeting.id}/door`);

  await tile(page, names[0]).focus();
  for (const name of names.slice(1)) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(name);
  }
  await page.keyboard.press('Space');
  await expect.poll(() => whoArrived(club, meeting)).toEqual([names.at(-1)]);
});
