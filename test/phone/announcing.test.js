import { eventually, launch, press, signIn } from './support/app.js';
import { addClub } from './support/server.js';

// Each launch loads its own copy of every module.
const spoken = () =>
  jest.requireActual('react-native').AccessibilityInfo.announceForAccessibility;
const hear = words =>
  eventually(() => expect(spoken()).toHaveBeenCalledWith(words));

test('a screen reader is told of a toast, and of a problem in a form', async () => {
  const club = await addClub();
  await club.addMeeting();
  launch();
  await signIn(club);
  await press('Attend');
  await hear('Saved: you will attend');

  await press('Make-ups');
  await press('New make-up');
  await press('Submit');
  await hear('Check the marked fields');
});
