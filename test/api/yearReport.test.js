import readExcelFile from 'read-excel-file/node';
import {
  hold,
  makeUp,
  mark,
  onDay,
  YEAR_REPORT,
} from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

test('perfect years run on from the year entered, and those that have records decide for themselves', async ({
  club,
}) => {
  const { secretary } = club;
  const since2010 = { perfectSince: 2010 };
  const aiko = await club.addMember('Aiko', since2010);
  const ben = await club.addMember('Ben', since2010);
  const chie = await club.addMember('Chie');
  const dan = await club.addMember('Dan', since2010);
  await secretary.patch(`/members/${dan.id}`, {
    active: false,
    leftOn: '2019-06-30',
  });
  await secretary.patch(`/members/${dan.id}`, {
    active: true,
    rejoinedOn: '2022-07-01',
  });
  await hold(club, '2025-06-24', { present: [chie, dan] });
  await makeUp(club, aiko, '2025-07-01');
  for (const day of ['2026-03-03', '2027-03-02'])
    await hold(club, day, { present: [aiko, ben, chie, dan] });

  const yearsIn = async path =>
    (await secretary.get(path)).members
      .slice(0, 4)
      .map(one => one.perfectYears);
  expect(await yearsIn(YEAR_REPORT)).toEqual([17, 2, 3, 5]);
  expect(
    await yearsIn('/reports/attendance?from=2024-07-01&to=2025-06-30'),
  ).toEqual([15, null, 1, 3]);
  expect(
    await yearsIn('/reports/attendance?from=2027-03-01&to=2027-03-31'),
  ).toEqual([null, null, null, null]);
});

test('a member drifts after four uncovered absences in a row, until they come, make up or are excused from coming', async ({
  club,
}) => {
  const { secretary } = club;
  const [aiko, ben, chie, dan, emi] = await Promise.all(
    ['Aiko', 'Ben', 'Chie', 'Dan', 'Emi'].map(name => club.addMember(name)),
  );
  await club.addMember('Exempt', { exemptFromAttendance: true });
  await club.addMember('Honorary', { kind: 'honorary' });
  const drifting = async (path = '/todo') =>
    (await secretary.get(path)).drifting.map(({ name }) => name);

  for (const day of ['2026-06-30', '2027-01-05', '2027-02-02'])
    await hold(club, day);
  await hold(club, '2027-02-09', {}, { countsForAttendance: false });
  await club.addMeeting(onDay('2027-02-16'));
  expect(await drifting()).toEqual([]);

  await hold(club, '2027-03-02', { excused: [emi] });
  expect(await drifting()).toEqual(['Aiko', 'Ben', 'Chie', 'Dan']);
  const last = await hold(club, '2027-03-30');
  await mark(club, last, { present: [aiko] });
  await makeUp(club, ben, '2027-02-03');
  await secretary.post(`/members/${chie.id}/leaves`, {
    from: '2027-04-01',
    to: '2027-06-30',
  });
  await secretary.patch(`/members/${dan.id}`, { active: false });

  expect(await drifting()).toEqual(['Emi']);
  expect((await secretary.get(YEAR_REPORT)).drifting).toMatchObject([
    { memberId: emi.id, absencesRunning: 4, absentSince: '2026-06-30' },
  ]);
  expect(
    await drifting('/reports/attendance?from=2027-03-01&to=2027-03-15'),
  ).toEqual(['Aiko', 'Chie']);
});

test('the file keeps its first three tables, and then names the club and what is unclosed', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  await hold(club, '2027-02-02', { present: [aiko] });
  await hold(club, '2027-03-02', { present: [aiko, ben] });
  await club.addMeeting(onDay('2027-03-09'));

  const { bytes } = await club.secretary.tries.get(
    `${YEAR_REPORT}&format=xlsx`,
  );
  const sheets = await readExcelFile(bytes);
  expect(sheets.map(({ sheet }) => sheet)).toEqual([
    'Members',
    'Meetings',
    'Members by meeting',
    'Summary',
    'Club rate by month',
    'Perfect attendance',
  ]);
  expect(sheets[4].data.slice(1).map(row => [row[0], row.at(-1)])).toEqual([
    ['2027-02', 50],
    ['2027-03', 100],
  ]);
  expect(sheets[5].data[1]).toEqual(['Aiko', 2, 0, 1]);

  const csv = await club.secretary.get(`${YEAR_REPORT}&format=csv`);
  expect(csv).toMatch(/^\ufeffName,Kana,Present/);
  expect(csv).toContain('Attendance report,Sakura Club');
  expect(csv).toMatch(/Present,3\s+Made up,0\s+"Absent, not made up",1\s/);
  expect(csv).toContain('Not closed yet,2027-03-09 Meeting of 2027-03-09');
});
