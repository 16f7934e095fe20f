import { turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { signInByMail } from '../support/hostedLogin.js';
import { nextMail, replyLinkIn } from '../support/mail.js';
import { dumpRows } from '../support/rows.js';
import { askForCode } from '../support/signInSteps.js';

const OFFICE = 'secretary@sakura.example.org';
const HOME = 'setsuko@example.org';

const handoverOf = ({ id }) => `/members/${id}/handover`;

test('a member takes over the office address, and nothing of the predecessor’s opens any more', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  await club.addMeeting();
  const link = replyLinkIn(
    (await nextMail(server)).find(({ to }) => to === OFFICE),
  );
  const feed = await turnOnFeed(secretary);
  const { visit, code } = await askForCode(server, OFFICE);

  const terms = { successorId: aiko.id, stays: true, ownEmail: HOME };
  const preview = await secretary.post(
    `${handoverOf(secretary)}/preview`,
    terms,
  );
  expect(preview.successor).toMatchObject({
    email: OFFICE,
    formerEmail: aiko.email,
  });
  for (const url of [link, feed]) await server.nobody.get(url);
  expect(await secretary.post(handoverOf(secretary), terms)).toEqual(preview);

  for (const { tries } of [secretary, aiko])
    expect((await tries.get('/home')).status).toBe(401);
  for (const url of [link, feed])
    expect((await server.nobody.tries.get(url)).status).toBe(404);
  expect((await visit.submit({ code })).headers.location ?? '').not.toContain(
    'code=',
  );

  const successor = await signInByMail(server, 'sakura', OFFICE);
  expect(successor).toMatchObject({ id: aiko.id, role: 'secretariat' });
  expect(await signInByMail(server, 'sakura', HOME)).toMatchObject({
    id: secretary.id,
    role: 'member',
  });

  await successor.patch('/club', { name: 'New Sakura' });
  expect(
    await server.database.many(
      `select action, actor_id as actor from history
       where action in ('event.add', 'secretariat.handOver', 'club.change') order by position`,
    ),
  ).toEqual([
    { action: 'event.add', actor: secretary.id },
    { action: 'secretariat.handOver', actor: secretary.id },
    { action: 'club.change', actor: aiko.id },
  ]);
});

test('a new clerk takes over from one who leaves, and a faulty handover changes nothing', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const former = await secretary.post('/members', {
    name: 'Gone',
    active: false,
  });
  const before = await dumpRows(server);

  for (const [terms, field] of [
    [{}, 'name'],
    [{ successorId: aiko.id, name: 'Nao' }, 'successorId'],
    [{ successorId: secretary.id }, 'successorId'],
    [{ successorId: former.id }, 'successorId'],
    [{ name: 'Nao', ownEmail: OFFICE.toUpperCase() }, 'ownEmail'],
  ]) {
    const { body } = await secretary.tries.post(handoverOf(secretary), {
      stays: true,
      ...terms,
    });
    expect(body.fields).toHaveProperty(field);
  }
  const terms = { name: 'aiko', kind: 'staff', stays: false };
  expect((await secretary.tries.post(handoverOf(aiko), terms)).status).toBe(
    409,
  );
  const preview = await secretary.post(
    `${handoverOf(secretary)}/preview`,
    terms,
  );
  expect(preview.successor.hasNamesake).toBe(true);
  expect(await dumpRows(server)).toEqual(before);

  await secretary.post(handoverOf(secretary), { ...terms, name: 'Nao' });
  const nao = await signInByMail(server, 'sakura', OFFICE);
  expect(nao).toMatchObject({
    name: 'Nao',
    kind: 'staff',
    role: 'secretariat',
  });
  expect(await nao.get(`/members/${secretary.id}`)).toMatchObject({
    email: null,
    role: 'member',
    leftOn: '2027-04-05',
  });
});
