import { mergeMembers } from '../../server/actions/removal.js';
import { lockClub } from '../../server/queries/clubs.js';
import { insertLeave } from '../../server/queries/leaves.js';
import { mark, onDay, sheetOf } from '../support/attendance.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { waitingStatements, whileHolding } from '../support/holding.js';
import { addMembers } from '../support/mail.js';
import { merge, outcomeOf } from '../support/removal.js';

const untilWaiting = (database, count) =>
  expect.poll(() => waitingStatements(database)).toBe(count);

test('a merge waits for a sheet that is being closed, and takes its records', async ({
  server: { database },
  club,
}) => {
  const [aiko, twin] = await addMembers(club, ['Aiko', 'Twin']);
  const meeting = await club.addMeeting(onDay('2027-03-30'));

  const racing = await whileHolding(
    database,
    'attendance_records',
    async held => {
      const closing = mark(club, meeting, { present: [twin] });
      await held();
      const merging = merge(club, aiko, twin);
      await untilWaiting(database, 2);
      return [closing, merging];
    },
  );
  await Promise.all(racing);

  expect((await club.secretary.get(sheetOf(meeting))).records).toMatchObject([
    { memberId: aiko.id, result: 'present' },
  ]);
});

test('a sheet, a notice and a reply that come during a merge go on without the duplicate', async ({
  server: { database, clock },
  club,
}) => {
  const { secretary } = club;
  const [aiko, twin] = await addMembers(club, ['Aiko', 'Twin']);
  const past = await club.addMeeting(onDay('2027-03-30'));
  const coming = await club.addMeeting();
  const now = clock.now();

  const racing = await database
    .forClub(club)
    .actingAs(secretary, now)
    .transaction(async db => {
      await mergeMembers(
        db,
        secretary,
        { id: aiko.id, duplicateId: twin.id },
        now,
      );
      const others = [
        twin.tries.put(`/events/${coming.id}/response`, { answer: 'attend' }),
        mark(club, past),
        addNotice(club),
      ];
      await untilWaiting(database, others.length);
      return others;
    });
  const [replied] = await Promise.all(racing);

  expect(outcomeOf(replied)).toEqual([404, 'notFound']);
  expect((await secretary.get(sheetOf(past))).records).toMatchObject([
    { memberId: aiko.id },
  ]);
});

test('a merge gives way to a write that holds the duplicate and then needs the club', async ({
  server: { database },
  club,
}) => {
  const [aiko, twin] = await addMembers(club, ['Aiko', 'Twin']);
  const leave = { from: '2027-05-01', to: '2027-05-31' };

  const racing = await database.forClub(club).transaction(async db => {
    await insertLeave(db, twin.id, leave);
    const merging = merge(club, aiko, twin);
    await untilWaiting(database, 1);
    await lockClub(db);
    return [merging];
  });
  await Promise.all(racing);

  expect(
    (await club.secretary.get(`/members/${aiko.id}/leaves`)).items,
  ).toMatchObject([leave]);
});

test('two secretaries who delete each other leave one', async ({
  server: { database },
  club,
}) => {
  const { secretary } = club;
  const other = await club.addMember('Other', { role: 'secretariat' });

  const racing = await database.forClub(club).transaction(async db => {
    await lockClub(db);
    const both = [
      secretary.tries.delete(`/members/${other.id}`),
      other.tries.delete(`/members/${secretary.id}`),
    ];
    await untilWaiting(database, 2);
    return both;
  });

  expect((await Promise.all(racing)).map(outcomeOf).sort()).toEqual([
    [204, undefined],
    [409, 'lastSecretariat'],
  ]);
});
