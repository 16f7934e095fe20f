import { expect, test } from '../support/fixtures.js';
import { nextMail } from '../support/mail.js';
import {
  importAnswering,
  importRoster,
  previewRoster,
  rosterForm,
} from '../support/rosters.js';
import { addYouth, IN_2026, seatsIn } from '../support/years.js';

const HEADINGS = 'No.,氏名,役職,委員会,携帯,メール';
const THIS_YEAR = `${HEADINGS}
1,例田 次郎,幹事,親睦委員長,090-0000-0001,jiro@example.org
2,齋藤 誠,,親睦,090-0000-0002,makoto@example.org
3,仮屋 みどり,,会報,090-0000-0003,midori@example.org
4,架空 三郎,,会報,,`;
const NEXT_YEAR = `${HEADINGS}
1,斎藤 誠,幹事,親睦委員長,090-0000-0002,makoto@example.org
2,例田 次郎,,親睦,090-0000-0001,jiro@example.net
3,山﨑 みどり,,会報,090-0000-0003,midori@example.org
4,新井 新,,親睦,,arata@example.org`;

const rosterOf = async ({ secretary }) =>
  (await secretary.get('/members')).items;

test('next year’s roster asks about changed people, doubles nobody and mails nobody', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  await importRoster(secretary, THIS_YEAR);
  const [before, seats] = [await rosterOf(club), await seatsIn(secretary)];

  expect(
    await importRoster(secretary, NEXT_YEAR, { year: 2027 }),
  ).toMatchObject({
    saved: false,
    problems: ['例田 次郎', '仮屋 みどり'].map((name, i) => ({
      line: i + 3,
      choices: [
        { label: expect.stringContaining(`The same person as ${name}`) },
        { value: 'new' },
        { value: 'leaveOut' },
      ],
    })),
  });
  expect(await rosterOf(club)).toEqual(before);

  expect(
    await importAnswering(secretary, NEXT_YEAR, { year: 2027 }),
  ).toMatchObject({
    saved: true,
    created: 1,
    missing: [{ name: 'Setsuko Jimu' }, { name: '架空 三郎' }],
    ending: [
      { name: '例田 次郎', committee: null, role: '幹事' },
      { name: '架空 三郎', committee: '会報' },
    ],
  });
  expect((await rosterOf(club)).filter(({ active }) => active)).toHaveLength(6);
  expect(await seatsIn(secretary)).toEqual({
    ...seats,
    会報: expect.stringContaining('架空 三郎'),
  });
  expect(await seatsIn(secretary, 2027)).toEqual({
    Officers: '齋藤 誠 幹事',
    親睦委員会: '齋藤 誠 chair, 例田 次郎 member, 新井 新 member',
    会報: '山﨑 みどり member',
  });
  expect(await nextMail(server)).toEqual([]);
  expect(
    await previewRoster(secretary, NEXT_YEAR, { year: 2027 }),
  ).toMatchObject({ unchanged: 4, doubts: [], ending: [] });
});

test('no seat ends without a year, for a row that is left out, or for lack of a column', async ({
  club,
}) => {
  const { secretary } = club;
  await addYouth(club);
  for (const [file, fields] of [
    ['Name,Committee\nAiko,Youth', {}],
    ['Name,Phone\nChie,202-555-0101', { year: 2026 }],
    [
      'Name,Committee\nAiko,\nBen,Youth',
      { year: 2026, answers: '{"line:2": "leaveOut"}' },
    ],
  ]) {
    expect((await importRoster(secretary, file, fields)).saved).toBe(true);
    expect(await seatsIn(secretary), file).toEqual(IN_2026);
  }
});

test('a save is held to its preview, and may come twice', async ({ club }) => {
  const { secretary } = club;
  const [file, year] = ['Name,Position\nBen,President', 2026];
  const digestNow = async () =>
    (await previewRoster(secretary, file, { year })).digest;
  const saveWith = digest =>
    secretary.tries.post(
      '/members/import',
      rosterForm(file, { year, digest, commit: true }),
    );
  const earlier = await digestNow();
  await club.addMember('Aiko', { position: 'Treasurer' });
  expect((await saveWith(earlier)).body.code).toBe('previewOutdated');

  const digest = await digestNow();
  expect([await saveWith(digest), await saveWith(digest)]).toMatchObject([
    { body: { saved: true, created: 1 } },
    { body: { saved: true, created: 0 } },
  ]);
});

test('a double that was deactivated blocks no later import', async ({
  club,
}) => {
  await club.addMember('Aiko', { active: false });
  const { id } = await club.addMember('Aiko');
  await importRoster(
    club.secretary,
    'Name,E-mail,Joined\nAiko,aiko@example.org,2001-04-01',
  );
  expect((await club.secretary.get(`/members/${id}`)).joinedOn).toBe(
    '2001-04-01',
  );
});

test('statuses give kinds from the start, and no leaving date is invented', async ({
  club,
}) => {
  const { secretary } = club;
  const file = `Name,Joined,Status,Date left,Exempt
Aiko,2001-04-01,Regular,,Yes
Ben,2002-04-01,Resigned,2024-06-30,
Chie,2003-04-01,Resigned,,
Dai,2004-04-01,Honorary,,
Emi,2005-04-01,Guest,,
Setsuko Jimu,2006-04-01,Clerk,,`;
  expect((await importRoster(secretary, file)).problems).toHaveLength(5);

  await importAnswering(secretary, file, {
    choose: ({ value, suggested }) =>
      value === 'Guest' ? 'leaveOut' : suggested,
  });
  expect(await rosterOf(club)).toMatchObject([
    { active: true, exemptFromAttendance: true },
    { active: false, leftOn: '2024-06-30' },
    { active: false, leftOn: null },
    { periods: [{ kind: 'honorary', from: '2004-04-01' }] },
    { periods: [{ kind: 'staff', from: '2006-04-01' }] },
  ]);
  expect(await secretary.get('/todo')).toMatchObject({
    undatedLeavers: [{ name: 'Chie' }],
    kindToConfirm: null,
  });
});

test('事務局 in place of an office is asked about, and is then staff or an office as answered', async ({
  club: { secretary },
}) => {
  const file = '氏名,役職\n森 花子,事務局\n林 太郎,事務局長';
  const { saved, doubts } = await importRoster(secretary, file);
  expect(saved).toBe(false);
  expect(doubts).toMatchObject([{ line: 2, suggested: 'staff' }]);
  expect((await importAnswering(secretary, file)).rows).toMatchObject([
    {
      kind: 'staff',
      replaces: expect.not.objectContaining({ position: null }),
    },
    { kind: 'member', position: '事務局長' },
  ]);
  const { rows } = await importAnswering(
    secretary,
    '氏名,役職\n岡 一郎,事務局',
    { choose: () => 'nothing' },
  );
  expect(rows).toMatchObject([{ kind: 'member', position: '事務局' }]);
});
