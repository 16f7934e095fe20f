import readExcelFile from 'read-excel-file/node';
import {
  hold,
  makeUp,
  mark,
  onDay,
  rateOf,
  YEAR_REPORT,
  turnTheYear,
} from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

test('two attend, one declines and one is silent: closed unedited, that is 50.0%', async ({
  server,
  club,
}) => {
  const meeting = await club.addMeeting();
  for (const [name, answer] of Object.entries({
    Aiko: 'attend',
    Ben: 'attend',
    Chie: 'absent',
  })) {
    const member = await club.addMember(name);
    await member.put(`/events/${meeting.id}/response`, { answer });
  }
  server.clock.set(meeting.endsAt);
  await mark(club, meeting);
  expect((await club.secretary.get(YEAR_REPORT)).clubRate).toBe(50);
});

test('a member who never replied but came is present everywhere', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2027-03-02', { present: [aiko] });

  const months = [{ month: '2027-03', present: 1, absent: 0, rate: 100 }];
  expect(await aiko.get('/home')).toMatchObject({ rate: 100, months });
  expect(await aiko.get('/me/attendance')).toMatchObject({
    rate: 100,
    months,
    meetings: [{ result: 'present' }],
  });
  expect((await club.secretary.get(YEAR_REPORT)).members).toMatchObject([
    { name: 'Aiko', present: 1, rate: 100, perfect: true },
    { name: 'Setsuko Jimu', rate: null, perfect: false },
  ]);
});

for (const [size, exempt, present, exemptPresent, rate, rotaryRate] of [
  [38, 7, 25, 6, 61.3, 67.6],
  [35, 6, 27, 4, 79.3, 81.8],
]) {
  test(`${present} of ${size} with ${exempt} exempt is ${rate}%, or ${rotaryRate}% by Rotary’s rule`, async ({
    club,
  }) => {
    const members = await Promise.all(
      Array.from({ length: size }, (_, i) =>
        club.addMember(`Member ${i}`, { exemptFromAttendance: i < exempt }),
      ),
    );
    const firstPresent = exempt - exemptPresent;
    await hold(club, '2027-03-02', {
      present: members.slice(firstPresent, firstPresent + present),
    });
    // An exempt member's make-up counts for them, and never for the club.
    await makeUp(club, members[0], '2027-03-04');
    expect(await rateOf(members[0])).toBe(100);

    const clubRate = async () =>
      (await club.secretary.get(YEAR_REPORT)).clubRate;
    expect(await clubRate()).toBe(rate);
    await club.secretary.patch('/club', { exemptCountWhenPresent: true });
    expect(await clubRate()).toBe(rotaryRate);
  });
}

test('a Tokyo meeting at 07:30 on 1 July counts in the new year', async ({
  server,
  club,
}) => {
  const aiko = await turnTheYear(server, club);

  expect(await rateOf(aiko)).toBe(100);
  expect(await aiko.get('/me/attendance')).toMatchObject({
    from: '2027-07-01',
    hasEarlier: true,
    months: [{ month: '2027-07' }],
    meetings: [{ startsAt: '2027-07-01T07:30:00+09:00' }],
  });
  expect((await club.secretary.get(YEAR_REPORT)).clubRate).toBe(0);
});

test('excused, unclosed and uncounted meetings leave a rate empty', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2027-03-02', { excused: [aiko] });
  await hold(club, '2027-03-09', {}, { countsForAttendance: false });
  await club.addMeeting(onDay('2027-03-16'));

  expect(await rateOf(aiko)).toBeNull();
  expect(await club.secretary.get(YEAR_REPORT)).toMatchObject({
    clubRate: null,
    meetings: [{ excused: 1, rate: null }],
  });
});

async function holdMarch(club) {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('=1+1', {
    kana: 'べん',
    joinedOn: '2027-03-20',
  });
  await hold(club, '2027-03-02');
  await hold(club, '2027-03-09', { excused: [aiko] });
  await hold(club, '2027-03-30', { present: [ben] });
  await makeUp(club, aiko, '2027-04-02');
  return aiko;
}

const MARCH = '/reports/attendance?from=2027-03-02&to=2027-03-30';

test('the report pools all members, and counts a make-up in the missed meeting’s period', async ({
  club,
}) => {
  const aiko = await holdMarch(club);
  expect(await club.secretary.get(MARCH)).toMatchObject({
    clubRate: 66.7,
    clubRateOnTheDay: 33.3,
    members: [
      { present: 0, absent: 2, madeUp: 1, excused: 1, rate: 50 },
      { present: 1, rate: 100 },
    ],
    meetings: [{ rate: 0 }, { rate: null }, { rateOnTheDay: 50, rate: 100 }],
  });
  expect((await aiko.get('/me/attendance?from=2027-04-01')).rate).toBeNull();
  expect((await aiko.tries.get(MARCH)).status).toBe(403);
});

test('the report downloads with a member-by-meeting sheet', async ({
  club,
}) => {
  await holdMarch(club);
  const { bytes } = await club.secretary.tries.get(`${MARCH}&format=xlsx`);
  const [members, meetings, grid] = await readExcelFile(bytes);
  expect(members.data[1].slice(0, 7)).toEqual(['Aiko', null, 0, 2, 1, 1, 50]);
  expect(meetings.data.at(-1).slice(-2)).toEqual([33.3, 66.7]);
  expect(grid.data).toEqual([
    ['Name', '2027-03-02', '2027-03-09', '2027-03-30', 'Rate (%)'],
    ['Aiko', 'Absent', 'Excused', 'Made up', 50],
    ['=1+1', null, null, 'Present', 100],
  ]);

  await club.secretary.patch('/me', { language: 'ja' });
  const csv = await club.secretary.get(`${MARCH}&format=csv`);
  expect(csv).toContain('Aiko,欠席,公欠,メークアップ,50');
  expect(csv).not.toMatch(/^"?=/m);
});

test('a backwards period is refused by name', async ({ club }) => {
  for (const path of ['/reports/attendance', '/me/attendance']) {
    await expect(
      club.secretary.get(`${path}?from=2027-03-02&to=2027-03-01`),
    ).rejects.toThrow(/400.*The last day cannot be before the first/);
  }
});

test('the demo’s visitor has two years of attendance, and make-ups in each state', async ({
  server,
}) => {
  const visitor = await server.demoVisitor();
  const history = await visitor.get('/me/attendance');
  expect(history).toMatchObject({ hasEarlier: true, excused: 1, madeUp: 3 });
  expect(history.rate).toBeGreaterThan(85);

  const { items } = await visitor.get('/makeups');
  expect(new Set(items.map(({ status, credit }) => credit ?? status))).toEqual(
    new Set(['pending', 'credited', 'rejected']),
  );
});
