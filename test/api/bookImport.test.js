import { hold, onDay, sheetOf, YEAR_REPORT } from '../support/attendance.js';
import {
  answering,
  bookForm,
  importBook,
  MARKS,
  previewBook,
} from '../support/books.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { addMembers, nextMail } from '../support/mail.js';
import { dumpRows } from '../support/rows.js';

const asked = ({ problems }) =>
  problems.map(({ code }) => code.split('.').at(-1));

const figuresOf = async ({ secretary }) =>
  (await secretary.get(YEAR_REPORT)).members
    .filter(({ present, absent }) => present + absent > 0)
    .map(({ name, present, absent, madeUp, excused }) =>
      [name, present, absent, madeUp, excused].join(' '),
    );

test('a book is saved once its marks are confirmed, as previewed, quietly and only once', async ({
  server,
  club,
}) => {
  await club.addMember('Aiko');
  await club.addMember('Ben', { exemptFromAttendance: true });
  await club.addMember('Chie', { kind: 'honorary' });
  await club.addMember('Dan', { joinedOn: '2027-01-01' });
  const book = 'Name,7/15,7/22,1/13\nAiko,P,Ｍ,\nBen,,P,E\nChie,,,P\nDan,,,P';
  const marks = { P: 'present', Ｍ: 'madeUp', E: 'excused' };
  const before = await dumpRows(server);

  expect(await importBook(club, book, { marks })).toMatchObject({
    saved: false,
    problems: [{ key: 'mark:', line: 3, suggested: 'absent' }],
  });
  marks[''] = 'absent';
  const preview = await previewBook(club, book, { marks });
  expect(preview.years).toMatchObject([
    { from: '2026-07-01', before: null, after: 75 },
  ]);
  expect(preview.people.map(({ rate }) => rate)).toEqual([66.7, 50, 33.3, 100]);
  expect(await dumpRows(server)).toEqual(before);

  expect((await importBook(club, book, { marks })).saved).toBe(true);
  expect(await figuresOf(club)).toEqual([
    'Aiko 1 2 1 0',
    'Ben 1 1 0 1',
    'Chie 1 2 0 0',
    'Dan 1 0 0 0',
  ]);
  expect((await club.secretary.get(YEAR_REPORT)).clubRate).toBe(75);
  expect(await nextMail(server)).toEqual([]);
  expect(await server.database.many('select from messages')).toEqual([]);
  expect(await club.secretary.get('/todo')).toMatchObject({
    pendingMakeups: 0,
    meetingsToClose: [],
    withheldInvitations: [],
  });
  expect((await storyOf(club, {}))[0]).toContain(
    'Setsuko Jimu imported the attendance book from 15 Jul 2026 to 13 Jan 2027.',
  );

  const after = await dumpRows(server);
  expect((await importBook(club, book, { marks })).saved).toBe(true);
  expect(await dumpRows(server)).toEqual(after);
});

test('dates join the club’s meetings, and a differing record is shown before it is replaced', async ({
  server,
  club,
}) => {
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  await hold(club, '2026-07-15', { present: [ben] });
  const unclosed = await club.addMeeting(onDay('2026-07-22'));
  const cancelled = await club.addMeeting(onDay('2026-07-29'));
  await club.secretary.post(`/events/${cancelled.id}/cancel`, {});
  await club.addMeeting(onDay('2026-08-05'));
  const evening = await club.addMeeting({
    ...onDay('2026-08-05'),
    startsAt: '2026-08-05T18:00',
    endsAt: '2026-08-05T20:00',
  });
  const book = 'Name,7/15,7/22,7/29,8/5,8/12,8/12\nAiko,P,P,A,P,M,M';

  const preview = await previewBook(club, book);
  expect(asked(preview)).toEqual([
    'cancelled',
    'whichMeeting',
    'secondMeeting',
  ]);
  expect(preview.replaced).toMatchObject([
    {
      memberId: aiko.id,
      date: '2026-07-15',
      before: 'absent',
      after: 'present',
    },
  ]);
  const answers = answering(preview, 'leaveOut', evening.id, 'new');
  await expect(
    importBook(club, book, { answers, digest: 'of another preview' }),
  ).rejects.toThrow('previewOutdated');

  const { dates } = await importBook(club, book, {
    answers,
    digest: preview.digest,
  });
  expect(dates.map(({ outcome }) => outcome).join()).toBe(
    'joined,closed,leftOut,closed,created,created',
  );
  expect(await figuresOf(club)).toEqual(['Aiko 3 2 2 0', 'Ben 1 0 0 0']);
  expect(await club.secretary.get(sheetOf(unclosed))).toMatchObject({
    event: { status: 'held' },
    records: [{ name: 'Aiko' }],
  });
  expect((await club.secretary.get('/todo')).doubledMakeups).toEqual([]);

  const after = await dumpRows(server);
  await importBook(club, book, { answers });
  expect(await dumpRows(server)).toEqual(after);
});

test('strangers, and marks outside a membership, are asked about', async ({
  server,
  club,
}) => {
  await club.addMember('Ada Jane Verrow');
  await club.addMember('Ben', { joinedOn: '2027-04-05' });
  await club.secretary.post('/members', {
    name: 'Chie',
    joinedOn: '2020-01-01',
    active: false,
    leftOn: '2026-07-20',
  });
  await club.addMember('Dan', { kind: 'staff' });
  const book =
    'Name,7/15,7/22\nAda Verrow,P,A\nBen,,P\nChie,P,P\nDan,P,P\nOld Tom,A,P';

  const preview = await importBook(club, book);
  expect(asked(preview)).toEqual([
    'whichMember',
    'beforeJoining',
    'afterLeaving',
    'staff',
    'stranger',
  ]);
  const answers = answering(
    preview,
    preview.problems[0].suggested,
    'joins',
    'leaves',
    'ignore',
    'former',
  );
  await importBook(club, book, { answers });
  await importBook(club, book, { answers });

  expect(await figuresOf(club)).toEqual([
    'Ada Jane Verrow 1 1 0 0',
    'Ben 1 0 0 0',
    'Chie 2 0 0 0',
    'Old Tom 1 1 0 0',
  ]);
  expect(
    (await club.secretary.get('/members')).items.slice(1, 5),
  ).toMatchObject([
    { joinedOn: '2026-07-22' },
    { leftOn: '2026-07-22', active: false },
    { kind: 'staff' },
    { joinedOn: '2026-07-15', leftOn: '2026-07-22', active: false },
  ]);
  expect(await nextMail(server)).toEqual([]);
});

for (const [report, language, format] of [
  ['attendance', 'en', 'csv'],
  ['attendance', 'en', 'xlsx'],
  ['attendance', 'ja', 'csv'],
  ['attendance', 'ja', 'xlsx'],
  ['book', 'en', 'xlsx'],
  ['book', 'ja', 'csv'],
]) {
  test(`the grid of /reports/${report} reads back, from ${format} in ${language}`, async ({
    server,
  }) => {
    const [first, second] = await Promise.all(
      ['first', 'second'].map(code => server.addClub({ code, language })),
    );
    const [aiko] = await addMembers(first, ['Aiko', 'Ben']);
    await addMembers(second, ['Aiko', 'Ben']);
    await importBook(first, 'Name,7/15,7/22\nAiko,P,M\nBen,E,');
    await hold(
      first,
      '2026-07-22',
      { present: [aiko] },
      {
        type: 'event',
        countsForAttendance: true,
        startsAt: '2026-07-22T09:00',
      },
    );
    const { bytes } = await first.secretary.tries.get(
      `/reports/${report}?from=2026-07-01&to=2027-06-30&format=${format}`,
    );

    const { problems } = await previewBook(first, bytes, { marks: {} });
    const marks = Object.fromEntries(
      problems.map(({ value, suggested }) => [value, suggested]),
    );
    const before = await dumpRows(server);
    expect((await importBook(first, bytes, { marks })).saved).toBe(true);
    expect(await dumpRows(server)).toEqual(before);
    await importBook(second, bytes, { marks });
    expect(await figuresOf(second)).toEqual(['Aiko 2 1 1 0', 'Ben 0 1 0 1']);
  });
}

test('bad marks, and a book beyond the limits, are refused', async ({
  club,
}) => {
  const send = (...form) =>
    club.secretary.tries.post('/attendance/import', bookForm(...form));
  expect(
    (await send('Name,7/15\nAiko,P', { marks: { ...MARKS, P: 'late' } }))
      .status,
  ).toBe(400);
  const crowd = Array.from({ length: 2001 }, (_, i) => `Aiko ${i},P`);
  expect(await send(['Name,7/15', ...crowd].join('\n'))).toMatchObject({
    status: 413,
    body: { code: 'bookTooLarge' },
  });
});

test('PostgreSQL learns of a book’s meetings, or each record would be checked against them all', async ({
  server,
  club,
}) => {
  await club.addMember('Aiko');
  const days = Array.from({ length: 30 }, (_, i) => `7/${i + 1}`);
  await importBook(club, `Name,${days}\nAiko,${days.map(() => 'P')}`);

  const { id } = await club.secretary.get('/club');
  const [step] = await server.database.many(
    `explain select from events where club_id = '${id}'`,
  );
  const [, expected] = /rows=(\d+)/.exec(step['QUERY PLAN']);
  expect(Number(expected)).toBeGreaterThanOrEqual(days.length);
});
