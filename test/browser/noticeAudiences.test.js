import { button, field, openTab, radio, text } from '../support/browser.js';
import { pickWith } from '../support/browserFiles.js';
import { compose } from '../support/browserNotices.js';
import { addChair, aGathering } from '../support/chairs.js';
import { addDocument, addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

async function sendToSome(page, whom) {
  await button(page, 'Send now').click();
  await expect(page.getByRole('dialog')).toContainText(whom);
  await button(page, 'Send to them').click();
}

test('from an event’s page, a notice goes to its attenders alone', async ({
  club,
  open,
}) => {
  const { aiko, ben } = await addChair(club);
  const { id } = await club.addMeeting();
  await aiko.put(`/events/${id}/response`, { answer: 'attend' });
  const page = await open(club.secretary, `events/${id}`);
  await button(page, 'Send a notice to the attenders').click();
  await expect(text(page, 'It reaches 1 person.')).toBeVisible();
  await compose(page);

  await button(page, 'Change: To').click();
  await radio(page, 'Youth').click();
  await expect(text(page, 'It reaches 3 people.')).toBeVisible();
  await radio(page, 'An event’s attenders').click();
  await button(page, 'Send now').click();
  await expect(text(page, 'Choose an event')).toBeVisible();
  await radio(page, /April lunch/).click();
  await sendToSome(page, 'Attenders of April lunch');

  await expect(text(page, 'Read by 0 of 1')).toBeVisible();
  expect((await aiko.get('/documents')).items).toHaveLength(1);
  expect((await ben.get('/announcements')).items).toEqual([]);
});

test('a chair writes to her committee, withdraws it and keeps its file', async ({
  club,
  open,
}) => {
  const { chair, youth } = await addChair(club);
  await club.addMeeting();
  await club.addMeeting(aGathering(youth));
  await addNotice(club, { attachmentIds: [(await addDocument(club)).id] });
  const page = await open(chair, 'notices');
  await text(page, 'Dues for the half year').click();
  await expect(text(page, 'April bulletin')).toBeVisible();
  await expect(button(page, /^(Correct|Withdraw|Details)/)).toHaveCount(0);
  await button(page, 'Back').click();

  await button(page, 'New notice').click();
  await button(page, 'Change: To').click();
  await radio(page, 'An event’s attenders').click();
  await expect(page.getByRole('radio')).toHaveText([
    /Youth/,
    /attenders/,
    /Planning/,
  ]);
  await radio(page, 'Youth').click();
  await compose(page);
  await sendToSome(page, 'Members of Youth');
  await button(page, 'Withdraw notice').click();
  await expect(
    text(page, 'Who can open what you keep: Members of Youth'),
  ).toBeVisible();
  await button(page, 'Withdraw, and keep the file').click();

  await openTab(page, 'Home');
  await button(page, 'Documents').click();
  await button(page, 'Upload a document').click();
  await pickWith(page, 'Choose a file', 'Budget.pdf');
  await button(page, 'Upload').click();
  await expect(button(page, /^Details/)).toHaveCount(2);
  const outsider = await club.addMember('Daichi');
  expect((await outsider.get('/documents')).items).toMatchObject([
    { title: 'April bulletin' },
  ]);
});

test('refiling a document first says who will see it, and renaming just saves', async ({
  club,
  open,
}) => {
  await addChair(club);
  const { id } = await addDocument(club);
  const page = await open(club.secretary, `documents/${id}`);
  await button(page, 'Rename or refile').click();
  await field(page, 'Title').fill('Budget');
  await radio(page, 'Other').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Budget' })).toBeVisible();

  await button(page, 'Rename or refile').click();
  await button(page, 'Change: Who can open it').click();
  await radio(page, 'Youth').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Whole club \(4 people\)\s+After this: Members of Youth \(3 people\)/,
  );
  await button(page, 'Go back').click();
  expect((await club.secretary.get(`/documents/${id}`)).audience).toBe('club');
  await button(page, 'Save').click();
  await button(page, 'Refile it').click();
  await expect(text(page, /^Members of Youth$/)).toBeVisible();
  expect(await club.secretary.get(`/documents/${id}`)).toMatchObject({
    category: 'other',
    audience: 'committee',
  });
});
