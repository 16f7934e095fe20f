import { addCommittee } from '../support/committees.js';
import { addDocument, addNotice, titlesOf } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const listedFor = async member =>
  titlesOf((await member.get('/documents')).items).sort();

async function addYouth(club) {
  const inside = await club.addMember('Aiko');
  const outside = await club.addMember('Ben');
  const { id } = await addCommittee(club, 'Youth', [inside]);
  return { inside, outside, committeeId: id };
}

const addFile = async (club, title) =>
  (await addDocument(club, { title, purpose: 'notice' })).id;

test('a kept file outlives its notice, for the same people and in its category', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { inside, outside, committeeId } = await addYouth(club);
  const { id: eventId } = await club.addMeeting();
  for (const [title, audience, query] of [
    ['Bulletin', {}, '?keepFiles=true'],
    ['Budget', { committeeId }, '?keepFiles=true'],
    ['Map', { eventId }, '?keepFiles=true'],
    ['Slip', {}, ''],
  ]) {
    const attachmentIds = [await addFile(club, title)];
    const { id } = await addNotice(club, { ...audience, attachmentIds });
    await secretary.delete(`/announcements/${id}${query}`);
  }
  const files = [await addFile(club, 'Menu'), await addFile(club, 'Draft')];
  const { id } = await addNotice(club, { attachmentIds: files });
  await secretary.patch(`/announcements/${id}`, {
    attachmentIds: [],
    keepFileIds: [files[0], await addFile(club, 'Never attached')],
  });

  server.clock.advance({ days: 8 });
  await server.runJobs();
  expect(await listedFor(inside)).toEqual([
    'Budget',
    'Bulletin',
    'Map',
    'Menu',
  ]);
  expect(await listedFor(outside)).toEqual(['Bulletin', 'Map', 'Menu']);
  expect((await outside.get(`/events/${eventId}`)).documents).toMatchObject([
    { title: 'Map', category: 'newsletter' },
  ]);
  expect(await server.database.run('select from documents')).toBe(4);
});

test('a document is renamed and refiled, and a preview says for whom', async ({
  club,
}) => {
  const { secretary } = club;
  const { inside, outside, committeeId } = await addYouth(club);
  const id = await addFile(club, 'scan0001');
  const notice = `/announcements/${(await addNotice(club, { attachmentIds: [id] })).id}`;
  const path = `/documents/${id}`;

  await secretary.patch(path, { title: 'Budget', category: 'other' });
  const place = { committeeId };
  expect(await secretary.post(`${path}/preview`, { place })).toMatchObject({
    before: { audience: 'notice', members: 3 },
    after: { audience: 'committee', committeeName: 'Youth', members: 1 },
  });
  expect((await outside.get(notice)).attachments).toMatchObject([
    { title: 'Budget', category: 'other', audience: 'notice' },
  ]);

  await secretary.patch(path, { place, was: { place: null } });
  expect((await outside.get(notice)).attachments).toEqual([]);
  await secretary.delete(notice);
  expect([await listedFor(inside), await listedFor(outside)]).toEqual([
    ['Budget'],
    [],
  ]);

  expect(
    await secretary.tries.patch(path, { place: {}, was: { place: null } }),
  ).toMatchObject({
    status: 409,
    body: { current: { place } },
  });
  await secretary.patch(path, { place: {}, was: { place } });
  expect(await listedFor(outside)).toEqual(['Budget']);
});

test('a move to a full event, or to two places, is refused and loses nothing', async ({
  club,
}) => {
  const { secretary } = club;
  const { id: committeeId } = await addCommittee(club, 'Youth');
  const { id: eventId } = await club.addMeeting();
  for (let i = 0; i < 10; i += 1) await addDocument(club, { eventId });
  const id = await addFile(club, 'Map');
  const notice = await addNotice(club, { eventId, attachmentIds: [id] });
  const path = `/announcements/${notice.id}`;

  const answers = [
    await secretary.tries.delete(`${path}?keepFiles=true`),
    await secretary.tries.delete(`${path}?keepFiles=yes`),
    await secretary.tries.patch(`/documents/${id}`, { place: { eventId } }),
    await secretary.tries.patch(`/documents/${id}`, {
      place: { eventId, committeeId },
    }),
  ];
  expect(answers.map(({ body }) => body.code)).toEqual([
    'tooManyDocuments',
    'invalid',
    'tooManyDocuments',
    'invalid',
  ]);
  expect(await secretary.get(path)).toEqual(notice);
});
