import { expect, test } from '../support/fixtures.js';

test('only a name is needed, and they join today', async ({ club }) => {
  expect(
    await club.secretary.tries.post('/members', { name: ' Taro ' }),
  ).toMatchObject({
    status: 201,
    body: {
      name: 'Taro',
      email: null,
      role: 'member',
      active: true,
      joinedOn: '2027-04-05',
    },
  });
});

test('bad input is refused by field, naming the limit', async ({ club }) => {
  const { status, body } = await club.secretary.tries.post('/members', {
    name: 'x'.repeat(201),
    email: 'nobody',
    joinedOn: '2019-02-30',
  });
  expect(status).toBe(400);
  expect(Object.keys(body.fields).sort()).toEqual([
    'email',
    'joinedOn',
    'name',
  ]);
  expect(body.message).toContain('at most 200 characters');
});

test('the roster is in kana order', async ({ club }) => {
  for (const kana of ['ワダ', 'あべ', 'ｶﾄｳ'])
    await club.secretary.post('/members', { name: 'N', kana });
  const { items } = await club.secretary.get('/members');
  expect(items.map(({ kana }) => kana)).toEqual([null, 'あべ', 'ｶﾄｳ', 'ワダ']);
});

test('deactivation ends a member’s tokens for good', async ({ club }) => {
  const aiko = await club.addMember('Aiko');
  await club.secretary.patch(`/members/${aiko.id}`, { active: false });
  await club.secretary.patch(`/members/${aiko.id}`, { active: true });
  expect((await aiko.tries.get('/home')).status).toBe(401);
});

test('a new sign-in address ends a member’s tokens, and other edits don’t', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await club.secretary.patch(`/members/${aiko.id}`, {
    phone: '090-1',
    email: 'AIKO@example.org',
  });
  expect((await aiko.tries.get('/home')).status).toBe(200);

  await club.secretary.patch(`/members/${aiko.id}`, {
    email: 'new@example.org',
  });
  expect((await aiko.tries.get('/home')).status).toBe(401);
});

test('the last secretariat member stays', async ({ club: { secretary } }) => {
  for (const change of [{ active: false }, { role: 'member' }]) {
    expect(
      (await secretary.tries.patch(`/members/${secretary.id}`, change)).status,
    ).toBe(409);
  }
});

test('a secretariat account has an e-mail address of its own', async ({
  club: { secretary },
}) => {
  for (const facts of [{ role: 'secretariat' }, { email: secretary.email }]) {
    const { body } = await secretary.tries.post('/members', {
      name: 'N',
      ...facts,
    });
    expect(body.fields.email.code).toBe('members.secretariatEmail');
  }
});
