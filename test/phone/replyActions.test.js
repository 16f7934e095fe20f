import {
  eventually,
  kill,
  launch,
  leaveAndReturn,
  moveTo,
  see,
  setNetwork,
  signIn,
  signOut,
  tap,
  trayShows,
} from './support/app.js';
import { phone } from './support/phone.js';
import { addClub, server } from './support/server.js';

const KEPT = { body: expect.stringMatching(/^Not sent yet/) };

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

test('an invitation names its club, with Attend and Absent that do not open the app', () => {
  const options = { opensAppToForeground: false };
  expect(invitation).toMatchObject({
    title: expect.stringMatching(/Sakura Club.*April lunch/),
    buttons: [
      { buttonTitle: 'Attend', options },
      { buttonTitle: 'Absent', options },
    ],
  });
});

test.each([
  ['in front', () => {}],
  ['in the background', () => moveTo('background')],
  ['not running', kill],
])('Absent is sent once and confirmed, with the app %s', async (_, leave) => {
  leave();
  await tap(invitation, 'Absent');

  await trayShows({ body: 'Saved: you will be absent', buttons: [] });
  expect((await tally()).absent).toMatchObject([
    { name: 'Aiko', via: 'notification' },
  ]);

  launch();
  await see(/, Aiko$/);
  expect(unsent()).toEqual([]);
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
  expect(unsent()).toEqual([]);
  expect((await tally()).attending).toEqual([]);
});

test('offline, the reply is kept and sent at the next launch', async () => {
  kill();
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

test('a reply cut off by the OS is sent later, but not over a newer answer', async () => {
  phone.network = 'silent';
  await tap(invitation, 'Attend');
  await eventually(() => expect(replyCalls()).toHaveLength(1));
  kill();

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
