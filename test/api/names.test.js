import { callerFor } from '../support/caller.js';
import { expect, test } from '../support/fixtures.js';
import { askForCode } from '../support/signInSteps.js';

test('the roster is in 五十音 order, and knows a name in another form', async ({
  club: { secretary },
}) => {
  for (const [name, kana] of [
    ['近藤 一', 'こんどう はじめ'],
    ['齋藤 實', 'サイトウ ミノル'],
    ['後藤 二郎', 'ごとう じろう'],
    ['Ada Jane Verrow', null],
  ])
    await secretary.post('/members', { name, kana });
  const { items } = await secretary.get('/members');
  expect(items.slice(2).map(({ name }) => name)).toEqual([
    '後藤 二郎',
    '近藤 一',
    '齋藤 實',
  ]);

  for (const name of ['斉藤実', 'Verrow, Ada']) {
    const { body } = await secretary.tries.post('/members', {
      name,
      refuseDoubles: true,
    });
    expect(body.code, name).toBe('alreadyListed');
  }
});

test('either of two numbers signs in and gets the code, until it is removed', async ({
  server,
  club,
}) => {
  const { id } = await club.addMember('Aiko', {
    phone: '03-1111-0006(201) 090-1111-0007',
  });
  const setPhone = phone => club.secretary.patch(`/members/${id}`, { phone });
  async function signInBy(typed) {
    const { visit, code } = await askForCode(server, typed, server.sms.sent);
    await visit.submit({ code });
    const { token } = (await visit.redeem()).body;
    return callerFor(server.url, token);
  }

  await signInBy('0311110006');
  const aiko = await signInBy('090 1111 0007');
  expect(server.sms.sent.map(({ to }) => to)).toEqual([
    '03-1111-0006',
    '090-1111-0007',
  ]);

  await setPhone('090-1111-0007 / 03-1111-0006 内線305');
  expect((await aiko.tries.get('/me')).status).toBe(200);
  await setPhone('03-1111-0006');
  expect((await aiko.tries.get('/me')).status).toBe(401);
});
