import {
  eventually,
  followLink,
  kill,
  launch,
  press,
  setNetwork,
  signIn,
} from './support/app.js';
import { phone } from './support/phone.js';
import { addClub, server } from './support/server.js';

test('taps at the door with no signal outlive the app, and go when it is next opened', async () => {
  const club = await addClub();
  const { secretary, memberId } = club;
  await secretary.patch(`/members/${memberId}`, { role: 'secretariat' });
  const { id } = await club.addMeeting();
  await server('setClock', '2027-04-13T12:20:00+09:00');
  const arrived = async () =>
    (await secretary.get(`/events/${id}/door`)).people
      .filter(({ arrivedAt }) => arrivedAt)
      .map(({ name }) => name);
  launch();
  await signIn(club);
  followLink(`${phone.apiUrl}/app/events/${id}/door`);
  await press(/Aiko/, 'checkbox');
  await eventually(async () => expect(await arrived()).toEqual(['Aiko']));

  setNetwork('down');
  await press(/Setsuko/, 'checkbox');
  kill();
  expect(await arrived()).toEqual(['Aiko']);

  phone.network = 'up';
  launch();
  await eventually(async () =>
    expect((await arrived()).sort()).toEqual(['Aiko', 'Setsuko Jimu']),
  );
});
