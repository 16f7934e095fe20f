import { issueToken } from '../../server/actions/sessions.js';
import { callerFor } from '../support/caller.js';
import { turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { inboxOf } from '../support/inbox.js';
import { askForCode } from '../support/signInSteps.js';

for (const [what, change, back] of [
  ['deactivation', { active: false }, { active: true }],
  [
    'a new address',
    { email: 'new@example.org' },
    { email: 'aiko@example.org' },
  ],
]) {
  test(`${what} ends codes, reply links and the feed, even when it is undone`, async ({
    server,
    club,
  }) => {
    const aiko = await club.addMember('Aiko');
    await club.addMeeting();
    const [{ replyToken }] = await inboxOf(aiko);
    const feed = await turnOnFeed(aiko);
    const asked = await askForCode(server, aiko.email);
    const granted = await askForCode(server, aiko.email);
    await granted.visit.submit({ code: granted.code });

    await club.secretary.patch(`/members/${aiko.id}`, change);
    await club.secretary.patch(`/members/${aiko.id}`, back);

    expect((await asked.visit.submit({ code: asked.code })).status).toBe(400);
    expect((await granted.visit.redeem()).status).toBe(400);
    expect((await server.nobody.tries.get(`/r/${replyToken}`)).status).toBe(
      404,
    );
    expect((await server.nobody.tries.get(feed)).status).toBe(404);
  });
}

test('a new number ends the feed of a member with no e-mail, though they had signed out', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko', {
    email: null,
    phone: '090-0000-0001',
  });
  const feed = await turnOnFeed(aiko);
  await aiko.post('/auth/signout');

  await club.secretary.patch(`/members/${aiko.id}`, { phone: '090-0000-0002' });

  expect((await server.nobody.tries.get(feed)).status).toBe(404);
});

test('whoever shared an address does not follow a member into the secretariat', async ({
  server,
  club,
}) => {
  const email = 'home@example.org';
  const sora = await club.addMember('Sora', { email });
  const umi = await club.addMember('Umi', { email });
  const { visit, code } = await askForCode(server, email);
  await visit.submit({ code });
  await visit.submit({ memberId: umi.id });
  const asUmi = {
    Authorization: `Bearer ${(await visit.redeem()).body.token}`,
  };
  const { url: feed } = await server.nobody.post(
    '/me/calendar-feed',
    {},
    asUmi,
  );
  const kept = await askForCode(server, email);

  await club.secretary.patch(`/members/${sora.id}`, {
    email: 'sora@example.org',
  });
  await club.secretary.patch(`/members/${umi.id}`, { role: 'secretariat' });

  expect(
    await server.nobody.tries.get('/home', undefined, asUmi),
  ).toMatchObject({ status: 401, body: { values: { reason: 'roleChanged' } } });
  expect((await server.nobody.tries.get(feed)).status).toBe(404);
  expect((await kept.visit.submit({ code: kept.code })).status).toBe(400);
});

test('promotion ends a feed made through a shared address after its sign-out, and no other', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const umi = await club.addMember('Umi');
  const token = await issueToken(
    server.database.forClub(club),
    { memberId: umi.id, shared: true },
    server.clock.now(),
  );
  const sharer = callerFor(server.url, token);
  const [own, shared] = [await turnOnFeed(aiko), await turnOnFeed(sharer)];
  await sharer.post('/auth/signout');

  for (const { id } of [aiko, umi])
    await club.secretary.patch(`/members/${id}`, { role: 'secretariat' });

  expect((await server.nobody.tries.get(own)).status).toBe(200);
  expect((await server.nobody.tries.get(shared)).status).toBe(404);
});
