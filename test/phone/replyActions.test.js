import {
  eventually,
  kill,
  launch,
  leaveAndReturn,
  moveTo,
  press,
  runBackgroundTask,
  see,
  setNetwork,
  signIn,
  signOut,
  tap,
  tray,
  trayShows,
} from './support/app.js';
import { passSeconds } from './support/notifications.js';
import { isAndroid, phone } from './support/phone.js';
import { addClub, server } from './support/server.js';

const KEPT = { body: expect.stringMatching(/^Not sent yet/) };
const PRESS_AGAIN = { body: expect.stringMatching(/it was not sent/) };
const HOUR = 3600;

let club;
let event;
let invitation;

const tally = async () =>
  (await club.secretary.get(`/events/${event.id}`)).tally;
const replyCalls = () =>
  phone.requests.filter(({ route }) => route === 'POST /reply');
const unsent = () =>
  [...phone.storage.keys()].filter(key => key.startsWith('unsentReply.'));

beforeEach(async () => {
  club = await addClub();
  launch();
  await signIn(club);
  event = await club.addMeeting();
  leaveAndReturn();
  [invitation] = await trayShows({});
});

test.each([
  ['in front', () => {}],
  ['in the background, on a locked phone', () => moveTo('background')],
  ...(isAndroid ? [['not running', kill]] : []),
])('Absent is sent once and confirmed, with the app %s', async (_, leave) => {
  expect(invitation.title).toMatch(/Sakura Club.*April lunch/);
  leave();
  const { inFront } = phone;
  await tap(invitation, 'Absent');
  expect(phone.inFront).toBe(inFront);

  await trayShows({ body: 'Saved: you will be absent', buttons: [] });
  expect((await tally()).absent).toMatchObject([
    { name: 'Aiko', via: 'notification' },
  ]);

  launch();
  await see(/, Aiko$/);
  expect(unsent()).toEqual([]);
  expect(phone.scheduled.size).toBe(0);
  expect(replyCalls()).toHaveLength(1);
  expect(replyCalls()[0].headers).not.toHaveProperty('Authorization');
});

test.each([
  ['Deadline passed', () => server('setClock', '2027-04-12T12:00:05+09:00')],
  [
    'This event was cancelled',
    () => club.secretary.post(`/events/${event.id}/cancel`),
  ],
])('a refusal is shown and not retried: %s', async (body, happen) => {
  moveTo('background');
  await happen();
  await tap(invitation, 'Attend');

  await trayShows({ body });
  await eventually(() => expect(unsent()).toEqual([]));
  expect((await tally()).attending).toEqual([]);
});

test('offline, the reply is kept and sent at the next launch', async () => {
  moveTo('background');
  phone.network = 'down';
  await tap(invitation, 'Attend');
  await trayShows(KEPT);

  kill();
  phone.network = 'up';
  launch();
  await trayShows({ body: 'Saved: you will attend' });
  await see('Attending');
  expect(unsent()).toEqual([]);
});

test('a reply cut off by the OS says so by itself and is sent later, but not over a newer answer', async () => {
  phone.network = 'silent';
  await tap(invitation, 'Attend');
  await eventually(() => expect(replyCalls()).toHaveLength(1));
  kill();
  passSeconds(30);
  expect(tray()).toMatchObject([KEPT]);

  await club.aiko.put(`/events/${event.id}/response`, { answer: 'absent' });
  phone.network = 'up';
  launch();
  await trayShows({ body: 'Saved: you will be absent' });
  expect((await tally()).absent).toMatchObject([{ via: 'app' }]);
});

test('an unsent reply outlives signing out', async () => {
  setNetwork('down');
  await tap(invitation, 'Attend');
  await trayShows(KEPT);
  await signOut();
  await trayShows();

  setNetwork('up');
  await trayShows({ body: 'Saved: you will attend' });
  expect((await tally()).attending).toHaveLength(1);
});

test('a press after an address change is answered, though the sign-in has ended too', async () => {
  moveTo('background');
  await club.secretary.patch(`/members/${club.memberId}`, {
    email: 'new@example.org',
  });
  await tap(invitation, 'Attend');
  const refusal = { body: expect.stringMatching(/^Not saved.*Open the app/) };
  await trayShows(refusal);

  await runBackgroundTask();
  await see(/There is no password/);
  await trayShows(refusal);
  expect((await tally()).attending).toEqual([]);
});

test.each([
  ['the answer is changed in the app', () => press('Absent')],
  [
    'it is changed elsewhere',
    () =>
      club.aiko
        .put(`/events/${event.id}/response`, { answer: 'absent' })
        .then(runBackgroundTask),
  ],
  [
    'the event is cancelled',
    () =>
      club.secretary.post(`/events/${event.id}/cancel`).then(runBackgroundTask),
  ],
])('“Saved” stays in the tray until %s', async (_, change) => {
  const saved = { body: 'Saved: you will attend' };
  await tap(invitation, 'Attend');
  await trayShows(saved);
  await runBackgroundTask();
  await trayShows(saved);

  await change();
  await eventually(() =>
    expect(tray()).not.toContainEqual(expect.objectContaining(saved)),
  );
});

if (!isAndroid) {
  test('a press that iOS gave to no JavaScript is asked for again, and that one opens the app', async () => {
    kill();
    await tap(invitation, 'Absent');
    kill();
    passSeconds(8 * HOUR);
    expect(tray()).toMatchObject([PRESS_AGAIN]);

    await tap(tray()[0], 'Absent');
    await trayShows({ body: 'Saved: you will be absent' });
    expect((await tally()).absent).toMatchObject([{ via: 'notification' }]);
  });

  test('so is one that came after the second asking was cleared, an hour before the deadline', async () => {
    kill();
    passSeconds(8 * HOUR);
    phone.tray.clear();
    await tap(invitation, 'Attend');

    // The deadline was 171 hours off.
    passSeconds(169 * HOUR);
    expect(tray()).toEqual([]);
    passSeconds(170.1 * HOUR);
    expect(tray()).toMatchObject([PRESS_AGAIN]);
  });

  test('one that came after every asking gets word at the deadline', async () => {
    kill();
    passSeconds(170.1 * HOUR);
    phone.tray.clear();
    await tap(invitation, 'Attend');

    passSeconds(171.1 * HOUR);
    expect(tray()).toMatchObject([
      { body: expect.stringMatching(/this phone sent none/), buttons: [] },
    ]);
  });

  test('the second asking leaves time before a near deadline', async () => {
    await club.addMeeting({ deadlineAt: '2027-04-05T11:00:00+09:00' });
    await runBackgroundTask();
    kill();
    passSeconds(1.1 * HOUR);
    expect(tray()).toMatchObject([{}, {}, PRESS_AGAIN]);
  });

  test('a press that iOS still holds goes when the app opens, but not over a later answer', async () => {
    kill();
    invitation.notification.date -= 2 * HOUR;
    await tap(invitation, 'Attend');
    await server('advanceClock', { hours: 1 });
    await club.aiko.put(`/events/${event.id}/response`, { answer: 'absent' });
    await server('advanceClock', { hours: 1 });

    launch();
    await trayShows({ body: 'Saved: you will be absent' });
    expect((await tally()).absent).toMatchObject([{ via: 'app' }]);
  });
}
