import { addCommittee } from '../support/committees.js';
import {
  addDocument,
  addNotice,
  aDocument,
  titlesOf,
} from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

async function statusesFor(caller, id) {
  const paths = [`/${id}`, `/${id}/file`, `?after=${id}`];
  const answers = await Promise.all(
    paths.map(path => caller.tries.get(`/documents${path}`)),
  );
  return answers.map(({ status }) => status);
}

test('an event takes ten documents, even when more arrive at once', async ({
  club,
}) => {
  const { id: eventId } = await club.addMeeting();
  const answers = await Promise.all(
    Array.from({ length: 11 }, () =>
      club.secretary.tries.post('/documents', aDocument({ eventId })),
    ),
  );
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
    {
      status: 400,
      body: { message: 'An event can have at most 10 documents' },
    },
  ]);
  const { documents } = await club.secretary.get(`/events/${eventId}`);
  expect(documents).toHaveLength(10);
});

test('documents come by category, newest first, a page at a time, whatever is deleted meanwhile', async ({
  club,
}) => {
  for (let i = 1; i <= 52; i += 1) await addDocument(club, { title: `${i}` });
  await addDocument(club, { title: 'Bylaws', category: 'other' });

  const path = '/documents?category=newsletter';
  const first = await club.secretary.get(path);
  await club.secretary.delete(`/documents/${first.items.at(-1).id}`);
  const second = await club.secretary.get(`${path}&after=${first.next}`);
  expect(first.items).toHaveLength(50);
  expect([titlesOf(second.items), second.next]).toEqual([['2', '1'], null]);

  const { items } = await club.secretary.get('/document-categories');
  expect(
    items.map(({ category, latest, more }) => [
      category,
      titlesOf(latest),
      more,
    ]),
  ).toEqual([
    ['newsletter', ['52', '51', '50', '49'], true],
    ['material', [], false],
    ['other', ['Bylaws'], false],
  ]);
});

test('a committee event’s document reaches nobody else by any road', async ({
  club,
}) => {
  const [inside, outside] = await Promise.all(
    ['Aiko', 'Kenji'].map(name => club.addMember(name)),
  );
  const { id: committeeId } = await addCommittee(club, 'Youth', [inside]);
  const event = await club.addMeeting({ type: 'committee', committeeId });
  const { id } = await addDocument(club, { eventId: event.id });
  const notice = await addNotice(club, { attachmentIds: [id] });

  const roads = [
    '/documents',
    '/document-categories',
    `/events/${event.id}`,
    `/announcements/${notice.id}`,
  ];
  for (const road of roads) {
    const shows = async caller =>
      (await caller.tries.get(road)).bytes.includes(id);
    const seen = await Promise.all(
      [inside, club.secretary, outside].map(shows),
    );
    expect(seen, road).toEqual([true, true, false]);
  }
  expect(await statusesFor(inside, id)).toEqual([200, 200, 200]);
  expect(await statusesFor(outside, id)).toEqual([404, 404, 404]);
});

test('another club’s document or event is not found', async ({
  server,
  club,
}) => {
  const { id: eventId } = await club.addMeeting();
  const { id } = await addDocument(club);
  const { secretary: stranger } = await server.addClub({ code: 'other' });

  expect(await statusesFor(stranger, id)).toEqual([404, 404, 404]);
  expect([
    await stranger.tries.delete(`/documents/${id}`),
    await stranger.tries.post('/documents', aDocument({ eventId })),
  ]).toMatchObject([{ status: 404 }, { status: 404 }]);
  expect(await statusesFor(club.secretary, id)).toEqual([200, 200, 200]);
});

test('only the secretariat deletes a document, and it leaves its notice too', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await addDocument(club);
  const notice = await addNotice(club, { attachmentIds: [id] });
  expect((await aiko.tries.delete(`/documents/${id}`)).status).toBe(403);

  await club.secretary.delete(`/documents/${id}`);
  expect(await statusesFor(aiko, id)).toEqual([404, 404, 404]);
  expect((await aiko.get(`/announcements/${notice.id}`)).attachments).toEqual(
    [],
  );
});

test('a file for a notice is seen only while the notice carries it', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await addDocument(club, { purpose: 'notice' });
  const seen = async () => [
    (await aiko.get('/documents')).items.length,
    ...(await statusesFor(aiko, id)),
  ];
  expect(await seen()).toEqual([0, 404, 404, 404]);

  const notice = await addNotice(club, { attachmentIds: [id] });
  expect(await seen()).toEqual([1, 200, 200, 200]);

  await club.secretary.delete(`/announcements/${notice.id}`);
  expect(await seen()).toEqual([0, 404, 404, 404]);
});

test('a file whose notice was never sent is deleted after a week', async ({
  server,
  club,
}) => {
  await addDocument(club, { title: 'Filed' });
  const sent = await addDocument(club, { title: 'Sent', purpose: 'notice' });
  await addDocument(club, { title: 'Unsent', purpose: 'notice' });
  await addNotice(club, { attachmentIds: [sent.id] });
  const storedAfter = async duration => {
    server.clock.advance(duration);
    await server.runJobs();
    return titlesOf(
      await server.database.many('select title from documents order by title'),
    );
  };
  expect(await storedAfter({ days: 6 })).toEqual(['Filed', 'Sent', 'Unsent']);
  expect(await storedAfter({ days: 2 })).toEqual(['Filed', 'Sent']);
});
