import { callerFor } from '../support/caller.js';
import { expect, test } from '../support/fixtures.js';
import { cookiesFor, restore } from '../support/keptSignIns.js';
import { startTestServer } from '../support/server.js';

const headerOf = ([{ name, value }]) => ({ Cookie: `${name}=${value}` });

async function endOf(caller) {
  const { status, body } = await caller.tries.get('/home');
  expect([status, body.code]).toEqual([401, 'signedOut']);
  return body.values;
}

test('the two cookies restore a token together, and open nothing else', async ({
  server: { nobody, url },
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const cookies = await cookiesFor(aiko);
  expect((await restore(nobody, cookies)).body).toMatchObject({
    token: aiko.token,
    member: { id: aiko.id },
  });

  for (const half of cookies) {
    expect((await restore(nobody, [half])).status).toBe(401);
    expect(await endOf(callerFor(url, half.value))).toBeUndefined();
  }
  const home = await nobody.tries.get('/home', undefined, headerOf(cookies));
  expect(home.status).toBe(401);

  const clearedBy = async caller =>
    (await caller.tries.post('/auth/signout', undefined, headerOf(cookies)))
      .headers['set-cookie'];
  expect(await clearedBy(await club.signIn(aiko))).toBeUndefined();
  expect(await clearedBy(aiko)).toMatch(
    /^restore\.sakura=; Path=\/auth;.*1970/,
  );
  expect((await restore(nobody, cookies)).status).toBe(401);
});

test('the cookies are strict, and secure on https', async ({
  databaseUrl,
  club,
}) => {
  const other = await startTestServer(
    databaseUrl,
    {},
    { publicUrl: 'https://club.example.org' },
  );
  const cookies = await cookiesFor({
    ...club.secretary,
    url: other.url,
  }).finally(other.stop);
  expect(cookies).toMatchObject([
    { sameSite: 'Strict', secure: true, httpOnly: true },
    { sameSite: 'Strict', secure: true },
  ]);
});

test('an ended token is told why, and nothing more', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const ways = [
    ['signedOut', person => person.post('/auth/signout')],
    [
      'closed',
      ({ id }) => secretary.patch(`/members/${id}`, { active: false }),
    ],
    ['closed', ({ id }) => secretary.delete(`/members/${id}`)],
    [
      'addressChanged',
      ({ id }) =>
        secretary.patch(`/members/${id}`, { email: 'new@example.org' }),
    ],
    [
      'merged',
      ({ id }) =>
        secretary.post(`/members/${secretary.id}/merge`, { duplicateId: id }),
    ],
  ];
  for (const [index, [reason, end]] of ways.entries()) {
    const person = await club.addMember(`Person ${index}`);
    await end(person);
    expect(await endOf(person)).toEqual({ reason });
  }

  server.clock.advance({ days: 91 });
  expect(await endOf(secretary)).toEqual({ reason: 'expired' });
  await server.runJobs();
  expect(await endOf(secretary)).toEqual({ reason: 'expired' });
  server.clock.advance({ days: 367 });
  await server.runJobs();
  expect(await endOf(secretary)).toBeUndefined();
});
