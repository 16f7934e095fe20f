import { hold } from '../support/attendance.js';
import { button, text } from '../support/browser.js';
import { addCommittee } from '../support/committees.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { reply } from '../support/removal.js';

const press = (page, name) => page.getByRole('button', { name }).click();

test('a secretary sees what a merge comes to, keeps the other entry, and lands on it', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const twin = await club.addMember('Aiko', {
    email: null,
    phone: '090-5550-0101',
  });
  await hold(club, '2027-03-30', { present: [aiko] });
  const page = await open(club.secretary, `members/${twin.id}`);

  await press(page, 'Merge a duplicate');
  await press(page, aiko.email);
  await expect(text(page, `E-mail is filled in: ${aiko.email}`)).toBeVisible();
  await press(page, 'Keep the other one instead');
  await expect(text(page, 'Phone is filled in: 090-5550-0101')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText(/50\.0%.*100\.0%/);
  await button(page, 'Merge').click();

  await expect(page).toHaveURL(new RegExp(`members/${aiko.id}$`));
  await expect(text(page, '090-5550-0101')).toBeVisible();
  await expect(text(page, aiko.email)).toBeVisible();
});

test('a deletion that a reply overtakes says what to do instead, and erasing then works', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await club.addMember('Slip');
  const youth = await addCommittee(club, 'Youth', [aiko]);
  const meeting = await club.addMeeting();
  const page = await open(club.secretary, 'members');

  await press(page, 'Slip');
  await press(page, 'Delete this person');
  await press(page, 'Delete for good');
  await expect(text(page, '2 members')).toBeVisible();

  await press(page, 'Aiko');
  await press(page, 'Delete this person');
  await expect(text(page, 'This cannot be undone')).toBeVisible();
  await reply(aiko, meeting, 'absent', { comment: 'In hospital' });
  await press(page, 'Delete for good');
  await expect(text(page, 'Aiko cannot be deleted')).toBeVisible();
  await expect(text(page, /replies: 1.*deactivate them/)).toBeVisible();
  await press(page, 'Go back');

  await club.secretary.patch(`/members/${aiko.id}`, { active: false });
  await addNotice(club, { title: 'Farewell', body: 'Thank you, Aiko.' });
  await press(page, 'Erase personal details');
  await expect(text(page, 'Notice: Farewell (5 Apr 2027)')).toBeVisible();
  await expect(text(page, 'Comments on replies: 1')).toBeVisible();
  await press(page, 'Erase for good');
  await expect(text(page, '1 member')).toBeVisible();

  await page.goto(`${aiko.url}/app/committees/${youth.id}?year=2025`);
  await expect(text(page, 'Erased member')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Erased' })).toHaveCount(0);
});
