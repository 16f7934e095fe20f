import { shiftDate } from '../../common/time.js';
import { writeXlsx } from '../support/spreadsheets.js';
import { addCounts } from '../../server/rules/rates.js';
import { hold, mark, YEAR_REPORT } from '../support/attendance.js';
import { button, openTab, radio, text } from '../support/browser.js';
import { pickWith } from '../support/browserFiles.js';
import { expect, test } from '../support/fixtures.js';
import { nextMail } from '../support/mail.js';

const NAMES = Array.from({ length: 55 }, (_, i) => `架空 会員${i}`);
const DAYS = Array.from({ length: 26 }, (_, week) =>
  shiftDate('2026-07-01', 7 * week)
    .split('-')
    .slice(1)
    .map(Number)
    .join('/'),
);
const workbook = rows => writeXlsx([{ name: 'Sheet1', rows }]);

async function confirm(page, label) {
  await button(page, label).click();
  await button(page.getByRole('dialog'), label).click();
}

test('a new club moves in with half a year’s book, in Japanese, and mails nobody', async ({
  server,
  open,
}) => {
  const club = await server.addClub({ language: 'ja' });
  const roster = await workbook([
    ['氏名', 'メール'],
    ...NAMES.map((name, i) => [name, `m${i}@example.org`]),
  ]);
  const book = await workbook([
    ['氏名', ...DAYS],
    ...NAMES.map((name, i) => [
      name,
      ...DAYS.map((_, n) => '○○○×M'[(i + n) % 5]),
    ]),
  ]);
  const page = await open(club.secretary);
  await openTab(page, '事務局');
  await button(page, '名簿の 取り込み').click();
  await pickWith(page, 'ファイルを選ぶ', 'meibo.xlsx', roster);
  await confirm(page, '取り込む');
  await expect(text(page, '名簿を取り込みました')).toBeVisible();

  await button(page, '次へ：出席簿を取り込む').click();
  await pickWith(page, 'ファイルを選ぶ', 'shussekibo.xlsx', book);
  await button(page, '4件をおすすめのとおりにする').click();
  await expect(text(page, '確認事項が55件あります')).toBeVisible();
  await button(page, '最初の印の日から在籍とする').click();
  await expect(text(page, '80.0%')).toBeVisible();
  await confirm(page, '取り込む');
  await expect(button(page, '次へ：年間の例会を登録する')).toBeVisible();
  await button(page, '出席報告を見る').click();

  await expect(text(page, '延べ1430名中1144名')).toBeVisible();
  await expect(
    text(page, '出席 858 メークアップ 286 欠席（メークアップなし） 286'),
  ).toBeVisible();
  const { members } = await club.secretary.get(YEAR_REPORT);
  expect(addCounts(members)).toEqual({
    present: 858,
    absent: 572,
    madeUp: 286,
    excused: 0,
  });
  expect(await nextMail(server)).toEqual([]);
});

test('a record that was corrected during the preview is shown before it is replaced', async ({
  club,
  open,
}) => {
  const aiko = await club.addMember('Aiko');
  const meeting = await hold(club, '2026-07-15');
  const page = await open(club.secretary, 'attendance/import');
  await pickWith(
    page,
    'Choose a file',
    'book.csv',
    Buffer.from('Name,2026-07-15\nAiko,P'),
  );
  await radio(page, 'Present (suggested)').click();
  await expect(text(page, 'Ready to import')).toBeVisible();
  await expect(text(page, 'Absent → Present')).toBeVisible();

  await mark(club, meeting, { excused: [aiko] });
  await confirm(page, 'Import');
  await expect(text(page, 'Excused → Present')).toBeVisible();
  await confirm(page, 'Import');
  await expect(text(page, 'Attendance book imported')).toBeVisible();
});
