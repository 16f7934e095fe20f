import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { importRoster } from '../support/rosters.js';
import { tablesMentioning } from '../support/rows.js';

const FILE =
  'Member ID,Name,Company,Mobile,Home phone,Perfect years\nRI-17,Aiko,Harbour Tea,090-0000-0001,03-0000-0002,14';

async function withFields(club) {
  const aiko = await club.addMember('Aiko');
  await importRoster(club.secretary, FILE, { keepColumns: true });
  const [company, home] = (await club.secretary.get('/club/fields')).items;
  return { aiko, company, home, path: `/members/${aiko.id}` };
}

const valued = ({ id }, value) => ({ fieldId: id, value });

test('other columns are kept when asked for, and only the secretariat reads them', async ({
  club,
}) => {
  const { secretary } = club;
  expect(
    (await importRoster(secretary, 'Name,Fax\nBen,03-0000-0003')).newFields,
  ).toEqual([]);
  const { aiko, company, home, path } = await withFields(club);
  // A later file fills the fields that the club has, and moves no perfect years.
  await importRoster(
    secretary,
    FILE.replace('Tea', 'Coffee').replace(/14$/, '15'),
  );
  expect(await secretary.get(path)).toMatchObject({
    memberNumber: 'RI-17',
    perfectSince: 2012,
    phone: '090-0000-0001',
    fields: [valued(company, 'Harbour Coffee'), valued(home, '03-0000-0002')],
  });
  expect((await storyOf(club, { memberId: aiko.id }))[0]).toBe(
    'Setsuko Jimu changed “Company” from “Harbour Tea” to “Harbour Coffee” for Aiko.',
  );
  for (const read of ['/members', path, '/me'])
    expect(JSON.stringify(await aiko.get(read)), read).not.toMatch(
      /RI-17|Harbour|03-0000-0002/,
    );
});

test('edits of different fields combine, and of a name or number that is taken are refused', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { company, home, path } = await withFields(club);
  const { fields } = await secretary.get(path);
  await secretary.patch(path, { fields: [valued(home, null)] });
  const saved = await secretary.patch(path, {
    fields: fields.with(0, valued(company, 'Quay Books')),
    was: { fields },
  });
  expect(saved.fields).toEqual([valued(company, 'Quay Books')]);

  const other = (await server.addClub({ code: 'other' })).secretary;
  for (const [attempt, status] of [
    [
      secretary.tries.post('/members', { name: 'Ben', memberNumber: 'ri-17' }),
      400,
    ],
    [
      secretary.tries.patch(`/club/fields/${home.id}`, { name: 'COMPANY' }),
      400,
    ],
    [
      other.tries.patch(`/members/${other.id}`, {
        fields: [valued(company, 'Theirs')],
      }),
      404,
    ],
    [other.tries.delete(`/club/fields/${company.id}`), 404],
  ])
    expect((await attempt).status).toBe(status);
});

test('merging fills what is blank, and erasing leaves none of it', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { aiko, company, home } = await withFields(club);
  const kept = await club.addMember('Aiko Oda', {
    fields: [valued(company, 'Quay Books')],
  });
  const path = `/members/${kept.id}`;
  await secretary.post(`${path}/merge`, { duplicateId: aiko.id });
  expect(await secretary.get(path)).toMatchObject({
    memberNumber: 'RI-17',
    perfectSince: 2012,
    fields: [valued(company, 'Quay Books'), valued(home, '03-0000-0002')],
  });

  await secretary.patch(path, { active: false });
  await secretary.post(`${path}/erase`);
  for (const trace of ['Harbour Tea', 'Quay Books', '03-0000-0002', 'RI-17'])
    expect(await tablesMentioning(server, trace), trace).toEqual([]);
});
