import { text } from '../support/browser.js';
import { expect, test } from '../support/fixtures.js';

test('a member hides her phone, and the secretariat sees that it is hidden', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko', { phone: '090-5550-0123' });
  const own = await open(aiko, 'me');
  await own.getByRole('checkbox', { name: 'Hide my phone' }).click();
  await expect(text(own, /^Saved$/)).toBeVisible();

  const other = await open(await club.addMember('Ben'), `members/${aiko.id}`);
  await expect(text(other, aiko.email)).toBeVisible();
  await expect(text(other, aiko.phone)).toBeHidden();

  const desk = await open(club.secretary, `members/${aiko.id}`);
  await expect(desk.getByRole('button', { name: aiko.phone })).toContainText(
    'Hidden from members',
  );

  await desk.goto(`${aiko.url}/app/me`);
  await desk.getByRole('checkbox', { name: 'Hide my e-mail' }).click();
  await expect(text(desk, 'Members now have no address')).toBeVisible();
});
