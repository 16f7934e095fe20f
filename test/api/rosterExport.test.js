import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from '../support/fixtures.js';
import { importRoster, sampleRoster } from '../support/rosters.js';
import { download } from '../support/spreadsheets.js';

const factsOf = ({ items }) =>
  items.map(({ id, committees, fields, ...facts }) => ({
    ...facts,
    committees: committees.map(({ name, role }) => `${name} ${role}`).sort(),
    fields: fields.map(({ value }) => value),
  }));

async function addAwkwardMembers(club) {
  for (const [name, phone] of [
    ['=1+1', '+81 90-0000-0001'],
    ['-10', '09000000002'],
    ["'@home", null],
    ['<b>"A" & B</b>', null],
  ])
    await club.secretary.post('/members', { name, phone });
}

/** One of each thing that a roster can hold. */
async function addEveryKind(club) {
  const { secretary } = club;
  const field = await secretary.post('/club/fields', { name: 'Phone' });
  await secretary.post('/club/fields', { name: 'Unfilled' });
  const aiko = await club.addMember('Aiko', {
    memberNumber: '1',
    perfectSince: 2012,
    exemptFromAttendance: true,
    usuallyAbsent: true,
    fields: [{ fieldId: field.id, value: '退会 was considered' }],
  });
  await aiko.patch('/me', { hidePhone: true, hideEmail: true });
  await club.addMember('Aiko', { kana: 'あいこ', email: null, kind: 'staff' });
  await club.addMember('Ben', {
    kind: 'honorary',
    active: false,
    leftOn: '2024-06-30',
  });
  const chie = await club.addMember('Chie', {
    active: false,
    leftOn: '2018-03-31',
  });
  await secretary.patch(`/members/${chie.id}`, {
    active: true,
    rejoinedOn: '2020-07-01',
    kind: 'honorary',
  });
  for (const [name, { id }, role] of [
    ['Youth, Sport', aiko, 'vice'],
    ['親睦・広報', chie, 'chair'],
    ['Musical Chair', secretary, 'member'],
  ])
    await secretary.post('/committees', {
      name,
      members: [{ memberId: id, role }],
    });
}

test('in xlsx, what looks like a formula or a number stays text', async ({
  club,
}) => {
  await addAwkwardMembers(club);
  const rows = await readSheet(
    await download(club.secretary, '/members/export?format=xlsx'),
  );
  expect(rows.flat()).toEqual(
    expect.arrayContaining([
      '=1+1',
      '+81 90-0000-0001',
      '-10',
      '09000000002',
      '<b>"A" & B</b>',
    ]),
  );
});

test('in CSV, no cell runs as a formula, and Excel is told the encoding', async ({
  club,
}) => {
  await addAwkwardMembers(club);
  const { body, headers } = await club.secretary.tries.get(
    '/members/export?format=csv',
  );
  expect(headers['content-disposition']).toMatch(
    /^attachment; filename="?Roster\.csv/,
  );
  expect(body[0]).toBe('\ufeff');
  const cells = Papa.parse(body).data.flat();
  expect(cells).toContain("'=1+1");
  expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
});

for (const format of ['xlsx', 'csv']) {
  for (const language of ['en', 'ja']) {
    test(`the roster as ${format} in ${language} imports as it was`, async ({
      server,
    }) => {
      const club = await server.addClub({ language });
      await addAwkwardMembers(club);
      await importRoster(club.secretary, sampleRoster(language));
      await addEveryKind(club);
      const before = await club.secretary.get('/members');
      const file = await download(
        club.secretary,
        `/members/export?format=${format}`,
      );

      expect(await importRoster(club.secretary, file)).toMatchObject({
        created: 0,
        updated: 0,
        unchanged: 13,
        doubts: [],
      });
      expect(await club.secretary.get('/members')).toEqual(before);

      const other = await server.addClub({
        code: 'other',
        language,
        adminEmail: club.secretary.email,
      });
      expect(await importRoster(other.secretary, file)).toMatchObject({
        problems: [],
        newFields: ['Phone', 'Unfilled'],
      });
      expect(factsOf(await other.secretary.get('/members'))).toEqual(
        factsOf(before),
      );
    });
  }
}

test('the roster carries leave, and shows duties without giving them', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko', { duties: ['door', 'reports'] });
  const leaves = [
    { from: '2027-04-01', to: '2027-05-31' },
    { from: '2025-01-01', to: '2025-01-31' },
  ];
  for (const leave of leaves)
    await club.secretary.post(`/members/${aiko.id}/leaves`, leave);
  const file = await download(club.secretary, '/members/export?format=csv');
  expect(String(file)).toContain('Helps at the door; Reads reports');

  const { secretary } = await server.addClub({
    code: 'other',
    adminEmail: club.secretary.email,
  });
  expect((await importRoster(secretary, file)).rows[0]).toMatchObject({
    leaves: leaves.toReversed(),
    notes: ['noRights'],
  });
  expect(await importRoster(secretary, file)).toMatchObject({ unchanged: 2 });
  const [copy] = (await secretary.get('/members')).items;
  expect(copy).toMatchObject({ name: 'Aiko', duties: [] });
  expect(
    (await secretary.get(`/members/${copy.id}/leaves`)).items,
  ).toMatchObject(leaves);

  const spoilt = String(file).replace('2027-05-31', '2027-02-31');
  expect(await importRoster(secretary, spoilt)).toMatchObject({
    saved: false,
    problems: [{ line: 2 }],
  });
});
