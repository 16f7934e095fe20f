import { addChair, aGathering } from '../support/chairs.js';
import {
  addDocument,
  addNotice,
  aDocument,
  aNotice,
} from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { dumpRows } from '../support/rows.js';

test('a chair runs her committee’s notices and papers, and those of its events', async ({
  club,
}) => {
  const { chair, aiko, youth } = await addChair(club);
  const { id: eventId } = await chair.post('/events', aGathering(youth));
  await aiko.put(`/events/${eventId}/response`, { answer: 'attend' });

  for (const place of [{ committeeId: youth.id }, { eventId }]) {
    const paper = await chair.post('/documents', aDocument(place));
    const file = await chair.post(
      '/documents',
      aDocument({ purpose: 'notice' }),
    );
    const attachmentIds = [paper.id, file.id];
    const notice = await chair.post(
      '/announcements',
      aNotice({ ...place, attachmentIds }),
    );
    const path = `/announcements/${notice.id}`;
    await chair.patch(path, { title: 'Agenda' });
    await chair.patch(`/documents/${file.id}`, { title: 'Map' });

    const seen = await aiko.get(path);
    expect(seen).toMatchObject({
      title: 'Agenda',
      attachments: [{}, { title: 'Map' }],
    });
    expect(JSON.stringify(seen)).not.toMatch(/\.manage|readership/);
    expect(notice.can).toContain('notices.manage');
    for (const { can } of notice.attachments)
      expect(can).toContain('documents.manage');

    await chair.delete(`${path}?keepFiles=true`);
    expect(await aiko.get(`/documents/${file.id}`)).toMatchObject(place);
    for (const id of attachmentIds) await chair.delete(`/documents/${id}`);
  }
  expect((await aiko.get('/documents')).items).toEqual([]);
});

test('a chair reaches nobody else, and touches no document that is not hers', async ({
  server,
  club,
}) => {
  const { chair, youth, nominations } = await addChair(club);
  const { get, post, patch, delete: remove } = chair.tries;
  const hers = { committeeId: youth.id };
  const theirs = { committeeId: nominations.id };
  const paper = `/documents/${(await addDocument(club, hers)).id}`;
  const notice = `/announcements/${(await addNotice(club, hers)).id}`;
  async function addCarried(...audiences) {
    const file = await addDocument(club, { purpose: 'notice' });
    for (const audience of audiences)
      await addNotice(club, { ...audience, attachmentIds: [file.id] });
    return file;
  }
  const places = [
    [403, {}],
    [403, theirs],
    [403, { eventId: (await club.addMeeting()).id }],
    [404, { eventId: (await club.addMeeting(aGathering(nominations))).id }],
  ];
  const documents = [
    [403, await addDocument(club)],
    [403, await addCarried({})],
    [403, await addCarried(hers, {})],
    [404, await addDocument(club, theirs)],
    [404, await addCarried(theirs)],
    [404, await addCarried()],
  ];
  const notices = [
    [403, await addNotice(club)],
    [404, await addNotice(club, theirs)],
  ];
  async function expectAll(status, tries) {
    const answers = await Promise.all(tries);
    expect(answers.map(answer => answer.status)).toEqual(
      tries.map(() => status),
    );
  }
  const before = await dumpRows(server);

  for (const [status, place] of places)
    await expectAll(status, [
      get(`/announcement-audience?${new URLSearchParams(place)}`),
      post('/announcements', aNotice(place)),
      post('/documents', aDocument(place)),
      post(`${paper}/preview`, { place }),
      patch(paper, { place }),
    ]);
  for (const [status, { id }] of documents)
    await expectAll(status, [
      post('/announcements', aNotice({ ...hers, attachmentIds: [id] })),
      patch(notice, { attachmentIds: [id] }),
      post(`/documents/${id}/preview`, {}),
      patch(`/documents/${id}`, { place: hers }),
      remove(`/documents/${id}`),
    ]);
  for (const [status, { id }] of notices)
    await expectAll(status, [
      get(`/announcements/${id}/unread`),
      patch(`/announcements/${id}`, { notifyAgain: true }),
      remove(`/announcements/${id}`),
    ]);

  expect(await dumpRows(server)).toEqual(before);
});
