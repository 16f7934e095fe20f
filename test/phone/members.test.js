import { APP_PATH, APP_SCHEME } from '../../common/addresses.js';
import {
  eventually,
  followLink,
  launch,
  press,
  screen,
  see,
  signIn,
} from './support/app.js';
import { isAndroid } from './support/phone.js';
import { addClub } from './support/server.js';

const open = path => followLink(`${APP_SCHEME}:/${APP_PATH}/${path}`);

test('an event hands its links and its file to the phone, and a form goes to its error', async () => {
  const club = await addClub();
  const { id } = await club.addMeeting({
    agenda: '電話０３－１２３４－５６７８まで',
  });
  const files = { download: jest.fn(), open: jest.fn() };
  launch({ files });
  await signIn(club);
  const { Linking, ScrollView, View } = jest.requireActual('react-native');

  open(`events/${id}`);
  await press('０３－１２３４－５６７８', 'link');
  await eventually(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('tel:0312345678'),
  );

  await press('Add to my calendar');
  await press('This device’s calendar');
  const url = expect.stringMatching(new RegExp(`^http.*/${id}/.*/event.ics$`));
  if (isAndroid) {
    await eventually(() =>
      expect(files.open.mock.lastCall?.[1]).toBe('text/calendar'),
    );
    expect(files.download.mock.lastCall[1]).toMatchObject({ url });
  } else
    await eventually(() =>
      expect(Linking.openURL.mock.lastCall[0]).toEqual(url),
    );

  // The test renderer lays nothing out.
  View.prototype.measureLayout.mockImplementation((_, answer) =>
    answer(0, 500),
  );
  open('makeups/new');
  await press('Submit');
  await see('This is required');
  await eventually(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 404 }),
  );
  expect(View.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(
    'Visited club',
  );
  expect(screen().getByLabelText('Note (optional)')).toBeTruthy();
});
