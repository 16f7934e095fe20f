import { button, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('Home names the cancelled meetings before the next one', async ({
  server,
  club,
  open,
}) => {
  const meetingOn = day =>
    club.addMeeting({
      startsAt: `2027-04-${day}T12:30`,
      endsAt: `2027-04-${day}T13:30`,
      deadlineAt: `2027-04-${day}T09:00`,
    });
  const cancelOn = async day =>
    club.secretary.post(`/events/${(await meetingOn(day)).id}/cancel`, {});

  await cancelOn('06');
  const page = await open(await club.addMember('Aiko'));
  const notice = text(page, 'The meeting on Tue 6 Apr is cancelled');
  await expect(notice).toBeVisible();
  await expect(text(page, 'The next date is not set yet')).toBeVisible();

  await meetingOn('13');
  await cancelOn('20');
  await page.reload();
  await expect(text(page, 'Tue 13 Apr, 12:30')).toBeVisible();
  await expect(button(page, 'Attend')).toBeEnabled();
  await expect(notice).toBeVisible();

  server.clock.set('2027-04-06T13:31:00+09:00');
  expect((await club.secretary.get('/home')).cancelledMeetings).toEqual([]);
});
