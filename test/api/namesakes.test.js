import { YEAR_REPORT } from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

const marksFor = async caller =>
  (await caller.get('/namesakes')).items
    .map(({ by, value }) => `${by} ${value}`)
    .sort();

test('namesakes are told apart by the most familiar thing that differs, in files too', async ({
  club,
}) => {
  const { secretary } = club;
  for (const facts of [
    { name: 'Ben Oake', joinedOn: '2015-07-01' },
    { name: 'BEN  OAKE', joinedOn: '2021-07-01' },
    { name: '東 一', kana: 'あずま はじめ' },
    { name: '東一', kana: 'ひがし はじめ', joinedOn: '2021-07-01' },
    { name: 'Rin', kana: 'りん', email: 'rin1@example.org' },
    { name: 'Rin', kana: 'リン', email: 'rin2@example.org' },
    { name: 'Jun' },
    { name: 'Jun' },
  ])
    await secretary.post('/members', facts);

  expect(await marksFor(secretary)).toEqual([
    'detail rin1@example.org',
    'detail rin2@example.org',
    'detail あずま はじめ',
    'detail ひがし はじめ',
    'joinedIn 2015',
    'joinedIn 2021',
    'number 1',
    'number 2',
  ]);
  const { id } = await club.addMeeting();
  for (const file of [`/events/${id}/export?`, `${YEAR_REPORT}&`])
    expect(await secretary.get(`${file}format=csv`)).toContain(
      'Ben Oake (joined 2015)',
    );
});

test('a hidden contact tells nobody apart, even for the secretariat', async ({
  club,
}) => {
  const reader = await club.addMember('Aiko');
  for (const n of [1, 2]) {
    const rin = await club.addMember(`Rin${n}`, {
      name: 'Rin',
      phone: `090-${n}`,
    });
    await rin.patch('/me', { hideEmail: true, hidePhone: true });
  }
  for (const caller of [reader, club.secretary])
    expect(await marksFor(caller)).toEqual(['number 1', 'number 2']);
});

test('a member or a leave that exists is refused only to a caller who asks for that', async ({
  club,
}) => {
  const { post } = club.secretary.tries;
  const aiko = await club.addMember('Aiko Mori', { active: false });
  const leaves = `/members/${(await club.addMember('Ben')).id}/leaves`;
  await post(leaves, { from: '2027-04-01', to: '2027-04-30' });

  for (const [path, double, refusal, other] of [
    [
      '/members',
      { name: 'ＡＩＫＯ mori' },
      {
        code: 'alreadyListed',
        values: { members: [{ id: aiko.id, active: false }] },
      },
      { name: 'Aiko Morita' },
    ],
    [
      leaves,
      { from: '2027-04-30', to: '2027-05-31' },
      { code: 'alreadyOnLeave', values: { leaves: [{ from: '2027-04-01' }] } },
      { from: '2027-03-01', to: '2027-03-31' },
    ],
  ]) {
    expect(await post(path, { ...double, refuseDoubles: true })).toMatchObject({
      status: 409,
      body: refusal,
    });
    expect((await post(path, { ...other, refuseDoubles: true })).status).toBe(
      201,
    );
    expect((await post(path, double)).status).toBe(201);
  }
});
