import { createLocalGateway } from '../../dev/standIns/pushGateway.js';
import {
  eventually,
  fire,
  kill,
  launch,
  leaveAndReturn,
  moveTo,
  passLogin,
  press,
  returnTo,
  runBackgroundTask,
  screen,
  see,
  signIn,
  tap,
  tray,
  trayShows,
} from './support/app.js';
import { isAndroid, phone } from './support/phone.js';
import { addClub, server } from './support/server.js';

let club;

const titled = text => ({ title: expect.stringContaining(text) });
const requested = route =>
  eventually(() =>
    expect(phone.requests).toContainEqual(
      expect.objectContaining({ route, answered: true }),
    ),
  );

async function announce(title, { secretary } = club) {
  await server('advanceClock', { minutes: 1 });
  return secretary.post('/announcements', { title, body: `About ${title}` });
}

beforeEach(async () => {
  club = await addClub();
});

test('a message that comes by push and by catch-up is shown once', async () => {
  const pushGateway = createLocalGateway();
  launch({ pushGateway });
  await signIn(club);
  await requested('PUT /devices');
  await club.addMeeting();
  const [{ message }] = await server('runJobs');

  await Promise.all([message, message].map(pushGateway.firePush));
  expect(phone.shown).toMatchObject([{ buttons: [{}, {}] }]);
  launch();
  moveTo('background');
  await runBackgroundTask();
  expect(phone.shown).toHaveLength(1);
});

test('catch-up shows nothing from before signing in, nothing answered, and five at most', async () => {
  await announce('Old news');
  await server('advanceClock', { hours: 1 });
  launch();
  await signIn(club);
  const { id } = await club.addMeeting();
  await club.aiko.put(`/events/${id}/response`, { answer: 'attend' });

  moveTo('background');
  await runBackgroundTask();
  expect(tray()).toEqual([]);

  for (const n of [1, 2, 3, 4, 5, 6, 7]) await announce(`News ${n}`);
  await runBackgroundTask();
  await runBackgroundTask();
  expect(phone.shown).toMatchObject(
    [3, 4, 5, 6, 7].map(n => titled(`News ${n}`)),
  );
  expect(phone.backgroundTask.minimumInterval).toBe(15);

  kill();
  await announce('News 8');
  await runBackgroundTask();
  if (!isAndroid) launch();
  await eventually(() =>
    expect(phone.shown[5]).toMatchObject(titled('News 8')),
  );
});

test('an invitation answered elsewhere leaves the tray', async () => {
  launch();
  await signIn(club);
  const { id } = await club.addMeeting();
  leaveAndReturn();
  await trayShows(titled('April lunch'));

  await club.aiko.put(`/events/${id}/response`, { answer: 'attend' });
  leaveAndReturn();
  await trayShows();
});

test('a notice read in the app leaves the tray', async () => {
  launch();
  await signIn(club);
  await announce('Dues');
  leaveAndReturn();
  await trayShows(titled('Dues'));

  fire(await see('Dues'), 'press');
  await trayShows();
});

test.each([
  ['running', () => {}],
  ['not running', kill],
])(
  'both clubs are heard, and a tap opens the right one with the app %s',
  async (_, leave) => {
    const other = await addClub('momiji', 'Momiji Club');
    launch();
    await signIn(club);
    await press('My page');
    await press('Add another club');
    await signIn(other);
    await club.addMeeting({ agenda: 'A talk on tides' });
    leaveAndReturn();
    await trayShows(titled('Sakura Club'));
    const { id } = await announce('Dues', other);
    leaveAndReturn();
    const [invitation, notice] = await trayShows({}, titled('Momiji Club'));

    leave();
    await tap(invitation);
    await see('A talk on tides');
    await press('Back');
    await see('Sakura Club');

    await tap(notice);
    await requested(`POST /announcements/${id}/read`);
    await see('About Dues');
    expect(phone.scheduled.size).toBe(0);
  },
);

test('with notifications denied, Home says so and links to the settings', async () => {
  const banner = /replies must be made here in the app/;
  phone.permissionAnswer = 'denied';
  launch();
  await signIn(club);
  await see(banner);

  await press('Open settings');
  expect(phone.settingsOpened).toEqual([
    isAndroid
      ? {
          action: 'android.settings.APP_NOTIFICATION_SETTINGS',
          extra: { 'android.provider.extra.APP_PACKAGE': 'org.tsudoi.app' },
        }
      : 'app',
  ]);

  phone.permission = 'granted';
  leaveAndReturn();
  await eventually(() =>
    expect(screen().queryAllByText(banner).length).toBe(0),
  );
});

test('turning notifications off stops the pushes, so that e-mail takes over', async () => {
  launch({ pushGateway: createLocalGateway() });
  await signIn(club);
  await requested('PUT /devices');

  phone.permission = 'denied';
  leaveAndReturn();
  await requested('DELETE /devices');
  await club.addMeeting();
  expect(await server('runJobs')).toEqual([]);
});

test('a US phone shows its own dates and clock, on screen and in the tray', async () => {
  Object.assign(phone, { regionCode: 'US', uses24hourClock: false });
  launch();
  await signIn(club);
  await club.addMeeting();
  await server('runJobs');
  await leaveAndReturn();

  await see(/Tue, Apr 13, 12:30\sPM/);
  await eventually(() =>
    expect(JSON.stringify(phone.shown)).toMatch(/Tue, Apr 13, 12:30\sPM/),
  );
});

test('a Japanese phone in an English club is Japanese from its first screen to the tray', async () => {
  Object.assign(phone, { language: 'ja', regionCode: 'JP' });
  launch();
  fire(await screen().findByLabelText('クラブコード'), 'changeText', club.code);
  await press('次へ');
  returnTo(await passLogin('ログイン'));
  await eventually(() => expect(phone.permission).toBe('granted'));
  await club.addMeeting();
  await server('runJobs');
  leaveAndReturn();

  await see('次回の例会');
  await eventually(() =>
    expect(JSON.stringify(phone.shown)).toContain('4月13日(火)'),
  );
});
