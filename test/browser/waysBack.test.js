import { addDouble, hold, makeUp, rateOf } from '../support/attendance.js';
import { button, field, text } from '../support/browser.js';
import { expectAccessible } from '../support/browserAxe.js';
import { addDocument } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { addSeries } from '../support/series.js';

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test('a series is cancelled, restored and its rest deleted, each after saying what happens', async ({
  server,
  club,
  open,
}) => {
  const [first, second] = await addSeries(club);
  await addDocument(club, { eventId: second.id });
  await server.runJobs();
  const page = await open(club.secretary, `events/${first.id}`);
  await expect(button(page, 'Cancel event')).toBeVisible();
  await expect(button(page, 'Delete event')).toHaveCount(0);
  await press(
    page,
    'Cancel event',
    'Cancel this and following',
    'Cancel 4 meetings',
  );
  await expect(button(page, 'Delete event')).toBeVisible();
  await server.runJobs();

  await press(
    page,
    'Restore event',
    'This and the later ones cancelled with it',
  );
  await expectAccessible(
    page,
    'One notice that it is back on goes to 1 member',
  );
  await expect(text(page, '3 invitations go as planned')).toBeVisible();
  await press(page, 'Restore 4 meetings');
  await expect(button(page, 'Edit event')).toBeVisible();

  await page.goto(`${server.url}/app/events/${second.id}`);
  await press(page, 'Delete event', 'This and following');
  await expect(text(page, '1 attached file stays in Documents')).toBeVisible();
  await club.secretary.put(`/events/${second.id}/response`, {
    answer: 'attend',
  });
  await press(page, 'Delete 3 meetings for good');
  await expect(text(page, '1 reply is deleted')).toBeVisible();
  await press(page, 'Delete 3 meetings for good');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { items } = await club.secretary.get(
    '/events?from=2027-04-01&to=2027-04-30',
  );
  expect(items).toMatchObject([{ id: first.id }]);
});

test('a held meeting is reopened, and closed again with its records', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2027-03-23');
  const { id } = await hold(club, '2027-03-30', { present: [aiko] });
  const page = await open(club.secretary, `events/${id}`);

  await press(page, 'Reopen meeting');
  await expect(text(page, '50.0% → 0.0%')).toBeVisible();
  await press(page, 'Reopen', 'Open the sheet');
  await expect(text(page, 'This meeting was reopened')).toBeVisible();
  expect(await rateOf(aiko)).toBe(0);
  await press(page, 'Close meeting');
  await press(page.getByRole('dialog'), 'Close meeting');
  await expect(text(page, 'Attendance saved')).toBeVisible();
  expect(await rateOf(aiko)).toBe(50);
});

test('a repeated visit is refused with the form kept, and an old double is settled from To do', async ({
  server,
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2027-03-23');
  await hold(club, '2027-03-30');
  await addDouble(server, club, await makeUp(club, aiko, '2027-04-05'));

  const phone = await open(aiko, 'makeups/new');
  await expect(text(phone, 'This adds nothing now')).toBeVisible();
  await field(phone, 'Visited club').fill('hillside r.c.');
  await press(phone, 'Submit');
  await expect(text(phone, 'has already been approved')).toBeVisible();
  await expect(field(phone, 'Visited club')).toHaveValue('hillside r.c.');

  const desk = await open(club.secretary, 'admin');
  await text(desk, 'One visit entered twice: Aiko').click();
  await expectAccessible(desk, '100.0% → 50.0%');
  await press(desk, 'Count it once');
  await expect(text(desk, 'One visit entered twice')).toHaveCount(0);
  expect(await rateOf(aiko)).toBe(50);
});
