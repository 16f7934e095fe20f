import { addChair, aGathering, forCommittee } from '../support/chairs.js';
import { aMeeting } from '../support/clubs.js';
import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, fixDate, marking } from '../support/polls.js';
import { dumpRows } from '../support/rows.js';
import { addSeries, reread } from '../support/series.js';

const statusOf = async answer => (await answer).status;

test('a chair can give no event or poll to another audience, and make none count', async ({
  server,
  club,
}) => {
  const { chair, youth, nominations } = await addChair(club);
  const foreign = await addCommittee(
    await server.addClub({ code: 'other' }),
    'Theirs',
  );
  await club.secretary.post('/events', aGathering(nominations));
  const path = `/events/${(await chair.post('/events', aGathering(youth))).id}`;
  const { post, patch } = chair.tries;
  const before = await dumpRows(server);

  for (const [facts, status] of [
    [{ countsForAttendance: true }, 403],
    [{ type: 'event', committeeId: null }, 403],
    [{ type: 'regular_meeting', committeeId: null }, 403],
    [{ committeeId: nominations.id, refuseDoubles: true }, 403],
    [{ committeeId: foreign.id }, 404],
  ]) {
    expect([
      await statusOf(post('/events', aGathering(youth, facts))),
      await statusOf(patch(path, facts)),
      await statusOf(post(`${path}/preview`, facts)),
    ]).toEqual([status, status, status]);
    await expect(
      addSeries({ secretary: chair }, forCommittee(youth, facts)),
    ).rejects.toThrow(`: ${status} `);
  }
  expect(await statusOf(patch(path, { type: 'event' }))).toBe(403);
  for (const committeeId of [undefined, nominations.id])
    expect(await statusOf(post('/polls', aPoll({ committeeId })))).toBe(403);
  expect(await dumpRows(server)).toEqual(before);

  await club.secretary.patch(path, { countsForAttendance: true });
  expect(await statusOf(patch(path, { countsForAttendance: false }))).toBe(403);
  const { can, tally } = await chair.get(path);
  expect(can).not.toContain('events.manage');
  expect(tally.noReply).toHaveLength(3);
});

test('“this and following” passes over later meetings that are not the chair’s', async ({
  club,
}) => {
  const { chair, youth, nominations } = await addChair(club);
  const series = await addSeries({ secretary: chair }, forCommittee(youth));
  const [first, counted, moved, last] = series.map(({ id }) => `/events/${id}`);
  await club.secretary.patch(counted, { countsForAttendance: true });
  await club.secretary.patch(moved, { committeeId: nominations.id });
  const edit = {
    scope: 'following',
    place: 'Annex',
    ticks: series.map(({ id }) => ({ eventId: id, detail: 'type' })),
  };

  for (const preview of ['preview', 'cancel/preview']) {
    const { meetings } = await chair.post(`${first}/${preview}`, edit);
    expect(meetings.map(({ id }) => `/events/${id}`)).toEqual([first, last]);
  }
  await chair.patch(first, edit);
  await chair.post(`${first}/cancel`, { scope: 'following' });

  expect(await reread(club, series)).toMatchObject([
    { place: 'Annex', status: 'cancelled' },
    { place: 'Harbour Hotel', status: 'scheduled' },
    { committeeId: nominations.id, status: 'scheduled' },
    { place: 'Annex', status: 'cancelled' },
  ]);
});

test('a chair who waited behind the secretariat’s change is held to what it made', async ({
  server: { database },
  club,
}) => {
  const { chair, youth } = await addChair(club);
  const { id } = await chair.post('/events', aGathering(youth));
  const path = `/events/${id}`;
  const waiting = () =>
    database.run(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );

  const answers = await database.transaction(async db => {
    await db.run('update events set counts_for_attendance = true');
    const sent = [
      chair.tries.patch(path, { countsForAttendance: false }),
      chair.tries.post(`${path}/cancel`),
      chair.tries.post(`${path}/remind`),
    ];
    await expect.poll(waiting).toBe(sent.length);
    return sent;
  });

  expect(await Promise.all(answers.map(statusOf))).toEqual([403, 403, 403]);
});

test('a chair reads who answered their committee, but no comment, leave or exemption', async ({
  club,
}) => {
  const { chair, aiko, ben, youth } = await addChair(club);
  const { secretary } = club;
  await secretary.patch(`/members/${chair.id}`, { exemptFromAttendance: true });
  await secretary.post(`/members/${ben.id}/leaves`, {
    from: '2027-04-01',
    to: '2027-04-30',
  });
  const path = `/events/${(await chair.post('/events', aGathering(youth))).id}`;
  await aiko.put(`${path}/response`, { answer: 'absent', comment: 'Unwell' });
  const seenBy = async ({ get }) =>
    JSON.stringify((await get(path)).tally) +
    (await get(`${path}/export?format=csv`));

  expect((await chair.get(path)).tally).toMatchObject({
    absent: [{ name: 'Aiko' }],
    noReply: [{ name: 'Ben' }, { name: 'Chie' }],
  });
  for (const secret of ['Unwell', 'Comment', 'onLeave', 'exempt']) {
    expect(await seenBy(secretary)).toContain(secret);
    expect(await seenBy(chair)).not.toContain(secret);
  }

  const poll = await chair.post('/polls', aPoll({ committeeId: youth.id }));
  await aiko.put(`/polls/${poll.id}/answers`, marking(poll, 'yes'));
  const fixed = await fixDate(chair, poll, 0);
  expect(fixed.candidates[0].marks).toMatchObject([{ name: 'Aiko' }]);
  await chair.patch(`/events/${fixed.eventId}`, { place: 'Annex' });

  for (const [list, facts] of [
    ['/events', aMeeting()],
    ['/polls', aPoll()],
  ]) {
    const { id } = await secretary.post(list, facts);
    const clubWide = await chair.get(`${list}/${id}`);
    expect(clubWide.can).toEqual(['club.use', 'meetings.attend']);
    expect(JSON.stringify(clubWide)).not.toContain('Aiko');
  }
});

test('rights pass to next year’s chair at the club’s midnight, and end with the setting', async ({
  server: { clock },
  club,
}) => {
  const { chair, aiko, youth } = await addChair(club);
  await club.secretary.patch(`/committees/${youth.id}`, {
    year: 2027,
    members: [{ memberId: aiko.id, role: 'chair' }, { memberId: chair.id }],
  });
  const { id } = await chair.post('/events', aGathering(youth));
  const editsBy = (...members) =>
    Promise.all(
      members.map(({ tries }) =>
        statusOf(tries.patch(`/events/${id}`, { agenda: 'Minutes' })),
      ),
    );

  clock.set('2027-06-30T23:59:00+09:00');
  expect(await editsBy(chair, aiko)).toEqual([200, 403]);
  clock.advance({ minutes: 1 });
  expect(await editsBy(chair, aiko)).toEqual([403, 200]);
  await club.secretary.patch('/club', { chairsManage: false });
  expect(await editsBy(chair, aiko)).toEqual([403, 403]);
});
