import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { shiftDate } from '../../common/time.js';
import { importBook } from '../support/books.js';
import { expect, test } from '../support/fixtures.js';
import { download } from '../support/spreadsheets.js';

test('the reply list has who is coming first, with guests and the head count', async ({
  club,
}) => {
  const [aiko, ben] = [
    await club.addMember('Aiko'),
    await club.addMember('Ben'),
  ];
  const { id } = await club.addMeeting({ title: '&'.repeat(200) });
  await aiko.put(`/events/${id}/response`, { answer: 'absent' });
  await ben.put(`/events/${id}/response`, {
    answer: 'attend',
    guests: 2,
    comment: '=No fish',
  });

  expect(
    await readSheet(await download(club.secretary, `/events/${id}/export`)),
  ).toEqual([
    ['Name', 'Reply', 'Guests', 'Comment', 'Arrived'],
    ['Ben', 'Attending', 2, '=No fish', null],
    ['Aiko', 'Absent', null, null, null],
    ['Setsuko Jimu', 'No reply', null, null, null],
    [null, null, null, null, null],
    ['Attending', 1, null, null, null],
    ['Guests', 2, null, null, null],
    ['Head count', 3, null, null, null],
  ]);
});

test('each printed page of the reply list names the event', async ({
  club,
}) => {
  const { id } = await club.addMeeting({ title: 'Q&A' });
  const parts = unzipSync(
    await download(club.secretary, `/events/${id}/export`),
  );
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toContain(
    '<oddHeader>&amp;LTue 13 Apr 2027 Q&amp;&amp;A',
  );
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toMatch(
    /<worksheet[^>]*><sheetPr><pageSetUpPr fitToPage="1"\/>.*<pageSetup [^>]*fitToWidth="1" fitToHeight="0"/s,
  );
  expect(strFromU8(parts['xl/workbook.xml'])).toContain(
    `<definedNames><definedName name="_xlnm.Print_Titles" localSheetId="0">'Replies'!$A:$A,'Replies'!$1:$1</definedName></definedNames>`,
  );
});

test('a sheet that is too wide to read on one page prints across several', async ({
  club,
}) => {
  const days = Array.from({ length: 48 }, (_, i) =>
    shiftDate('2026-07-01', i * 5),
  );
  await club.addMember('Aiko');
  await importBook(club, `Name,${days}\nAiko,${days.map(() => 'A')}`);
  const parts = unzipSync(
    await download(
      club.secretary,
      '/reports/book?from=2026-07-01&to=2027-06-30&format=xlsx',
    ),
  );
  const grid = strFromU8(parts['xl/worksheets/sheet1.xml']);
  const width = [...grid.matchAll(/ width="(\d+)"/g)].reduce(
    (sum, [, one]) => sum + Number(one),
    0,
  );
  expect(width).toBeGreaterThan(300);
  expect(width / /fitToWidth="(\d+)"/.exec(grid)[1]).toBeLessThanOrEqual(170);
});

test('exports are for the club’s own secretariat', async ({ server, club }) => {
  const aiko = await club.addMember('Aiko');
  const replies = `/events/${(await club.addMeeting()).id}/export`;
  const other = await server.addClub({ code: 'other' });
  expect((await aiko.tries.get('/members/export')).status).toBe(403);
  expect((await aiko.tries.get(replies)).status).toBe(403);
  expect((await other.secretary.tries.get(replies)).status).toBe(404);
  expect(await other.secretary.get('/members/export?format=csv')).not.toContain(
    'Aiko',
  );
});
