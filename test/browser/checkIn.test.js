import { mark } from '../support/attendance.js';
import { button, text } from '../support/browser.js';
import { scan } from '../support/browserCheckIn.js';
import { meetingDay } from '../support/browserDoor.js';
import { codeAt } from '../support/checkIn.js';
import { whoArrived } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { codeAfter } from '../support/hostedLogin.js';

test('the door’s code changes, runs out, and is taken down when it cannot be renewed', async ({
  server,
  club,
  open,
}) => {
  const { helper, aiko, meeting, path } = await meetingDay(server, club);
  const door = await open(helper, path);
  await door.clock.install();
  await button(door, 'Visitors (0)').click();
  await button(door, 'Show the code').click();
  const first = await scan(door);

  const phone = await open(aiko);
  await phone.goto(first);
  await expect(button(phone, 'Check in')).toBeVisible();
  server.clock.advance({ minutes: 2 });
  await button(phone, 'Check in').click();
  await expect(text(phone, 'A code lasts two minutes')).toBeVisible();

  await door.clock.fastForward(30_000);
  await expect(async () => expect(await scan(door)).not.toBe(first)).toPass();
  await phone.goto(await scan(door));
  await button(phone, 'Check in').click();
  await expect(text(phone, 'You are checked in')).toBeVisible();
  await phone.reload();
  await expect(text(phone, 'You are already checked in')).toBeVisible();

  await door.context().setOffline(true);
  await door.clock.fastForward(30_000);
  await expect(text(door, 'The code needs a connection')).toBeVisible();
  await mark(club, meeting);
  await phone.reload();
  await expect(text(phone, 'Check-in is over')).toBeVisible();
  await phone.goto(first.replace('?', 'x?'));
  await expect(text(phone, 'This code does not work')).toBeVisible();
});

test('a code opens its own club, and waits for its member to sign in', async ({
  server,
  club,
  open,
}) => {
  const { helper, aiko, ben, meeting } = await meetingDay(server, club);
  const { url } = await codeAt(helper, meeting);
  const { secretary: outsider } = await server.addClub({
    code: 'minato',
    name: 'Minato Club',
  });
  const inAnotherClub = await open(outsider);
  await inAnotherClub.goto(url);
  await expect(
    inAnotherClub.getByRole('heading', { name: 'Sakura Club' }),
  ).toBeVisible();
  await expect(text(inAnotherClub, 'To check in, sign in first')).toBeVisible();

  const phone = await open(ben);
  await phone.goto(url);
  await expect(text(phone, /^Ben$/)).toBeVisible();
  await button(phone, 'This is not me').click();
  await button(phone, 'Sign out').click();
  await button(phone, 'Sign in').click();
  const enter = async (name, value) => {
    await phone.locator(`input[name=${name}]:visible`).fill(value);
    await phone.keyboard.press('Enter');
  };
  await enter(
    'code',
    await codeAfter(server.mailbox.received, () =>
      enter('contact', aiko.email),
    ),
  );
  await button(phone, 'Check in').click();
  await expect(text(phone, 'You are checked in')).toBeVisible();
  expect(await whoArrived(club, meeting)).toEqual(['Aiko']);
});
