import { mark } from '../support/attendance.js';
import { meetingDay } from '../support/browserDoor.js';
import { callerFor } from '../support/caller.js';
import { forCommittee } from '../support/chairs.js';
import { codeAt } from '../support/checkIn.js';
import { addCommittee } from '../support/committees.js';
import { doorOf, whoArrived } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { dumpRows } from '../support/rows.js';
import { startTestServer } from '../support/server.js';

test('a code lasts two minutes on any server, and only confirming it changes anything', async ({
  server,
  club,
  databaseUrl,
}) => {
  const { helper, aiko, ben, meeting } = await meetingDay(server, club);
  await Promise.all([helper, aiko].map(({ get }) => get('/me')));
  const before = await dumpRows(server);
  const { path } = await codeAt(helper, meeting);
  expect((await aiko.get(path)).state).toBe('ready');
  expect(await dumpRows(server)).toEqual(before);

  const other = await startTestServer(databaseUrl);
  other.clock.set('2027-04-13T12:31:59+09:00');
  const first = await callerFor(other.url, aiko.token)
    .put(path)
    .finally(other.stop);
  expect((await helper.get(doorOf(meeting))).people[0]).toMatchObject({
    name: 'Aiko',
    arrivedVia: 'self',
    tappedBy: aiko.id,
  });

  server.clock.advance({ minutes: 2 });
  expect(await aiko.put(path)).toEqual(first);
  expect((await ben.get(path)).state).toBe('expired');
  await expect(ben.put(path)).rejects.toThrow(/409.*checkInExpired/);
  expect(await whoArrived(club, meeting)).toEqual(['Aiko']);
});

test('a code opens its own door alone, to its audience, until the meeting is over', async ({
  server,
  club,
}) => {
  const { aiko, ben, meeting } = await meetingDay(server, club);
  const { secretary } = club;
  const board = await club.addMeeting(
    forCommittee(await addCommittee(club, 'Board', [ben])),
  );
  const [atLunch, atBoard] = [
    await codeAt(secretary, meeting),
    await codeAt(secretary, board),
  ];

  for (const path of [
    atLunch.path.replace(meeting.id, board.id),
    atLunch.path.replace(atLunch.token, `1${atLunch.token}`),
    atLunch.path.slice(0, -1),
  ])
    expect((await ben.tries.put(path)).status).toBe(404);

  expect(await aiko.get(atBoard.path)).toMatchObject({
    state: 'notListed',
    event: null,
  });
  await expect(aiko.put(atBoard.path)).rejects.toThrow(/409.*notOnSheet/);

  await mark(club, meeting);
  await secretary.post(`/events/${board.id}/cancel`);
  for (const [code, state, refusal] of [
    [atLunch, 'held', /409.*meetingClosed/],
    [atBoard, 'cancelled', /409.*eventCancelled/],
  ]) {
    expect((await ben.get(code.path)).state).toBe(state);
    await expect(ben.put(code.path)).rejects.toThrow(refusal);
    await expect(codeAt(secretary, code)).rejects.toThrow(refusal);
  }
});
