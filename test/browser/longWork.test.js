import { button, text } from '../support/browser.js';
import { pickWith, savedBy } from '../support/browserFiles.js';
import { addDocument, PDF_BYTES } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { waitingStatements, whileHolding } from '../support/holding.js';

const bar = (page, name) => page.getByRole('progressbar', { name });

test('an import says how far it is, and Stop undoes it', async ({
  server: { database },
  club,
  open,
}) => {
  const page = await open(club.secretary, 'members/import');
  await pickWith(page, 'Choose a file', 'roster.csv', Buffer.from('Name\nPia'));
  async function save() {
    await button(page, 'Import').click();
    await button(page.getByRole('dialog'), 'Import').click();
  }
  const count = async () => (await club.secretary.get('/members')).items.length;

  await button(page, 'Import').waitFor();
  await whileHolding(database, 'history', async () => {
    await save();
    await expect(bar(page, 'Importing roster.csv')).toBeVisible();
    await button(page, 'Stop').click();
    await expect(page.getByRole('alert')).toContainText('Stopped');
    await expect.poll(() => waitingStatements(database)).toBe(0);
  });
  expect(await count()).toBe(1);
  await save();
  await expect.poll(count).toBe(2);
});

test('a bulletin that is stopped has not failed', async ({
  server: { database },
  club,
  open,
}) => {
  const page = await open(club.secretary);
  const dialog = page.getByRole('dialog');
  const send = button(dialog, 'Send to everyone');
  await pickWith(page, 'Send bulletin', 'scan.pdf');
  await whileHolding(database, 'history', async () => {
    await send.click();
    await expect(text(page, /^Stop$/)).toHaveCount(1);
    await button(dialog, 'Stop').click();
    await expect(send).toHaveAttribute('aria-busy', 'false');
  });
  await expect(dialog.getByRole('alert')).toBeHidden();
  expect((await club.secretary.get('/announcements')).items).toEqual([]);
});

test('an export outlasts 15 seconds while the server is at it, and any name can be saved', async ({
  server: { database },
  club,
  open,
}) => {
  const page = await open(club.secretary, 'report');
  await page.clock.install();
  await page.reload();
  const csv = button(page, 'CSV');
  await csv.waitFor();

  const { saving } = await database.transaction(async holder => {
    await holder.run('lock table attendance_records');
    const started = savedBy(csv);
    for (let i = 0; i < 3; i += 1) {
      await page.waitForResponse('**/progress?*');
      await expect(bar(page, /^Preparing .*csv$/)).toBeVisible();
      await page.clock.fastForward(6000);
    }
    return { saving: started };
  });
  expect(String((await saving).bytes)).toContain(club.secretary.name);

  await addDocument(club, { name: `${'👨‍👩‍👧‍👦'.repeat(251)}.pdf` });
  await page.goto(`${club.secretary.url}/app/documents`);
  const { name, bytes } = await savedBy(text(page, 'April bulletin'));
  expect([name.slice(-4), bytes]).toEqual(['.pdf', PDF_BYTES]);
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
