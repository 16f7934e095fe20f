import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { limits } from '../../common/limits.js';
import { addCommittee } from '../support/committees.js';
import {
  addDocument,
  addNotice,
  aDocument,
  titlesOf,
} from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const largest = () => randomBytes(limits.uploadBytes);

/** A download whose headers have come, and whose body nobody is reading. */
async function stalledDownload({ url, token }, id) {
  const headers = { Authorization: `Bearer ${token}` };
  const request = get(`${url}/documents/${id}/file`, { headers, agent: false });
  const [response] = await once(request, 'response');
  return response;
}

async function statusesFor(caller, id) {
  const paths = [`/${id}`, `/${id}/file`, `?after=${id}`];
  const answers = await Promise.all(
    paths.map(path => caller.tries.get(`/documents${path}`)),
  );
  return answers.map(({ status }) => status);
}

test('a file of exactly 20 MB comes back byte for byte', async ({ club }) => {
  const bytes = largest();
  const { id, sizeBytes } = await addDocument(club, { bytes });
  const aiko = await club.addMember('Aiko');
  const file = await aiko.tries.get(`/documents/${id}/file`);
  expect(sizeBytes).toBe(20_971_520);
  expect(file.bytes.equals(bytes)).toBe(true);
});

for (const name of ['週報 第1201号 𠮷.pdf', 'Réunion.pdf', 'تقرير 100%.pdf']) {
  test(`the file name ${name} is kept`, async ({ club }) => {
    const { id, fileName } = await addDocument(club, { name });
    const { headers } = await club.secretary.tries.get(`/documents/${id}/file`);
    const [, encoded] = headers['content-disposition'].split("UTF-8''");
    expect([fileName, decodeURIComponent(encoded)]).toEqual([name, name]);
  });
}

test('a page is served so that it cannot run, and its name adds no header', async ({
  club,
}) => {
  const { id } = await addDocument(club, {
    bytes: '<script>alert(1)</script>',
    type: 'text/html',
    fileName: 'a"\r\nX-Extra: 1.html',
  });
  const { headers } = await club.secretary.tries.get(`/documents/${id}/file`);
  expect(headers).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment;/),
    'content-security-policy': expect.stringContaining('sandbox'),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(headers).not.toHaveProperty('x-extra');
});

test('a bad upload is refused by name and leaves nothing', async ({
  server,
  club,
}) => {
  const refusalOf = async (...request) => {
    const { status, body } = await club.secretary.tries.post(
      '/documents',
      ...request,
    );
    return `${status} ${body.message}`;
  };
  const fileless = aDocument();
  fileless.delete('file');
  const cutShort = [
    '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF',
    { 'Content-Type': 'multipart/form-data; boundary=cut' },
  ];

  expect([
    await refusalOf(aDocument({ bytes: '' })),
    await refusalOf(aDocument({ bytes: Buffer.alloc(limits.uploadBytes + 1) })),
    await refusalOf(fileless),
    await refusalOf(...cutShort),
    await refusalOf(aDocument({ title: ' ' })),
    await refusalOf(aDocument({ category: 'minutes' })),
    await refusalOf(aDocument({ name: 'a'.repeat(256) })),
    await refusalOf(aDocument({ fileName: 'a\0.pdf' })),
  ]).toEqual([
    '400 The file is empty',
    '413 A file can be at most 20 MB',
    '400 Choose a file',
    '400 The upload did not arrive whole. Try again',
    '400 title: This is required',
    '400 category: Choose one of: newsletter, material, other',
    '400 fileName: Use at most 255 characters',
    '400 fileName: This holds a character that cannot be saved',
  ]);
  expect(await server.database.many('select id from documents')).toEqual([]);
});

test('an upload sent again with its key makes one document', async ({
  club,
}) => {
  const send = () =>
    club.secretary.post('/documents', aDocument(), { 'Idempotency-Key': 'k' });
  expect(await send()).toEqual(await send());
  expect((await club.secretary.get('/documents')).items).toHaveLength(1);
});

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

test('more stalled downloads than the pool has connections hold nobody up', async ({
  server,
  club,
}) => {
  const bytes = largest();
  const { id } = await addDocument(club, { bytes });
  const [patient, ...others] = await Promise.all(
    Array.from({ length: 15 }, () => stalledDownload(club.secretary, id)),
  );
  expect((await club.secretary.get('/documents')).items).toHaveLength(1);

  others.forEach(response => response.destroy());
  expect((await buffer(patient)).equals(bytes)).toBe(true);
  expect(server.logged.join('')).not.toContain('request failed');
});

test('a download whose document is deleted halfway fails, and is not just short', async ({
  club,
}) => {
  const { id } = await addDocument(club, { bytes: largest() });
  const response = await stalledDownload(club.secretary, id);
  await club.secretary.delete(`/documents/${id}`);
  await expect(buffer(response)).rejects.toThrow('aborted');
});
