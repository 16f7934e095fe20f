import { mark, onDay } from '../support/attendance.js';
import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const MORNING = '2027-04-13T09:40:00+09:00';

async function addRoster(club) {
  await Promise.all(
    Array.from({ length: 10 }, (_, i) => club.addMember(`Member ${i}`)),
  );
  return club.addMember('吉田 花子', { kana: 'ヨシダ ハナコ', email: null });
}

test('the secretariat records the order and takes late calls on Home', async ({
  server,
  club,
  open,
}) => {
  await addRoster(club);
  const meeting = await club.addMeeting({ expectSilent: true });
  await club.addMeeting(onDay('2027-04-20'));
  server.clock.set(MORNING);
  const page = await open(club.secretary);
  await expect(text(page, 'Assumes 12 with no reply will come')).toBeVisible();

  await button(page, 'Order and extra meals').click();
  await field(page, 'Extra meals').fill('２');
  await button(page, 'Use the count: 14').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Ordered 14: just right')).toBeVisible();

  const below = button(page, 'Absent: Member 2');
  await below.scrollIntoViewIfNeeded();
  const place = await below.boundingBox();
  await button(page, 'Absent: Member 1').click();
  await expect(text(page, 'Ordered 14: 1 fewer now')).toBeVisible();
  await expect(text(page, 'Late change, 09:40, by you')).toBeVisible();
  expect(await below.boundingBox()).toEqual(place);

  await field(page, 'Name or reading').fill('よしだ');
  await page.getByRole('button', { name: /^吉田/ }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('radio', { name: 'Attend' }).click();
  await button(dialog, 'Guests: one more').click();
  await button(dialog, 'Save').click();
  await expect(text(page, '11 members, 1 guest, 2 extra')).toBeVisible();

  server.clock.set('2027-04-13T14:00:00+09:00');
  await mark(club, meeting);
  await expect(text(page, 'No order recorded yet')).toBeVisible();
});

test('a member sees that they are expected, and then what was noted late', async ({
  server,
  club,
  open,
}) => {
  const yoshida = await addRoster(club);
  const { id } = await club.addMeeting({ expectSilent: true });
  await club.secretary.put(`/events/${id}/response`, { answer: 'attend' });
  const phone = await open(yoshida);
  await expect(text(phone, 'You are expected unless')).toBeVisible();
  await expect(text(phone, 'Someone rang')).toBeHidden();

  // The tally opens on those attending, and she is not among them.
  server.clock.set(MORNING);
  const desk = await open(club.secretary, `events/${id}`);
  await field(desk, 'Find a name').fill('よしだ');
  await button(desk, 'Absent: 吉田 花子').click();
  await expect(text(desk, 'Head count: 11')).toBeVisible();

  await phone.reload();
  await expect(
    text(phone, 'The secretariat noted you as absent'),
  ).toBeVisible();
  await expect(button(phone, 'Attend')).toBeDisabled();
});
