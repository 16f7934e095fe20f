import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { limits } from '../../common/limits.js';
import { addDocument, aDocument } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const largest = () => randomBytes(limits.uploadBytes);

/** A download whose headers have come, and whose body nobody is reading. */
async function stalledDownload({ url, token }, id) {
  const headers = { Authorization: `Bearer ${token}` };
  const request = get(`${url}/documents/${id}/file`, { headers, agent: false });
  const [response] = await once(request, 'response');
  return response;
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
