import { readSheet } from 'read-excel-file/node';
import {
  aVisit,
  hold,
  makeUp,
  mark,
  onDay,
  sheetOf,
  YEAR_REPORT,
} from '../support/attendance.js';
import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';

const BOOK = YEAR_REPORT.replace('attendance', 'book');

const rowsOf = ({ members }) =>
  Object.fromEntries(members.map(({ name, marks }) => [name, marks]));

test('the book has the report’s rates, shows unclosed meetings, and hides a committee’s from a reader', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben', {
    duties: ['reports'],
    exemptFromAttendance: true,
  });
  await club.addMember('Chie', { joinedOn: '2027-03-10' });
  await hold(club, '2027-02-02', { excused: [aiko] });
  await hold(club, '2027-03-02', { present: [ben] });
  await club.addMeeting(onDay('2027-03-09'));
  await hold(club, '2027-03-23');
  const committee = await addCommittee(club, 'Youth', [aiko]);
  await hold(
    club,
    '2027-03-25',
    { present: [aiko] },
    { type: 'committee', committeeId: committee.id, countsForAttendance: true },
  );
  await makeUp(club, aiko, '2027-03-03');

  const book = await secretary.get(BOOK);
  const report = await secretary.get(YEAR_REPORT);
  const rates = rows => rows.map(({ rate }) => rate);
  expect(rowsOf(book)).toMatchObject({
    Aiko: 'EM.AP',
    Ben: 'AP.A.',
    Chie: '...A.',
  });
  expect(rates(book.members)).toEqual(rates(report.members));
  expect(rates(book.meetings)).toEqual([null, 100, null, 0, 100]);
  expect(book).toMatchObject({ clubRate: 50, meetingsUnclosed: 1 });
  expect(book.members[1].exception).toBe('exempt');
  expect(book.meetings.slice(2)).toMatchObject([
    { closed: false },
    { closed: true, canBeMadeUp: true },
    { closed: true, canBeMadeUp: false },
  ]);

  const read = await ben.get(BOOK);
  expect(rowsOf(read).Aiko).toBe('EM.A');
  expect(read).toMatchObject({ clubRate: 50, meetingsUnseen: 1 });

  const { bytes } = await secretary.tries.get(`${BOOK}&format=xlsx`);
  const rows = await readSheet(bytes);
  expect(rows).toContainEqual([
    'Aiko',
    'Excused',
    'Made up',
    'Absent',
    'Present',
    66.7,
  ]);
  expect(rows.at(-1)).toEqual(['Club', ...rates(report.meetings), 50]);
});

test('a correction may come twice, but gives way to another that its sender had not seen', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const meeting = await hold(club, '2027-03-23');
  const correct = (seenResult, result) =>
    club.secretary.tries.put(sheetOf(meeting), {
      seenStatus: 'held',
      records: [{ memberId: aiko.id, result, seenResult }],
    });

  await mark(club, meeting, { excused: [aiko] });
  expect((await correct('absent', 'excused')).status).toBe(200);
  expect(await correct('absent', 'present')).toMatchObject({
    status: 409,
    body: { code: 'correctedMeanwhile' },
  });
  expect(rowsOf(await club.secretary.get(BOOK)).Aiko).toBe('E');
});

test('a card is offered those lately absent and the clubs visited, and is told what it will really cover', async ({
  club,
}) => {
  const { secretary } = club;
  const [aiko, ben, chie] = await Promise.all(
    ['Aiko', 'Ben', 'Chie'].map(name => club.addMember(name)),
  );
  const enter = (member, date, visitedClub) =>
    secretary.post('/makeups', {
      date,
      visitedClub,
      memberId: member.id,
      approve: true,
    });
  await hold(club, '2026-12-01');
  const first = await hold(club, '2027-03-16', { present: [ben, chie] });
  const second = await hold(club, '2027-03-23', { present: [chie] });
  await enter(chie, '2027-01-10', 'hillside  club');
  await enter(chie, '2027-02-01', 'Bay Club');
  await enter(ben, '2027-03-24', 'Hillside Club');
  await aiko.post(
    '/makeups',
    aVisit('2027-03-24', { visitedClub: 'Unchecked' }),
  );

  expect(await secretary.get('/makeups/suggestions')).toEqual({
    absentIds: [aiko.id],
    clubs: [
      { name: 'Hillside Club', visitorIds: [ben.id, chie.id] },
      { name: 'Bay Club', visitorIds: [chie.id] },
    ],
  });

  const preview = `/makeups/preview?date=2027-03-25&memberId=${aiko.id}`;
  expect((await secretary.get(preview)).covers.id).toBe(first.id);
  const { covers } = await secretary.get(`${preview}&approve=true`);
  const { creditedEventId } = await enter(aiko, '2027-03-25', 'Bay Club');
  expect([covers.id, creditedEventId]).toEqual([second.id, second.id]);
});
