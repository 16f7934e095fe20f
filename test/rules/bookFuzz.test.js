import assert from 'node:assert';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { shiftDate } from '../../common/time.js';
import {
  MARKS,
  planSheets,
  sampleBook,
  sheetOf,
  turned,
} from '../support/books.js';

const RUNS = { seed: Number(process.env.FUZZ_SEED ?? 15), numRuns: 300 };
const NAMES = ['Pia Quenby', 'Member 12', 'May Oake', '架空 太郎', '見本 花子'];

const SPELLINGS = [
  (y, m, d) => `${y}/${m}/${d}`,
  (y, m, d) => `${m}月${d}日(水)`,
  (y, m, d) => `R${y - 2018}.${m}.${d}`,
  (y, m, d) => `${m}/${d}`,
];

const aBook = fc.record({
  names: fc.shuffledSubarray(NAMES, { minLength: 1 }),
  weeks: fc.uniqueArray(fc.nat(51), { minLength: 1, maxLength: 8 }),
  marks: fc.array(fc.constantFrom('P', 'A', 'M'), {
    minLength: 40,
    maxLength: 40,
  }),
  spell: fc.constantFrom(...SPELLINGS),
  extras: fc.subarray(['title', 'numbers', 'weekdays', 'totals', 'turned']),
});

test('whatever is around a book, each mark reaches its person and date', () => {
  fc.assert(
    fc.property(aBook, ({ names, weeks, marks, spell, extras }) => {
      const dates = weeks.map(week => shiftDate('2025-07-02', 7 * week)).sort();
      const markOf = (person, day) => marks[person * 8 + day];
      const only = (extra, ...cells) => (extras.includes(extra) ? cells : []);
      const line = (number, name, cellOf, total) => [
        ...only('numbers', number),
        name,
        ...dates.map(cellOf),
        ...only('totals', total),
      ];
      const rows = [
        ...only('title', ['Sakura Club attendance'], []),
        line(
          'No.',
          'Name',
          date => spell(...date.split('-').map(Number)),
          'Total',
        ),
        ...only(
          'weekdays',
          line('', '', () => 'Wed', ''),
        ),
        ...names.map((name, i) =>
          line(`${i + 1}`, name, (_, day) => markOf(i, day), '1'),
        ),
        ...only(
          'totals',
          line('', 'Present', () => '1', ''),
        ),
      ];
      const sheet = { rows, merges: [] };

      const { plan, preview } = planSheets(
        [extras.includes('turned') ? turned(sheet) : sheet],
        NAMES,
        { year: 2025, dateOrder: 'mdy' },
      );
      expect(
        preview.problems.filter(({ key }) => !key?.startsWith('mark:')),
      ).toEqual([]);
      expect(
        plan.records.map(({ date, memberId, mark }) => [date, memberId, mark]),
      ).toEqual(
        dates.flatMap((date, day) =>
          names.map((name, i) => [date, name, MARKS[markOf(i, day)]]),
        ),
      );
    }),
    RUNS,
  );
});

const ODD_CELLS =
  ` 7/1 2/29 13/13 7月 31 0 46204 0000-00-00 9999/12/31 1900-01-01 2199年度 令和元年
  氏名 姓 名 合計 休会 ○ M __proto__ %{name} \0 \ud800 ${'長'.repeat(300)}`.split(
    /\s+/,
  );

const damage = fc.array(
  fc.tuple(
    fc.nat(5),
    fc.nat(7),
    fc.oneof(
      fc.constantFrom(...ODD_CELLS, ...NAMES),
      fc.string({ unit: 'binary' }),
    ),
  ),
  { maxLength: 25, size: 'max' },
);

test('a damaged book is read, or each problem has its line and its words', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('en', 'ja'),
      damage,
      fc.nat(5),
      (language, changes, pick) => {
        const sheet = turned(
          turned(sheetOf(`${sampleBook(language)},,,,,,,\n`)),
        );
        for (const [row, column, cell] of changes)
          sheet.rows[row][column] = cell;
        const answers = {};
        for (let round = 0; round < 3; round += 1) {
          const { problems } = planSheets([sheet], NAMES, { answers }).preview;
          for (const { key, line, message, choices = [] } of problems) {
            const words = [
              line,
              message,
              ...choices.map(({ label }) => label),
            ].join(' ');
            assert.match(words, /^[1-6] (?!.*(undefined|NaN|\[missing))/s);
            answers[key] = choices[pick % choices.length]?.value;
          }
        }
      },
    ),
    RUNS,
  );
});
