import { addCommittee } from '../support/committees.js';
import { addDocument, addNotice, PDF_BYTES } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { fileLinksIn, nextMail } from '../support/mail.js';

const upload = (club, facts) =>
  addDocument(club, { purpose: 'notice', ...facts });

const send = (club, files, facts) =>
  addNotice(club, {
    attachmentIds: files.map(({ id }) => id),
    linkFiles: true,
    ...facts,
  });

const nextLinks = async server => (await nextMail(server)).flatMap(fileLinksIn);

/** The file's text, or the heading of the page that refuses it. */
async function behind(server, link) {
  const { status, body } = await server.nobody.tries.get(link);
  return status === 200 ? body : `${status} ${/<h1>(.*)</.exec(body)[1]}`;
}

test('a link answers with its file, shown only where that is safe, and marks nothing read', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await send(club, [
    await upload(club, { title: '<b>April', name: '週報.pdf' }),
    await upload(club, { name: 'a.html', type: 'text/html' }),
    await upload(club, { name: 'b.pdf', type: 'image/svg+xml' }),
  ]);
  const mail = (await nextMail(server)).find(({ to }) => to === aiko.email);
  expect(mail.html).toContain('Open “&lt;b&gt;April”');
  expect(mail.text).toContain('no sign-in until Wed 5 May');

  const [pdf, ...unsafe] = await Promise.all(
    fileLinksIn(mail).map(link => server.nobody.tries.get(link)),
  );
  expect(pdf.bytes).toEqual(PDF_BYTES);
  expect(pdf.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': expect.stringMatching(
      /^inline;.*%E9%80%B1%E5%A0%B1\.pdf$/,
    ),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
  });
  const download = {
    headers: {
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': expect.stringContaining('sandbox'),
    },
  };
  expect(unsafe).toMatchObject([download, download]);
  expect((await aiko.get(`/announcements/${id}`)).unread).toBe(true);
});

test('files are linked only when asked, and the bulletin’s last choice is kept', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const kept = async () => (await secretary.get('/home')).linksBulletin;
  const bulletin = await addDocument(club);
  await send(club, [await upload(club, { category: 'other' })]);
  expect(await kept()).toBe(false);
  await send(club, [bulletin]);
  expect(await nextLinks(server)).toHaveLength(2);

  await send(club, [bulletin], { linkFiles: undefined });
  expect(await kept()).toBe(true);
  const { id } = await send(club, [bulletin], { linkFiles: false });
  expect(await nextLinks(server)).toEqual([]);
  await secretary.delete(`/announcements/${id}`);
  expect(await kept()).toBe(false);
});

test('each mail’s link lasts 30 days, through corrections, until the tick is taken off', async ({
  server,
  club,
}) => {
  const { id } = await send(club, [await upload(club, { bytes: 'April' })]);
  const correct = edit => club.secretary.patch(`/announcements/${id}`, edit);
  const [first] = await nextLinks(server);

  server.clock.advance({ days: 29, hours: 23 });
  await correct({ title: 'Bulletin', notifyAgain: true });
  const [second] = await nextLinks(server);
  expect(await behind(server, first)).toBe('April');

  server.clock.advance({ hours: 1 });
  expect(await behind(server, first)).toBe(
    '404 This link has expired, after 30 days',
  );
  expect(await behind(server, second)).toBe('April');
  await correct({ linkFiles: false });
  expect(await behind(server, second)).toMatch(/404 .* opens only in Tsudoi/);
});

test('a link ends with its file or its notice, and waiting mail links the file that replaced it', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [draft, wrong, right] = await Promise.all(
    ['draft', 'wrong', 'right'].map(bytes => upload(club, { bytes })),
  );
  const path = `/announcements/${(await send(club, [draft])).id}`;
  await secretary.patch(path, { attachmentIds: [wrong.id] });
  const [toWrong] = await nextLinks(server);
  expect(await behind(server, toWrong)).toBe('wrong');

  server.clock.advance({ minutes: 1 });
  const attachmentIds = [right.id, draft.id];
  await secretary.patch(path, { attachmentIds, notifyAgain: true });
  const [toRight, toDraft] = await nextLinks(server);
  await secretary.delete(`/documents/${draft.id}`);
  for (const link of [toWrong, toDraft])
    expect(await behind(server, link)).toMatch(/404 .* withdrawn or replaced/);
  expect(await behind(server, toRight)).toBe('right');

  await secretary.delete(`${path}?keepFiles=true`);
  expect(await behind(server, toRight)).toBe('404 This notice was withdrawn');
});

test('a committee’s paper is linked only for its members, and only while they may read it', async ({
  server,
  club,
}) => {
  const youth = await addCommittee(club, 'Youth', [
    await club.addMember('Aiko'),
  ]);
  await club.addMember('Ben');
  await send(club, [await addDocument(club, { committeeId: youth.id })]);
  const [[toAiko], toBen] = (await nextMail(server)).map(fileLinksIn);
  expect(toBen).toEqual([]);
  expect(await behind(server, toAiko)).toContain('%PDF');

  await club.secretary.patch(`/committees/${youth.id}`, { members: [] });
  expect(await behind(server, toAiko)).toMatch(/404 .* no longer addressed/);
});
