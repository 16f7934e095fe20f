import { expect, test } from '../support/fixtures.js';
import { nextHeadlines } from '../support/invitations.js';
import { nextReaders } from '../support/mail.js';
import {
  addYouth,
  countedAt,
  IN_2026,
  IN_2027,
  NEW_YEAR,
  seat,
  seatsIn,
} from '../support/years.js';

test('a year that nobody has prepared carries on from the one before', async ({
  server,
  club,
}) => {
  const { aiko, chie, path } = await addYouth(club);
  expect(await seatsIn(chie, 2027)).toEqual(IN_2026);

  await club.secretary.patch(path, { members: [seat(aiko, 'vice')] });
  const changed = { ...IN_2026, Youth: 'Aiko vice' };
  await club.secretary.patch(path, { members: [seat(chie)], year: 2028 });
  expect(await seatsIn(chie, 2027)).toEqual(changed);
  expect((await seatsIn(chie, 2030)).Youth).toBe('Chie member');

  server.clock.set(NEW_YEAR);
  expect(await seatsIn(chie)).toEqual(changed);
});

test('a prepared year takes over by itself, with its invitations and its chairs’ rights', async ({
  server,
  club,
}) => {
  const { aiko, ben, chie, id, meetOn, prepare } = await addYouth(club);
  await club.secretary.patch('/club', { chairsManage: true });
  const june = await meetOn('2027-06-30');
  const july = await meetOn('2027-07-02');
  expect(await nextReaders(server)).toEqual(['aiko', 'aiko', 'ben', 'ben']);

  await prepare();
  expect(await nextHeadlines(server)).toEqual([
    expect.stringMatching(/^aiko: .+ Meeting of 2027-07-02/),
    'chie: Meeting of 2027-07-02',
  ]);
  const mayEdit = async chair =>
    (await chair.tries.patch(`/events/${july.id}`, { agenda: 'Plans' }))
      .status === 200;

  server.clock.set('2027-06-30T23:59:00+09:00');
  expect(await seatsIn(ben)).toEqual(IN_2026);
  expect([await mayEdit(aiko), await mayEdit(chie)]).toEqual([true, false]);

  server.clock.set(NEW_YEAR);
  expect(await seatsIn(ben)).toEqual(IN_2027);
  expect([await mayEdit(aiko), await mayEdit(chie)]).toEqual([false, true]);
  expect(await seatsIn(ben, 2026)).toEqual(IN_2026);
  expect(await ben.get(`/members/${aiko.id}`)).toMatchObject({
    position: null,
    committees: [],
  });
  expect(await ben.get(`/members/${aiko.id}?year=2026`)).toMatchObject({
    position: 'President',
    committees: [{ id, role: 'chair' }],
  });
  expect(await countedAt(club, june)).toBe('Aiko, Ben');
  expect(await countedAt(club, july)).toBe('Ben, Chie');
});

test('first seats stand for the past, and a change runs from today until the prepared year', async ({
  club,
}) => {
  const { chie, path, meetOn, prepare } = await addYouth(club);
  const meetings = [];
  for (const date of ['2025-10-01', '2027-04-04', '2027-04-05', '2027-07-01'])
    meetings.push(await meetOn(date));
  await prepare();

  const changed = await club.secretary.patch(path, { members: [seat(chie)] });
  expect(changed.nextSeatsOn).toBe('2027-07-01');
  expect(
    await Promise.all(meetings.map(meeting => countedAt(club, meeting))),
  ).toEqual(['Aiko, Ben', 'Aiko, Ben', 'Chie', 'Ben, Chie']);

  const { id } = await club.secretary.post('/committees', { name: 'Golf' });
  await club.secretary.patch(`/committees/${id}`, { members: [seat(chie)] });
  await club.secretary.post('/committees', {
    name: 'Jubilee',
    members: [seat(chie)],
    year: 2027,
  });
  expect(await seatsIn(chie, 2025)).toMatchObject({
    Golf: 'Chie member',
    Jubilee: '',
  });
});

test('a past year names those who have left, and its correction reaches no other year', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { aiko, ben, chie, path } = await addYouth(club);
  expect((await chie.get('/officers')).hasEarlier).toBe(false);
  server.clock.set(NEW_YEAR);
  await secretary.patch(`/members/${aiko.id}`, { active: false });

  expect(await chie.get('/officers')).toMatchObject({
    members: [],
    hasEarlier: true,
  });
  expect((await chie.get('/officers?year=2026')).members).toEqual([
    {
      memberId: aiko.id,
      name: 'Aiko',
      role: 'President',
      active: false,
      erased: false,
    },
  ]);

  await secretary.patch(path, { members: [seat(ben, 'vice')], year: 2025 });
  for (const [year, seats] of [
    [2024, IN_2026.Youth],
    [2025, 'Ben vice'],
    [2026, IN_2026.Youth],
  ])
    expect((await seatsIn(chie, year)).Youth).toBe(seats);
});

for (const [month, nextYear, firstDay] of [
  [1, 2028, '2028-01-01'],
  [5, 2027, '2027-05-01'],
  [10, 2027, '2027-10-01'],
]) {
  test(`moving the year’s start to month ${month}, and back, loses nothing`, async ({
    club,
  }) => {
    const { secretary } = club;
    const { meetOn, prepare } = await addYouth(club);
    await prepare();
    const june = await meetOn('2027-06-30');
    const july = await meetOn('2027-07-01');

    for (const [fiscalYearStartMonth, year] of [
      [month, nextYear],
      [7, 2027],
      [month, nextYear],
    ]) {
      await secretary.patch('/club', { fiscalYearStartMonth });
      expect(await seatsIn(secretary)).toEqual(IN_2026);
      expect(await seatsIn(secretary, year)).toEqual(IN_2027);
      expect(await countedAt(club, june)).toBe('Aiko, Ben');
      expect(await countedAt(club, july)).toBe('Ben, Chie');
    }

    const stale = await secretary.tries.patch('/seats', {
      year: 2027,
      from: '2027-07-01',
      officers: { members: [] },
    });
    expect(stale.body.code).toBe('yearMoved');
    await secretary.patch('/seats', { year: nextYear, from: firstDay });
    expect((await secretary.get('/officers')).nextSeatsOn).toBe(firstDay);
    expect(await seatsIn(secretary, nextYear)).toEqual(IN_2027);
    expect(await countedAt(club, july)).toBe(await countedAt(club, june));
  });
}
