import {
  aVisit,
  hold,
  makeUp,
  mark,
  onDay,
  rateOf,
} from '../support/attendance.js';
import { expect, test as base } from '../support/fixtures.js';

const test = base.extend({
  aiko: async ({ club }, provide) => provide(await club.addMember('Aiko')),
});

const latestOf = async member => (await member.get('/makeups')).items[0];

for (const [date, rate] of [
  ['2027-03-29', 0],
  ['2027-03-30', 100],
  ['2027-04-27', 100],
  ['2027-04-28', 0],
]) {
  test(`absent on 13 April, a make-up on ${date} gives ${rate}%`, async ({
    server,
    club,
    aiko,
  }) => {
    server.clock.set('2027-04-30T09:00:00+09:00');
    await hold(club, '2027-04-13');
    const { id } = await aiko.post('/makeups', aVisit(date));
    await club.secretary.post(`/makeups/${id}/approve`);
    expect(await rateOf(aiko)).toBe(rate);
  });
}

test('a member applies for the club’s today and 60 days back; the secretariat, further', async ({
  server,
  club,
  aiko,
}) => {
  server.clock.set('2027-04-30T00:30:00+09:00');
  const apply = date => aiko.post('/makeups', aVisit(date));

  expect((await apply('2027-04-30')).status).toBe('pending');
  expect((await apply('2027-03-01')).status).toBe('pending');
  await expect(apply('2027-02-28')).rejects.toThrow(/400.*60 days/);
  await expect(apply('2027-05-01')).rejects.toThrow(/400.*future/);
  await expect(apply('2027-02-30')).rejects.toThrow(/400.*real date/);
  expect((await makeUp(club, aiko, '2026-01-01')).memberId).toBe(aiko.id);
  await expect(makeUp(club, aiko, '2027-05-01')).rejects.toThrow(/future/);
});

test('a make-up waits for its absence, and expires only once nothing can take it', async ({
  server,
  club,
  aiko,
}) => {
  const meeting = await club.addMeeting();
  expect((await makeUp(club, aiko, '2027-04-02')).credit).toBe('waiting');

  server.clock.set('2027-04-30T09:00:00+09:00');
  expect((await latestOf(aiko)).credit).toBe('waiting');
  await mark(club, meeting);
  expect(await latestOf(aiko)).toMatchObject({
    credit: 'credited',
    creditedEventId: meeting.id,
    creditedEvent: { title: meeting.title },
  });

  await mark(club, meeting, { present: [aiko] });
  expect(await latestOf(aiko)).toMatchObject({
    credit: 'expired',
    creditedEventId: null,
  });
});

test('only an absence from a counted regular meeting is covered', async ({
  club,
  aiko,
}) => {
  await hold(
    club,
    '2027-03-01',
    {},
    { type: 'event', countsForAttendance: true },
  );
  await hold(club, '2027-03-02', {}, { countsForAttendance: false });
  await hold(club, '2027-03-03', { excused: [aiko] });
  expect((await makeUp(club, aiko, '2027-03-04')).creditedEventId).toBeNull();
});

test('credit follows a held meeting that is moved', async ({ club, aiko }) => {
  const { id } = await hold(club, '2027-03-02');
  await makeUp(club, aiko, '2027-03-20');
  expect(await rateOf(aiko)).toBe(0);
  await club.secretary.patch(`/events/${id}`, onDay('2027-03-09'));
  expect(await rateOf(aiko)).toBe(100);
});

test('credit follows the club’s window and fiscal year', async ({
  club,
  aiko,
}) => {
  const meeting = await hold(club, '2027-01-12');
  await makeUp(club, aiko, '2027-03-20');
  async function creditWith(settings) {
    await club.secretary.patch('/club', settings);
    return (await latestOf(aiko)).creditedEventId;
  }
  expect(await creditWith({ makeupWindowDays: null })).toBe(meeting.id);
  expect(await creditWith({ name: 'Renamed' })).toBe(meeting.id);
  expect(await creditWith({ fiscalYearStartMonth: 2 })).toBeNull();
  expect(await creditWith({ makeupWindowDays: 365 })).toBe(meeting.id);
  for (const makeupWindowDays of [0, 366, ''])
    await expect(creditWith({ makeupWindowDays })).rejects.toThrow(/1 to 365/);
  expect((await aiko.tries.patch('/club', { name: 'Mine' })).status).toBe(403);
  expect((await aiko.get('/club')).name).toBe('Renamed');
});

test('a decision stands until it is reopened, and the member is told of each', async ({
  club,
  aiko,
}) => {
  await hold(club, '2027-03-30');
  const path = `/makeups/${(await aiko.post('/makeups', aVisit('2027-04-02'))).id}`;
  const act = (verb, body) => club.secretary.post(`${path}/${verb}`, body);

  await expect(act('reopen')).rejects.toThrow(/409.*already waiting/);
  await expect(act('reject', { reason: ' 　' })).rejects.toThrow(/400.*reason/);
  await act('approve');
  await expect(act('reject', { reason: 'No' })).rejects.toThrow(
    /409.*already been approved/,
  );
  expect((await aiko.tries.delete(path)).status).toBe(409);
  expect(await rateOf(aiko)).toBe(100);
  expect((await aiko.get('/messages')).items).toMatchObject([
    { kind: 'makeup' },
  ]);

  await act('reopen');
  expect(await rateOf(aiko)).toBe(0);
  await act('reject', { reason: 'No card' });
  expect((await latestOf(aiko)).rejectReason).toBe('No card');
  expect((await aiko.get('/messages')).items[0].body).toContain('No card');
});

test('a make-up is its owner’s and the secretariat’s alone', async ({
  server,
  club,
  aiko,
}) => {
  const ben = await club.addMember('Ben');
  const { secretary: stranger } = await server.addClub({ code: 'other' });
  const { id } = await aiko.post('/makeups', aVisit('2027-04-02'));
  const forAiko = aVisit('2027-04-02', { memberId: aiko.id });
  const preview = `/makeups/preview?date=2027-04-02&memberId=${aiko.id}`;

  expect([
    await ben.tries.get('/makeups?scope=club'),
    await ben.tries.get(preview),
    await ben.tries.post('/makeups', forAiko),
    await ben.tries.post('/makeups', aVisit('2027-04-02', { approve: true })),
    await aiko.tries.post(`/makeups/${id}/approve`),
  ]).toMatchObject(Array(5).fill({ status: 403 }));
  expect([
    await ben.tries.delete(`/makeups/${id}`),
    await ben.tries.get(`/makeups?after=${id}`),
    await stranger.tries.get(preview),
    await stranger.tries.post('/makeups', forAiko),
    await stranger.tries.post(`/makeups/${id}/approve`),
  ]).toMatchObject(Array(5).fill({ status: 404 }));
  expect(await latestOf(ben)).toBeUndefined();

  expect((await club.secretary.get('/todo')).pendingMakeups).toBe(1);
  await aiko.delete(`/makeups/${id}`);
  expect((await club.secretary.get('/makeups?scope=club')).items).toEqual([]);
});

test('the preview leaves out an absence that a pending application will take', async ({
  club,
  aiko,
}) => {
  const earlier = await hold(club, '2027-03-23');
  const nearer = await hold(club, '2027-03-30');
  const covers = async () =>
    (await aiko.get('/makeups/preview?date=2027-04-02')).covers.id;
  expect(await covers()).toBe(nearer.id);
  await aiko.post('/makeups', aVisit('2027-04-01'));
  expect(await covers()).toBe(earlier.id);
});

test('a long list comes in pages, with none lost or doubled though one is withdrawn', async ({
  aiko,
}) => {
  await Promise.all(
    Array.from({ length: 53 }, (_, i) =>
      aiko.post(
        '/makeups',
        aVisit(`2027-04-0${1 + (i % 3)}`, { visitedClub: `Club ${i}` }),
      ),
    ),
  );
  const first = await aiko.get('/makeups');
  await aiko.delete(`/makeups/${first.items.at(-1).id}`);
  const second = await aiko.get(`/makeups?after=${first.next}`);
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.next]).toEqual([53, 53, null]);
});
