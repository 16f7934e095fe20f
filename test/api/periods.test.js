import { hold, YEAR_REPORT } from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

test('corrected periods change closed sheets only when told to', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  for (const date of ['2027-01-05', '2027-02-02'])
    await hold(club, date, { present: [ben] });
  await hold(club, '2027-03-02', { present: [aiko, ben] });
  const path = `/members/${aiko.id}/periods`;
  const periods = [
    { kind: 'honorary', from: '2027-01-01', to: '2027-01-31' },
    { kind: 'member', from: '2010-07-01', to: '2019-12-31' },
    { kind: 'member', from: '2020-01-01', to: '2026-12-31' },
  ];

  expect(await secretary.patch(path, { periods })).toMatchObject({
    active: false,
    joinedOn: '2010-07-01',
    leftOn: '2027-01-31',
    periods: [{ to: '2026-12-31' }, { kind: 'honorary' }],
  });
  expect((await aiko.tries.get('/home')).status).toBe(401);
  expect((await secretary.get(YEAR_REPORT)).clubRate).toBe(66.7);

  const amending = { periods, amendSheets: true };
  expect(await secretary.post(`${path}/preview`, amending)).toMatchObject({
    meetings: [{ change: 'honorary' }, { change: 'removed' }],
    years: [{ before: 66.7, after: 100 }],
  });
  await secretary.patch(path, amending);
  expect(await secretary.get(YEAR_REPORT)).toMatchObject({
    clubRate: 100,
    counted: 4,
  });
});

test('periods that cannot be are refused by their field, and so is a stale edit', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const correct = ({ id }, days, more) =>
    secretary.tries.patch(`/members/${id}/periods`, {
      periods: days.map(([from, to, endUnknown]) => ({
        kind: 'member',
        from,
        to,
        endUnknown,
      })),
      ...more,
    });

  for (const [field, ...days] of [
    ['periods'],
    ['periods[0].to', ['2020-01-01', '2019-12-31']],
    ['periods[0].to', ['2020-01-01', '2027-04-06']],
    ['periods[0].to', ['2020-01-01', null, true]],
    ['periods[1].to', ['2022-01-01'], ['2020-01-01']],
    ['periods[1].from', ['2020-01-01', '2022-01-01'], ['2022-01-01']],
  ])
    expect(Object.keys((await correct(aiko, days)).body.fields)).toEqual([
      field,
    ]);

  const ended = [['2020-01-01', '2021-01-01']];
  expect((await correct(secretary, ended)).body.code).toBe('lastSecretariat');
  await secretary.patch(`/members/${aiko.id}`, { kind: 'honorary' });
  const stale = await correct(aiko, ended, { was: { periods: aiko.periods } });
  expect(stale.body.code).toBe('editedMeanwhile');
});
