import {
  aVisit,
  hold,
  makeUp,
  mark,
  onDay,
  sheetOf,
  YEAR_REPORT,
} from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';
import { waitingStatements, whileHolding } from '../support/holding.js';

const namesOf = people => people.map(({ name }) => name);

test('a member who attends and then resigns stays in the tally, and can be marked present', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben', { email: null, phone: '090-1' });
  const meeting = await club.addMeeting({ deadlineAt: '2027-04-13T12:30' });
  const path = `/events/${meeting.id}`;
  await aiko.put(`${path}/response`, { answer: 'attend', guests: 2 });
  await secretary.put(`${path}/response`, { answer: 'absent' });

  server.clock.set('2027-04-13T09:00:00+09:00');
  for (const { id } of [aiko, ben])
    await secretary.patch(`/members/${id}`, { active: false });
  expect((await secretary.get(path)).tally).toMatchObject({
    attending: [{ name: 'Aiko', guests: 2, active: false }],
    noReply: [{ name: 'Ben', phone: null, spared: 'deactivated' }],
    unreached: [],
    headCount: 3,
  });
  expect(await secretary.post(`${path}/remind`)).toEqual({ reminded: 0 });

  server.clock.advance({ days: 3 });
  const { records } = await mark(club, meeting, { present: [aiko] });
  expect(records[0]).toMatchObject({ name: 'Aiko', result: 'present' });
  const later = await club.addMeeting(onDay('2027-04-14'));
  expect(namesOf((await mark(club, later)).records)).toEqual(['Setsuko Jimu']);
});

test('a first account that proves to be a clerk leaves every count, as its preview said', async ({
  server,
  club,
}) => {
  const { secretary: clerk } = club;
  const aiko = await club.addMember('Aiko');
  server.clock.advance({ days: 10 });
  const first = await hold(club, '2027-04-06', { present: [aiko] });
  await hold(club, '2027-04-13', { present: [aiko] });
  await hold(club, '2026-06-02', { present: [clerk] });
  await makeUp(club, clerk, '2027-04-07');
  expect((await clerk.get('/todo')).kindToConfirm).toEqual({
    memberId: clerk.id,
    name: clerk.name,
  });

  const path = `/members/${clerk.id}/never-member`;
  expect(await clerk.post(`${path}/preview`)).toMatchObject({
    meetings: ['present', 'absent', 'absent'].map(result => ({
      result,
      change: 'removed',
    })),
    years: [
      { from: '2025-07-01', before: 50, after: 0 },
      { from: '2026-07-01', before: 75, after: 100 },
    ],
  });
  expect((await clerk.get(YEAR_REPORT)).clubRate).toBe(75);

  expect(await clerk.post(path)).toMatchObject({
    role: 'secretariat',
    periods: [{ kind: 'staff', from: '2027-04-05', to: null }],
  });
  expect(await clerk.get(YEAR_REPORT)).toMatchObject({
    clubRate: 100,
    members: [{ name: 'Aiko' }],
  });
  expect(await clerk.get(sheetOf(first))).toMatchObject({
    records: [{ name: 'Aiko' }],
    joinedLater: [],
  });
  expect(
    namesOf((await clerk.get(`/events/${first.id}`)).tally.noReply),
  ).toEqual(['Aiko']);
  expect((await clerk.get('/makeups?scope=club')).items).toMatchObject([
    { creditedEventId: null },
  ]);
  expect((await clerk.get('/todo')).kindToConfirm).toBeNull();
  expect(await clerk.post(`${path}/preview`)).toEqual({
    meetings: [],
    years: [],
  });
});

test('staff are not asked about, and get no reply, record, make-up or leave', async ({
  server,
}) => {
  const club = await server.addClub({ adminKind: 'staff' });
  const { id, get, tries } = club.secretary;
  const meeting = await club.addMeeting();
  expect((await get('/todo')).kindToConfirm).toBeNull();
  expect((await get('/home')).unanswered).toEqual([]);

  const day = '2027-04-05';
  const refusals = [
    await tries.put(`/events/${meeting.id}/response`, { answer: 'attend' }),
    await tries.post('/makeups', aVisit(day)),
    await tries.post('/makeups', aVisit('2027-04-01', { memberId: id })),
    await tries.post(`/members/${id}/leaves`, { from: day, to: day }),
  ];
  expect(refusals.map(({ body }) => body.code)).toEqual([
    'notFound',
    'notForStaff',
    'isStaff',
    'isStaff',
  ]);
  await expect(hold(club, '2027-04-01', { present: [{ id }] })).rejects.toThrow(
    /409/,
  );

  const aiko = await club.addMember('Aiko');
  await club.secretary.patch(`/members/${aiko.id}`, { kind: 'staff' });
  expect((await makeUp(club, aiko, '2027-04-04')).status).toBe('approved');
});

test('a report lists its period’s members, whose rows add up to the club’s rate', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  await club.addMember('Chie', { joinedOn: '2027-05-01' });
  await secretary.post('/members', {
    name: 'Dai',
    active: false,
    leftOn: '2027-03-31',
  });
  await hold(club, '2027-04-01', { present: [aiko] });
  await secretary.patch(`/members/${aiko.id}`, { exemptFromAttendance: true });
  await secretary.patch(`/members/${ben.id}`, { kind: 'honorary' });
  server.clock.advance({ days: 40 });
  await hold(club, '2027-04-06', { present: [ben, secretary] });
  await hold(club, '2027-04-13', { present: [aiko, secretary] });

  const april = '/reports/attendance?from=2027-04-01&to=2027-04-30';
  expect(await secretary.get(april)).toMatchObject({
    clubRate: 75,
    credited: 3,
    counted: 4,
    members: [
      { exempt: true, timesExempt: 2, rate: 66.7, credited: 1, counted: 1 },
      { honorary: true, timesHonorary: 2, rate: 33.3, credited: 0, counted: 1 },
      { name: secretary.name, credited: 2, counted: 2 },
    ],
  });

  await secretary.patch('/club', { exemptCountWhenPresent: true });
  const csv = await secretary.get(`${april}&format=csv`);
  for (const line of [
    'Aiko,,2,1,0,0,66.7,2 of 3 meetings,,,2,2',
    'Ben,,1,2,0,0,33.3,,,2 of 3 meetings,1,0',
    'Club rate,,,,,,80,,,,5,4',
  ])
    expect(csv).toContain(line);
  expect(await secretary.get('/members/export?format=csv')).toMatch(
    /Ben,.*Honorary member/,
  );
});

for (const table of ['attendance_records', 'memberships']) {
  test(`a sheet closes while a member with a feed gets a new address, meeting at ${table}`, async ({
    server: { database },
    club,
  }) => {
    const aiko = await club.addMember('Aiko');
    await aiko.post('/me/calendar-feed');
    const meeting = await club.addMeeting(onDay('2027-04-01'));
    const { put, patch } = club.secretary.tries;
    const writes = [
      () => put(sheetOf(meeting), { records: [] }),
      () => patch(`/members/${aiko.id}`, { email: 'new@example.org' }),
    ];
    const [first, second] = table === 'memberships' ? writes.reverse() : writes;

    const racing = await whileHolding(database, table, async held => {
      const underWay = first();
      await held();
      const following = second();
      await expect.poll(() => waitingStatements(database)).toBe(2);
      return [underWay, following];
    });
    expect(await Promise.all(racing)).toMatchObject([
      { status: 200 },
      { status: 200 },
    ]);
  });
}
