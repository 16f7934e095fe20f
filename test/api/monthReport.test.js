import readExcelFile from 'read-excel-file/node';
import { hold, makeUp, mark, onDay } from '../support/attendance.js';
import { importBook } from '../support/books.js';
import { expect, test } from '../support/fixtures.js';

const reportOf = ({ secretary }, month) =>
  secretary.get(`/reports/month?month=${month}`);

const told = people =>
  people.map(({ name, date, reason }) => [name, date, reason]);

test('members at the start, plus those who joined, less those who left, are the next month’s start', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const change = ({ id }, changes) =>
    secretary.patch(`/members/${id}`, changes);
  const leave = (member, leftOn) => change(member, { active: false, leftOn });
  const add = (name, facts) =>
    secretary.post('/members', { name, joinedOn: '2015-07-01', ...facts });

  await add('Honorary', { kind: 'honorary', joinedOn: '2027-03-05' });
  await leave(await add('Staff', { kind: 'staff' }), '2027-03-05');
  await add('First day', { joinedOn: '2027-03-01' });
  await leave(await add('Last day'), '2027-03-31');
  await leave(await add('Brief', { joinedOn: '2027-03-10' }), '2027-03-12');
  const back = await leave(await add('Back'), '2027-03-01');
  await change(back, { active: true, rejoinedOn: '2027-03-20' });
  const erased = await leave(await add('Forgotten'), '2027-03-15');
  await secretary.post(`/members/${erased.id}/erase`);
  const elder = await add('Elder');
  const guest = await add('Guest', { kind: 'honorary' });
  await change(await add('Never came', { joinedOn: '2027-04-20' }), {
    active: false,
  });

  const march = await reportOf(club, '2027-03');
  expect(march).toMatchObject({
    membersAtStart: 4,
    membersAtEnd: 3,
    meetingsHeld: 0,
    clubRate: null,
    averageRate: null,
  });
  expect(told(march.joined)).toEqual([
    ['First day', '2027-03-01', null],
    ['Brief', '2027-03-10', null],
    ['Back', '2027-03-20', 'rejoined'],
  ]);
  expect(told(march.left)).toEqual([
    ['Back', '2027-03-01', null],
    ['Brief', '2027-03-12', null],
    ['Erased member', '2027-03-15', null],
    ['Last day', '2027-03-31', null],
  ]);

  const april = await reportOf(club, '2027-04');
  expect(april).toMatchObject({
    membersAtStart: 3,
    joined: [{ name: secretary.name }],
    left: [],
    membersAtEnd: 4,
  });
  server.clock.set('2027-05-01T09:00:00+09:00');
  await change(elder, { kind: 'honorary' });
  await change(guest, { kind: 'member' });
  expect(await reportOf(club, '2027-04')).toEqual(april);
  expect(await reportOf(club, '2027-05')).toMatchObject({
    membersAtStart: 4,
    joined: [{ name: 'Guest', date: '2027-05-01', reason: 'honorary' }],
    left: [{ name: 'Elder', date: '2027-05-01', reason: 'honorary' }],
    membersAtEnd: 4,
  });
});

test('the average is of unrounded rates, and the file names the club and what is unclosed', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const chie = await club.addMember('=Chie', { joinedOn: '2027-03-01' });
  await hold(club, '2027-03-02', { present: [aiko, ben] });
  await hold(club, '2027-03-09', { excused: [aiko, ben, chie] });
  await club.addMeeting(onDay('2027-03-16'));
  await hold(club, '2027-03-30', { excused: [aiko] });
  await makeUp(club, ben, '2027-04-02');

  // Two thirds and a half. Rounded first, they would give 58.34 or 58.35.
  expect(await reportOf(club, '2027-03')).toMatchObject({
    meetingsHeld: 3,
    meetingsUnclosed: 1,
    clubRate: 60,
    averageRate: 58.33,
  });
  const { bytes } = await club.secretary.tries.get(
    '/reports/month?month=2027-03&format=xlsx',
  );
  const [cover, , joined] = await readExcelFile(bytes);
  expect(cover.data).toEqual(
    expect.arrayContaining([
      ['Monthly report', 'Sakura Club'],
      ['Average attendance (%)', 58.33],
      ['Not closed yet', '2027-03-16 Meeting of 2027-03-16'],
    ]),
  );
  expect(joined.data[1]).toEqual(['=Chie', '2027-03-01', null]);
  for (const month of ['2027-13', '2027-3', '2027-03-01'])
    await expect(reportOf(club, month)).rejects.toThrow(/400.*real month/);
});

test('To do offers a month from the closing of its last meeting until it is sent', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const due = async () => (await secretary.get('/todo')).monthReports;
  const setSent = sent =>
    secretary.put('/reports/month/sent', { month: '2027-04', sent });
  const aiko = await club.addMember('Aiko');
  await importBook(club, 'Name,2027-03-23,2027-03-30\nAiko,P,P');
  expect((await reportOf(club, '2027-03')).meetingsHeld).toBe(2);
  const first = await club.addMeeting({
    ...onDay('2027-04-01'),
    startsAt: '2027-04-01T07:30',
  });
  const last = await club.addMeeting(onDay('2027-04-27'));
  const held = await hold(club, '2027-04-02');
  expect(await due()).toEqual([]);

  await secretary.post(`/events/${last.id}/cancel`);
  expect(await due()).toEqual([{ month: '2027-04', meetingsUnclosed: 1 }]);
  await setSent(true);
  const { sentAt } = await reportOf(club, '2027-04');
  server.clock.advance({ hours: 1 });
  await setSent(true);
  await mark(club, held, { present: [aiko] });
  expect(await due()).toEqual([]);
  expect((await reportOf(club, '2027-04')).sentAt).toBe(sentAt);

  await mark(club, first);
  expect(await due()).toEqual([{ month: '2027-04', meetingsUnclosed: 0 }]);
  await setSent(true);
  await setSent(false);
  expect(await due()).toHaveLength(1);
});
