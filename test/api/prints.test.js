import { hold, mark, onDay } from '../support/attendance.js';
import { addChair, forCommittee } from '../support/chairs.js';
import { tap, visitorsOf } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { pagesIn, rowsIn } from '../support/paper.js';
import { attend, OUTING, picking } from '../support/questions.js';

const YEAR = 'from=2026-07-01&to=2027-06-30';
const REPORTS = [
  `/print/book?${YEAR}`,
  `/print/report?${YEAR}`,
  '/print/month?month=2027-03',
];

const printOf = (event, name) => `/print/events/${event.id}/${name}`;

test('the door list has who is expected, their answers and the meals, and no comment or leave', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko', { duties: ['door'] });
  const ben = await club.addMember('Ben');
  const chie = await club.addMember('Chie');
  await secretary.post(`/members/${chie.id}/leaves`, {
    from: '2027-04-01',
    to: '2027-04-30',
  });
  const event = await club.addMeeting({
    ...onDay('2027-04-05'),
    deadlineAt: '2027-04-05T12:00',
    expectSilent: true,
    questions: OUTING,
  });
  await aiko.put(`/events/${event.id}/response`, {
    answer: 'attend',
    guests: 2,
    comment: 'After hospital',
    answers: picking(event, 'Fish', 0),
  });
  await ben.put(`/events/${event.id}/response`, { answer: 'absent' });
  await tap(secretary, event, aiko);
  await secretary.post(visitorsOf(event), { name: 'Lena', club: 'Lakeside' });
  await secretary.patch(`/events/${event.id}/meals`, { extra: 1, ordered: 7 });

  const list = await secretary.get(printOf(event, 'door'));
  expect(rowsIn(list)).toEqual([
    [
      'Expected',
      '2 members, 2 guests, 1 visitor · Assumes 1 with no reply will come',
    ],
    ['Meals', '6, with 1 extra · Ordered 7: 1 fewer now'],
    ['Menu', 'Fish: 1 · Meat: 0'],
    ['Travel', 'Bus: 0 · Own car: 0'],
    ['Children', 'Total: 0'],
    ['Arrived', 'Name', 'Reply', 'Guests', 'Menu', 'Travel', 'Children'],
    ['✓', 'Aiko', 'Expected', '2', 'Fish', 'Not given', '0'],
    ['', 'Ben', 'Said absent', '', '', '', ''],
    ['', 'Chie', 'No reply', '', '', '', ''],
    ['', 'Setsuko Jimu', 'Assumed to attend', '', '', '', ''],
    ['Name', 'Home club', 'Paid'],
    ['Lena', 'Lakeside', ''],
    ...Array(6).fill(['', '', '']),
  ]);
  const helpers = rowsIn(await aiko.get(printOf(event, 'door')));
  expect(helpers).toHaveLength(rowsIn(list).length - 1);
  expect(helpers.flat()).not.toContain('Meals');
  expect(helpers.find(row => row.includes('Chie'))).toContain(
    'Assumed to attend',
  );
});

test('each member whom mail misses gets a page, in their language, until the meeting is closed', async ({
  club,
}) => {
  const { secretary } = club;
  const event = await club.addMeeting({ questions: OUTING });
  const path = printOf(event, 'invitations');
  await expect(secretary.get(path)).rejects.toThrow('nobodyUnreached');

  await secretary.patch('/club', {
    officePhone: '03-1111-0000',
    officeFax: '03-1111-0001',
  });
  const aiko = await club.addMember('Aiko');
  await aiko.patch('/me', { language: 'ja', mailPreference: 'never' });
  await attend(await club.addMember('Ben', { email: null }), event, 'Bus');
  await attend(secretary, event, 'Bus');
  await secretary.post('/members', { name: 'Former', active: false });

  const [toAiko, toBen, ...others] = pagesIn(await secretary.get(path));
  expect(toAiko).toMatch(
    /Sakura Club.*Aiko 様.*4月12日.*FAX 03-1111-0001 電話 03-1111-0000.*Fish Meat.*Bus（満員）.*Children/,
  );
  expect(toBen).toMatch(/Dear Ben,.*We have you as attending.*Bus Own car/);
  expect(others).toEqual([]);
  expect(pagesIn(await secretary.get(`${path}?memberId=${aiko.id}`))).toEqual([
    toAiko,
  ]);

  await secretary.post(`/events/${event.id}/cancel`);
  await expect(secretary.get(path)).rejects.toThrow('eventCancelled');
  const held = await hold(club, '2027-03-30');
  await expect(secretary.get(printOf(held, 'invitations'))).rejects.toThrow(
    'meetingClosed',
  );
});

test('the roster is safe to hand out: no hidden contact, and nobody who has left', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko', {
    phone: '090-5550-0101',
    position: 'President',
  });
  const ben = await club.addMember('Ben', {
    phone: '090-5550-0102',
    exemptFromAttendance: true,
  });
  await aiko.patch('/me', { hidePhone: true });
  await ben.patch('/me', { hideEmail: true });
  await club.secretary.post('/members', { name: 'Former', active: false });

  expect(
    rowsIn(await club.secretary.get('/print/roster')).slice(1, -1),
  ).toEqual([
    ['Aiko', 'President', 'aiko@example.org', '1 Jul 2015'],
    ['Ben', '', '090-5550-0102', '1 Jul 2015'],
  ]);
});

test('reports name unclosed meetings, but none of a committee that their reader cannot see', async ({
  club,
}) => {
  const { aiko, ben, nominations } = await addChair(club);
  await club.secretary.patch(`/members/${aiko.id}`, { duties: ['reports'] });
  const hidden = forCommittee(nominations, {
    title: 'Secret',
    countsForAttendance: true,
  });
  await hold(club, '2027-03-02', { present: [aiko] });
  await hold(club, '2027-03-17', { present: [ben] }, hidden);
  await club.addMeeting({ ...onDay('2027-03-19'), ...hidden });
  await club.addMeeting(onDay('2027-03-23'));

  for (const path of REPORTS) {
    const read = pagesIn(await aiko.get(path)).join();
    expect(read).toMatch(
      /Sakura Club.*2 meetings in this period are not closed.*Meeting of 2027-03-23/,
    );
    expect(read).not.toMatch(/Secret|\b1[79]\b/);
    expect(await club.secretary.get(path)).toContain('Secret');
  }
});

test('every print needs its token, is not to be kept, and leaves users’ text as text', async ({
  server,
}) => {
  const typed = '</style><img src=x> & %{name}';
  const club = await server.addClub({ name: typed });
  const { secretary } = club;
  await secretary.patch('/club', { officeFax: `1 ${typed}` });
  const member = await secretary.post('/members', {
    name: typed,
    kana: typed,
    position: typed,
    joinedOn: '2027-03-01',
  });
  const facts = {
    title: typed,
    place: typed,
    agenda: typed,
    questions: [{ kind: 'choice', label: typed, choices: [{ label: typed }] }],
  };
  const coming = await club.addMeeting(facts);
  const held = await club.addMeeting({ ...onDay('2027-03-30'), ...facts });
  const visitor = await secretary.post(visitorsOf(held), {
    name: typed,
    club: typed,
  });
  await mark(club, held, { present: [member] });

  for (const path of [
    ...REPORTS,
    '/print/roster',
    printOf(held, 'door'),
    printOf(held, `visitors/${visitor.id}`),
    printOf(coming, 'invitations'),
  ]) {
    const { body, headers } = await secretary.tries.get(path);
    expect(pagesIn(body)[0], path).toContain(typed);
    expect(body, path).not.toMatch(/<img|undefined|\[missing/);
    expect(headers['cache-control']).toBe('no-store');
    expect((await server.nobody.tries.get(path)).status).toBe(401);
  }
});
