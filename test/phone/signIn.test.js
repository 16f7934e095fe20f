import {
  enterClubCode,
  eventually,
  followLink,
  kill,
  launch,
  leaveAndReturn,
  passLogin,
  press,
  returnTo,
  see,
  setNetwork,
  signIn,
  signOut,
  trayShows,
  wake,
} from './support/app.js';
import { isAndroid, phone } from './support/phone.js';
import { addClub, server } from './support/server.js';

let club;
const stored = () => [...phone.storage.values()].join();

beforeEach(async () => {
  club = await addClub();
  launch();
});

test('a member signs in, and is still signed in after a restart', async () => {
  await club.addMeeting();
  await signIn(club);
  launch();
  await press('Attend');
  await see('Saved: you will attend');

  expect(stored()).not.toContain(phone.keychain.get('token.sakura').value);
});

test('every tab and My page can be drawn', async () => {
  await club.secretary.post('/announcements', { title: 'Dues', body: 'Pay' });
  await signIn(club);
  await press(/Calendar/, 'tab');
  await see('April 2027');
  await press(/Notices/, 'tab');
  await see('Dues');
  await press(/Members/, 'tab');
  await see('Setsuko Jimu');
  await press(/Home/, 'tab');
  await press('My page');
  await see('Reminders to reply');
});

if (isAndroid) {
  test('the sign-in outlives "dismiss", and a second press on Sign in', async () => {
    await enterClubCode(club.code);
    const first = await passLogin();
    leaveAndReturn();
    await press('Sign in');
    await eventually(() => expect(phone.loginPages).toHaveLength(2));
    leaveAndReturn();

    returnTo(first);
    await see(/, Aiko$/);
  });
}

test('a return that this device did not start signs nobody in', async () => {
  await enterClubCode(club.code);
  const url = await passLogin();
  kill();
  followLink(url.replace(/state=[\w-]+/, 'state=another'));
  await see('Club code: sakura');
  expect(phone.requests.map(({ route }) => route)).toEqual([
    'GET /clubs/lookup',
  ]);
});

test('signing out offline clears the device at once, and tells the server later', async () => {
  await signIn(club);
  const token = phone.keychain.get('token.sakura').value;
  await club.addMeeting();
  leaveAndReturn();
  await trayShows({});
  await eventually(() => expect(stored()).toContain('April lunch'));

  setNetwork('down');
  await signOut();
  await trayShows();
  expect(stored()).not.toMatch(/April lunch|Aiko/);
  expect(phone.scheduled.size).toBe(0);
  expect(phone.keychain.has('token.sakura')).toBe(false);
  expect(phone.deletedFolders).toEqual(['documents/files/sakura']);
  expect(await server('statusWith', token)).toBe(200);

  kill();
  phone.network = 'up';
  launch();
  await eventually(() =>
    expect(JSON.stringify([...phone.keychain])).not.toContain(token),
  );
  expect(await server('statusWith', token)).toBe(401);
});

test('a sign-in that the club ends says why', async () => {
  await signIn(club);
  const { member } = await club.aiko.get('/me');
  await club.secretary.patch(`/members/${member.id}`, { active: false });
  leaveAndReturn();
  await see(/the secretariat has closed this account/);
});

test('a call with no answer fails after 15 seconds', async () => {
  wake();
  const { http } = jest.requireActual('../../api/http.js');
  const failed = jest.fn();
  phone.network = 'silent';
  jest.useFakeTimers();

  http.get('/health').catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  expect(failed.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
});
