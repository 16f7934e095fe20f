import { aVisit, hold, mark, onDay } from '../support/attendance.js';
import { addChair, aGathering } from '../support/chairs.js';
import { aMeeting } from '../support/clubs.js';
import { expect, test } from '../support/fixtures.js';
import { addSeries, kindsSentTo, reread } from '../support/series.js';

const BOARD = { type: 'event', title: 'April board', countsAsMakeup: true };
const DAY = '2027-04-01';

const makeupsOf = async member => (await member.get('/makeups')).items;

const standingFor = async member =>
  (await makeupsOf(member))
    .filter(({ status }) => status === 'approved')
    .map(({ visitedClub }) => visitedClub)
    .sort();

test('those present get a make-up, which follows the sheet and the event', async ({
  club,
}) => {
  const { post, patch, tries } = club.secretary;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const early = await hold(club, '2027-02-02');
  const missed = await hold(club, '2027-03-30');
  const board = await hold(club, DAY, { present: [aiko] }, BOARD);
  const path = `/events/${board.id}`;

  const [{ id, ...given }] = await makeupsOf(aiko);
  expect(given).toMatchObject({
    visitedClub: 'April board',
    date: DAY,
    status: 'approved',
    creditedEventId: missed.id,
    sourceEvent: { id: board.id },
  });
  for (const { body } of [
    await tries.post(`/makeups/${id}/reopen`),
    await tries.post(`/makeups/${id}/reject`, { reason: 'No' }),
    await aiko.tries.delete(`/makeups/${id}`),
  ])
    expect(body.code).toBe('makeupFromSheet');

  await mark(club, board, { present: [ben], excused: [aiko] });
  expect(await makeupsOf(aiko)).toEqual([]);
  await patch(path, { ...onDay('2027-02-01'), title: 'February board' });
  const bens = [
    {
      visitedClub: 'February board',
      date: '2027-02-01',
      creditedEventId: early.id,
    },
  ];
  expect(await makeupsOf(ben)).toMatchObject(bens);

  await patch(path, { countsAsMakeup: false });
  expect(await makeupsOf(ben)).toEqual([]);
  await patch(path, { countsAsMakeup: true });
  expect(await makeupsOf(ben)).toMatchObject(bens);
  await post(`${path}/reopen`);
  expect(await makeupsOf(ben)).toEqual([]);
  await club.secretary.delete(path);
  expect(await kindsSentTo(aiko)).toEqual([]);
  expect(await kindsSentTo(ben)).toEqual([]);
});

test('the same visit entered by hand counts once, whichever came first', async ({
  club,
}) => {
  const { get, post, patch, tries } = club.secretary;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const { name: ownClub } = await get('/club');
  const enter = ({ id }, visitedClub, approve = true) =>
    post('/makeups', aVisit(DAY, { memberId: id, visitedClub, approve }));

  const approved = await enter(aiko, 'Board');
  const pending = await enter(ben, ownClub, false);
  const board = await hold(club, DAY, { present: [aiko, ben] }, BOARD);
  expect(await standingFor(aiko)).toEqual(['Board']);
  expect((await tries.post(`/makeups/${pending.id}/approve`)).status).toBe(409);
  expect((await get('/todo')).doubledMakeups).toMatchObject([
    { id: pending.id },
  ]);
  await post(`/makeups/${pending.id}/settle`);
  await expect(enter(ben, 'april  BOARD')).rejects.toThrow(/counts once/);

  await enter(ben, 'Hillside');
  await hold(club, DAY, { present: [ben] }, { ...BOARD, title: 'Clean-up' });
  await patch(`/events/${board.id}`, { title: 'Directors' });
  expect(await standingFor(ben)).toEqual(['Clean-up', 'Directors', 'Hillside']);
  expect(await standingFor(aiko)).toEqual(['Board']);
  expect((await get('/todo')).doubledMakeups).toEqual([]);

  await post(`/makeups/${approved.id}/reopen`);
  expect(await standingFor(aiko)).toEqual(['Directors']);
});

test('a merged person has one, and someone who was never a member has none', async ({
  club,
}) => {
  const { get, post } = club.secretary;
  const aiko = await club.addMember('Aiko');
  const twin = await club.addMember('Aiko S');
  const clerk = await club.addMember('Clerk');
  await hold(club, DAY, { present: [aiko, twin, clerk] }, BOARD);
  await hold(
    club,
    '2027-04-02',
    { present: [twin] },
    { ...BOARD, title: 'Fair' },
  );

  await post(`/members/${aiko.id}/merge`, { duplicateId: twin.id });
  await post(`/members/${clerk.id}/never-member`);
  expect(await standingFor(aiko)).toEqual(['April board', 'Fair']);
  expect((await get('/makeups?scope=club')).items).toHaveLength(2);
});

test('only the secretariat makes an event a make-up, and none counts as both', async ({
  club,
}) => {
  const { patch, tries } = club.secretary;
  const { chair, youth } = await addChair(club);
  const flag = { countsAsMakeup: true };
  const path = `/events/${(await chair.post('/events', aGathering(youth))).id}`;
  const refused = [
    await chair.tries.post('/events', aGathering(youth, flag)),
    await chair.tries.patch(path, flag),
  ];
  await patch(path, flag);
  refused.push(await chair.tries.patch(path, { countsAsMakeup: false }));
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403]);

  for (const { body } of [
    await tries.patch(path, { countsForAttendance: true }),
    await tries.post('/events', aMeeting(flag)),
  ])
    expect(body.fields).toHaveProperty('countsAsMakeup');

  const series = await addSeries(club);
  await patch(`/events/${series[2].id}`, {
    ...flag,
    countsForAttendance: false,
    scope: 'following',
  });
  expect(
    (await reread(club, series)).map(({ countsAsMakeup }) => countsAsMakeup),
  ).toEqual([false, false, true, true]);
});
