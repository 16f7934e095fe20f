import { expect, test } from '@playwright/test';
import { planSheets, sampleBook, sheetOf, turned } from '../support/books.js';

const NAMES = ['Pia Quenby', 'Ada Verrow', '架空 太郎', '見本 花子'];

/** Each meeting as its date and the initials of what its people were, and any other question. */
function read(sheets, options) {
  const { plan, preview } = planSheets(sheets, NAMES, options);
  return [
    ...plan.days.map(
      ({ date, marks, why }) =>
        `${date} ${why ?? NAMES.map(name => marks.get(name)?.[0]).join('')}`,
    ),
    ...preview.problems
      .filter(({ key }) => !key?.startsWith('mark:'))
      .map(({ code }) => code.split('.').at(-1)),
  ];
}

const SAME = ['2026-12-02 pa', '2026-12-16 mp', '2027-01-06 ap'];

const LAYOUTS = {
  'titles, numbering, weekdays, totals and remarks': [
    `2026-27年度 出席簿,,,,2027年1月10日現在

     No.,役職,氏名,入会日,12/2,12/16,12月計,1/6,出席率,備考
     ,,,,(水),(水),,(水)
     1,会長,架空\u3000太郎,1998/4/1,○,M,2,×,66.7%,
     2,幹事,見本花子,2001/5/9,×,○,1,○,66.7%,1/6 卓話
     ,,出席者数,,1,1,,1
     ※ ○=出席 ×=欠席`,
  ],
  'months over meeting numbers and days': [
    `令和8年度
     姓,名,12月,,1月,合計
     ,,1,2,3
     ,,2,16,6
     ,,水,水,水
     架空,太郎,○,△,×,2
     見本,花子,×,○,○,2`,
  ],
  'ones and noughts under bare months': [
    `FY2026\nMonth,12,12,1\nDay,2,16,6\nQuenby Pia,1,MU,0\nAda Verrow,0,1,1\nTotal,1,1,1`,
  ],
  'a sheet for each month, and a roster': [
    ['氏名,入会日,出席免除\n架空 太郎,1998/4/1,○\n見本 花子,2001/5/9,', '名簿'],
    ['氏名,2日,16日\n架空 太郎,出,メ\n見本 花子,欠,出', '2026年12月'],
    ['氏名,6日\n見本 花子,出\n架空 太郎,欠', 'R9.1'],
  ],
  'a table for each month, in another order': [
    `December 2026
     Member,Wed 2 Dec,Dec 16th
     Pia Quenby,P,M
     Ada Verrow,A,P

     January 2027
     Member,6-Jan
     Ada Verrow,P
     Pia Quenby,A`,
  ],
  'numbers and remarks beside the dates': [
    `,第21回 2026/12/2,第22回 12月16日(水) 夜間,1/6 新年例会\n架空 太郎,○,Ｍ,×\n見本 花子,×,○,○`,
  ],
};

for (const [layout, parts] of Object.entries(LAYOUTS)) {
  test(`a book with ${layout} reads either way round`, () => {
    const sheets = parts.map(part => sheetOf(...[part].flat()));
    expect.soft(read(sheets)).toEqual(SAME);
    expect(read(sheets.map(turned))).toEqual(SAME);
  });
}

const lineOf = (dates, marks, options, name) =>
  read([sheetOf(`Name,${dates}\nPia Quenby,${marks}`, name)], options);

test('a year is given, titled or asked for, and never guessed', () => {
  expect(lineOf('7/15,1/20', 'P,A')).toEqual(['year']);
  expect(lineOf('6/30,7/1', 'P,A', { year: 2025 }, '2019-20')).toEqual([
    '2025-07-01 a',
    '2026-06-30 p',
  ]);
  expect(lineOf('6/30,7/1', 'P,A', { answers: { year: '2025' } })).toEqual([
    '2026-06-30 p',
    '2026-07-01 a',
  ]);
  expect(lineOf('2/29,3/7', 'P,A', { year: 2025 })).toEqual([
    '2026-03-07 a',
    'notADate',
  ]);
  expect(lineOf('2026-12-16,2026-01-06', 'P,A').at(-1)).toBe('writtenYears');

  const years = ['2025-26', '2024-25'].map(name =>
    sheetOf('Name,7/15,1/20\nPia Quenby,P,A', name),
  );
  expect(read(years, { year: 2026 })).toEqual([
    '2024-07-15 p',
    '2025-01-20 a',
    '2025-07-15 p',
    '2026-01-20 a',
  ]);
});

test('the order of day and month is asked, unless a date or the language shows it', () => {
  const year = 2025;
  expect(lineOf('7/1,7/8', 'P,A', { year })).toEqual(['dateOrder']);
  expect(lineOf('7/1', 'P', { year, dateOrder: 'dmy' })).toEqual([
    '2026-01-07 p',
  ]);
  expect(lineOf('7/1', 'P', { year, language: 'ja' })).toEqual([
    '2025-07-01 p',
  ]);
  expect(lineOf('8.7.,15.7.', 'P,A', { year })).toEqual([
    '2025-07-08 p',
    '2025-07-15 a',
  ]);
});

test('days off, empty days and days ahead make no meeting', () => {
  const sheet = sheetOf(`氏名,8/5,8/12,8/19,8/26,9/2,6/30
    架空 太郎,○,休会,休,,×,免
    見本 花子,,,会,,×,
    備考,,,,,台風のため中止`);
  expect(read([sheet], { year: 2026, answers: { 'mark:': 'absent' } })).toEqual(
    [
      '2026-08-05 pa',
      '2026-08-12 dayOff',
      '2026-08-19 dayOff',
      '2026-08-26 unmarked',
      '2026-09-02 dayOff',
      '2027-06-30 ahead',
    ],
  );
  expect(
    lineOf('8/19,8/26,6/30', 'A,,A\nAda Verrow', { year: 2026 }).slice(-2),
  ).toEqual(['unmarked', 'ahead']);
});

test('a cross and a blank are suggested by the other marks', () => {
  const suggested = marks =>
    planSheets(
      [sheetOf(`Name,7/15,7/22,7/29\nPia Quenby,${marks}\nAda Verrow`)],
      NAMES,
      { year: 2026 },
    ).preview.problems.map(doubt => `${doubt.value}=${doubt.suggested}`);
  expect(suggested('x,x,x')).toEqual(['x=present', '=absent']);
  expect(suggested('×,×,×')).toEqual(['×=absent', '=present']);
  expect(suggested('o,x,?')).toEqual([
    'o=present',
    'x=absent',
    '?=undefined',
    '=none',
  ]);
});

test('marks that cannot be placed are named by their line', () => {
  const said = text =>
    planSheets([sheetOf(text)], NAMES, { year: 2026 })
      .preview.problems.filter(({ key }) => !key?.startsWith('mark:'))
      .map(({ line, message }) => `${line}: ${message.split('.')[0]}`);
  expect(
    said(
      `出席簿\n${sampleBook('ja')}`
        .replace('7/8', '7/38')
        .replace('見本 花子', ''),
    ),
  ).toEqual([
    '2: “7/38” has marks, but is not a valid date',
    '4: Some marks have no name',
    '5: 例示 一郎 is not on the roster',
  ]);
  expect(said('Name,7/15,Gala\nPia Quenby,P,A')).toEqual([
    '1: “Gala” has marks, but is not a valid date',
  ]);
  expect(said('Name,Phone\nPia Quenby,555-0104')).toEqual([
    '1: No dates with people beside them were found',
  ]);
});
