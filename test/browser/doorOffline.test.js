import { mark } from '../support/attendance.js';
import { holdAnswer } from '../support/badLine.js';
import { button, isApi, text } from '../support/browser.js';
import { meetingDay, tile } from '../support/browserDoor.js';
import { arrivalOf, doorOf, tap, whoArrived } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';

const cutOff = page => page.context().route(isApi, route => route.abort());
const reconnect = page => page.context().unroute(isApi);

async function undo(page, name) {
  await tile(page, name).click();
  await button(page, 'Undo arrival').click();
}

test('taps of two tabs wait through a restart, and go with their age', async ({
  server,
  club,
  open,
}) => {
  const { helper, chie, meeting, path } = await meetingDay(server, club);
  const page = await open(helper, path);
  await expect(tile(page, 'Aiko')).toBeVisible();
  await cutOff(page);
  const other = await page.context().newPage();
  await other.goto(page.url());
  await tap(club.secretary, meeting, chie, { tappedMsAgo: 3_600_000 });

  const tappedAt = Date.now();
  await page.clock.setFixedTime(tappedAt);
  await tile(page, 'Aiko').click();
  await tile(other, 'Ben').click();
  await tile(other, 'Chie').click();
  await undo(other, 'Chie');
  await expect(tile(other, 'Aiko')).toBeChecked();
  await other.close();
  await page.reload();
  await expect(text(page, '3 taps wait to be sent')).toBeVisible();
  await expect(tile(page, 'Ben')).toBeChecked();

  await page.clock.setFixedTime(tappedAt + 600_000);
  server.clock.advance({ minutes: 10 });
  await reconnect(page);
  await expect(text(page, 'All taps saved')).toBeVisible();
  await expect(tile(page, 'Chie')).toBeChecked();
  const { people } = await helper.get(doorOf(meeting));
  expect(
    people
      .filter(one => one.arrived)
      .map(one => `${one.name} ${one.arrivedAt.slice(11, 16)}`),
  ).toEqual(['Aiko 12:30', 'Ben 12:30', 'Chie 11:30']);
});

test('a tap whose answer was lost can still be taken back', async ({
  server,
  club,
  open,
}) => {
  const { helper, ben, meeting, path } = await meetingDay(server, club);
  const page = await open(helper, path);
  const answer = await holdAnswer(page, arrivalOf(meeting, ben));
  await tile(page, 'Ben').click();
  await expect.poll(() => whoArrived(club, meeting)).toEqual(['Ben']);
  await undo(page, 'Ben');
  await answer.drop();
  await expect.poll(() => whoArrived(club, meeting)).toEqual([]);
});

test('a tap that closing overtook is kept and explained, until signing out', async ({
  server,
  club,
  open,
}) => {
  const { helper, meeting, path } = await meetingDay(server, club);
  const page = await open(helper, path);
  await expect(tile(page, 'Chie')).toBeVisible();
  await page.context().setOffline(true);
  await tile(page, 'Chie').click();
  await expect(text(page, '1 tap waits to be sent')).toBeVisible();
  await mark(club, meeting);
  await page.context().setOffline(false);
  await expect(
    text(page, /has been closed\. Show this list to the secretariat/),
  ).toBeVisible();
  await expect(tile(page, 'Chie')).toBeDisabled();
  await expect(tile(page, 'Chie')).not.toBeChecked();

  await page.goto(`${server.url}/app/`);
  await expect(text(page, /Chie: arrived at 12:\d\d/)).toBeVisible();
  await page.goto(`${server.url}/app/me`);
  await button(page, 'Sign out').click();
  await expect(text(page, 'Signing out loses it')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Chie');
});

test('a sign-in that is ended from elsewhere says how many taps went with it', async ({
  server,
  club,
  open,
}) => {
  const { helper, path } = await meetingDay(server, club);
  const page = await open(helper, path);
  await expect(tile(page, 'Aiko')).toBeVisible();
  await cutOff(page);
  for (const name of ['Aiko', 'Ben']) await tile(page, name).click();
  await club.secretary.patch(`/members/${helper.id}`, { active: false });
  await reconnect(page);

  const loss = text(page, 'You were signed out before 2 taps');
  await expect(loss).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Aiko|Hana/);
  await page.reload();
  await expect(loss).toBeVisible();
});
