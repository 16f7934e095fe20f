import { addCommittee, seatsFor } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { aPoll, marking } from '../support/polls.js';

const countsOf = poll => poll.candidates.map(({ counts }) => counts);
const waitingFor = async member => (await member.get('/home')).unanswered;

test('answers are counted by date, can be changed, and a blank is not ×', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const poll = await club.secretary.post('/polls', aPoll());
  const answer = (member, ...marks) =>
    member.put(`/polls/${poll.id}/answers`, marking(poll, ...marks));

  await answer(aiko, 'yes', 'yes', 'no');
  await answer(ben, 'no', 'no', 'no');
  const seen = await answer(ben, 'maybe', 'yes', null);

  expect(countsOf(seen)).toEqual([
    { yes: 1, maybe: 1, no: 0 },
    { yes: 2, maybe: 0, no: 0 },
    { yes: 0, maybe: 0, no: 1 },
  ]);
  expect(seen.myAnswers).toEqual(marking(poll, 'maybe', 'yes').answers);
  expect(seen.turnout).toEqual({ answered: 2, asked: 3 });
});

test('only the secretariat sees who marked what, and who has not answered', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const poll = await club.secretary.post('/polls', aPoll());
  await aiko.put(`/polls/${poll.id}/answers`, marking(poll, 'maybe'));

  const { candidates, notAnswered } = await club.secretary.get(
    `/polls/${poll.id}`,
  );
  expect(candidates[0].marks).toEqual([
    { memberId: aiko.id, name: 'Aiko', mark: 'maybe' },
  ]);
  expect(notAnswered.map(({ name }) => name)).toEqual(['Ben', 'Setsuko Jimu']);

  for (const path of ['/polls', `/polls/${poll.id}`]) {
    expect(JSON.stringify(await ben.get(path))).not.toMatch(
      /Aiko|Setsuko|memberId/,
    );
  }
});

test('a poll waits on Home until it is answered or closes', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const poll = await club.secretary.post('/polls', aPoll());
  expect(await waitingFor(aiko)).toEqual([
    {
      kind: 'poll',
      id: poll.id,
      title: 'Spring dinner',
      closesAt: '2027-04-12T17:00:00+09:00',
    },
  ]);

  await aiko.put(`/polls/${poll.id}/answers`, marking(poll, 'no'));
  expect(await waitingFor(aiko)).toEqual([]);
  expect(await waitingFor(club.secretary)).toHaveLength(1);

  server.clock.set(poll.closesAt);
  expect(await waitingFor(club.secretary)).toEqual([]);
});

test('a poll closes on time and keeps its answers, and a later time reopens it', async ({
  server,
  club: { secretary },
}) => {
  const poll = await secretary.post('/polls', aPoll());
  const path = `/polls/${poll.id}`;
  const answer = mark =>
    secretary.tries.put(`${path}/answers`, marking(poll, mark));

  server.clock.set('2027-04-12T16:59:59+09:00');
  expect((await answer('yes')).status).toBe(200);
  server.clock.set('2027-04-12T17:00:00+09:00');
  expect(await answer('no')).toMatchObject({
    status: 409,
    body: { message: 'This poll is closed' },
  });
  expect(await secretary.get(path)).toMatchObject({
    status: 'closed',
    myAnswers: [{ mark: 'yes' }],
  });

  expect(
    await secretary.patch(path, { closesAt: '2027-04-15T17:00' }),
  ).toMatchObject({ status: 'open', title: 'Spring dinner' });
  expect((await answer('no')).status).toBe(200);
});

test('a committee’s poll is for its current members alone', async ({
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben');
  const youth = await addCommittee(club, 'Youth', [aiko]);
  const poll = await secretary.post('/polls', aPoll({ committeeId: youth.id }));
  const path = `/polls/${poll.id}`;
  const answerAs = async member =>
    (await member.tries.put(`${path}/answers`, marking(poll, 'yes'))).status;

  expect(poll).toMatchObject({ committeeName: 'Youth', inAudience: false });
  expect((await ben.get('/polls')).items).toEqual([]);
  expect(await waitingFor(ben)).toEqual([]);
  expect((await ben.tries.get(path)).status).toBe(404);
  expect((await ben.tries.get(`/polls?after=${poll.id}`)).status).toBe(404);
  expect(await answerAs(ben)).toBe(404);
  expect(await answerAs(secretary)).toBe(404);
  expect(await answerAs(aiko)).toBe(200);

  await secretary.patch(`/committees/${youth.id}`, {
    members: seatsFor([ben]),
  });
  expect(await answerAs(aiko)).toBe(404);
  const seen = await ben.get(path);
  expect(seen.turnout).toEqual({ answered: 0, asked: 1 });
  expect(countsOf(seen)[0].yes).toBe(0);
});

const on = (...times) => ({
  candidates: times.map(startsAt => ({ startsAt })),
});
const evenings = count =>
  on(...Array.from({ length: count }, (_, i) => `2027-05-${10 + i}T18:00`));

for (const [name, facts, message] of [
  ['1 date', evenings(1), 'candidates: Add at least 2'],
  ['11 dates', evenings(11), 'candidates: At most 10 are allowed'],
  [
    'one date written two ways',
    on('2027-05-10T18:00', '2027-05-10T09:00:00Z'),
    'candidates: The same one is listed twice',
  ],
  [
    'a date that does not exist',
    on('2027-05-10T18:00', '2027-02-30T18:00'),
    'candidates[1].startsAt: Enter a real date and time',
  ],
  [
    'a past date',
    on('2027-05-10T18:00', '2026-05-11T18:00'),
    'candidates[1].startsAt: This time has already passed',
  ],
  [
    'a past closing time',
    { closesAt: '2027-04-05T08:59' },
    'closesAt: This time has already passed',
  ],
]) {
  test(`a poll with ${name} is refused, and nothing is made`, async ({
    club: { secretary },
  }) => {
    expect(await secretary.tries.post('/polls', aPoll(facts))).toMatchObject({
      status: 400,
      body: { message },
    });
    expect((await secretary.get('/polls')).items).toEqual([]);
  });
}

test('bad answers are refused, and the earlier ones stand', async ({
  club: { secretary },
}) => {
  const poll = await secretary.post('/polls', aPoll(evenings(2)));
  const other = await secretary.post('/polls', aPoll(evenings(10)));
  const path = `/polls/${poll.id}`;
  const { myAnswers } = await secretary.put(
    `${path}/answers`,
    marking(poll, 'yes'),
  );

  for (const [body, status] of [
    [marking(poll, 'perhaps'), 400],
    [{}, 400],
    [{ answers: [null] }, 400],
    [{ answers: [...myAnswers, ...myAnswers] }, 400],
    [marking(other, 'no'), 404],
  ]) {
    expect((await secretary.tries.put(`${path}/answers`, body)).status).toBe(
      status,
    );
  }
  expect(await secretary.get(path)).toMatchObject({ myAnswers });
});

test('blanking the last mark leaves the member as not having answered', async ({
  club: { secretary },
}) => {
  const poll = await secretary.post('/polls', aPoll());
  const path = `/polls/${poll.id}/answers`;
  await secretary.put(path, marking(poll, 'yes'));
  expect(await secretary.put(path, { answers: [] })).toEqual(poll);
});

test('the list puts open polls first, and comes in pages though one is deleted', async ({
  server,
  club: { secretary },
}) => {
  const open = await secretary.post(
    '/polls',
    aPoll({ closesAt: '2027-04-19T17:00' }),
  );
  const closed = [];
  while (closed.length < 51)
    closed.unshift(await secretary.post('/polls', aPoll()));
  server.clock.set('2027-04-13T09:00:00+09:00');

  const first = await secretary.get('/polls');
  await secretary.delete(`/polls/${first.items.at(-1).id}`);
  const second = await secretary.get(`/polls?after=${first.next}`);
  expect(second.next).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    [open, ...closed].map(({ id }) => id),
  );
});

test('a poll sent by mistake can be deleted, answers and all', async ({
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const poll = await club.secretary.post('/polls', aPoll());
  await aiko.put(`/polls/${poll.id}/answers`, marking(poll, 'yes'));
  expect((await aiko.tries.delete(`/polls/${poll.id}`)).status).toBe(403);

  await club.secretary.delete(`/polls/${poll.id}`);
  expect((await aiko.tries.get(`/polls/${poll.id}`)).status).toBe(404);
  expect(await waitingFor(club.secretary)).toEqual([]);
});

test('the demo has a poll in each state, and one waits for the visitor', async ({
  server,
}) => {
  const visitor = await server.demoVisitor();
  const { items } = await visitor.get('/polls');
  expect(items.map(({ status }) => status)).toEqual([
    'open',
    'open',
    'closed',
    'fixed',
  ]);
  expect(await waitingFor(visitor)).toContainEqual(
    expect.objectContaining({ id: items[0].id }),
  );
  expect(await visitor.get(`/events/${items[3].eventId}`)).toMatchObject({
    pollId: items[3].id,
  });
});
