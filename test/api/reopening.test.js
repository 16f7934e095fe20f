import {
  hold,
  makeUp,
  mark,
  onDay,
  rateOf,
  sheetOf,
  YEAR_REPORT,
} from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';
import { historyOf } from '../support/history.js';

const resultsOn = async ({ secretary }, meeting) =>
  Object.fromEntries(
    (await secretary.get(sheetOf(meeting))).records.map(({ name, result }) => [
      name,
      result,
    ]),
  );

test('a reopened meeting leaves the rates, and comes back just as it was', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben', { exemptFromAttendance: true });
  const earlier = await hold(club, '2027-03-23');
  const meeting = await hold(club, '2027-03-30', { present: [ben] });
  const path = `/events/${meeting.id}`;
  await makeUp(club, aiko, '2027-04-01');
  const credited = async () =>
    (await aiko.get('/makeups')).items[0].creditedEventId;
  await secretary.patch(`/members/${ben.id}`, { exemptFromAttendance: false });
  await club.addMember('Chie');
  const report = await secretary.get(YEAR_REPORT);
  const { records } = await secretary.get(sheetOf(meeting));

  expect(await secretary.post(`${path}/reopen/preview`)).toMatchObject({
    makeups: 1,
    years: [{ before: 50, after: 100 }],
  });
  expect(await credited()).toBe(meeting.id);
  expect((await secretary.post(`${path}/reopen`)).status).toBe('scheduled');
  expect((await secretary.tries.post(`${path}/reopen`)).body.code).toBe(
    'eventNotHeld',
  );
  expect([await rateOf(aiko), await credited()]).toEqual([100, earlier.id]);
  expect((await secretary.get('/todo')).meetingsToClose).toMatchObject([
    { id: meeting.id },
  ]);
  expect((await secretary.get(sheetOf(meeting))).records).toEqual(records);

  await mark(club, meeting);
  expect(await secretary.get(YEAR_REPORT)).toEqual(report);
  expect(await credited()).toBe(meeting.id);

  await secretary.post(`${path}/reopen`);
  await mark(club, meeting, { excused: [aiko] });
  const entries = await historyOf(club, { eventId: meeting.id });
  expect(
    entries
      .slice(0, 3)
      .map(({ action }) => action)
      .sort(),
  ).toEqual(['event.reopen', 'sheet.close', 'sheet.correct']);
});

test('a held meeting moves into the future only once reopened, and nobody is present there', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const meeting = await hold(club, '2027-03-30', { present: [aiko, ben] });
  const path = `/events/${meeting.id}`;

  expect(await secretary.tries.patch(path, onDay('2027-05-30'))).toMatchObject({
    status: 409,
    body: { code: 'reopenToMove' },
  });
  expect((await secretary.patch(path, onDay('2027-03-31'))).status).toBe(
    'held',
  );

  await secretary.post(`${path}/reopen`);
  server.clock.advance({ days: 2 });
  await secretary.patch(path, onDay('2027-04-06'));
  expect((await resultsOn(club, meeting)).Aiko).toBe('present');
  await secretary.patch(path, onDay('2028-03-30'));
  expect((await resultsOn(club, meeting)).Aiko).toBe('absent');
  await secretary.patch(path, onDay('2027-03-30'));
  expect(await resultsOn(club, meeting)).toEqual({
    Aiko: 'present',
    Ben: 'present',
  });

  await secretary.patch(path, onDay('2027-05-30'));
  await secretary.patch(`/members/${ben.id}`, { active: false });
  server.clock.set('2027-05-30T14:00:00+09:00');
  await mark(club, meeting);
  expect(await resultsOn(club, meeting)).toEqual({
    Aiko: 'absent',
    'Setsuko Jimu': 'absent',
  });
});

test('a held meeting is deleted only once reopened, and its make-up is free again', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const path = `/events/${(await hold(club, '2027-03-30')).id}`;
  await makeUp(club, aiko, '2027-04-01');

  expect(await club.secretary.tries.delete(path)).toMatchObject({
    status: 409,
    body: { code: 'reopenToDelete' },
  });
  await club.secretary.post(`${path}/reopen`);
  await club.secretary.delete(path);
  expect((await aiko.get('/makeups')).items).toMatchObject([
    { credit: 'waiting' },
  ]);
  expect(await rateOf(aiko)).toBeNull();
});
