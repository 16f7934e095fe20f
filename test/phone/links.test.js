import {
  eventually,
  followLink,
  kill,
  launch,
  moveTo,
  passLogin,
  press,
  returnTo,
  screen,
  see,
  signIn,
} from './support/app.js';
import { isAndroid, phone } from './support/phone.js';
import { addClub, server } from './support/server.js';

const AGENDA = 'A talk on tides';

let club;
let event;
let link;

beforeEach(async () => {
  club = await addClub();
  event = await club.addMeeting({ agenda: AGENDA });
  await server('runJobs');
  link = await server('appLinkMailedTo', 'aiko@example.org');
});

test('a link in mail switches to its club and opens its screen, however the app stood', async () => {
  const other = await addClub('momiji', 'Momiji Club');
  launch();
  await signIn(club);
  await press('My page');
  await press('Add another club');
  await signIn(other);

  for (const [leave, how] of [
    [() => moveTo('background')],
    [() => moveTo('background'), { newScreen: true }],
    [kill],
  ]) {
    leave();
    followLink(link, how);
    await see(AGENDA);
    await press('Back');
    await see('Sakura Club');

    followLink(`${phone.apiUrl}/app/?club=momiji`);
    await see('Momiji Club');
  }

  // A link is followed once.
  followLink(link);
  await see(AGENDA);
  moveTo('background');
  launch();
  await see('Next meeting');
  expect(screen().queryByRole('button', { name: 'Back' })).toBeNull();
});

test('on a new phone it goes on after signing in, though the app was ended meanwhile', async () => {
  followLink(link);
  await see('Club code: sakura');
  let returned = await passLogin();
  moveTo('background');
  await eventually(() =>
    expect(phone.storage.get('persist:tsudoi')).toContain('sakura'),
  );
  kill();

  // iOS's sign-in page ends with the app. Android's is the browser's, and starts it again.
  if (!isAndroid) {
    launch();
    await server('advanceClock', { minutes: 2 });
    returned = await passLogin();
  }
  returnTo(returned);
  await see(AGENDA);
});

test('a link from another member’s mail asks first', async () => {
  launch();
  await signIn(club);
  followLink(await server('appLinkMailedTo', 'secretary@sakura.example.org'));
  await press(/Aiko/);
  await see(AGENDA);
});

test('the door’s code leads through sign-in to checking in', async () => {
  await server('setClock', '2027-04-13T12:20:00+09:00');
  const { url } = await club.secretary.get(`/events/${event.id}/check-in-code`);
  followLink(url);
  await see(/to check in/i);
  returnTo(await passLogin());
  await press(/Check in/);
  await see('You are checked in');
});
