import { expect, test } from '../support/fixtures.js';
import { codeAfter, openHostedLogin } from '../support/hostedLogin.js';
import { askForCode } from '../support/signInSteps.js';

const HOME = 'home@example.org';
const WRONG = /is not right/;
const ENDED = /can no longer be used/;

/** Another page under the same challenge, and the code that it asked for. */
async function askAgain(server, { visit: { codeVerifier } }, contact) {
  const visit = await openHostedLogin(server.url, 'sakura', { codeVerifier });
  const code = await codeAfter(server.mailbox.received, () =>
    visit.submit({ contact }),
  );
  return { visit, code, form: visit.page };
}

test('any live code of the same address and challenge works, and one sign-in ends them all', async ({
  server,
  club,
}) => {
  const { email } = club.secretary;
  const aiko = await club.addMember('Aiko');
  const first = await askForCode(server, email);
  const { visit, code, form } = await askAgain(server, first, email);
  const aikos = await askAgain(server, first, aiko.email);

  expect((await visit.submit({ code: aikos.code })).body).toMatch(WRONG);
  expect((await visit.submit({ code: first.code })).status).toBe(303);
  expect((await first.visit.submit({ code })).status).toBe(303);

  const sessions = await Promise.all([visit.redeem(), first.visit.redeem()]);
  expect(sessions.map(({ status }) => status).sort()).toEqual([200, 400]);
  for (const spent of [first.code, code])
    expect((await visit.submit({ code: spent }, form)).body).toMatch(ENDED);
});

test('those codes share five tries, and a new one revives none of them', async ({
  server,
  club,
}) => {
  const { email } = club.secretary;
  const first = await askForCode(server, email);
  for (const code of '123') await first.visit.submit({ code });
  const { visit, code, form } = await askAgain(server, first, email);

  expect((await visit.submit({ code: '4' })).body).toMatch(WRONG);
  const { body } = await visit.submit({ code: '5' });
  expect(body).toMatch(ENDED);
  expect(body).toContain(`value="${email}"`);
  expect((await visit.submit({ code }, form)).body).toMatch(ENDED);

  const third = await askAgain(server, first, email);
  expect((await third.visit.submit({ code })).body).toMatch(WRONG);
  expect((await third.visit.submit({ code: third.code })).status).toBe(303);
});

test('neither a later code nor repeating a step lengthens a code’s life', async ({
  server,
  club,
}) => {
  const first = await askForCode(server, club.secretary.email);
  await first.visit.submit({ code: first.code });
  server.clock.advance({ minutes: 9 });
  const { visit, form } = await askAgain(server, first, club.secretary.email);

  expect((await visit.submit({ code: first.code })).status).toBe(303);
  server.clock.advance({ minutes: 2 });
  expect((await visit.submit({ code: first.code }, form)).body).toMatch(WRONG);
});

test('a name can be chosen again, but only on the form that gave the code', async ({
  server,
  club,
}) => {
  const sora = await club.addMember('Sora', { email: HOME });
  const umi = await club.addMember('Umi', { email: HOME });
  const { visit, code } = await askForCode(server, HOME);
  // Whoever passed on the address of this page has the same visit, and no code.
  const passedOn = visit.page.body.replace('/auth/code', '/auth/member');
  const names = await visit.submit({ code }, await visit.reload());
  const choose = ({ id }, form = names) => visit.submit({ memberId: id }, form);

  expect((await choose(sora, { body: passedOn })).body).toMatch(ENDED);
  const [one, other] = await Promise.all([choose(sora), choose(sora)]);
  expect(one.headers.location).toContain('code=');
  expect(other.headers.location).toBe(one.headers.location);

  await choose(umi);
  expect((await visit.redeem()).body.member.name).toBe('Umi');
  visit.page = one;
  expect((await visit.redeem()).status).toBe(400);
  expect((await choose(sora)).body).toMatch(ENDED);
});
