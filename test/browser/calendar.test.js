import { button, field, text } from '../support/browser.js';
import { savedBy } from '../support/browserFiles.js';
import { readFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';

test('the grid marks the club’s own days, and a day’s entry opens its event', async ({
  club,
  open,
}) => {
  // On this phone, in Los Angeles, that morning is still 30 April.
  await club.addMeeting({
    title: 'May breakfast',
    startsAt: '2027-05-01T07:30',
    endsAt: '2027-05-01T08:30',
  });
  await club.addMeeting({
    type: 'event',
    title: 'Club trip',
    startsAt: '2027-04-30T09:00',
    endsAt: '2027-05-02T00:00',
  });
  const { id } = await club.addMeeting();
  await club.secretary.post(`/events/${id}/cancel`);
  const page = await open(await club.addMember('Aiko'), 'calendar');

  await expect(button(page, 'Mon 5 Apr, Today')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(button(page, 'Tue 13 Apr, Meeting, Cancelled')).toBeVisible();
  await expect(button(page, 'Fri 30 Apr, Event')).toBeVisible();
  await button(page, 'Next: Tue 13 Apr').click();
  await expect(page.getByRole('button', { name: 'April lunch' })).toContainText(
    'Cancelled',
  );

  await button(page, 'Next month').click();
  await expect(button(page, 'Sat 1 May, Meeting, Event')).toBeVisible();
  await expect(button(page, 'Sun 2 May')).toBeVisible();
  await page.reload();
  await text(page, 'May breakfast').click();
  await expect(text(page, 'Sat 1 May, 07:30–08:30')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Go to today').click();
  await expect(text(page, 'April 2027')).toBeVisible();
});

test('the secretariat starts an event on the chosen day', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'calendar?date=nonsense');
  await button(page, 'Thu 22 Apr').click();
  await button(page, 'New event on this day').click();
  await expect(field(page, 'Starts: date')).toHaveValue('2027-04-22');
});

test('a member turns their feed on, copies its address, and turns it off', async ({
  server,
  club,
  open,
}) => {
  await club.addMeeting();
  const page = await open(await club.addMember('Aiko'), 'me', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Turn on the feed').click();
  await button(page, 'Copy the address').click();
  await expect(text(page, 'The address is copied')).toBeVisible();
  const url = await page.evaluate(() => navigator.clipboard.readText());
  expect(await readFeed(url)).toMatchObject([{ summary: 'April lunch' }]);

  await page.reload();
  await expect(button(page, 'Get a new address')).toBeVisible();
  await button(page, 'Turn off the feed').click();
  await button(page.getByRole('dialog'), 'Turn off the feed').click();
  await expect(button(page, 'Turn on the feed')).toBeVisible();
  expect((await server.nobody.tries.get(url)).status).toBe(404);
});

test('one event goes to the device’s calendar, or to Google’s', async ({
  club,
  open,
}) => {
  const { id } = await club.addMeeting({
    title: 'Lunch & talk',
    startsAt: '2027-04-13T12:15',
    endsAt: '2027-04-13T13:30',
    deadlineAt: '2027-04-12T17:00',
  });
  const page = await open(await club.addMember('Aiko'), `events/${id}`);
  await button(page, 'Add to my calendar').click();
  const { name, bytes } = await savedBy(button(page, 'This device’s calendar'));
  expect(name).toBe('event.ics');
  expect(bytes.toString()).toContain(`UID:${id}`);

  await page
    .context()
    .route('https://calendar.google.com/**', route => route.fulfill());
  const opened = page
    .context()
    .waitForEvent('request', request => request.url().includes('google'));
  await button(page, 'Add to my calendar').click();
  await button(page, 'Google Calendar').click();
  expect(
    Object.fromEntries(new URL((await opened).url()).searchParams),
  ).toMatchObject({
    text: 'Lunch & talk',
    dates: '20270413T031500Z/20270413T043000Z',
  });
});
