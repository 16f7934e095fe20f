import {
  eventually,
  launch,
  press,
  screen,
  see,
  signIn,
} from './support/app.js';
import { phone } from './support/phone.js';
import { addClub } from './support/server.js';

test('Print hands the page to the system, keeps none of it, and takes Cancel for no failure', async () => {
  const club = await addClub();
  await club.addMeeting();
  await club.secretary.patch(`/members/${club.memberId}`, {
    role: 'secretariat',
  });
  launch();
  await signIn(club);
  await press(/Admin/, 'tab');
  await press('Members');

  phone.printAnswer = 'cancel';
  await press('Print');
  await eventually(() => expect(phone.printDialogs).toHaveLength(1));
  expect(phone.printDialogs[0]).toMatchObject({
    html: expect.stringMatching(/^<!doctype html>.*Roster.*Aiko/s),
    margins: { top: 34, left: 34 },
  });
  await screen().findByRole('button', {
    name: 'Print',
    busy: false,
  });
  expect(screen().queryByText(/Could not print/)).toBeNull();
  expect([...phone.storage.values()].join()).not.toContain('doctype');

  phone.printAnswer = 'fail';
  await press('Print');
  await see(/Could not print/);
});
