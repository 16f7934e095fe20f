import { shiftDate } from '../../common/time.js';
import { expect, test } from '../support/fixtures.js';
import { dumpRows } from '../support/rows.js';
import { addSeries, kindsSentTo, reread } from '../support/series.js';

const scope = 'following';
const A_YEAR = { until: shiftDate('2027-04-08', 7 * 42) };

test('a preview changes nothing, and the save does what it said', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const events = await addSeries(club);
  const [first, , dinner] = events.map(({ id }) => `/events/${id}`);
  await club.secretary.patch(dinner, {
    startsAt: '2027-04-22T18:30',
    endsAt: '2027-04-22T20:30',
    place: 'Pier',
  });
  const edit = {
    scope,
    startsAt: '2027-04-09T12:30',
    endsAt: '2027-04-09T14:00',
    place: 'Annex',
  };

  const rows = await dumpRows(server);
  const { meetings, messages, digest } = await club.secretary.post(
    `${first}/preview`,
    edit,
  );
  expect(await dumpRows(server)).toEqual(rows);
  expect(messages).toEqual([{ kind: 'change', members: 2, events: 1 }]);
  expect(meetings.slice(1, 3)).toMatchObject([
    { after: { endsAt: '2027-04-16T14:00:00+09:00', place: 'Annex' }, own: [] },
    {
      before: { startsAt: '2027-04-22T18:30:00+09:00' },
      after: {
        startsAt: '2027-04-23T18:30:00+09:00',
        endsAt: '2027-04-23T20:30:00+09:00',
        place: 'Pier',
      },
      own: ['time', 'place'],
    },
  ]);

  await club.secretary.patch(first, { ...edit, digest });
  expect(await reread(club, events)).toMatchObject(
    meetings.map(({ after }) => after),
  );
  expect(await kindsSentTo(aiko)).toEqual(['change', 'invitation']);
});

test('a save or a cancellation that would differ from its preview is refused', async ({
  server,
  club,
}) => {
  const { patch, post, tries } = club.secretary;
  const [first, , third, last] = (await addSeries(club)).map(
    ({ id }) => `/events/${id}`,
  );
  const edit = { scope, place: 'Annex' };

  for (const meanwhile of [
    () => patch(third, { place: 'Pier' }),
    () => post(`${last}/cancel`),
    async () =>
      (await club.addMember('Aiko')).put(`${first}/response`, {
        answer: 'attend',
      }),
  ]) {
    const saving = await post(`${first}/preview`, edit);
    const cancelling = await post(`${first}/cancel/preview`, { scope });
    await meanwhile();
    const rows = await dumpRows(server);
    const refused = { status: 409, body: { code: 'previewOutdated' } };
    expect([
      await tries.patch(first, { ...edit, digest: saving.digest }),
      await tries.post(`${first}/cancel`, { scope, digest: cancelling.digest }),
    ]).toMatchObject([refused, refused]);
    expect(await dumpRows(server)).toEqual(rows);
  }

  const { meetings, messages, digest } = await post(`${first}/cancel/preview`, {
    scope,
  });
  expect(meetings).toHaveLength(3);
  expect(messages).toEqual([{ kind: 'cancellation', members: 2, events: 1 }]);
  expect((await post(`${first}/cancel`, { scope, digest })).status).toBe(
    'cancelled',
  );
});

test('a change that was made to one meeting can be spread to those that are ticked', async ({
  club,
}) => {
  const events = await addSeries(club);
  const first = `/events/${events[0].id}`;
  await club.secretary.patch(first, { place: 'Annex' });

  const { meetings } = await club.secretary.post(`${first}/preview`, { scope });
  expect(meetings.slice(1)).toMatchObject(
    Array(3).fill({ changed: [], own: ['place'] }),
  );

  const ticks = [1, 3].map(i => ({ eventId: events[i].id, detail: 'place' }));
  await club.secretary.patch(first, { scope, ticks });
  expect((await reread(club, events)).map(({ place }) => place)).toEqual([
    'Annex',
    'Annex',
    'Harbour Hotel',
    'Annex',
  ]);
});

for (const [what, series, edit] of [
  [
    'a blank invitation time',
    { ...A_YEAR, from: '2027-04-15' },
    { inviteAt: null },
  ],
  [
    'a blank invitation time and a new start',
    { ...A_YEAR, from: '2027-04-15' },
    { inviteAt: '', startsAt: '2027-04-15T13:00' },
  ],
  [
    'an invitation time long past',
    { ...A_YEAR, from: '2027-04-15' },
    { inviteAt: '2026-04-01T09:00' },
  ],
  [
    'a deadline before the invitations',
    { ...A_YEAR, from: '2027-04-15' },
    { deadlineAt: '2027-04-07T12:30', inviteAt: null },
  ],
  [
    'correcting the year of a series',
    { from: '2026-04-09', until: '2027-01-31' },
    {
      startsAt: '2027-04-08T12:30',
      endsAt: '2027-04-08T13:30',
      deadlineAt: '2027-04-07T12:30',
    },
  ],
]) {
  test(`${what} invites to one meeting, and the next in its turn`, async ({
    server,
    club,
  }) => {
    const [{ id }, next] = await addSeries(club, series);
    await club.secretary.patch(`/events/${id}`, { ...edit, scope });
    await server.runJobs();
    expect(await kindsSentTo(club.secretary)).toEqual(['invitation']);

    server.clock.set((await reread(club, [next]))[0].inviteAt);
    await server.runJobs();
    expect(await kindsSentTo(club.secretary)).toEqual([
      'invitation',
      'invitation',
    ]);
  });
}
