import { fileURLToPath } from 'node:url';
import { button, field, openTab, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

// The dev entry's export, which has the local PushGateway handed in.
test.use({
  handedIn: {
    appDir: fileURLToPath(new URL('../../dev/dist', import.meta.url)),
  },
});

const devicesRegistered = (server, count) =>
  expect
    .poll(() => server.database.one('select count(*) from devices'))
    .toEqual({ count });

const tapOnPush = (page, { message }, answer) =>
  page.evaluate(action => window.localPushGateway.fireAction(action), {
    message,
    answer,
  });

async function invite({ server, club, open }) {
  const aiko = await club.addMember('Aiko');
  const phone = await open(aiko);
  await devicesRegistered(server, 1);
  const { id } = await club.addMeeting();
  await server.runJobs();
  return { phone, path: `events/${id}`, push: server.push.sent[0] };
}

test('3. Event creation and push', async ({ server, club, open }) => {
  await open(await club.addMember('Aiko'));
  const page = await open(club.secretary);
  await devicesRegistered(server, 2);

  await openTab(page, 'Admin');
  await button(page, 'New event').click();
  await field(page, 'Title').fill('First meeting');
  await field(page, 'Reply deadline: date').fill('2027-04-06');
  await button(page, 'Save').click();
  await expect(text(page, 'Reply by Tue 6 Apr, 12:00')).toBeVisible();

  await server.runJobs();
  const invitation = {
    message: {
      kind: 'invitation',
      replyToken: expect.stringMatching(/^.{21}$/),
    },
  };
  expect(server.push.sent).toMatchObject([invitation, invitation]);
  expect(new Set(server.push.sent.map(({ pushToken }) => pushToken)).size).toBe(
    2,
  );

  const [{ message }] = server.push.sent;
  await page.evaluate(push => window.localPushGateway.firePush(push), message);
  await expect(page.getByRole('alert')).toContainText(message.title);
});

test('4. Reply from notification', async ({ server, club, open }) => {
  const { phone, path, push } = await invite({ server, club, open });
  const desk = await open(club.secretary, path);
  await expect(desk.getByRole('radio', { name: '2 No reply' })).toBeVisible();

  await tapOnPush(phone, push, 'absent');
  await desk.getByRole('radio', { name: '1 Absent' }).click();
  await expect(text(desk, 'Aiko')).toBeVisible();
  await expect(text(desk, 'From mail or notification')).toBeVisible();
});

test('6. Deadline lock', async ({ server, club, open }) => {
  const { phone, path, push } = await invite({ server, club, open });
  await tapOnPush(phone, push, 'absent');

  server.clock.set('2027-04-12T12:00:01+09:00');
  await phone.goto(`${server.url}/app/${path}`);
  await expect(button(phone, 'Attend')).toBeDisabled();
  await expect(
    phone.getByRole('button', { name: 'Absent', pressed: true }),
  ).toBeDisabled();

  await tapOnPush(phone, push, 'attend');
  await expect(phone.getByRole('alert')).toContainText('Deadline passed');
});
