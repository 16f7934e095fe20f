import {
  button,
  field,
  isApi,
  openTab,
  savedReads,
  text,
} from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

const OFFLINE = 'Offline — showing saved data';

const saved = page => expect.poll(() => savedReads(page));

const announce = ({ secretary }) =>
  secretary.post('/announcements', { title: 'Dues', body: 'Pay by May' });

test('11. Offline reading', async ({ club, open }) => {
  const aiko = await club.addMember('Aiko');
  await announce(club);
  const page = await open(aiko, 'notices');
  await expect(text(page, 'Dues')).toBeVisible();
  await openTab(page, 'Members');
  await expect(text(page, 'Setsuko Jimu')).toBeVisible();

  await page.context().setOffline(true);
  for (const [tab, name] of [
    ['Notices', 'Dues'],
    ['Members', 'Setsuko Jimu'],
  ]) {
    await openTab(page, tab);
    await expect(page.getByRole('button', { name })).toBeVisible();
    await expect(page.getByRole('status').getByText(OFFLINE)).toBeVisible();
  }

  await openTab(page, 'Home');
  await button(page, 'Make-ups').click();
  await button(page, 'New make-up').click();
  await field(page, 'Visited club').fill('Hill Club');
  await button(page, 'Submit').click();
  await expect(
    text(page, 'You are offline, so nothing was sent'),
  ).toBeVisible();
  await expect(field(page, 'Visited club')).toHaveValue('Hill Club');

  await page.context().setOffline(false);
  await expect(text(page, OFFLINE)).toHaveCount(0);
  expect((await aiko.get('/makeups')).items).toEqual([]);
});

test('a member’s launch waits for one request, and from saved data for none', async ({
  club,
  open,
}) => {
  await club.addMeeting();
  const page = await open(await club.addMember('Aiko'));
  await saved(page).toMatch(/isToday.*Setsuko Jimu/s);
  const loaded = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );
  const [first, ...later] = loaded
    .filter(isApi)
    .map(url => new URL(url).pathname);
  expect(first).toBe('/home');
  expect(later.sort()).toEqual([
    '/committees',
    '/members',
    '/namesakes',
    '/officers',
    '/offline',
  ]);

  const unanswered = [];
  await page.route(isApi, route => unanswered.push(route.request().url()));
  await page.reload();
  await expect(button(page, 'Attend')).toBeVisible();
  await expect.poll(() => unanswered).toEqual([`${club.secretary.url}/home`]);
});

test('lists and details outlive a restart with no server', async ({
  club,
  open,
}) => {
  await announce(club);
  const page = await open(await club.addMember('Aiko'), 'notices');
  await text(page, 'Dues').click();
  await saved(page).toContain('attachments');

  await page.route(isApi, route => route.abort());
  await page.goto(`${club.secretary.url}/app/notices`);
  await expect(text(page, OFFLINE)).toBeVisible();
  await text(page, 'Dues').click();
  await expect(page.getByRole('heading', { name: 'Dues' })).toBeVisible();
  await expect(text(page, 'Pay by May')).toBeVisible();
});

test('what the server has since denied is not kept', async ({ club, open }) => {
  const { id } = await announce(club);
  const page = await open(await club.addMember('Aiko'), `notices/${id}`);
  await saved(page).toContain('Pay by May');

  await club.secretary.delete(`/announcements/${id}`);
  await page.reload();
  await expect(text(page, 'Not found')).toBeVisible();
  await saved(page).not.toContain('Pay by May');

  await page.route(isApi, route => route.abort());
  await page.reload();
  await expect(text(page, 'Could not load')).toBeVisible();
});

test('coming months are saved unopened, others say that they are not, and withdrawn things go', async ({
  club,
  open,
}) => {
  const { id } = await announce(club);
  await club.addMeeting({
    title: 'June dinner',
    startsAt: '2027-06-01T18:30',
    endsAt: '2027-06-01T20:00',
    deadlineAt: '2027-05-31T12:00',
  });
  const page = await open(await club.addMember('Aiko'), 'calendar');
  await saved(page).toContain('Pay by May');
  await club.secretary.delete(`/announcements/${id}`);
  await page.reload();
  await saved(page).not.toContain('Pay by May');

  await page.context().setOffline(true);
  const turn = () => button(page, 'Next month').click();
  await turn();
  await turn();
  await expect(text(page, 'June dinner')).toBeVisible();
  await turn();
  await expect(text(page, 'This is not saved on this device')).toBeVisible();
  const day = page.getByRole('button', { name: '15 Jul' });
  await expect(day).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(day).toBeVisible();
});

test('someone who leaves the secretariat keeps nothing that only it may read', async ({
  club,
  open,
}) => {
  const deputy = await club.addMember('Ken', { role: 'secretariat' });
  const { id } = await club.addMeeting();
  await club.secretary.put(`/events/${id}/response`, {
    answer: 'absent',
    comment: 'In hospital',
  });
  const page = await open(deputy, `events/${id}`);
  await saved(page).toContain('In hospital');

  await club.secretary.patch(`/members/${deputy.id}`, { role: 'member' });
  await page.goto(`${deputy.url}/app/`);
  await saved(page).not.toContain('In hospital');
  await expect(button(page, 'Attend')).toBeVisible();
});
