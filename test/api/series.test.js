import { shiftDate } from '../../common/time.js';
import { readFeed, turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { addSeries, kindsSentTo, reread } from '../support/series.js';

test('each meeting invites at its own time', async ({ server, club }) => {
  expect(await addSeries(club, { skipDates: ['2027-04-29'] })).toHaveLength(3);
  expect(await kindsSentTo(club.secretary)).toEqual(['invitation']);

  server.clock.set('2027-04-08T12:30:00+09:00');
  await server.runJobs();
  expect(await kindsSentTo(club.secretary)).toEqual([
    'invitation',
    'invitation',
  ]);
});

test('wall-clock time holds across a clock change, in an edit too', async ({
  server,
}) => {
  const club = await server.addClub({ timezone: 'America/New_York' });
  const events = await addSeries(club, {
    from: '2027-11-04',
    until: '2027-11-11',
  });
  expect(events.map(({ startsAt }) => startsAt)).toEqual([
    '2027-11-04T12:30:00-04:00',
    '2027-11-11T12:30:00-05:00',
  ]);

  await club.secretary.patch(`/events/${events[0].id}`, {
    startsAt: '2027-11-05T18:00',
    endsAt: '2027-11-05T19:00',
    scope: 'following',
  });
  expect((await reread(club, events))[1]).toMatchObject({
    startsAt: '2027-11-12T18:00:00-05:00',
    inviteAt: '2027-11-05T18:00:00-04:00',
  });
});

test('changing the place three times keeps ids, replies and a cancellation', async ({
  club,
}) => {
  const events = await addSeries(club);
  await club.secretary.put(`/events/${events[0].id}/response`, {
    answer: 'attend',
  });
  await club.secretary.post(`/events/${events[2].id}/cancel`);
  for (const place of ['A', 'B', 'C']) {
    await club.secretary.patch(`/events/${events[0].id}`, {
      place,
      scope: 'following',
    });
  }

  expect(
    (await club.secretary.get('/events?from=2027-04-01&to=2027-05-31')).items,
  ).toMatchObject([
    { id: events[0].id, place: 'C', myResponse: { answer: 'attend' } },
    { id: events[1].id, place: 'C' },
    { id: events[2].id, status: 'cancelled' },
    { id: events[3].id, place: 'C' },
  ]);
});

test('later meetings take only what was changed, and earlier ones nothing', async ({
  club,
}) => {
  const events = await addSeries(club);
  await club.secretary.patch(`/events/${events[3].id}`, {
    title: 'Governor’s visit',
  });
  await club.secretary.patch(`/events/${events[1].id}`, {
    ...events[1],
    place: 'Annex',
    inviteAt: null,
    scope: 'following',
  });

  expect(await reread(club, events)).toMatchObject([
    { place: 'Harbour Hotel' },
    { place: 'Annex', invitedAt: expect.any(String) },
    { place: 'Annex', invitedAt: null },
    { place: 'Annex', invitedAt: null, title: 'Governor’s visit' },
  ]);
});

test('editing or cancelling many sends a member one notice', async ({
  club,
}) => {
  const [{ id }] = await addSeries(club, { inviteDaysBefore: 60 });
  await club.secretary.patch(`/events/${id}`, {
    place: 'Annex',
    scope: 'following',
  });
  await club.secretary.post(`/events/${id}/cancel`, { scope: 'following' });

  expect(await kindsSentTo(club.secretary)).toEqual([
    'cancellation',
    'change',
    ...Array(4).fill('invitation'),
  ]);
});

test('a series may end at or after midnight, on the night that clocks change too', async ({
  server,
}) => {
  const club = await server.addClub({ timezone: 'America/New_York' });
  const endOf = async (startTime, endTime, day = '2028-03-11', weekday = 6) => {
    const facts = { startTime, endTime, from: day, until: day, weekday };
    return (await addSeries(club, facts))[0].endsAt;
  };
  expect(await endOf('21:00', '00:00')).toBe('2028-03-12T00:00:00-05:00');
  expect(await endOf('21:00', '06:00')).toBe('2028-03-12T06:00:00-04:00');
  expect(await endOf('02:30', '03:15', '2028-03-12', 7)).toBe(
    '2028-03-12T04:15:00-04:00',
  );
});

// Santiago's 5 September has no midnight.
for (const timezone of ['Asia/Tokyo', 'America/Santiago']) {
  test(`midnight to midnight in ${timezone} is all day in the feed`, async ({
    server,
  }) => {
    const club = await server.addClub({ timezone });
    for (const [startsAt, endsAt] of [
      ['2027-09-05T00:00', '2027-09-06T00:00'],
      ['2027-09-11T00:00', '2027-09-13T00:00'],
      ['2027-09-18T21:00', '2027-09-19T00:00'],
    ])
      await club.addMeeting({ startsAt, endsAt });

    expect(await readFeed(await turnOnFeed(club.secretary))).toMatchObject([
      { dtstart: '2027-09-05', dtend: '2027-09-06' },
      { dtstart: '2027-09-11', dtend: '2027-09-13' },
      { dtstart: expect.stringMatching(/T\d\d:00:00Z$/) },
    ]);
  });
}

test('of two who plan the same days at once, and ask to be warned, one is', async ({
  club,
}) => {
  const asking = { refuseDoubles: true };
  const tries = await Promise.allSettled([
    addSeries(club, asking),
    addSeries(club, { ...asking, title: 'Lunch' }),
  ]);
  expect(tries.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(tries.find(({ reason }) => reason).reason.message).toContain(
    'already has such an event',
  );

  const [{ id }] = tries.find(({ value }) => value).value;
  await club.secretary.post(`/events/${id}/cancel`, { scope: 'following' });
  expect(await addSeries(club, asking)).toHaveLength(4);
  expect(
    await addSeries(club, { ...asking, type: 'event', title: 'Choir' }),
  ).toHaveLength(4);
  expect(await addSeries(club)).toHaveLength(4);
});

test('a series holds 400 meetings, and no more', async ({ club }) => {
  const until = weeks => ({ until: shiftDate('2027-04-08', 7 * (weeks - 1)) });
  expect(await addSeries(club, until(400))).toHaveLength(400);
  await expect(addSeries(club, until(401))).rejects.toThrow(
    'at most 400 meetings',
  );
});

for (const [facts, message] of [
  [{ until: '2027-04-07' }, 'cannot be before the first'],
  [{ until: '2027-04-08', weekday: 1 }, 'No meeting falls'],
  [{ endTime: '12:30' }, 'must be after the start'],
  [{ endTime: '11:30' }, 'must be after the start'],
  [{ weeksOfMonth: [1] }, 'not both'],
  [{ deadlineHoursBefore: 168 }, 'must go before the deadline'],
  [{ type: 'committee' }, 'Choose a committee'],
]) {
  test(`a series with ${JSON.stringify(facts)} is refused`, ({ club }) =>
    expect(addSeries(club, facts)).rejects.toThrow(message));
}
