import {
  addDouble,
  aVisit,
  hold,
  makeUp,
  rateOf,
} from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

const outcomeOf = ({ status, body }) => body.code ?? status;

const doublesIn = async club =>
  (await club.secretary.get('/todo')).doubledMakeups;

test('one visit is entered once: at the same moment, after approval, or by reopening', async ({
  club,
}) => {
  const { post, tries } = club.secretary;
  const aiko = await club.addMember('Aiko');
  const apply = visitedClub =>
    aiko.tries.post('/makeups', aVisit('2027-04-01', { visitedClub }));

  const answers = await Promise.all(
    ['Hillside RC', 'hillside', 'Rotary Club of Hillside', 'HILLSIDE R.C.'].map(
      apply,
    ),
  );
  expect(answers.map(outcomeOf).sort()).toEqual([
    201,
    ...Array(3).fill('visitPending'),
  ]);

  const [{ id }] = (await aiko.get('/makeups')).items;
  await post(`/makeups/${id}/reject`, { reason: 'No card' });
  const again = (await apply('Hillside')).body;
  expect(outcomeOf(await tries.post(`/makeups/${id}/reopen`))).toBe(
    'visitPending',
  );
  await post(`/makeups/${again.id}/approve`);
  expect(outcomeOf(await tries.post(`/makeups/${id}/reopen`))).toBe(
    'visitApproved',
  );
  await expect(makeUp(club, aiko, '2027-04-01')).rejects.toThrow(
    /Hillside.*already been approved/,
  );

  expect((await apply('Lakeside RC')).status).toBe(201);
  await makeUp(club, aiko, '2027-04-02');
  await makeUp(club, await club.addMember('Ben'), '2027-04-01');
  expect(await doublesIn(club)).toEqual([]);
});

test('a double keeps its credit until it is settled, and a pending one gains none', async ({
  server,
  club,
}) => {
  const { post, tries } = club.secretary;
  const aiko = await club.addMember('Aiko');
  for (const day of [19, 23, 26, 30]) await hold(club, `2027-03-${day}`);
  const visit = await makeUp(club, aiko, '2027-04-01');
  const pending = await addDouble(server, club, visit, { approve: false });
  const kept = await addDouble(server, club, visit);
  const extra = await addDouble(server, club, visit);
  expect(await doublesIn(club)).toMatchObject(
    [kept, extra, pending].map(({ id }) => ({
      id,
      name: 'Aiko',
      original: { id: visit.id },
    })),
  );

  expect(outcomeOf(await tries.post(`/makeups/${pending.id}/approve`))).toBe(
    'visitApproved',
  );
  expect(
    outcomeOf(
      await tries.post(`/makeups/${pending.id}/settle`, { keep: true }),
    ),
  ).toBe('makeupPending');
  expect(outcomeOf(await tries.post(`/makeups/${visit.id}/settle`))).toBe(
    'doubleSettled',
  );
  await post(`/makeups/${pending.id}/settle`);
  await post(`/makeups/${kept.id}/settle`, { keep: true });
  expect(await post(`/makeups/${extra.id}/settle/preview`)).toMatchObject({
    meetings: [{ title: 'Meeting of 2027-03-23' }],
    years: [{ before: 75, after: 50 }],
  });
  expect(await rateOf(aiko)).toBe(75);

  expect(await post(`/makeups/${extra.id}/settle`)).toMatchObject({
    status: 'rejected',
    rejectReason: expect.stringContaining('entered twice'),
  });
  expect([await rateOf(aiko), await doublesIn(club)]).toEqual([50, []]);
});

test('a merge that brings one visit together twice puts it on To do', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const twin = await club.addMember('Aiko Mori');
  const visit = await makeUp(club, twin, '2027-04-01');
  const { id } = await makeUp(club, aiko, '2027-04-01');
  await club.secretary.post(`/members/${aiko.id}/merge`, {
    duplicateId: twin.id,
  });
  expect(await doublesIn(club)).toMatchObject([
    { id, memberId: aiko.id, original: { id: visit.id } },
  ]);
});

test('the preview says when a visit adds nothing, though the nearest takes the credit', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await hold(club, '2027-03-09');
  const preview = date => aiko.get(`/makeups/preview?date=${date}`);
  const addsNothing = by => ({ covers: null, alreadyCovered: { id, by } });

  const first = await aiko.post('/makeups', aVisit('2027-03-19'));
  expect(await preview('2027-03-10')).toMatchObject(addsNothing('pending'));
  await club.secretary.post(`/makeups/${first.id}/approve`);
  for (const date of ['2027-03-01', '2027-03-10', '2027-03-22'])
    expect(await preview(date)).toMatchObject(addsNothing('approved'));
  expect(await preview('2027-04-01')).toMatchObject({
    covers: null,
    alreadyCovered: null,
  });

  const later = await hold(club, '2027-03-30');
  expect(await preview('2027-03-10')).toMatchObject({
    covers: { id },
    alsoCovered: { id: later.id },
    alreadyCovered: null,
  });
  expect((await makeUp(club, aiko, '2027-03-10')).creditedEventId).toBe(id);
  expect(await rateOf(aiko)).toBe(100);
});
