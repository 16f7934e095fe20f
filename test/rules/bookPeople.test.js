import { expect, test } from '@playwright/test';
import { planSheets, sheetOf } from '../support/books.js';

const NAMES = ['架空 太郎', '見本 花子'];

for (const [what, rows, expected] of [
  [
    'numbers as a spreadsheet writes them',
    ['11.0,架空 太郎', '012,見本 花子'],
    NAMES,
  ],
  ['a number under an earlier name', ['11,架空 太郎', '12,旧姓 花子'], NAMES],
  ['a column that counts the rows', ['1,架空 太郎', '2,見本 花子'], NAMES],
  ['a dash for a number', ['-,架空 太郎', '12,見本 花子'], NAMES],
  ['honorifics', [',架空 太郎 君', ',見本花子さん'], NAMES],
  ['a total that is also a number', ['11,架空 太郎', '12,合計'], ['架空 太郎']],
  ['swapped numbers', ['12,架空 太郎', '11,見本 花子'], ['asked', 'asked']],
  ['a renumbering', ['11,新井 新', '13,架空 太郎'], ['asked', 'asked']],
]) {
  test(`a book’s people, with ${what}`, () => {
    const lines = ['会員番号,氏名,7/15,7/22', ...rows.map(row => `${row},○,×`)];
    const { preview } = planSheets([sheetOf(lines.join('\n'))], NAMES, {
      year: 2026,
    });
    const asked = preview.problems.map(({ key }) => key);
    expect(
      preview.people.map(({ key, member }) =>
        asked.includes(key) ? 'asked' : member.name,
      ),
    ).toEqual(expected);
  });
}
