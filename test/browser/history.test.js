import { button, field, openTab, text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';
import { addSeries } from '../support/series.js';

const historyLink = page => page.getByRole('button', { name: 'History' });

test('the secretariat reads the history of the club, an event and a member, and the device keeps none', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko', { phone: '090-5550-0101' });
  await club.secretary.patch(`/members/${aiko.id}`, { phone: null });
  const [first] = await addSeries(club);

  const page = await open(club.secretary);
  await openTab(page, 'Admin');
  await historyLink(page).click();
  await expect(
    text(page, 'created the series “Weekly lunch”, with 4 meetings'),
  ).toBeVisible();
  await expect(text(page, '“Weekly lunch” (29 Apr 2027)')).toHaveCount(0);
  await button(page, 'See all 4 changes').click();
  await expect(text(page, '“Weekly lunch” (29 Apr 2027)')).toBeVisible();

  await page.goto(`${aiko.url}/app/events/${first.id}`);
  await button(page, 'Edit event').click();
  await field(page, 'Place').fill('Annex');
  await button(page, 'Save').click();
  await historyLink(page).click();
  await expect(
    text(page, 'Place changed from “Harbour Hotel” to “Annex”.'),
  ).toBeVisible();

  await page.goto(`${aiko.url}/app/members/${aiko.id}`);
  await historyLink(page).click();
  await expect(
    text(page, 'Phone changed from “090-5550-0101” to none.'),
  ).toBeVisible();
  await expect(text(page, 'Weekly lunch')).toHaveCount(0);
  expect(
    JSON.stringify(await page.context().storageState({ indexedDB: true })),
  ).not.toContain('5550-0101');

  const hers = await open(aiko, `events/${first.id}`);
  await expect(text(hers, 'Annex')).toBeVisible();
  await expect(historyLink(hers)).toHaveCount(0);
});
