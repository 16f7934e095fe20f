import { addDocument } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { nextMail } from '../support/mail.js';
import { aPoll } from '../support/polls.js';
import { importRoster } from '../support/rosters.js';
import {
  addYouth,
  countedAt,
  IN_2026,
  IN_2027,
  NEW_YEAR,
  seat,
  seatsIn,
} from '../support/years.js';

test('a retired committee leaves lists and later years, and keeps its events and papers', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { aiko, ben, id, path, meetOn } = await addYouth(club);
  await secretary.patch('/club', { chairsManage: true });
  const past = await meetOn('2027-03-01');
  const coming = await meetOn('2027-05-01');
  const paper = await addDocument(club, { eventId: past.id });
  const poll = await secretary.post('/polls', aPoll({ committeeId: id }));
  await nextMail(server);

  const preview = await secretary.post(`${path}/retire/preview`);
  expect(preview).toMatchObject({
    retiredOn: '2027-04-05',
    dropsPreparedSeats: false,
    events: [{ id: coming.id }],
    polls: [{ id: poll.id }],
  });
  expect(await seatsIn(ben)).toEqual(IN_2026);
  expect(await secretary.post(`${path}/retire`)).toEqual(preview);

  for (const year of [2026, 2027])
    expect(await seatsIn(ben, year)).not.toHaveProperty('Youth');
  expect((await seatsIn(ben, 2025)).Youth).toBe(IN_2026.Youth);
  expect((await ben.get(`/members/${aiko.id}`)).committees).toEqual([]);
  expect((await aiko.get('/home')).member.chairOf).toEqual([]);
  await ben.get(`/documents/${paper.id}/file`);
  expect(await countedAt(club, coming)).toBe('Aiko, Ben');
  expect(await nextMail(server)).toEqual([]);

  for (const refused of [
    secretary.tries.patch(path, { members: [seat(ben)] }),
    secretary.tries.post('/polls', aPoll({ committeeId: id })),
  ])
    expect((await refused).body.code).toBe('committeeRetired');
  await expect(meetOn('2027-05-02')).rejects.toThrow('committeeRetired');
  await secretary.patch(`/events/${coming.id}`, { place: 'Town Hall' });

  expect(
    (await secretary.get('/committees?status=retired')).items,
  ).toMatchObject([{ id }]);
  await secretary.post(`${path}/restore`);
  expect(await seatsIn(ben)).toEqual(IN_2026);
  expect((await aiko.get('/home')).member.chairOf).toEqual([id]);
});

test('one that ends with the year, and returns later, is missing only from the years between', async ({
  server,
  club,
}) => {
  const { ben, path, prepare } = await addYouth(club);
  await prepare();
  expect(
    await club.secretary.post(`${path}/retire`, { atYearEnd: true }),
  ).toMatchObject({ retiredOn: '2027-07-01', dropsPreparedSeats: true });
  await prepare();
  expect(await seatsIn(ben)).toEqual(IN_2026);
  server.clock.set(NEW_YEAR);
  expect(await seatsIn(ben)).toEqual({ Officers: IN_2027.Officers });

  server.clock.set('2028-09-01T09:00:00+09:00');
  const secretary = await club.signIn(club.secretary);
  await importRoster(secretary, 'Name,Committee\nChie,Youth');
  const youthIn = async year => (await seatsIn(secretary, year)).Youth;
  expect(await Promise.all([2026, 2027, 2028].map(youthIn))).toEqual([
    IN_2026.Youth,
    undefined,
    `${IN_2026.Youth}, Chie member`,
  ]);
});

test('a name that a committee has, however typed, is refused on request', async ({
  club,
}) => {
  const { tries, post } = club.secretary;
  const { id } = await post('/committees', { name: '親睦委員会' });
  const golf = await post('/committees', { name: 'Golf' });
  await post(`/committees/${id}/retire`);

  for (const [name, double] of [
    ['親睦', { id, retired: true }],
    ['ＧＯＬＦ Committee', { name: 'Golf', retired: false }],
  ]) {
    expect(
      await tries.post('/committees', { name, refuseDoubles: true }),
    ).toMatchObject({
      status: 409,
      body: { code: 'committeeExists', values: double },
    });
  }
  const rename = name =>
    tries.patch(`/committees/${golf.id}`, { name, refuseDoubles: true });
  expect((await rename('親睦')).status).toBe(409);
  expect((await rename('GOLF')).status).toBe(200);
  await post('/committees', { name: 'Golf' });
});
