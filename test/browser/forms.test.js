import { failWrites } from '../support/badLine.js';
import { button, field, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('a form shows errors by the field, and keeps its input when saving fails', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'members/new');
  await field(page, 'E-mail').fill(club.secretary.email);
  await button(page, 'Save').click();
  await expect(text(page, 'This is required')).toBeVisible();

  await field(page, 'Name').fill('架空 太郎');
  await button(page, 'Save').click();
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'E-mail').fill('taro@example.org');
  await failWrites(page, '/members', 1);
  await button(page, 'Save').click();
  await expect(text(page, 'Could not save, try again')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('架空 太郎');

  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
  expect((await club.secretary.get('/members')).items).toHaveLength(2);
});

test('leaving a changed form asks first', async ({ club, open }) => {
  const page = await open(club.secretary, 'events/new');
  await field(page, 'Title').fill('Half typed');
  await button(page, 'Back').click();
  await button(page, 'Go back').click();
  await expect(field(page, 'Title')).toHaveValue('Half typed');

  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(field(page, 'Title')).toBeHidden();
});

test('a comment and guests go with the answer, and can be changed', async ({
  club,
  open,
}) => {
  const { id } = await club.addMeeting();
  const page = await open(await club.addMember('Aiko'), `events/${id}`);
  const attending = async () =>
    (await club.secretary.get(`/events/${id}`)).tally.attending;

  await field(page, 'Comment (optional)').fill('With my son');
  await button(page, 'Attend').click();
  await expect
    .poll(attending)
    .toMatchObject([{ comment: 'With my son', guests: 0 }]);

  await button(page, 'Guests: one more').click();
  await button(page, 'Save').click();
  await expect
    .poll(attending)
    .toMatchObject([{ comment: 'With my son', guests: 1 }]);
});

test('moving an event’s start moves its end and deadline along', async ({
  club,
  open,
}) => {
  const { id } = await club.addMeeting();
  const page = await open(club.secretary, `events/${id}`);
  await button(page, 'Edit event').click();
  await field(page, 'Starts: date').fill('2027-04-20');
  await button(page, 'Save').click();
  await expect(text(page, 'Tue 20 Apr, 12:30–13:30')).toBeVisible();
  await expect(text(page, 'Reply by Mon 19 Apr, 12:00')).toBeVisible();
});

test('closing the tab asks only while a form is changed', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, 'events/new');
  await field(page, 'Title').click();
  await page.keyboard.type('Half typed');
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const question = await asked;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Half typed' })).toBeVisible();
  page.on('dialog', dialog => dialog.dismiss());
  await page.close({ runBeforeUnload: true });
  await expect.poll(() => page.isClosed()).toBe(true);
});

test('a form in a sheet shows its own failure, and asks before it is closed', async ({
  club,
  open,
}) => {
  const page = await open(club.secretary, `members/${club.secretary.id}`);
  const sheet = page.getByRole('dialog');
  await button(page, 'Add leave').click();
  await field(sheet, 'Last day').fill('2027-05-31');
  await page.route('**/leaves', route => route.fulfill({ status: 502 }));
  await button(sheet, 'Save').click();
  await expect(text(sheet, 'Could not save, try again')).toBeVisible();

  await button(sheet, 'Go back').click();
  await expect(text(sheet, 'Leave without saving?')).toBeVisible();
  await button(sheet, 'Go back').click();
  await expect(field(sheet, 'Last day')).toHaveValue('2027-05-31');

  await page.keyboard.press('Escape');
  await button(sheet, 'Leave').click();
  await expect(sheet).toBeHidden();
});

test('a failed form goes to its first error, even one that is the server’s or folded away', async ({
  server,
  club,
  open,
}) => {
  const page = await open(club.secretary, 'members/new', {
    viewport: { width: 390, height: 500 },
  });
  async function expectAt(label) {
    const input = page.getByLabel(label, { exact: true });
    await expect(input).toBeFocused();
    await expect(input).toBeInViewport({ ratio: 1 });
  }
  await field(page, 'E-mail').fill('aiko');
  await button(page, 'Save').click();
  await expectAt('Name');
  await page.keyboard.type('Aiko');
  await expect(field(page, 'Name')).toHaveValue('Aiko');
  await button(page, 'Save').click();
  await expectAt('E-mail (optional)');
  await field(page, 'E-mail').clear();
  await button(page, 'Save').click();
  await expect(text(page, 'Saved')).toBeVisible();

  await page.goto(`${server.url}/app/makeups/enter`);
  await page.route(`${server.url}/makeups`, route =>
    route.continue({
      postData: { ...route.request().postDataJSON(), note: 1 },
    }),
  );
  await page.getByRole('radio', { name: 'Aiko' }).click();
  await field(page, 'Visited club').fill('Hillside Club');
  await page.locator('input[type=date]').fill('2027-04-05');
  await page.getByRole('button', { name: /approve/i }).click();
  await expectAt('Note (optional)');

  await page.goto(`${server.url}/app/members/fields`);
  await button(page, 'Add a field').click();
  const name = field(page, 'Name of the field');
  await name.press('Enter');
  await expect(name).toHaveAttribute('aria-invalid', 'true');
  await page.keyboard.type('Firm');
  await expect(name).toHaveValue('Firm');
});
