import { button, field, openTab, text } from '../support/browser.js';
import { pickWith, savedBy } from '../support/browserFiles.js';
import { compose, send } from '../support/browserNotices.js';
import { addDocument, addNotice, PDF_BYTES } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const noticesTab = page => page.getByRole('tab', { name: 'Notices' });

test('a notice with a file goes from the composer to a member, who reads it', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await club.addMember('Kenji');
  const desk = await open(club.secretary, 'notices');
  await expect(text(desk, 'No notices yet')).toBeVisible();
  await button(desk, 'New notice').click();
  await compose(desk);
  await send(desk);
  await expect(text(desk, 'Read by 1 of 3')).toBeVisible();
  await server.runJobs();
  expect(server.mailbox.received[0].subject).toContain('Spring <b>dinner</b>');

  const page = await open(aiko);
  await expect(text(page, 'Spring <b>dinner</b>')).toBeVisible();
  await expect(noticesTab(page)).toContainText('1');
  await openTab(page, 'Notices');
  await page.getByRole('button', { name: 'Unread' }).click();
  expect(await savedBy(text(page, '会場の地図'))).toEqual({
    name: '会場の地図.pdf',
    bytes: PDF_BYTES,
  });
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Unread' })).toBeHidden();
  await expect(noticesTab(page)).not.toContainText('1');

  await text(desk, 'See who has not').click();
  await expect(text(desk, 'Kenji')).toBeVisible();
  await expect(text(desk, 'Aiko')).toBeHidden();
});

test('a failed send shows members no file, and trying again makes one notice', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const page = await open(club.secretary, 'notices/new');
  async function sendAndFail(fail) {
    await page.route('**/announcements', fail, { times: 1 });
    await Promise.all([page.waitForEvent('requestfailed'), send(page)]);
  }
  await compose(page);

  await sendAndFail(route => route.abort());
  await expect(text(page, 'Could not save, try again')).toBeVisible();
  expect((await aiko.get('/documents')).items).toEqual([]);

  // This time it arrives, and only the answer is lost.
  await sendAndFail(route => route.fetch().then(() => route.abort()));
  await expect(text(page, 'Sent to every member')).toBeVisible();
  expect((await aiko.get('/announcements')).items).toHaveLength(1);
  expect(await server.database.many('select id from documents')).toHaveLength(
    1,
  );
});

test('the secretariat corrects a notice, swaps its files, and withdraws it', async ({
  club,
  open,
}) => {
  const wrong = await addDocument(club, { purpose: 'notice' });
  const earlier = await addDocument(club, {
    title: 'March',
    name: 'march.pdf',
    purpose: 'notice',
  });
  const { id } = await addNotice(club, {
    attachmentIds: [wrong.id, earlier.id],
  });
  const page = await open(club.secretary, `notices/${id}`);
  await button(page, 'Correct notice').click();
  await field(page, 'Message').fill('Please pay by 20 April.');
  await button(page, 'Remove bulletin.pdf').click();
  await button(page, 'Take it off, and delete it').click();
  await button(page, 'Remove march.pdf').click();
  await button(page, 'Take it off, and keep it').click();
  await pickWith(page, 'Attach a file', 'Amounts.pdf');
  await button(page, 'Save').click();
  await expect(text(page, 'Corrected Mon 5 Apr, 09:00')).toBeVisible();
  await expect(text(page, 'Please pay by 20 April.')).toBeVisible();
  expect((await club.secretary.get('/documents')).items).toMatchObject([
    { title: 'Amounts', category: 'newsletter' },
    { title: 'March' },
  ]);

  await button(page, 'Withdraw notice').click();
  await button(page, 'Withdraw, and delete the file').click();
  await openTab(page, 'Notices');
  await expect(text(page, 'No notices yet')).toBeVisible();
  expect((await club.secretary.get('/documents')).items).toMatchObject([
    { title: 'March' },
  ]);
});

test('offline, a notice is not sent and keeps its words and files', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'notices/new');
  await compose(page);
  await page.context().setOffline(true);
  await send(page);
  await expect(
    text(page, 'You are offline, so nothing was sent'),
  ).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('The map is attached.');
  await expect(button(page, 'Remove 会場の地図.pdf')).toBeEnabled();
});

test('reading in the demo writes nothing and shows no error', async ({
  server,
  open,
}) => {
  const page = await open(await server.demoVisitor(), 'notices');
  const methods = new Set();
  page.on('request', request => methods.add(request.method()));

  await page.getByRole('button', { name: 'Unread' }).first().click();
  const { bytes } = await savedBy(text(page, /^Weekly bulletin/));
  expect(bytes.toString()).toMatch(/^%PDF-.+Weekly bulletin.+%%EOF\n$/s);
  expect([...methods]).toEqual(['GET']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('older notices that failed to load can be asked for again', async ({
  club,
  open,
}) => {
  for (let i = 0; i < 60; i += 1)
    await addNotice(club, { title: `Notice ${i}` });
  const page = await open(club.secretary);
  const isOlder = url => url.searchParams.has('after');
  await page.route(isOlder, route => route.abort());
  await openTab(page, 'Notices');
  const failed = page.waitForEvent('requestfailed');
  await button(page, 'Show more').click();
  await failed;

  await page.unroute(isOlder);
  await button(page, 'Show more').click();
  await expect(button(page, 'Show more')).toBeHidden();
});

test('the badge follows a notice from its arrival to a dropped read mark, and its links open', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const page = await open(aiko, 'members');
  await page.clock.install();
  await page.reload();
  await expect(text(page, 'Aiko')).toBeVisible();
  await addNotice(club, {
    body: '地図はhttps://example.org/mapをご覧ください。電話０３－１２３４－５６７８',
  });
  await page.clock.fastForward(10_000);
  await expect(noticesTab(page)).toContainText('1');

  await page.route('**/read', route => route.fulfill({ status: 429 }));
  await page
    .context()
    .route('https://example.org/**', route => route.fulfill());
  await openTab(page, 'Notices');
  const dropped = page.waitForResponse('**/read');
  await page.getByRole('button', { name: 'Unread' }).click();
  await dropped;
  await expect(page.getByRole('link', { name: '０３－' })).toHaveAttribute(
    'href',
    'tel:0312345678',
  );
  const opened = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'example.org' }).click();
  await expect(await opened).toHaveURL('https://example.org/map');

  await page.context().setOffline(true);
  await button(page, 'Back').click();
  await expect(noticesTab(page)).not.toContainText('1');
  await expect(page.getByRole('button', { name: 'Unread' })).toBeHidden();
  expect(await aiko.get('/home')).toMatchObject({ unreadCount: 1 });
  await page.unroute('**/read');
  await page.context().setOffline(false);
  await expect.poll(() => aiko.get('/home')).toMatchObject({ unreadCount: 0 });
});

test('a notice that the badge counts comes into the list in front', async ({
  club,
  open,
}) => {
  await addNotice(club, { title: 'Earlier' });
  const page = await open(await club.addMember('Aiko'), 'notices');
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/announcements'), page.reload()]);
  await expect(text(page, 'Earlier')).toBeVisible();

  await addNotice(club, { title: 'Just in' });
  await page.clock.fastForward(10_000);
  await expect(noticesTab(page)).toContainText('2');
  await expect(text(page, 'Just in')).toBeVisible();
});
