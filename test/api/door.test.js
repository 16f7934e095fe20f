import { randomUUID } from 'node:crypto';
import { mark } from '../support/attendance.js';
import { addCommittee } from '../support/committees.js';
import {
  arrivalOf,
  doorOf,
  tap,
  visitorsOf,
  whoArrived,
} from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { waitingStatements, whileHolding } from '../support/holding.js';
import { merge } from '../support/removal.js';

const MINUTE = 60_000;

const refusal = ({ status, body }) => [status, body.code];

async function openDoor({ clock }, club) {
  const helper = await club.addMember('Hana', { duties: ['door'] });
  const aiko = await club.addMember('Aiko');
  const meeting = await club.addMeeting();
  await aiko.put(`/events/${meeting.id}/response`, {
    answer: 'attend',
    guests: 2,
    comment: 'Private words',
  });
  clock.set('2027-04-13T12:30:00+09:00');
  return { helper, aiko, meeting };
}

test('the later tap wins, and a tap taken back undoes nobody else’s', async ({
  server,
  club,
}) => {
  const { helper, aiko, meeting } = await openDoor(server, club);
  await tap(helper, meeting, aiko, { tappedMsAgo: 10 * MINUTE });
  const door = await helper.get(doorOf(meeting));
  expect(door.event.status).toBe('scheduled');
  expect(door.people.filter(({ expected }) => expected)).toMatchObject([
    {
      name: 'Aiko',
      guests: 2,
      arrived: true,
      arrivedAt: expect.stringContaining('2027-04-13T12:20:00'),
      arrivedVia: 'door',
      tappedBy: helper.id,
    },
  ]);
  expect(JSON.stringify(door)).not.toMatch(/Private|leave|exempt/i);

  const undo = more =>
    tap(club.secretary, meeting, aiko, { arrived: false, ...more });
  expect((await undo({ tappedMsAgo: 11 * MINUTE })).arrived).toBe(true);
  const slip = { replaces: [randomUUID()], takesBack: true };
  expect((await undo(slip)).arrived).toBe(true);
  expect((await undo({ tappedMsAgo: 5 * MINUTE })).arrived).toBe(false);
  await tap(helper, meeting, aiko, { tappedMsAgo: 6 * MINUTE });
  expect(await whoArrived(club, meeting)).toEqual([]);
  expect((await storyOf(club, { memberId: aiko.id }))[0]).toMatch(
    /^Setsuko Jimu undid the arrival of Aiko/,
  );

  const [tapId] = slip.replaces;
  expect((await tap(helper, meeting, aiko, { tapId })).arrived).toBe(true);
  expect((await undo({ ...slip, tappedMsAgo: 2000 })).arrived).toBe(false);
});

test('an arrival follows a merge, and keeps its person from being deleted', async ({
  server,
  club,
}) => {
  const { helper, aiko, meeting } = await openDoor(server, club);
  const double = await club.addMember('Aiko M');
  await tap(helper, meeting, double);
  await tap(helper, meeting, aiko, { arrived: false });
  expect(
    refusal(await club.secretary.tries.delete(`/members/${double.id}`)),
  ).toEqual([409, 'memberHasRecord']);

  await merge(club, aiko, double);
  await club.secretary.delete(`/members/${helper.id}`);
  expect(await whoArrived(club, meeting)).toEqual(['Aiko']);
});

test('a helper keeps the door on its day, for the events that they can see', async ({
  server,
  club,
}) => {
  const { helper, aiko, meeting } = await openDoor(server, club);
  const { id: committeeId } = await addCommittee(club, 'Youth', [aiko]);
  const theirs = await club.addMeeting({ type: 'committee', committeeId });
  const tries = async (caller, event, member) =>
    refusal(
      await caller.tries.put(arrivalOf(event, member), { arrived: true }),
    );

  expect((await helper.get('/home')).doors).toMatchObject([{ id: meeting.id }]);
  expect(await tries(aiko, meeting, aiko)).toEqual([403, 'secretariatOnly']);
  expect(await tries(helper, theirs, aiko)).toEqual([404, 'notFound']);
  expect(await tries(club.secretary, theirs, helper)).toEqual([
    409,
    'notOnSheet',
  ]);
  await club.secretary.post(`/events/${theirs.id}/cancel`);
  expect(await tries(club.secretary, theirs, aiko)).toEqual([
    409,
    'eventCancelled',
  ]);

  server.clock.set('2027-04-14T00:00:00+09:00');
  expect(await tries(helper, meeting, aiko)).toEqual([403, 'secretariatOnly']);
  expect((await helper.tries.get(doorOf(meeting))).status).toBe(403);
  expect((await helper.get('/home')).doors).toEqual([]);
});

test('a tap that comes while the meeting is being closed is refused', async ({
  server,
  club,
}) => {
  const { helper, aiko, meeting } = await openDoor(server, club);
  const { database } = server;
  const [closing, tapping] = await whileHolding(
    database,
    'attendance_records',
    async held => {
      const first = mark(club, meeting);
      await held();
      const second = helper.tries.put(arrivalOf(meeting, aiko), {
        arrived: true,
      });
      await expect.poll(() => waitingStatements(database)).toBe(2);
      return [first, second];
    },
  );
  await closing;
  expect(refusal(await tapping)).toEqual([409, 'meetingClosed']);
  expect(await whoArrived(club, meeting)).toEqual([]);
});

test('after closing, a tap that was saved or cancels itself out is not refused', async ({
  server,
  club,
}) => {
  const { helper, aiko, meeting } = await openDoor(server, club);
  const tapId = randomUUID();
  await tap(helper, meeting, aiko, { tapId });
  await mark(club, meeting);

  const takeBack = id => ({ arrived: false, replaces: [id], takesBack: true });
  for (const late of [{ tapId }, takeBack(randomUUID())])
    expect((await tap(helper, meeting, aiko, late)).arrived).toBe(true);
  await expect(tap(helper, meeting, aiko, takeBack(tapId))).rejects.toThrow(
    /409.*meetingClosed/,
  );
});

test('two devices share the visitors, and only the secretariat corrects them after closing', async ({
  server,
  club,
}) => {
  const { helper, meeting } = await openDoor(server, club);
  const { secretary } = club;
  const visitors = visitorsOf(meeting);
  const { id } = await helper.post(visitors, { name: 'Lena Voss' });
  const lena = `${visitors}/${id}`;
  const again = { name: 'lena  voss', refuseDoubles: true };
  expect(refusal(await secretary.tries.post(visitors, again))).toEqual([
    409,
    'visitorListed',
  ]);

  await helper.patch(lena, { paid: true, was: { paid: false } });
  await secretary.patch(lena, { club: 'Harbour North', was: { club: null } });
  expect(
    refusal(
      await helper.tries.patch(lena, { club: 'Harbor', was: { club: null } }),
    ),
  ).toEqual([409, 'editedMeanwhile']);
  expect((await helper.tries.patch(lena, { name: ' ' })).status).toBe(400);
  expect((await helper.get(doorOf(meeting))).visitors).toEqual([
    { id, name: 'Lena Voss', club: 'Harbour North', paid: true },
  ]);

  await mark(club, meeting);
  expect(refusal(await helper.tries.delete(lena))).toEqual([
    409,
    'meetingClosed',
  ]);
  await secretary.delete(lena);
  expect((await helper.get(doorOf(meeting))).visitors).toEqual([]);
  expect((await storyOf(club, { eventId: meeting.id }))[0]).toMatch(
    /removed the visitor “Lena Voss”/,
  );
});
