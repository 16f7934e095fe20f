import { holdAnswer, saveUnanswered } from '../support/badLine.js';
import { button, field, openTab, text } from '../support/browser.js';
import { compose, send } from '../support/browserNotices.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const QUESTION = 'Leave while this is being saved?';

async function openComposer(page) {
  await openTab(page, 'Notices');
  await button(page, /notice$/).click();
}

test('a notice cannot be changed while its file uploads, and Back asks', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary);
  await openComposer(page);
  await compose(page);
  const upload = await holdAnswer(page, '/documents');
  await send(page);
  await expect(field(page, 'Message')).not.toBeEditable();
  await expect(page.getByRole('radio').first()).toBeDisabled();
  await expect(button(page, 'Remove 会場の地図.pdf')).toBeDisabled();

  await button(page, 'Back').click();
  await expect(text(page, QUESTION)).toBeVisible();
  await upload.pass();
  await expect(text(page, QUESTION)).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Spring' })).toBeVisible();
});

test('a notice that fails after it was left is still there, and then goes once', async ({
  server,
  club,
  open,
}) => {
  const page = await open(club.secretary);
  await openComposer(page);
  await compose(page);
  await saveUnanswered(page, '/documents', async () => {
    await send(page);
    await page.goBack();
    await button(page, 'Leave').click();
    await expect(field(page, 'Message')).toBeHidden();
  });
  await expect(text(page, 'Could not save, try again')).toBeVisible();

  await openComposer(page);
  await expect(field(page, 'Message')).toHaveValue('The map is attached.');
  await send(page);
  await expect(text(page, 'Sent to every member')).toBeVisible();
  expect((await club.secretary.get('/documents')).items).toHaveLength(1);
  expect(await server.database.run('select from documents')).toBe(1);
  expect((await club.secretary.get('/announcements')).items).toHaveLength(1);
});

test('a correction that did notify again says so, before a later change is saved quietly', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await addNotice(club);
  const page = await open(club.secretary, `notices/${id}/edit`);
  await field(page, 'Title').fill('Hilside');
  await page.getByRole('checkbox').click();
  await saveUnanswered(page, `/announcements/${id}`, () => send(page));

  await field(page, 'Title').fill('Hillside');
  await send(page);
  await expect(text(page, 'A correction notifies nobody again')).toBeVisible();
  await button(page, 'Save as a correction').click();
  await expect(page.getByRole('heading', { name: 'Hillside' })).toBeVisible();
  expect((await aiko.get('/messages')).items).toHaveLength(2);
});
