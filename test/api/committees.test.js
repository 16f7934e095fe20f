import { aMeeting } from '../support/clubs.js';
import { addCommittee, seatsFor } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll } from '../support/polls.js';

const namesOf = items => items.map(({ name }) => name);

test('committees come in their order, each with its members by role', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  await secretary.post('/committees', {
    name: 'Youth',
    members: [
      { memberId: aiko.id },
      { memberId: ben.id, role: 'vice' },
      { memberId: secretary.id, role: 'chair' },
    ],
  });
  await secretary.post('/committees', { name: 'Fellowship' });
  await secretary.post('/committees', { name: 'Trustees', sortOrder: 0 });

  const { items } = await aiko.get('/committees');
  expect(namesOf(items)).toEqual(['Trustees', 'Youth', 'Fellowship']);
  expect(items[1].members).toMatchObject([
    { name: 'Setsuko Jimu', role: 'chair' },
    { name: 'Ben', role: 'vice' },
    { name: 'Aiko', role: 'member' },
  ]);
});

test('a deactivated member is not listed, and has their seat again on return', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const path = `/committees/${(await addCommittee(club, 'Youth', [aiko, secretary])).id}`;

  await secretary.patch(`/members/${aiko.id}`, { active: false });
  const changed = await secretary.patch(path, { members: seatsFor([ben]) });
  expect(namesOf(changed.members)).toEqual(['Ben']);

  await secretary.patch(`/members/${aiko.id}`, { active: true });
  const renamed = await secretary.patch(path, { name: 'New generations' });
  expect(renamed.name).toBe('New generations');
  expect(namesOf(renamed.members)).toEqual(['Aiko', 'Ben']);
});

test('bad input leaves a committee as it was', async ({ server, club }) => {
  const { secretary } = club;
  const other = await server.addClub({ code: 'other' });
  const youth = await addCommittee(club, 'Youth', [secretary]);

  for (const [facts, status] of [
    [{ name: ' ' }, 400],
    [{ members: seatsFor([secretary, secretary]) }, 400],
    [{ members: [{ memberId: secretary.id, role: 'king' }] }, 400],
    [{ members: seatsFor([other.secretary]) }, 404],
  ]) {
    const body = { name: 'Changed', ...facts };
    expect((await secretary.tries.post('/committees', body)).status).toBe(
      status,
    );
    expect(
      (await secretary.tries.patch(`/committees/${youth.id}`, body)).status,
    ).toBe(status);
  }
  expect((await secretary.get('/committees')).items).toEqual([youth]);
});

test('a committee that an event or a poll uses cannot be deleted', async ({
  club,
}) => {
  const { secretary } = club;
  const meets = await addCommittee(club, 'Meets', [secretary]);
  const asks = await addCommittee(club, 'Asks', [secretary]);
  const idle = await addCommittee(club, 'Idle', [secretary]);
  await club.addMeeting({ type: 'committee', committeeId: meets.id });
  await secretary.post('/polls', aPoll({ committeeId: asks.id }));

  for (const { id } of [meets, asks]) {
    expect(await secretary.tries.delete(`/committees/${id}`)).toMatchObject({
      status: 409,
      body: { code: 'committeeInUse' },
    });
  }
  await secretary.delete(`/committees/${idle.id}`);
  expect((await secretary.get('/committees')).items).toEqual([meets, asks]);
});

test('of deleting a committee and making its event at once, one is refused', async ({
  club,
}) => {
  const { tries } = club.secretary;
  for (let i = 0; i < 10; i += 1) {
    const { id } = await addCommittee(club, 'Youth');
    const results = await Promise.all([
      tries.post('/events', aMeeting({ type: 'committee', committeeId: id })),
      tries.delete(`/committees/${id}`),
    ]);
    expect(results.map(({ status }) => status).join()).toMatch(
      /^(201,409|404,204)$/,
    );
  }
});
