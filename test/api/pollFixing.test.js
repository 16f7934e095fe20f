import { addCommittee } from '../support/committees.js';
import { readFeed, turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, fixDate, marking } from '../support/polls.js';

const eventOf = (secretary, poll) => secretary.get(`/events/${poll.eventId}`);

test('fixing makes a one-hour event that is not counted, and ends the poll', async ({
  club: { secretary },
}) => {
  const poll = await fixDate(
    secretary,
    await secretary.post('/polls', aPoll()),
    1,
  );
  expect(poll).toMatchObject({
    status: 'fixed',
    fixedCandidateId: poll.candidates[1].id,
  });
  expect(await eventOf(secretary, poll)).toMatchObject({
    type: 'event',
    title: 'Spring dinner',
    pollId: poll.id,
    startsAt: '2027-04-21T18:30:00+09:00',
    endsAt: '2027-04-21T19:30:00+09:00',
    deadlineAt: '2027-04-20T18:30:00+09:00',
    countsForAttendance: false,
  });

  const path = `/polls/${poll.id}`;
  const { tries } = secretary;
  expect(
    (await tries.put(`${path}/answers`, marking(poll, 'yes'))).status,
  ).toBe(409);
  expect((await tries.patch(path, { title: 'Other' })).status).toBe(409);
  expect((await tries.delete(path)).status).toBe(409);
});

for (const [when, time, invitedAt] of [
  ['hours before its date', '09:00', null],
  ['minutes before its date', '18:25', expect.any(String)],
]) {
  test(`a closed poll fixed ${when} has its deadline at the start`, async ({
    server,
    club: { secretary },
  }) => {
    const poll = await secretary.post('/polls', aPoll());
    server.clock.set(`2027-04-20T${time}:00+09:00`);
    expect(
      await eventOf(secretary, await fixDate(secretary, poll, 0)),
    ).toMatchObject({ deadlineAt: '2027-04-20T18:30:00+09:00', invitedAt });
  });
}

test('a date that has passed cannot be fixed, and a later one still can', async ({
  server,
  club: { secretary },
}) => {
  const poll = await secretary.post('/polls', aPoll());
  server.clock.set('2027-04-20T18:30:01+09:00');
  expect(
    await secretary.tries.post(`/polls/${poll.id}/fix`, {
      candidateId: poll.candidates[0].id,
    }),
  ).toMatchObject({ status: 409, body: { code: 'datePassed' } });
  expect(await fixDate(secretary, poll, 1)).toMatchObject({ status: 'fixed' });
});

test('two of the secretariat fixing at once make one event, and a member none', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const deputy = await club.addMember('Ben', { role: 'secretariat' });
  const { id, candidates } = await club.secretary.post('/polls', aPoll());

  const results = await Promise.all(
    [club.secretary, deputy, aiko].map((caller, i) =>
      caller.tries.post(`/polls/${id}/fix`, { candidateId: candidates[i].id }),
    ),
  );
  expect(results.map(({ status }) => status).sort()).toEqual([200, 403, 409]);
  expect(
    (await aiko.get('/events?from=2027-04-01&to=2027-04-30')).items,
  ).toHaveLength(1);
});

test('a committee hears of its poll at once, and of the event 15 minutes after fixing', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const youth = await addCommittee(club, 'Youth', [aiko]);
  async function heardBy(member) {
    await server.runJobs();
    return (await member.get('/messages')).items.map(({ kind }) => kind);
  }

  const poll = await club.secretary.post(
    '/polls',
    aPoll({ committeeId: youth.id }),
  );
  expect(await heardBy(aiko)).toEqual(['poll']);
  await fixDate(club.secretary, poll, 0);
  server.clock.advance({ minutes: 14 });
  expect(await heardBy(aiko)).toEqual(['poll']);
  server.clock.advance({ minutes: 1 });
  expect(await heardBy(aiko)).toEqual(['invitation', 'poll']);
  expect(await heardBy(ben)).toEqual([]);
  expect(server.mailbox.received.map(({ to }) => to)).toEqual([
    aiko.email,
    aiko.email,
  ]);
});

test('a New York club’s 18:00 is 18:00 in poll, event and mail, and 22:00 UTC in the feed', async ({
  server,
}) => {
  const { secretary } = await server.addClub({ timezone: 'America/New_York' });
  const candidates = [
    { startsAt: '2027-07-08T18:00' },
    { startsAt: '2027-07-09T19:00' },
  ];
  const poll = await fixDate(
    secretary,
    await secretary.post('/polls', aPoll({ candidates })),
    0,
  );
  // Saving the event sends its invitation without the wait.
  const event = await secretary.patch(`/events/${poll.eventId}`, {
    place: 'Pier 17',
  });
  await server.runJobs();

  expect(poll.candidates[0].startsAt).toBe('2027-07-08T18:00:00-04:00');
  expect(event.startsAt).toBe('2027-07-08T18:00:00-04:00');
  expect(server.mailbox.received.at(-1).text).toMatch(
    /Thu 8 Jul( 2027)?, 18:00/,
  );
  expect(await readFeed(await turnOnFeed(secretary))).toMatchObject([
    { dtstart: '2027-07-08T22:00:00Z' },
  ]);
});
