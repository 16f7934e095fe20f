import {
  hold,
  makeUp,
  rateOf,
  sheetOf,
  YEAR_REPORT,
} from '../support/attendance.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, marking } from '../support/polls.js';
import {
  merge,
  mergeOf,
  outcomeOf,
  previewMerge,
  reply,
} from '../support/removal.js';
import { dumpRows, tablesMentioning } from '../support/rows.js';

const addTwice = async (club, keptFacts, duplicateFacts) => [
  await club.addMember('Aiko', keptFacts),
  await club.addMember('Aiko Sato', duplicateFacts),
];

test('a merge keeps the better records and later replies, credits afresh, and does what its preview said', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [aiko, twin] = await addTwice(club);
  const held = [
    await hold(club, '2027-03-09', { present: [aiko], excused: [twin] }),
    await hold(club, '2027-03-16', { excused: [twin] }),
    await hold(club, '2027-03-20'),
    await hold(club, '2027-03-23'),
    await hold(club, '2027-03-30', { present: [aiko] }),
  ];
  // It covers 30 March, when Aiko was present.
  await makeUp(club, twin, '2027-03-29');
  for (const person of [aiko, twin]) await makeUp(club, person, '2027-02-10');
  const [first, second] = [await club.addMeeting(), await club.addMeeting()];
  await reply(aiko, first, 'absent');
  await reply(twin, second, 'attend');
  server.clock.advance({ minutes: 1 });
  await reply(twin, first, 'attend', { guests: 2 });
  await reply(aiko, second, 'absent');
  const { clubRate } = await secretary.get(YEAR_REPORT);

  const untouched = await dumpRows(server);
  const preview = await previewMerge(club, aiko, twin);
  expect(await dumpRows(server)).toEqual(untouched);
  await merge(club, aiko, twin);

  const sheets = await Promise.all(
    held.map(one => secretary.get(sheetOf(one))),
  );
  expect(sheets.flatMap(({ records }) => records)).toMatchObject(
    ['present', 'excused', 'absent', 'absent', 'present'].map(result => ({
      memberId: aiko.id,
      result,
    })),
  );
  expect((await secretary.get(`/events/${first.id}`)).tally).toMatchObject({
    headCount: 3,
    absent: [],
  });
  expect((await secretary.get(`/events/${second.id}`)).tally).toMatchObject({
    headCount: 0,
    absent: [{ name: 'Aiko' }],
  });
  expect((await aiko.get('/makeups')).items).toMatchObject([
    { creditedEventId: held[3].id },
    { date: '2027-02-10' },
    { date: '2027-02-10' },
  ]);
  expect([
    await rateOf(aiko),
    (await secretary.get(YEAR_REPORT)).clubRate,
  ]).toEqual([75, 75]);
  expect(preview).toMatchObject({
    meetings: { length: 5 },
    years: [{ before: clubRate, after: 75 }],
    before: { rate: 40 },
    after: {
      rate: 75,
      doubles: 1,
      holdings: { records: 5, replies: 2, makeups: 3 },
    },
  });
  expect(outcomeOf(await secretary.tries.post(...mergeOf(aiko, twin)))).toEqual(
    [404, 'notFound'],
  );
  expect(outcomeOf(await secretary.tries.post(...mergeOf(aiko, aiko)))).toEqual(
    [400, 'invalid'],
  );
});

test('the kept person gets the duplicate’s days, details, seats, marks, leave and history', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [aiko, twin] = await addTwice(
    club,
    { joinedOn: '2026-01-01', position: 'Treasurer' },
    {
      kana: 'あいこ',
      phone: '090-5550-0101',
      position: 'Auditor',
      role: 'secretariat',
    },
  );
  const seat = ({ id }, role) => ({ memberId: id, role });
  const youth = await secretary.post('/committees', {
    name: 'Youth',
    members: [seat(aiko, 'member'), seat(twin, 'vice')],
  });
  await secretary.patch(`/committees/${youth.id}`, {
    year: 2027,
    members: [seat(twin, 'chair')],
  });
  const poll = await secretary.post('/polls', aPoll());
  await aiko.put(`/polls/${poll.id}/answers`, marking(poll, 'yes'));
  await twin.put(`/polls/${poll.id}/answers`, marking(poll, 'no', 'maybe'));
  for (const [{ id }, from, to] of [
    [aiko, '2027-05-01', '2027-05-31'],
    [twin, '2027-05-01', '2027-05-31'],
    [twin, '2027-08-01', '2027-08-31'],
  ])
    await secretary.post(`/members/${id}/leaves`, { from, to });
  const notice = await addNotice({ secretary: twin });
  await twin.post(`/announcements/${notice.id}/read`);
  await twin.patch('/me', { hidePhone: true });
  const historyOf = async ({ id }) =>
    (await secretary.get(`/history?memberId=${id}`)).items.map(
      entry => entry.id,
    );
  const history = [...(await historyOf(aiko)), ...(await historyOf(twin))];

  expect(await merge(club, aiko, twin)).toMatchObject({
    name: 'Aiko',
    email: aiko.email,
    kana: 'あいこ',
    phone: '090-5550-0101',
    hidePhone: true,
    joinedOn: '2015-07-01',
    position: 'Treasurer / Auditor',
    committees: [{ role: 'vice' }],
  });

  expect(
    (await aiko.get(`/members/${aiko.id}?year=2027`)).committees,
  ).toMatchObject([{ role: 'chair' }]);
  expect((await secretary.get(`/polls/${poll.id}`)).candidates).toMatchObject([
    { marks: [{ mark: 'yes' }] },
    { marks: [{ memberId: aiko.id, mark: 'maybe' }] },
    { marks: [] },
  ]);
  expect(
    (await secretary.get(`/members/${aiko.id}/leaves`)).items,
  ).toHaveLength(2);
  expect(await aiko.get(`/announcements/${notice.id}`)).toMatchObject({
    senderName: 'Aiko',
    unread: false,
  });
  expect(await historyOf(aiko)).toEqual(expect.arrayContaining(history));
  expect(await tablesMentioning(server, twin.id)).toEqual([]);
});
