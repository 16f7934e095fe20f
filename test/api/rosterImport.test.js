import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { issueToken } from '../../server/actions/sessions.js';
import { callerFor } from '../support/caller.js';
import { expect, test } from '../support/fixtures.js';
import {
  importRoster,
  previewRoster,
  sampleRoster,
} from '../support/rosters.js';

const membersOf = async ({ secretary }) =>
  (await secretary.get('/members')).items.filter(
    ({ id }) => id !== secretary.id,
  );

test('a preview saves nothing, and a second import changes nothing', async ({
  club,
}) => {
  const file = sampleRoster('en');
  expect(await previewRoster(club.secretary, file)).toMatchObject({
    created: 4,
    problems: [],
    newCommittees: ['Fellowship', 'Youth'],
    saved: false,
  });
  expect(await membersOf(club)).toEqual([]);

  await importRoster(club.secretary, file);
  const members = await membersOf(club);
  expect(members[2]).toMatchObject({
    name: "Renée O'Dallow",
    position: 'President',
    email: 'renee@example.org',
    phone: '+1 202-555-0101',
    joinedOn: '2019-07-25',
    committees: [{ name: 'Fellowship' }, { name: 'Youth' }],
  });
  expect(await importRoster(club.secretary, file)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 4,
  });
  expect(await membersOf(club)).toEqual(members);
});

test('two imports at once add everyone once', async ({ club }) => {
  await Promise.all(
    [1, 2].map(() => importRoster(club.secretary, sampleRoster('ja'))),
  );
  expect(await membersOf(club)).toHaveLength(4);
  expect((await club.secretary.get('/committees')).items).toHaveLength(2);
});

test('one person on three rows is one member in three committees', async ({
  club,
}) => {
  await importRoster(
    club.secretary,
    'Name,Committee,Email\nPia,Youth,pia@example.org\nPia,Service,\nPia,Fellowship,',
  );
  expect(await membersOf(club)).toMatchObject([
    {
      email: 'pia@example.org',
      committees: [
        { name: 'Youth' },
        { name: 'Service' },
        { name: 'Fellowship' },
      ],
    },
  ]);
});

test('an address matches in any case, and a blank cell erases nothing', async ({
  club,
}) => {
  const { id } = await club.addMember('Hanako', { phone: '090-0000-0001' });
  const { rows } = await importRoster(
    club.secretary,
    'Name,Email,Phone,Joined,Position\nHanako, Hanako@Example.org ,,,Treasurer',
  );
  expect(rows).toMatchObject([
    {
      outcome: 'updated',
      position: 'Treasurer',
      replaces: { position: null },
    },
  ]);
  expect(await membersOf(club)).toMatchObject([
    {
      id,
      phone: '090-0000-0001',
      joinedOn: '2015-07-01',
      position: 'Treasurer',
    },
  ]);
});

test('one invalid date stops it all, and a blank one becomes today', async ({
  club,
}) => {
  const { rows, problems } = await importRoster(
    club.secretary,
    'Name,Joined\nA,2019-07-01\nB,\nC,2019-02-30',
  );
  expect(rows).toMatchObject([
    { joinedOn: '2019-07-01', notes: [] },
    { joinedOn: '2027-04-05', notes: ['joinsToday'] },
  ]);
  expect(problems).toMatchObject([
    {
      line: 4,
      message: expect.stringContaining(
        '“2019-02-30”: This is not a valid date',
      ),
    },
  ]);
  expect(await membersOf(club)).toEqual([]);
});

test('it never grants a role or reactivates, and deactivates only when told to', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await club.addMember('Ben', { active: false });
  await club.addMember('Left Out');
  const file =
    'name,role,active\nAiko,secretariat,false\nBen,member,true\nCho,secretariat,true\nSetsuko Jimu,,false';
  const answering = async more =>
    importRoster(club.secretary, file, {
      answers: JSON.stringify({
        'status:2:false': 'left',
        'status:2:true': 'member',
        ...more,
      }),
    });
  const standings = async () =>
    (await membersOf(club)).map(({ role, active }) => `${role} ${active}`);

  expect((await answering()).problems).toMatchObject([
    { key: 'leaving:2', message: 'The file says that Aiko has left' },
  ]);
  await answering({ 'leaving:2': 'keep' });
  expect(await standings()).toEqual([
    'member true',
    'member false',
    'member true',
    'member true',
  ]);

  await answering({ 'leaving:2': 'deactivate' });
  expect((await membersOf(club))[0]).toMatchObject({
    active: false,
    leftOn: null,
  });
  expect((await aiko.tries.get('/home')).status).toBe(401);
});

test('nobody else gets the secretariat’s address', async ({ club }) => {
  const { problems } = await importRoster(
    club.secretary,
    `Name,Email\n事務 節子,${club.secretary.email}`,
  );
  expect(problems).toMatchObject([
    { line: 2, message: expect.stringContaining('belongs to Setsuko Jimu') },
  ]);
  expect(await membersOf(club)).toEqual([]);
});

test('a new phone number signs out whoever signed in with the old one', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko', { phone: '090-0000-0001' });
  const ben = await club.addMember('Ben', { phone: '090-0000-0002' });
  const byPhone = callerFor(
    server.url,
    await issueToken(
      server.database.forClub(club),
      { memberId: aiko.id, byPhone: true },
      server.clock.now(),
    ),
  );
  await importRoster(club.secretary, 'Name,Phone\nAiko,9000000001');
  expect((await byPhone.tries.get('/home')).status).toBe(200);

  await importRoster(
    club.secretary,
    'Name,Phone\nAiko,090-0000-0008\nBen,090-0000-0009',
  );
  expect((await byPhone.tries.get('/home')).status).toBe(401);
  expect((await ben.tries.get('/home')).status).toBe(200);
});

test('another club’s members and committees are never matched', async ({
  server,
  club,
}) => {
  const other = await server.addClub({ code: 'other' });
  await importRoster(other.secretary, sampleRoster('en'));
  const theirs = await membersOf(other);
  expect(await importRoster(club.secretary, sampleRoster('en'))).toMatchObject({
    created: 4,
    newCommittees: ['Fellowship', 'Youth'],
  });
  expect(await membersOf(other)).toEqual(theirs);
});

test('the secretariat can choose the columns and the encoding', async ({
  club,
}) => {
  const file = iconv.encode('1,髙橋 和子,kazuko@example.org', 'cp932');
  const { problems } = await importRoster(club.secretary, file);
  expect(problems[0].message).toContain('No name column');

  const columns = 'ignored,name,email';
  const garbled = await importRoster(club.secretary, file, {
    columns,
    encoding: 'UTF-8',
  });
  expect(garbled.problems[0].message).toContain('another text encoding');

  await importRoster(club.secretary, file, { columns, encoding: 'Shift_JIS' });
  expect(await membersOf(club)).toMatchObject([{ name: '髙橋 和子' }]);
});

test('a workbook’s roster is found behind its cover, and another sheet can be chosen', async ({
  club,
}) => {
  const file = await writeExcelFile([
    { sheet: 'Cover', data: [['Our club']] },
    {
      sheet: 'Members',
      dateFormat: 'dd/mm/yyyy',
      data: [[], [null, 'Name', 'Joined'], [1, 'Pia', new Date('2021-03-04')]],
    },
    { sheet: 'Honorary', data: [['Name'], ['Tam']] },
  ]).toBuffer();
  expect(await previewRoster(club.secretary, file)).toMatchObject({
    sheet: 'Members',
    rows: [{ line: 3, name: 'Pia', joinedOn: '2021-03-04' }],
  });
  expect(
    await previewRoster(club.secretary, file, { sheet: 'Honorary' }),
  ).toMatchObject({ rows: [{ name: 'Tam' }] });
});
