import { APP_PATH, APP_SCHEME } from '../../common/addresses.js';
import { OUTING } from '../support/questions.js';
import { followLink, launch, press, screen, signIn } from './support/app.js';
import { addClub } from './support/server.js';

const FILES = {
  'book.csv': 'Name,2026-07-15,2026-07-22\nAiko,P,M',
  'roster.csv': 'Name,Joined,Handy\nPia,03/04/2021,202-555-0104',
};

const getDocumentAsync = jest.fn();
jest.doMock('expo-document-picker', () => ({ getDocumentAsync }));
const files = { formPart: ({ name }) => new Blob([FILES[name]]) };

/** Text outside <Text>, which the test renderer accepts and a phone does not. */
const looseTextIn = ({ type, children }) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap(child =>
        typeof child === 'string' ? child : looseTextIn(child),
      );

async function shows(words) {
  await screen().findAllByText(words, { exact: false });
  expect(looseTextIn({ children: [screen().toJSON()].flat() })).toEqual([]);
}

async function open(path, words) {
  followLink(`${APP_SCHEME}:/${APP_PATH}/${path}`);
  await shows(words);
}

async function step(name, words, role) {
  await press(name, role);
  await shows(words);
}

function pick(name, words) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name, size: 50 }] });
  return step('Choose a file', words);
}

async function furnish({ secretary, aiko, memberId, addMeeting }) {
  await secretary.patch(`/members/${memberId}`, { role: 'secretariat' });
  await secretary.post('/members', {
    name: 'Shiro',
    email: 'shiro@example.org',
  });
  await secretary.post('/committees', {
    name: 'Youth',
    members: [{ memberId, role: 'chair' }],
  });
  const held = await addMeeting({
    title: 'March lunch',
    startsAt: '2027-03-30T12:30:00+09:00',
    endsAt: '2027-03-30T13:30:00+09:00',
    deadlineAt: '2027-03-29T12:00:00+09:00',
  });
  await secretary.put(`/events/${held.id}/attendance`, {
    records: [{ memberId, result: 'present' }],
  });
  const next = await addMeeting({ questions: OUTING });
  await aiko.put(`/events/${next.id}/response`, { answer: 'attend' });
  return { held, next };
}

// There is no `document` here, so what only a browser has throws, and React logs it.
test('the secretariat’s screens draw on a phone, with all their text in <Text>', async () => {
  const logged = jest.spyOn(console, 'error');
  const club = await addClub();
  const { held, next } = await furnish(club);
  launch({ files });
  await signIn(club);

  await step(/Order and extra meals/, 'Meals ordered');
  await press('Go back');

  await open(`events/${next.id}/door`, 'Expected');
  await step(/Aiko/, '1 arrived', 'checkbox');
  await step(/Visitors/, 'Add a visitor');
  await step(/Show the code/, 'camera here');
  await step(/Add a visitor/, 'Club (optional)');
  await press('Go back');

  await open(`events/${held.id}/attendance`, 'March lunch');
  await step(/More choices/, 'Exempt at this meeting');
  await press('Go back');

  await open('book', 'Attendance book');
  await step(/Aiko, Tue 30 Mar/, 'Change to absent');
  await press('Go back');

  await open('report', 'Other dates');
  await shows('100.0%');
  await step('Other dates', 'First day', 'radio');
  await open('report/month', 'Members at the start');
  await open(`members/${club.memberId}/attendance`, 'March lunch');
  await open('history', 'closed “March lunch');

  await open('years/next', 'Youth');
  await step('Add an office', 'More than one person');
  await press('Go back');

  await open('welcome', 'Shiro');
  await step(/Read the mail/, 'If you get stuck');
  await press('Go back');

  await open('attendance/import', 'Choose a file');
  await pick('book.csv', 'What does “P” mean?');
  await step('Accept all 2 suggestions', 'Ready to import');

  await open('members/import', 'Choose a file');
  await pick('roster.csv', 'Which date is');
  await step(/Handy/, 'What is in');
  await press('Go back');

  await open(`events/${next.id}/edit`, 'Reply deadline');
  await screen().findByDisplayValue('Fish');

  expect(logged).not.toHaveBeenCalled();
});
