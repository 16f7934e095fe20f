import { readSheet } from 'read-excel-file/node';
import { markSigns } from '../../common/marks.js';
import { hold, makeUp } from '../support/attendance.js';
import { button, DESK } from '../support/browser.js';
import { savedBy } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';
import { printedBy, rowsIn } from '../support/paper.js';

const { present, madeUp, absent, excused } = markSigns;

test('the book’s print and file hold the months on screen, with the same marks and rates', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  await hold(club, '2026-11-03', { present: [aiko] });
  await hold(club, '2026-11-10');
  await hold(club, '2026-12-15', { excused: [aiko] });
  await hold(club, '2027-01-19');
  await hold(club, '2027-03-02');
  await makeUp(club, aiko, '2026-11-11');
  const shown = ['Aiko', present, madeUp, excused, absent, '66.7%'];

  const page = await open(club.secretary, 'book', { viewport: DESK });
  await button(page, 'Earlier months').click();
  await expect(page.getByRole('row').filter({ hasText: 'Aiko' })).toHaveText(
    shown.join(''),
  );
  expect(rowsIn(await printedBy(button(page, 'Print')))).toContainEqual(shown);
  const { bytes } = await savedBy(button(page, 'Excel'));
  expect(await readSheet(bytes)).toContainEqual([
    'Aiko',
    'Present',
    'Made up',
    'Excused',
    'Absent',
    66.7,
  ]);
});
