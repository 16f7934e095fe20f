import { APP_REDIRECT } from '../../common/addresses.js';
import { turnOnFeed } from '../support/feed.js';
import { test as base, expect } from '../support/fixtures.js';
import { openHostedLogin } from '../support/hostedLogin.js';
import { dumpRows } from '../support/rows.js';
import { startTestServer } from '../support/server.js';
import { askForCode } from '../support/signInSteps.js';

const test = base.extend({
  /** A second server on the same database. */
  async twin({ databaseUrl, server: { clock } }, provide) {
    const twin = await startTestServer(databaseUrl, { clock });
    await provide(twin);
    await twin.stop();
  },
});

/** Sends the form that a visit has open, to any server. */
function guess({ nobody }, { page }, fields) {
  const hidden = [...page.body.matchAll(/name="(\w+)" value="(.*?)"/g)].map(
    match => match.slice(1),
  );
  return nobody.tries.post(
    '/auth/code',
    new URLSearchParams({ ...Object.fromEntries(hidden), ...fields }),
  );
}

/** Does `act` this many times at once, on each server in turn. */
const atOnce = (servers, times, act) =>
  Promise.all(
    Array.from({ length: times }, (_, i) => act(servers[i % servers.length])),
  );

const statusesOf = responses => responses.map(({ status }) => status).sort();

test('a code takes five tries in all, however many come at once to two servers', async ({
  server,
  twin,
  club,
}) => {
  for (const [wrong, status] of [
    [4, 303],
    [5, 400],
    [30, 400],
  ]) {
    const { visit, code } = await askForCode(server, club.secretary.email);
    const refusals = await atOnce([server, twin], wrong, at =>
      guess(at, visit, { code: '1' }),
    );

    expect(
      refusals.filter(({ body }) => body.includes('is not right')),
    ).toHaveLength(4);
    expect((await guess(twin, visit, { code })).status).toBe(status);
  }
});

test('a code gives the same grant each time, until that is redeemed, once', async ({
  server,
  twin,
  club,
}) => {
  const { visit, code } = await askForCode(server, club.secretary.email);
  const typed = [...code].map(digit => '０１２３４５６７８９'[digit]).join(' ');

  const answers = await atOnce([server, twin], 4, at =>
    guess(at, visit, { code: typed }),
  );
  expect(statusesOf(answers)).toEqual([303, 303, 303, 303]);
  expect(new Set(answers.map(({ headers }) => headers.location)).size).toBe(1);

  const codeForm = visit.page;
  [visit.page] = answers;
  expect(statusesOf(await atOnce([server], 4, () => visit.redeem()))).toEqual([
    200, 400, 400, 400,
  ]);
  expect((await visit.submit({ code }, codeForm)).body).toContain(
    'can no longer be used',
  );
});

test('a code opens neither another visit nor another club', async ({
  server,
  club,
}) => {
  const { email } = club.secretary;
  await server.addClub({ code: 'other', adminEmail: email });
  const { visit, code } = await askForCode(server, email);
  const second = await askForCode(server, email);

  expect((await guess(server, second.visit, { code })).status).toBe(400);
  expect((await guess(server, visit, { code, club: 'other' })).status).toBe(
    400,
  );
  expect((await guess(server, visit, { code })).status).toBe(303);
});

test('choosing a member is no way round the code', async ({ server, club }) => {
  const { visit } = await askForCode(server, club.secretary.email);
  const body = visit.page.body.replace('/auth/code', '/auth/member');

  expect(
    (await visit.submit({ memberId: club.secretary.id }, { body })).body,
  ).toContain('can no longer be used');
});

test('the app’s code ends at a wrong verifier, or after five minutes', async ({
  server,
  club,
}) => {
  const visits = [];
  while (visits.length < 3) {
    const { visit, code } = await askForCode(server, club.secretary.email);
    await visit.submit({ code });
    visits.push(visit);
  }
  const [taken, inTime, late] = visits;

  expect((await taken.redeem({ codeVerifier: 'x'.repeat(43) })).status).toBe(
    400,
  );
  expect((await taken.redeem()).status).toBe(400);
  expect((await inTime.redeem({ clubCode: club.code })).status).toBe(400);
  server.clock.advance({ seconds: 299 });
  expect((await inTime.redeem()).status).toBe(200);
  server.clock.advance({ seconds: 2 });
  expect((await late.redeem()).status).toBe(400);
});

test('only a listed redirect is followed, at the first step or the last', async ({
  server,
  club,
}) => {
  const { visit, code } = await askForCode(server, club.secretary.email);
  const listed = `${server.url}/app/signed-in`;

  for (const address of [
    `${listed}/`,
    `${listed}?a=b`,
    `${listed}/../x`,
    `${APP_REDIRECT}.example`,
    'https://elsewhere.example/app/signed-in',
  ]) {
    const fields = { redirect_uri: address };
    expect(
      (await openHostedLogin(server.url, club.code, fields)).page.status,
      address,
    ).toBe(400);
    expect(
      (await guess(server, visit, { ...fields, code })).status,
      address,
    ).toBe(400);
  }
  const { headers } = await guess(server, visit, {
    redirect_uri: listed,
    code,
    state: 'a&code=b\r\n#',
  });
  const back = new URL(headers.location);
  expect([back.origin + back.pathname, back.searchParams.get('state')]).toEqual(
    [listed, 'a&code=b\r\n#'],
  );
});

test('an address gets five codes an hour from two servers, known or not', async ({
  server,
  twin,
  club,
}) => {
  const ask = async ({ url }, contact) =>
    (await openHostedLogin(url, club.code)).submit({ contact });

  for (const contact of [club.secretary.email, 'stranger@example.org']) {
    const answers = await atOnce([server, twin], 7, at =>
      ask(at, at === twin ? contact.toUpperCase() : contact),
    );
    expect(statusesOf(answers)).toEqual([200, 200, 200, 200, 200, 429, 429]);
  }
  server.clock.advance({ minutes: 59 });
  expect((await ask(twin, club.secretary.email)).status).toBe(429);
  server.clock.advance({ minutes: 1 });
  expect((await ask(twin, club.secretary.email)).status).toBe(200);
});

test('the database holds no code, session token or feed address', async ({
  server,
  club,
}) => {
  const { visit, code } = await askForCode(server, club.secretary.email);
  const [, attempt] = /"attempt" value="(.+?)"/.exec(visit.page.body);
  const [, challenge] = /"code_challenge" value="(.+?)"/.exec(visit.page.body);
  const { headers } = await visit.submit({ code });
  const grant = new URL(headers.location).searchParams.get('code');
  const feed = (await turnOnFeed(club.secretary)).slice(-40, -4);

  const stored = JSON.stringify(await dumpRows(server));
  expect(stored).toContain(club.secretary.email);
  for (const secret of [
    code,
    ...attempt.split('.'),
    challenge,
    grant,
    feed,
    club.secretary.token,
  ])
    expect(stored).not.toContain(secret);
});
