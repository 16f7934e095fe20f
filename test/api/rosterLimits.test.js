import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { limits } from '../../common/limits.js';
import { writeXlsx } from '../support/spreadsheets.js';
import { expect, test } from '../support/fixtures.js';
import { importRoster, previewRoster, rosterForm } from '../support/rosters.js';

const SHEET = 'xl/worksheets/sheet1.xml';

const lines = (count, lineOf) =>
  Array.from({ length: count }, (_, i) => lineOf(i)).join('\n');
const people = count => `Name\n${lines(count, i => `Person ${i}`)}\nTotal`;

/** A small workbook, with the parts that `change` gives it. */
async function workbook(change = () => {}) {
  const parts = unzipSync(
    await writeXlsx([{ name: 'Roster', rows: [['Name'], ['Pia']] }]),
  );
  return zipSync({ ...parts, ...change(parts) });
}

const unzippingTo = bytes =>
  workbook(parts => ({
    'filler.bin': new Uint8Array(
      Object.values(parts).reduce((left, part) => left - part.length, bytes),
    ),
  }));

const withFarCell = () =>
  workbook(parts => ({
    [SHEET]: strToU8(
      strFromU8(parts[SHEET]).replace(
        '</sheetData>',
        '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
      ),
    ),
  }));

for (const [what, make, status, cause] of [
  ['a PDF', () => '%PDF-1.7\n', 400, 'PDF'],
  ['an old .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, '(.xls)'],
  [
    'half a workbook',
    async () => (await workbook()).slice(0, 900),
    400,
    'damaged',
  ],
  [
    'another kind of zip',
    () => zipSync({ 'content.xml': strToU8('<a/>') }),
    400,
    'not an Excel',
  ],
  ['an unclosed quote', () => 'Name\nPia\n"Tam\nBen', 400, 'line 3'],
  [
    'a byte too many',
    () => 'Name\nPia'.padEnd(limits.rosterBytes + 1),
    413,
    '5 MB',
  ],
  ['a row too many', () => people(limits.rosterRows + 1), 413, '10,000 rows'],
  [
    'millions of rows',
    () => `Name${'\na'.repeat(2_500_000)}`,
    413,
    '10,000 rows',
  ],
  ['a column too many', () => `Name${',x'.repeat(500)}`, 413, '500 columns'],
  [
    'a committee too many',
    () => `Name,Committee\n${lines(201, i => `P${i},C${i}`)}`,
    413,
    '200 committees',
  ],
  [
    'a byte too many once unzipped',
    () => unzippingTo(limits.rosterUnzippedBytes + 1),
    413,
    '50 MB',
  ],
  [
    'one long name, thousands of times',
    () =>
      writeXlsx([
        {
          name: 'Roster',
          rows: [['Name'], ...Array(2000).fill(['a'.repeat(3000)])],
        },
      ]),
    413,
    'too much text',
  ],
  ['billions of empty cells', withFarCell, 413, 'too many'],
]) {
  test(`${what} is refused with the cause, and the next file is read`, async ({
    club: { secretary },
  }) => {
    expect(
      await secretary.tries.post(
        '/members/import',
        rosterForm(await make(), { commit: true }),
      ),
    ).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
    expect((await previewRoster(secretary, 'Name\nPia')).created).toBe(1);
  });
}

for (const [limit, make, created] of [
  ['rows', () => people(limits.rosterRows), limits.rosterRows],
  ['bytes', () => 'Name\nPia'.padEnd(limits.rosterBytes), 1],
  ['unzipped bytes', () => unzippingTo(limits.rosterUnzippedBytes), 1],
]) {
  test(`a file at the limit of ${limit} is imported`, async ({
    server,
    club,
  }) => {
    expect(await importRoster(club.secretary, await make())).toMatchObject({
      created,
      saved: true,
    });
    expect(
      await server.database.run("select from members where role = 'member'"),
    ).toBe(created);
  });
}

test('an unknown choice is refused', async ({ club }) => {
  for (const fields of [
    { encoding: 'klingon' },
    { encoding: 'constructor' },
    { columns: 'name,role' },
    { dateOrder: 'myd' },
    { commit: 'perhaps' },
    { answers: 'yes' },
    { answers: '{"line:2": 1}' },
    { year: 'next' },
  ]) {
    const { status } = await club.secretary.tries.post(
      '/members/import',
      rosterForm('Name\nPia', fields),
    );
    expect(status, JSON.stringify(fields)).toBe(400);
  }
});
