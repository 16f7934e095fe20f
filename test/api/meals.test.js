import { readSheet } from 'read-excel-file/node';
import { mark, onDay, sheetOf } from '../support/attendance.js';
import { addChair, aGathering } from '../support/chairs.js';
import { doorOf, visitorsOf } from '../support/door.js';
import { expect, test } from '../support/fixtures.js';
import { nextMail, replyLinkIn } from '../support/mail.js';

const TOLD = 'You are expected unless you tell us';
const APRIL = { from: '2027-04-01', to: '2027-04-30' };

/** Aiko comes with two guests and Ben does not. Of the silent, only the secretary counts. */
async function expectingTheSilent(club) {
  const aiko = await club.addMember('Aiko', { usuallyAbsent: true });
  const ben = await club.addMember('Ben');
  const chie = await club.addMember('Chie', { usuallyAbsent: true });
  const dai = await club.addMember('Dai');
  await club.secretary.post(`/members/${dai.id}/leaves`, APRIL);
  const meeting = await club.addMeeting({ expectSilent: true });
  const path = `/events/${meeting.id}`;
  await aiko.put(`${path}/response`, { answer: 'attend', guests: 2 });
  await ben.put(`${path}/response`, { answer: 'absent' });
  return { ben, chie, meeting, path };
}

test('the silent are counted and told so, but have not replied and are not present', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { chie, meeting, path } = await expectingTheSilent(club);

  expect(await secretary.get(path)).toMatchObject({
    myResponse: null,
    expectedIfSilent: true,
    tally: {
      noReply: [
        { name: 'Chie', assumption: 'usuallyAbsent' },
        { name: 'Dai', assumption: 'onLeave' },
        { name: secretary.name, assumption: 'expected' },
      ],
      assumed: 1,
      headCount: 4,
    },
  });
  expect((await chie.get('/home')).nextMeeting.expectedIfSilent).toBe(false);
  const told = (await nextMail(server)).filter(({ text }) =>
    text.includes(TOLD),
  );
  expect(told).toMatchObject([{ to: secretary.email }]);
  expect(await server.nobody.get(replyLinkIn(told[0]))).toContain(TOLD);
  const { people } = await secretary.get(doorOf(meeting));
  expect(people.filter(({ expected }) => expected)).toMatchObject([
    { name: 'Aiko' },
    { name: secretary.name, answer: null },
  ]);

  server.clock.set('2027-04-13T13:00:00+09:00');
  await mark(club, meeting);
  const { records } = await secretary.get(sheetOf(meeting));
  expect(records.filter(({ result }) => result === 'present')).toMatchObject([
    { name: 'Aiko' },
  ]);
});

test('meals add up alike in the tally and the reply list', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { ben, meeting, path } = await expectingTheSilent(club);
  server.clock.set('2027-04-12T15:00:00+09:00');
  await secretary.patch(`${path}/meals`, { ordered: 7 });
  server.clock.set('2027-04-13T09:00:00+09:00');
  await secretary.patch(`${path}/meals`, { extra: 3 });
  await secretary.put(`${path}/responses/${ben.id}`, { answer: 'attend' });
  await secretary.post(visitorsOf(meeting), { name: 'Lena Voss' });

  expect((await secretary.get(path)).tally.meals).toEqual({
    visitors: 1,
    extra: 3,
    total: 9,
    ordered: 7,
    orderedAt: expect.stringContaining('2027-04-12T15:00'),
  });
  const rows = await readSheet(
    (await secretary.tries.get(`${path}/export`)).bytes,
  );
  expect(rows.map(row => row.slice(0, 2))).toEqual([
    ['Name', 'Reply'],
    ['Aiko', 'Attending'],
    ['Ben', 'Attending (late change)'],
    [secretary.name, 'No reply, assumed to attend'],
    ['Chie', 'No reply'],
    ['Dai', 'No reply'],
    [null, null],
    ['Attending', 2],
    ['No reply, assumed to attend', 1],
    ['Guests', 2],
    ['Head count', 5],
    ['Visitors', 1],
    ['Extra meals', 3],
    ['Meals', 9],
    ['Meals ordered', 7],
    ['Order recorded Mon 12 Apr, 15:00', 'Ordered 7: 2 more now'],
  ]);
});

test('two edits of the meals do not undo each other, and none follows closing', async ({
  server,
  club,
}) => {
  const meeting = await club.addMeeting();
  const edit = async body =>
    (await club.secretary.tries.patch(`/events/${meeting.id}/meals`, body))
      .body;

  await Promise.all([
    edit({ extra: 2, was: { extra: 0 } }),
    edit({ ordered: 40, was: { ordered: null } }),
  ]);
  expect(await edit({ ordered: 41, was: { ordered: null } })).toMatchObject({
    code: 'editedMeanwhile',
    current: { ordered: 40 },
  });
  expect(await edit({ ordered: null })).toEqual({
    extra: 2,
    ordered: null,
    orderedAt: null,
  });

  server.clock.set('2027-04-13T13:00:00+09:00');
  await mark(club, meeting);
  expect((await edit({ extra: 3 })).code).toBe('meetingClosed');
});

test('a change of “usually absent” leaves the head counts of earlier meetings alone', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const days = ['2027-04-13', '2027-04-20', '2027-04-27'];
  const meetings = await Promise.all(
    days.map(day => club.addMeeting({ ...onDay(day), expectSilent: true })),
  );
  for (const [i, usuallyAbsent] of [true, false].entries()) {
    server.clock.set(`${days[i]}T20:00:00+09:00`);
    const path = `/members/${secretary.id}`;
    await secretary.patch(path, { usuallyAbsent });
    expect(
      await secretary.patch(path, { phone: `03-5550-010${i}` }),
    ).toMatchObject({ usuallyAbsent });
  }
  const events = await Promise.all(
    meetings.map(({ id }) => secretary.get(`/events/${id}`)),
  );
  expect(events.map(({ tally }) => tally.headCount)).toEqual([1, 0, 1]);
});

test('a door helper cannot tell who is on leave or usually absent', async ({
  server,
  club,
}) => {
  const { ben, meeting } = await expectingTheSilent(club);
  await club.secretary.patch(`/members/${ben.id}`, { duties: ['door'] });
  server.clock.set(meeting.startsAt);
  const unexpectedTo = async caller =>
    (await caller.get(doorOf(meeting))).people
      .filter(({ expected }) => !expected)
      .map(({ name }) => name);
  expect(await unexpectedTo(club.secretary)).toEqual(['Ben', 'Chie', 'Dai']);
  expect(await unexpectedTo(ben)).toEqual(['Ben']);
  expect(await ben.get(`/print${doorOf(meeting)}`)).not.toContain('No reply');
});

test('a chair gets the count, but not who is left out of it', async ({
  club,
}) => {
  const { chair, aiko, ben, youth } = await addChair(club);
  await club.secretary.post(`/members/${aiko.id}/leaves`, APRIL);
  await club.secretary.patch(`/members/${ben.id}`, { usuallyAbsent: true });
  const { tally } = await chair.post(
    '/events',
    aGathering(youth, { expectSilent: true }),
  );

  expect(tally).toMatchObject({ assumed: 1, meals: { total: 1 } });
  expect(tally.noReply.map(one => one.assumption)).toEqual([null, null, null]);
  expect(JSON.stringify(await ben.get('/members'))).not.toContain(
    'usuallyAbsent',
  );
});

test('the secretariat’s Home keeps today’s meeting until it is closed', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await club.addMeeting(onDay('2027-04-12'));
  const today = await club.addMeeting();
  const next = await club.addMeeting(onDay('2027-04-20'));
  const onDesk = async caller => (await caller.get('/home')).deskMeetingId;

  server.clock.set('2027-04-13T23:00:00+09:00');
  expect(await onDesk(club.secretary)).toBe(today.id);
  expect(await onDesk(aiko)).toBeUndefined();
  await mark(club, today);
  expect(await onDesk(club.secretary)).toBe(next.id);
});
