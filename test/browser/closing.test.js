import { hold, mark, rateOf, sheetOf } from '../support/attendance.js';
import { button, text } from '../support/browser.js';
import { meetingDay, tile } from '../support/browserDoor.js';
import { tap } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';

const answer = (page, name) => button(page.getByRole('dialog'), name).click();

const resultsAt = async (club, meeting) =>
  Object.fromEntries(
    (await club.secretary.get(sheetOf(meeting))).records.map(
      ({ name, result }) => [name, result],
    ),
  );

/** Confirms these totals, after something has happened behind the question. */
async function close(page, totals, meanwhile) {
  await button(page, 'Close meeting').click();
  await expect(page.getByRole('dialog')).toContainText(totals);
  await meanwhile?.();
  await answer(page, 'Close meeting');
}

test('changes are guarded and outlast a failed save, and a late reply alters no confirmed total', async ({
  server,
  club,
  open,
}) => {
  const { chie, helper, meeting } = await meetingDay(server, club);
  const page = await open(club.secretary, 'admin');
  await text(page, `Close “${meeting.title}”`).click();
  await button(page, 'More choices for Ben').click();
  await answer(page, 'Excused');
  await page.getByRole('searchbox').fill('よしだ');
  await expect(tile(page, 'Ben')).toBeHidden();
  await tile(page, 'Chie').click();
  await button(page, 'Back').click();
  await expect(text(page, 'Leave without saving?')).toBeVisible();
  await answer(page, 'Go back');

  const totals = '2 present · 2 absent · 1 excused';
  const url = server.url + sheetOf(meeting);
  await page.route(url, route =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 502 })
      : route.continue(),
  );
  await close(page, totals);
  await expect(text(page, 'Could not save, try again')).toBeVisible();
  await page.unrouteAll();

  await close(page, totals, async () => {
    await club.secretary.put(`/events/${meeting.id}/responses/${helper.id}`, {
      answer: 'attend',
    });
    await expect(text(page, '3 present')).toBeVisible();
  });
  await expect(button(page, 'Save corrections')).toBeDisabled();
  await expect(text(page, totals)).toBeVisible();
  expect([await rateOf(chie), await rateOf(helper)]).toEqual([100, 0]);
});

test('closing drops no arrival: not one that waits, comes meanwhile or comes too late', async ({
  server,
  club,
  open,
}) => {
  const { helper, chie, meeting, path } = await meetingDay(server, club);
  await tap(helper, meeting, helper);
  const page = await open(club.secretary, path);
  await page.route('**/arrivals/*', route => route.abort());
  await tile(page, 'Setsuko').click();
  await button(page, 'Close meeting').click();
  await expect(
    text(page, '2 members were expected, and did not'),
  ).toBeVisible();
  await button(page, 'Mark all 2 present').click();

  await close(page, /3\spresent[^]+1 tap at the door still waits/, () =>
    tap(helper, meeting, chie),
  );
  await expect(
    text(page, 'Not closed yet: Chie has just arrived'),
  ).toBeVisible();
  await expect(tile(page, 'Chie')).toBeChecked();
  await close(page, '4 present', () => mark(club, meeting));
  await expect(text(page, 'Someone else closed this meeting')).toBeVisible();
  await expect(text(page, 'Your corrections are not saved yet')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Enter these below').click();
  await button(page, 'Save corrections').click();
  await expect(text(page, 'Attendance saved')).toBeVisible();
  expect(Object.values(await resultsAt(club, meeting))).toEqual(
    Array(5).fill('present'),
  );
});

test('two desks correct one sheet, and a tap taken back undoes nothing', async ({
  club,
  open,
}) => {
  for (const name of ['Aiko', 'Ben']) await club.addMember(name);
  const meeting = await hold(club, '2027-03-30');
  const openSheet = () => open(club.secretary, sheetOf(meeting).slice(1));
  const [one, other] = [await openSheet(), await openSheet()];

  for (const name of ['Aiko', 'Aiko']) await tile(other, name).click();
  await button(other, 'More choices for Ben').click();
  await answer(other, 'Exempt at this meeting');
  for (const name of ['Aiko', 'Ben']) await tile(one, name).click();
  for (const page of [one, other]) {
    await button(page, 'Save corrections').click();
    await expect(text(page, 'Attendance saved')).toBeVisible();
  }
  await expect(tile(other, 'Ben')).toContainText('Exempt');
  expect(await resultsAt(club, meeting)).toEqual({
    Aiko: 'present',
    Ben: 'present',
  });
});
