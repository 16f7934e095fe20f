import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { Refusal } from '../../common/Refusal.js';
import { check } from '../../common/schemas/check.js';
import { committeeRoles } from '../../common/schemas/committees.js';
import { memberSchema } from '../../common/schemas/members.js';
import { languages, wordsFor } from '../../common/words.js';
import { writeCsv } from '../support/spreadsheets.js';
import {
  committeeKey,
  seatReader,
  writeSeats,
} from '../../server/rules/roster/committees.js';
import { planImport } from '../../server/rules/roster/plan.js';
import { importPreview } from '../../server/views/importPreview.js';
import { readRoster } from '../support/rosters.js';

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 400),
};

const oneOf = words => fc.constantFrom(...words.split(/\s*\|/));
const anyText = fc.string({ unit: 'binary', maxLength: 6 });
const mostly = arbitrary =>
  fc.oneof({ arbitrary, weight: 9 }, { arbitrary: anyText, weight: 1 });

const CELLS = {
  'Name|氏名|姓':
    'Ada Verrow|Verrow Ada|Ada J Verrow|例田 次郎 君|あ行|退会者|親睦委員会|合計',
  'ふりがな|名': 'じろう|氏名',
  'E-mail|Courriel': 'a@example.org|b@example.org a@example.org|@|なし',
  'Phone|会社電話': '03-0000-0001|8.19E+11|1 ::: 2',
  'Joined|入会日|退会日|End date':
    '2019-07-01|03/04/2021|19/7/1|H10.7|2099-01-01|May|43586',
  '委員会|役職|Committee role':
    '親睦委員長|親睦・出席|◎|Chair|Youth, Sport;|(副)|・',
  'Status|在籍|出席免除|備考': '○|×|退会|Honorary|constructor',
  'Member ID|No.|皆出席': '1|2|002|0|2006-07',
  'Membership history':
    '2001-04-01 – ? 正会員; 2010-07-01 – 名誉会員|2001-04-01 – 2001-01-01 正会員',
};
const anyCell = oneOf(`${Object.values(CELLS).join('|')}|〃`);
const aColumn = ([headings, cells]) =>
  fc.tuple(
    mostly(oneOf(headings)),
    fc.array(
      mostly(fc.oneof(oneOf(cells), oneOf(cells), fc.constant(''), anyCell)),
      { minLength: 4, maxLength: 4 },
    ),
  );
const [names, ...others] = Object.entries(CELLS).map(aColumn);
const aFile = fc
  .tuple(names, fc.array(fc.oneof(...others), { maxLength: 5 }))
  .map(([first, rest]) => {
    const columns = [first, ...rest].map(column => column.flat());
    return writeCsv([
      { rows: columns[0].map((_, i) => columns.map(cells => cells[i])) },
    ]);
  });

async function preview(file, answers) {
  const reading = await readRoster(file, { answers, keepColumns: true });
  const plan = planImport(reading, [], {
    answers,
    today: '2027-04-05',
    fieldIds: new Map(),
  });
  return importPreview(reading, { ...plan, newFields: [] }, []);
}

test('whatever is answered, the questions end, each names a line, and only sound members result', () =>
  fc.assert(
    fc.asyncProperty(
      aFile,
      fc.infiniteStream(fc.nat()),
      async (file, picks) => {
        const answers = {};
        for (let asked = 0; ; asked += 1) {
          const { problems, rows } = await preview(file, answers);
          const unworded = problems.filter(
            ({ line, message, choices = [] }) =>
              !(line > 0) ||
              /undefined|\[missing/.test(
                [message, ...choices.map(({ label }) => label)].join(),
              ),
          );
          const unsound = rows.flatMap(
            ({ fields, ...row }) => check(memberSchema, row).problems ?? [],
          );
          if (unworded.length + unsound.length > 0 || asked > 60)
            throw new Error(JSON.stringify({ unworded, unsound, asked }));

          const doubt = problems.find(({ choices }) => choices);
          if (!doubt) return;
          answers[doubt.key] =
            doubt.choices[picks.next().value % doubt.choices.length].value;
        }
      },
    ),
    RUNS,
  ));

test('any bytes are read, or refused with a cause', () =>
  fc.assert(
    fc.asyncProperty(
      oneOf('|Name,Joined|PK\x03\x04'),
      fc.uint8Array({ minLength: 1, size: 'medium' }),
      async (start, bytes) => {
        await preview(Buffer.concat([Buffer.from(start), bytes]), {}).catch(
          error => expect(error).toBeInstanceOf(Refusal),
        );
      },
    ),
    RUNS,
  ));

test('seats are read back as they were written', () => {
  const aName = fc
    .tuple(
      oneOf('親睦|Youth|◎A|Chair'),
      fc.array(oneOf('・出席|, Sport|/B|委員|委員長|委員会| Chair| (Member)'), {
        maxLength: 2,
      }),
    )
    .map(parts => parts.flat().join(''));
  const someSeats = fc.uniqueArray(
    fc.record({ name: aName, role: fc.constantFrom(...committeeRoles) }),
    {
      minLength: 1,
      maxLength: 3,
      selector: ({ name }) => committeeKey(name),
    },
  );
  fc.assert(
    fc.property(someSeats, fc.constantFrom(...languages), (seats, language) => {
      const cell = writeSeats(wordsFor(language).t, seats);
      const read = seatReader([cell], [])(cell);
      expect(read.map(({ name, role = 'member' }) => ({ name, role }))).toEqual(
        seats,
      );
    }),
    RUNS,
  );
});
