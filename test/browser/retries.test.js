import { holdAnswer, saveUnanswered } from '../support/badLine.js';
import { button, field, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { pickWith } from '../support/browserFiles.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';

const SEND = ['Send now', 'Send to everyone'];
const WENT_THROUGH = 'Your first try did go through';

async function press(page, names) {
  for (const name of names) await button(page, name).click();
}

for (const {
  thing,
  screen,
  path,
  query = '',
  label = 'Title',
  name = 'title',
  fillRest,
  buttons,
  correctable = true,
} of [
  {
    thing: 'notice',
    screen: 'notices/new',
    path: '/announcements',
    async fillRest(page) {
      await field(page, 'Message').fill('Please pay by Friday.');
      await pickWith(page, 'Attach a file', 'dues.pdf');
    },
    buttons: SEND,
  },
  {
    thing: 'meeting',
    screen: 'events/new',
    path: '/events',
    query: '?from=2027-01-01&to=2027-12-31',
    buttons: ['Save'],
  },
  { thing: 'poll', screen: 'polls/new', path: '/polls', buttons: [/^Send/] },
  {
    thing: 'member',
    screen: 'members/new',
    path: '/members',
    label: 'Name',
    name: 'name',
    buttons: ['Save'],
  },
  {
    thing: 'make-up',
    screen: 'makeups/new',
    path: '/makeups',
    label: 'Visited club',
    name: 'visitedClub',
    buttons: ['Submit'],
    correctable: false,
  },
  {
    thing: 'document',
    screen: 'documents/new',
    path: '/documents',
    fillRest: page => pickWith(page, /^Choose/, 'dues.pdf'),
    buttons: ['Upload'],
    correctable: false,
  },
]) {
  test(`a new ${thing} tried again with one letter changed is made once`, async ({
    club: { secretary },
    open,
  }) => {
    const page = await open(secretary, screen);
    await field(page, label).fill('Hilside');
    await fillRest?.(page);
    await saveUnanswered(page, path, () => press(page, buttons));
    await expect(text(page, 'may or may not be saved')).toBeVisible();

    await field(page, label).fill('Hillside');
    await press(page, buttons);
    await expect(
      page.getByRole('dialog', { name: WENT_THROUGH }),
    ).toContainText(`${label}Hillside`);
    await press(page, [
      correctable ? 'Save as a correction' : 'See what was saved',
    ]);
    await expect(field(page, label)).toBeHidden();
    const { items } = await secretary.get(path + query);
    expect(items.filter(({ id }) => id !== secretary.id)).toMatchObject([
      { [name]: correctable ? 'Hillside' : 'Hilside' },
    ]);
  });
}

test('a first try that never arrived gives way to the changed one', async ({
  club: { secretary },
  open,
}) => {
  const page = await open(secretary, 'committees/new');
  await field(page, 'Name').fill('Yuoth');
  await page.route(/\/(committees|outcomes)$/, route => route.abort());
  await button(page, 'Save').click();
  await expect(text(page, 'may or may not be saved')).toBeVisible();
  await page.unrouteAll();

  await field(page, 'Name').fill('Youth');
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
  expect((await secretary.get('/committees')).items).toMatchObject([
    { name: 'Youth' },
  ]);
});

test('a form in a sheet warns that it may be saved, and then finds out', async ({
  club: { secretary },
  open,
}) => {
  const path = `/members/${secretary.id}/leaves`;
  const page = await open(secretary, `members/${secretary.id}`);
  await button(page, 'Add leave').click();
  await field(page, 'Last day').fill('2027-05-31');
  await saveUnanswered(page, path, async () => {
    await press(page, ['Save', 'Go back']);
    await expect(text(page, 'Still saving')).toBeVisible();
  });
  await button(page, 'Go back').click();
  await expect(text(page, 'This may already be saved')).toBeVisible();
  await button(page, 'Go back').click();

  await field(page, 'Last day').fill('2027-05-30');
  await button(page, 'Save').click();
  await expectAccessible(page, WENT_THROUGH);
  await button(page, 'Go back').click();
  await field(page, 'Last day').fill('2027-05-31');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await secretary.get(path)).items).toMatchObject([
    { to: '2027-05-31' },
  ]);
});

test('when only the answer is lost, the app says what happened', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await addNotice(club);
  const page = await open(club.secretary, `notices/${id}/edit`);
  async function pressAndLoseAnswer(names) {
    const answer = await holdAnswer(page, `/announcements/${id}`);
    await button(page, names[0]).click();
    await button(page.getByRole('dialog'), names[1]).click();
    await answer.drop();
  }

  await page.getByRole('checkbox').click();
  await pressAndLoseAnswer(SEND);
  await expect(text(page, /^Saved$/)).toBeVisible();
  expect((await aiko.get('/messages')).items).toHaveLength(2);

  await pressAndLoseAnswer([/^Withdraw/, /^Withdraw/]);
  await expect(page.getByRole('alert')).toContainText(/withdrawn/i);
});
