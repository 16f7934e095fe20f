import { expect, test } from '../support/fixtures.js';
import { openHostedLogin, signInByMail } from '../support/hostedLogin.js';
import { inboxOf } from '../support/inbox.js';
import { askForCode } from '../support/signInSteps.js';

/** Makes each count so far this many times as high, in place of as many requests. */
const multiplyCounts = ({ database, clock }, times) =>
  database.run(
    `update rate_counts set hits = hits * $times
     where resets_at < $now::timestamptz + interval '30 minutes'`,
    { times, now: clock.now() },
  );

const lookUp = async ({ nobody }, code, headers) =>
  (await nobody.tries.get(`/clubs/lookup?code=${code}`, undefined, headers))
    .status;

const reply = async ({ nobody }, token) =>
  (await nobody.tries.post('/reply', { token, answer: 'attend' })).status;

test('200 members on one Wi-Fi can each mistype everything once', async ({
  server,
  club,
}) => {
  async function signInClumsily() {
    expect([
      await lookUp(server, 'sakuro'),
      await lookUp(server, club.code),
    ]).toEqual([404, 200]);
    const { visit } = await askForCode(server, club.secretary.email);
    expect((await visit.submit({ code: '1' })).status).toBe(400);
    return signInByMail(server, club.code, club.secretary.email);
  }
  await signInClumsily();
  await multiplyCounts(server, 199);

  expect((await signInClumsily()).id).toBe(club.secretary.id);
});

test('look-ups run out by themselves, whatever address a caller claims, and come back', async ({
  server,
  club,
}) => {
  await lookUp(server, 'zz99');
  await multiplyCounts(server, 999);

  expect(await lookUp(server, 'zz99')).toBe(404);
  expect(
    await lookUp(server, club.code, { 'X-Forwarded-For': '192.0.2.1' }),
  ).toBe(429);
  expect(await reply(server, 'unknown')).toBe(404);
  await signInByMail(server, club.code, club.secretary.email);
  server.clock.advance({ minutes: 15 });
  expect(await lookUp(server, club.code)).toBe(200);
});

test('the hosted page is no way to try club codes without end', async ({
  server,
  club,
}) => {
  const open = async code =>
    (await openHostedLogin(server.url, code)).page.status;
  expect(await open('zz99')).toBe(404);
  await multiplyCounts(server, 10_000);

  expect([await open('zz99'), await open(club.code)]).toEqual([429, 429]);
  expect(await lookUp(server, club.code)).toBe(200);
});

test('with every limit spent, a valid reply and a signed-in member still get through', async ({
  server,
  club,
}) => {
  const { id } = await club.addMeeting();
  const [{ replyToken }] = await inboxOf(club.secretary);
  const { tries } = server.nobody;
  const { visit } = await askForCode(server, club.secretary.email);
  const codeForm = visit.page;
  const contactForm = (await openHostedLogin(server.url, club.code)).page;
  const miss = async () => [
    await lookUp(server, 'zz99'),
    await reply(server, 'unknown'),
    (await tries.get('/r/unknown')).status,
    (await visit.submit({ contact: 'a@example.org' }, contactForm)).status,
    (await visit.submit({ code: '1' }, codeForm)).status,
    (await tries.post('/auth/session', { code: 'a', codeVerifier: 'b' }))
      .status,
  ];
  expect(await miss()).toEqual([404, 404, 404, 200, 400, 400]);
  await multiplyCounts(server, 10_000);

  expect(await miss()).toEqual(Array(6).fill(429));
  expect(await reply(server, replyToken)).toBe(200);
  await tries.post(
    `/r/${replyToken}`,
    new URLSearchParams({ answer: 'absent' }),
  );
  expect((await club.secretary.get(`/events/${id}`)).myResponse.answer).toBe(
    'absent',
  );
});
