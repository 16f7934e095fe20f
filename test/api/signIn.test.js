import { expect, test } from '../support/fixtures.js';
import { openHostedLogin, signInByMail } from '../support/hostedLogin.js';
import { askForCode } from '../support/signInSteps.js';

test('a club code is found whatever its case or width', async ({
  server,
  club,
}) => {
  expect(await server.nobody.get('/clubs/lookup?code= ＳＡＫＵra')).toEqual({
    code: club.code,
    name: club.name,
    isDemo: false,
  });
  expect(
    await server.nobody.tries.get('/clubs/lookup?code=zz99'),
  ).toMatchObject({ status: 404, body: { message: 'Club code not found' } });
});

test('a mailed code signs a member in, until they sign out', async ({
  server,
  club,
}) => {
  await club.addMember('Aiko');
  const aiko = await signInByMail(server, club.code, ' ＡＩＫＯ@Example.org ');
  expect((await aiko.get('/home')).member.name).toBe('Aiko');

  await aiko.post('/auth/signout');
  expect((await aiko.tries.get('/home')).status).toBe(401);
});

test('a phone number gets its code by SMS', async ({ server, club }) => {
  await club.addMember('Aiko', { phone: '090-0000-0001' });
  const { visit, code } = await askForCode(
    server,
    '０９０ 0000 0001',
    server.sms.sent,
  );
  await visit.submit({ code });
  expect((await visit.redeem()).body.member.name).toBe('Aiko');
});

test('known and unknown addresses get the same page', async ({
  server,
  club,
}) => {
  const visit = await openHostedLogin(server.url, club.code);
  const form = visit.page;
  const pageFor = async contact =>
    (await visit.submit({ contact }, form)).body
      .replaceAll(/[\w-]{43}\.[\w-]{43}/g, 'the attempt')
      .replace(contact, 'the address');
  expect(await pageFor('stranger@example.org')).toBe(
    await pageFor(club.secretary.email),
  );
});

test('a code works until its last second, then offers another', async ({
  server,
  club,
}) => {
  const inTime = await askForCode(server, club.secretary.email);
  const late = await askForCode(server, club.secretary.email);

  server.clock.advance({ seconds: 599 });
  expect((await inTime.visit.submit({ code: inTime.code })).status).toBe(303);

  server.clock.advance({ seconds: 2 });
  const refusal = await late.visit.submit({ code: late.code });
  expect(refusal).toMatchObject({
    status: 400,
    body: expect.stringContaining('Send me a code'),
  });
});

test('members who share an address choose who they are', async ({
  server,
  club,
}) => {
  await club.addMember('Sora', { email: 'home@example.org' });
  const umi = await club.addMember('Umi', { email: 'home@example.org' });
  const { visit, code } = await askForCode(server, 'home@example.org');
  const choice = await visit.submit({ code });

  expect(
    (await visit.submit({ memberId: club.secretary.id }, choice)).status,
  ).toBe(400);
  await visit.submit({ memberId: umi.id }, choice);
  expect((await visit.redeem()).body.member.name).toBe('Umi');
});

test('a shared phone number never opens a secretariat account', async ({
  server,
  club,
}) => {
  const phone = '03-0000-0000';
  await club.secretary.patch(`/members/${club.secretary.id}`, { phone });
  await club.addMember('Spouse', { phone });
  const { visit, code } = await askForCode(server, phone, server.sms.sent);
  await visit.submit({ code });
  expect((await visit.redeem()).body.member.name).toBe('Spouse');
});

test('a token ends after 90 days unused', async ({ server, club }) => {
  const idle = await club.addMember('Idle');
  server.clock.advance({ days: 89 });
  await club.secretary.get('/home');
  server.clock.advance({ days: 2 });

  expect((await club.secretary.tries.get('/home')).status).toBe(200);
  expect((await idle.tries.get('/home')).status).toBe(401);
});
