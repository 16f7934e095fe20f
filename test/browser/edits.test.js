import { holdAnswer, saveUnanswered } from '../support/badLine.js';
import { button, field, radio, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { pickWith } from '../support/browserFiles.js';
import { addCommittee } from '../support/committees.js';
import { addDocument, addNotice } from '../support/documents.js';
import { editors } from '../support/editors.js';
import { expect, test } from '../support/fixtures.js';

const CLASH = 'Someone else changed this too';

async function choose(page, ...options) {
  for (const option of options) await radio(page, option).click();
  await button(page, 'Save my choice').click();
  await expect(text(page, /^Saved$/)).toBeVisible();
}

for (const { thing, add, name, label, other } of editors) {
  test(`an edit of a ${thing} leaves another’s change, and asks where they clash`, async ({
    club,
    open,
  }) => {
    const { secretary } = club;
    const { screen, path } = await add(club);
    const page = await open(secretary, screen);
    await field(page, label).fill('Mine');
    await secretary.patch(path, { ...other, [name]: 'Hers' });
    // So that nothing depends on a fresher read.
    await page.route(`${secretary.url}${path}`, route =>
      route.request().method() === 'GET' ? route.abort() : route.fallback(),
    );

    await button(page, 'Save').click();
    await expect(radio(page, 'Theirs: Hers')).toBeVisible();
    expect(await secretary.get(path)).toMatchObject({ [name]: 'Hers' });

    await choose(page, 'Yours: Mine');
    expect(await secretary.get(path)).toMatchObject({
      ...other,
      [name]: 'Mine',
    });
  });

  test(`an edit of a ${thing} is locked while it saves, and never clashes with itself`, async ({
    club,
    open,
  }) => {
    const { screen, path } = await add(club);
    const page = await open(club.secretary, screen);
    await field(page, label).fill('Frist');
    await saveUnanswered(page, path, async () => {
      await button(page, 'Save').click();
      await expect(field(page, label)).not.toBeEditable();
    });

    await field(page, label).fill('First');
    await button(page, 'Save').click();
    await expect(field(page, label)).toBeHidden();
    expect(await club.secretary.get(path)).toMatchObject({ [name]: 'First' });
  });
}

test('a fresher read fills in what was not touched, and their value can be chosen', async ({
  club,
  open,
}) => {
  const path = `/events/${(await club.addMeeting()).id}`;
  const page = await open(club.secretary, `${path.slice(1)}/edit`);
  await field(page, 'Title').fill('Spring lunch');
  await field(page, 'Ends: time').fill('14:00');
  const hers = { place: 'Annex', endsAt: '2027-04-13T15:00:00+09:00' };
  await club.secretary.patch(path, hers);

  await button(page, 'Save').click();
  await expectAccessible(page, CLASH);
  await button(page, 'Go back').click();
  await expect(field(page, 'Place')).toHaveValue('Annex');
  await expect(field(page, 'Ends: time')).toHaveValue('14:00');

  await button(page, 'Save').click();
  await expect(radio(page, /^Yours: .*13 Apr.* 14:00$/)).toBeVisible();
  await choose(page, /^Theirs: .*13 Apr.* 15:00$/);
  expect(await club.secretary.get(path)).toMatchObject({
    ...hers,
    title: 'Spring lunch',
  });
});

test('two people seat a committee at once, and are asked only about the same seat', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  await club.addMember('Chie');
  const path = `/committees/${(await addCommittee(club, 'Youth', [aiko, ben])).id}`;
  const page = await open(club.secretary, `${path.slice(1)}/edit`);
  for (const name of ['Chie', 'Ben'])
    await page.getByRole('checkbox', { name }).click();
  await club.secretary.patch(path, {
    members: [
      { memberId: aiko.id, role: 'chair' },
      { memberId: ben.id, role: 'vice' },
    ],
  });

  await button(page, 'Save').click();
  await expect(radio(page, 'Theirs: Ben (Vice-chair)')).toBeVisible();
  await choose(page, 'Yours: Ben (removed)');
  expect((await club.secretary.get(path)).members).toMatchObject([
    { name: 'Aiko', role: 'chair' },
    { name: 'Chie', role: 'member' },
  ]);
});

test('two people each add a file to a notice', async ({ club, open }) => {
  const { id } = await addNotice(club);
  const path = `/announcements/${id}`;
  const page = await open(club.secretary, `notices/${id}/edit`);
  await pickWith(page, 'Attach a file', 'map.pdf');
  const upload = await holdAnswer(page, '/documents');
  await button(page, 'Save').click();
  const hers = await addDocument(club, { purpose: 'notice' });
  await club.secretary.patch(path, { attachmentIds: [hers.id] });
  await upload.pass();

  await expect(field(page, 'Title')).toBeHidden();
  expect((await club.secretary.get(path)).attachments).toMatchObject([
    { fileName: 'bulletin.pdf' },
    { fileName: 'map.pdf' },
  ]);
});
