import {
  addDocument,
  addNotice,
  aNotice,
  titlesOf,
} from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const toldOf = async member =>
  (await member.get('/messages')).items.map(told => told.announcementId);

test('sending tells every member once, however often it is retried', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const send = () =>
    club.secretary.post('/announcements', aNotice(), {
      'Idempotency-Key': 'k',
    });
  const [{ id }] = await Promise.all([send(), send()]);

  expect(await toldOf(aiko)).toEqual([id]);
  expect((await aiko.get('/announcements')).items).toMatchObject([
    { id, unread: true },
  ]);
  // Its sender gets her copy, but has nothing to read.
  expect((await club.secretary.get('/messages')).items).toMatchObject([
    { announcementId: id, current: false },
  ]);
  expect((await club.secretary.get('/home')).unreadCount).toBe(0);
});

test('reading clears one member’s dot and badge, and a GET does not', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const kenji = await club.addMember('Kenji');
  const path = `/announcements/${(await addNotice(club)).id}`;
  await kenji.get(path);
  await Promise.all([aiko.post(`${path}/read`), aiko.post(`${path}/read`)]);

  expect([await aiko.get('/home'), await kenji.get('/home')]).toMatchObject([
    { unreadCount: 0, announcements: [{ unread: false }] },
    { unreadCount: 1, announcements: [{ unread: true }] },
  ]);
});

test('the badge lets go of a notice after 60 days, and its dot stays', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await addNotice(club);
  server.clock.advance({ days: 59 });
  expect((await aiko.get('/home')).unreadCount).toBe(1);
  server.clock.advance({ days: 2 });
  expect(await aiko.get('/home')).toMatchObject({
    unreadCount: 0,
    announcements: [{ unread: true }],
  });
});

test('notices come newest first: three on Home, and fifty to a page though one is withdrawn', async ({
  club,
}) => {
  for (let i = 1; i <= 52; i += 1) await addNotice(club, { title: `${i}` });
  const { secretary } = club;
  const home = await secretary.get('/home');
  const first = await secretary.get('/announcements');
  await secretary.delete(`/announcements/${first.items.at(-1).id}`);
  const second = await secretary.get(`/announcements?after=${first.next}`);

  expect(titlesOf(home.announcements)).toEqual(['52', '51', '50']);
  expect(first.items).toHaveLength(50);
  expect([titlesOf(second.items), second.next]).toEqual([['2', '1'], null]);
  expect(
    await secretary.tries.get(
      `/announcements?after=${first.next.slice(0, 45)}`,
    ),
  ).toMatchObject({ status: 400, body: { fields: { after: {} } } });
});

test('only the secretariat sees which active members have not read one', async ({
  club,
}) => {
  const [aiko, , left] = await Promise.all(
    ['Aiko', 'Kenji', 'Shiro'].map(name => club.addMember(name)),
  );
  const path = `/announcements/${(await addNotice(club)).id}`;
  await club.secretary.patch(`/members/${left.id}`, { active: false });
  await aiko.post(`${path}/read`);

  const { readership } = await club.secretary.get(path);
  const { items } = await club.secretary.get(`${path}/unread`);
  expect(readership).toEqual({ members: 3, unread: 1 });
  expect(items).toMatchObject([{ name: 'Kenji' }]);
  expect(await aiko.get(path)).not.toHaveProperty('readership');
  expect((await aiko.tries.get(`${path}/unread`)).status).toBe(403);
});

test('a correction is quiet unless it asks to notify again', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id, body } = await addNotice(club);
  const path = `/announcements/${id}`;
  await aiko.post(`${path}/read`);

  await club.secretary.patch(path, { title: 'Dues' });
  expect(await aiko.get(path)).toMatchObject({
    title: 'Dues',
    body,
    unread: false,
    correctedAt: expect.stringMatching(/\+09:00$/),
  });
  expect(await toldOf(aiko)).toEqual([id]);

  await club.secretary.patch(path, { body: 'By 20 April.', notifyAgain: true });
  expect((await aiko.get(path)).unread).toBe(true);
  expect(await toldOf(aiko)).toEqual([id, id]);
});

test('a correction that is sent again is news to the first sender, and not to its own', async ({
  club,
}) => {
  const kenji = await club.addMember('Kenji', { role: 'secretariat' });
  const path = `/announcements/${(await addNotice(club)).id}`;
  await kenji.patch(path, { body: 'By 20 April.', notifyAgain: true });

  expect((await club.secretary.get(path)).unread).toBe(true);
  expect((await kenji.get(path)).unread).toBe(false);
});

test('attachments keep their order, and change only when a correction lists them', async ({
  club,
}) => {
  const { id: map } = await addDocument(club);
  const { id: menu } = await addDocument(club);
  const { id } = await addNotice(club, { attachmentIds: [menu, map] });
  const correct = async changes =>
    (await club.secretary.patch(`/announcements/${id}`, changes)).attachmentIds;

  expect(await correct({ title: 'Dinner' })).toEqual([menu, map]);
  expect(await correct({ attachmentIds: [map] })).toEqual([map]);
});

test('a withdrawn notice is gone, with the mail that had not left yet', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const path = `/announcements/${(await addNotice(club)).id}`;
  await club.secretary.delete(path);
  await server.runJobs();

  expect((await aiko.tries.get(path)).status).toBe(404);
  expect((await aiko.get('/home')).unreadCount).toBe(0);
  expect(server.mailbox.received).toEqual([]);
});

test('a notice at its limits is sent, and one past them is refused', async ({
  club,
}) => {
  const files = await Promise.all(
    Array.from({ length: 11 }, () => addDocument(club)),
  );
  const ids = files.map(({ id }) => id);
  const { id } = await addNotice(club, {
    title: '題'.repeat(200),
    body: '文'.repeat(20_000),
    attachmentIds: ids.slice(1),
  });

  for (const [facts, message] of [
    [{ title: ' ' }, 'title: This is required'],
    [{ body: null }, 'body: This is required'],
    [{ title: '題'.repeat(201) }, 'title: Use at most 200 characters'],
    [{ body: '文'.repeat(20_001) }, 'body: Use at most 20000 characters'],
    [{ attachmentIds: ids }, 'attachmentIds: At most 10 are allowed'],
    [
      { attachmentIds: [ids[0], ids[0]] },
      'attachmentIds: The same one is listed twice',
    ],
  ]) {
    const refusal = { status: 400, body: { message } };
    expect([
      await club.secretary.tries.post('/announcements', aNotice(facts)),
      await club.secretary.tries.patch(`/announcements/${id}`, facts),
    ]).toMatchObject([refusal, refusal]);
  }
  expect((await club.secretary.get('/announcements')).items).toMatchObject([
    { id, correctedAt: null },
  ]);
});

test('another club’s notice or attachment is not found, and nothing is sent', async ({
  server,
  club,
}) => {
  const { id } = await addNotice(club);
  const attachmentIds = [(await addDocument(club)).id];
  const { secretary: stranger } = await server.addClub({ code: 'other' });
  const path = `/announcements/${id}`;

  const answers = await Promise.all([
    stranger.tries.get(path),
    stranger.tries.get(`${path}/unread`),
    stranger.tries.get(`/announcements?after=${id}`),
    stranger.tries.post(`${path}/read`),
    stranger.tries.patch(path, { title: 'Ours' }),
    stranger.tries.delete(path),
    stranger.tries.post('/announcements', aNotice({ attachmentIds })),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(Array(7).fill(404));
  expect((await stranger.get('/announcements')).items).toEqual([]);
});
