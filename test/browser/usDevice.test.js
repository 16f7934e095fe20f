import { field, openTab, text } from '../support/browser.js';
import { pickWith } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';

test('a US browser puts the month first, with 12-hour times', async ({
  club,
  open,
}) => {
  await club.addMeeting();
  const aiko = await club.addMember('Aiko');

  const page = await open(aiko, '', { locale: 'en-US' });
  await expect(text(page, 'Tue, Apr 13, 12:30 PM')).toBeVisible();
  await openTab(page, 'Calendar');
  await text(page, 'Next: Tue, Apr 13').click();
  await expect(text(page, 'Tue, Apr 13, 2027')).toBeVisible();
  await expect(text(page, '12:30 PM–1:30 PM')).toBeVisible();

  const desk = await open(club.secretary, '', { locale: 'en-US' });
  await pickWith(desk, 'Send bulletin', 'scan.pdf');
  await expect(field(desk, 'Title')).toHaveValue('Club bulletin, Apr 5, 2027');

  const inJapan = await open(aiko, '', { locale: 'ja-JP' });
  await expect(text(inJapan, 'Tue 13 Apr, 12:30')).toBeVisible();
});
