import { limits } from '../../common/limits.js';
import { justBefore } from '../support/badLine.js';
import { button, field, text } from '../support/browser.js';
import { pickWith, savedBy } from '../support/browserFiles.js';
import { addDocument, PDF_BYTES } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const keptClubs = page => page.evaluate(() => caches.keys());

test('10. Club scoping', async ({ server, club, open }) => {
  const clubB = await server.addClub({ code: 'other' });
  const { id } = await addDocument(clubB);

  const theirs = await open(await clubB.addMember('Kenji'), `documents/${id}`);
  expect((await savedBy(button(theirs, 'Open'))).bytes).toEqual(PDF_BYTES);

  const page = await open(await club.addMember('Aiko'), `documents/${id}`);
  await expect(text(page, 'Not found')).toBeVisible();
  await expect(text(page, 'April bulletin')).toBeHidden();
});

test('an upload shows its progress, and a member opens it under its own name', async ({
  club,
  open,
}) => {
  const bytes = Buffer.alloc(2 ** 21, '週報');
  const desk = await open(club.secretary, 'documents');
  await expect(text(desk, 'No documents yet')).toBeVisible();
  await button(desk, 'Upload a document').click();
  await pickWith(desk, 'Choose a file', '週報 第1201号.pdf', bytes);
  await expect(field(desk, 'Title')).toHaveValue('週報 第1201号');

  const network = await desk.context().newCDPSession(desk);
  const limitUploads = uploadThroughput =>
    network.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput,
    });
  await limitUploads(50_000);
  await button(desk, 'Upload').click();
  await expect(
    desk.getByRole('progressbar', { name: 'Uploading 週報 第1201号.pdf' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await limitUploads(-1);
  await expect(button(desk, 'Details: 週報 第1201号')).toBeVisible();

  const page = await open(await club.addMember('Aiko'), 'documents');
  const saved = await savedBy(text(page, '週報 第1201号'));
  expect([saved.name, saved.bytes.equals(bytes)]).toEqual([
    '週報 第1201号.pdf',
    true,
  ]);
});

test('a missing, empty or oversized file and a broken upload each say so, and lose nothing', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'documents/new');
  await field(page, 'Title').fill('Bylaws');
  await button(page, 'Upload').click();
  await expect(
    page.getByRole('alert').getByText('Choose a file'),
  ).toBeVisible();

  await pickWith(page, 'Choose a file', 'empty.pdf', Buffer.alloc(0));
  await expect(text(page, 'The file is empty')).toBeVisible();
  await pickWith(
    page,
    'Choose a file',
    'huge.pdf',
    Buffer.alloc(limits.uploadBytes + 1),
  );
  await expect(text(page, 'A file can be at most 20 MB')).toBeVisible();

  await pickWith(page, 'Choose a file', 'rules.pdf');
  await page.route('**/documents', route => route.abort(), { times: 1 });
  await button(page, 'Upload').click();
  await expect(text(page, 'Could not save, try again')).toBeVisible();
  await button(page, 'Upload').click();
  await expect(button(page, 'Details: Bylaws')).toBeVisible();
  expect((await club.secretary.get('/documents')).items).toMatchObject([
    { title: 'Bylaws', fileName: 'rules.pdf' },
  ]);
});

test('the secretariat attaches a document to an event, and deletes it', async ({
  club,
  open,
}) => {
  const path = `events/${(await club.addMeeting()).id}`;
  const desk = await open(club.secretary, path);
  await button(desk, 'Attach a document').click();
  await pickWith(desk, 'Choose a file', 'Seating plan.pdf');
  await button(desk, 'Upload').click();
  await button(desk, 'Details: Seating plan').click();

  const page = await open(await club.addMember('Aiko'), path);
  await expect(text(page, 'Seating plan')).toBeVisible();
  await expect(button(page, 'Attach a document')).toBeHidden();

  await button(desk, 'Delete').click();
  await button(desk.getByRole('dialog'), 'Delete').click();
  await expect(button(desk, 'Attach a document')).toBeVisible();
  await expect(text(desk, 'Seating plan')).toHaveCount(0);

  await text(page, 'Seating plan').click();
  await expect(text(page, 'Not found')).toBeVisible();
});

test('a category reads on to its oldest document', async ({ club, open }) => {
  for (let i = 1; i <= 55; i += 1)
    await addDocument(club, { title: `No. ${i}` });
  const page = await open(club.secretary, 'documents');
  await button(page, 'Show all: Newsletters').click();
  await text(page, 'No. 50').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, /^No\. 1$/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('an opened document stays readable offline after a restart, and goes at sign-out', async ({
  club,
  open,
}) => {
  await addDocument(club, { title: 'March bulletin' });
  await addDocument(club);
  const aiko = await club.addMember('Aiko');
  const page = await open(aiko, 'documents');
  await savedBy(text(page, 'April bulletin'));

  await page.reload();
  await expect(text(page, 'On this device')).toHaveCount(1);
  await page.context().setOffline(true);
  await expect(text(page, 'Offline — showing saved data')).toBeVisible();
  expect((await savedBy(text(page, 'April bulletin'))).bytes).toEqual(
    PDF_BYTES,
  );
  await text(page, 'March bulletin').click();
  await expect(text(page, 'This file is not on this device')).toBeVisible();

  await page.context().setOffline(false);
  await page.goto(`${aiko.url}/app/me`);
  expect(await keptClubs(page)).toContain('files.sakura');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect.poll(() => keptClubs(page)).not.toContain('files.sakura');
});

test('a deactivated member who opens a document is signed out', async ({
  club,
  open,
}) => {
  await addDocument(club);
  const aiko = await club.addMember('Aiko');
  const page = await open(aiko, 'documents');
  await expect(text(page, 'April bulletin')).toBeVisible();

  await justBefore(page, '/file', () =>
    club.secretary.patch(`/members/${aiko.id}`, { active: false }),
  );
  await text(page, 'April bulletin').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => keptClubs(page)).not.toContain('files.sakura');
});

test('a download that stalls for 15 seconds fails, and can be tried again', async ({
  club,
  open,
}) => {
  await addDocument(club);
  const page = await open(club.secretary, 'documents');
  await page.clock.install();
  await page.reload();
  await page.route('**/file', () => page.clock.fastForward(16_000), {
    times: 1,
  });

  await text(page, 'April bulletin').click();
  await expect(text(page, 'Could not open the document')).toBeVisible();
  expect((await savedBy(text(page, 'April bulletin'))).bytes).toEqual(
    PDF_BYTES,
  );
});
