import { editReply } from '../../server/actions/replies.js';
import { aMeeting } from '../support/clubs.js';
import { addCommittee, seatsFor } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { nextMail, replyLinkIn } from '../support/mail.js';
import {
  attend,
  choiceOf,
  OUTING,
  picking,
  replyOf,
  totalsIn,
  totalsOf,
} from '../support/questions.js';

const addAll = (club, ...names) =>
  Promise.all(names.map(name => club.addMember(name)));

test('answers from every road reach the tally, the file and the door, and one tap lacks details', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const event = await club.addMeeting({ questions: OUTING });
  const path = `/events/${event.id}`;
  const token = replyLinkIn((await nextMail(server))[0])
    .split('/')
    .at(-1);
  const [aiko, ben, chie] = await addAll(club, 'Aiko', 'Ben', 'Chie');

  await attend(aiko, event, 'Fish', 'Bus', 0);
  await secretary.put(`${path}/responses/${ben.id}`, {
    answer: 'attend',
    answers: picking(event, 'Fish', 3),
  });
  await attend(chie, event, 'Meat', 'Bus', 5);
  await chie.put(`${path}/response`, { answer: 'absent' });
  expect(
    await server.nobody.post('/reply', { token, answer: 'attend' }),
  ).toMatchObject({ answer: 'attend', detailsMissing: true });
  expect((await attend(aiko, event)).body).toMatchObject({
    answers: picking(event, 'Fish', 'Bus', 0),
    detailsMissing: false,
  });

  const { tally } = await secretary.get(path);
  const door = await secretary.get(`${path}/door`);
  for (const [list, people] of [
    [tally, tally.attending],
    [door, door.people],
  ]) {
    expect(totalsIn(list)).toEqual({
      Fish: 2,
      Meat: 0,
      Bus: 1,
      'Own car': 0,
      Children: 3,
    });
    expect(people.filter(({ answers }) => answers)).toMatchObject([
      { name: 'Aiko', detailsMissing: false },
      { name: 'Ben', detailsMissing: true, answers: picking(event, 'Fish', 3) },
      { name: secretary.name, detailsMissing: true },
    ]);
  }
  expect(await secretary.get(`${path}/export?format=csv`)).toMatch(
    /Menu,Travel,Children[^]*Aiko.*Fish,Bus,0[^]*Ben.*Fish,Details missing,3[^]*Fish,2[^]*Total,3/,
  );
  expect((await storyOf(club, { memberId: ben.id }))[0]).toContain(
    'entered a reply',
  );

  expect((await ben.get('/home')).unanswered).toMatchObject([{ id: event.id }]);
  expect((await aiko.get('/home')).unanswered).toEqual([]);
  const { questions } = await aiko.get(path);
  expect(questions[1].choices[0]).toMatchObject({ left: 1, full: false });
  expect(JSON.stringify(questions)).not.toMatch(/count|total/);
});

test('a limit holds under parallel replies, and counts only attenders of the audience', async ({
  club,
}) => {
  const people = await addAll(club, ...'ABCDEFGH');
  const event = await club.addMeeting({ questions: OUTING });
  const tries = await Promise.all(
    people.map((member, i) =>
      i % 2
        ? attend(member, event, 'Fish', 'Bus')
        : club.secretary.tries.put(
            `/events/${event.id}/responses/${member.id}`,
            { answer: 'attend', answers: picking(event, 'Fish', 'Bus') },
          ),
    ),
  );
  const seated = people.filter((_, i) => tries[i].status === 200);
  const refused = people.filter((_, i) => tries[i].status === 409);
  expect([seated.length, refused.length]).toEqual([2, 6]);
  expect(tries.find(({ status }) => status === 409).body).toMatchObject({
    code: 'choiceFull',
    values: { choice: 'Bus' },
  });
  expect(await replyOf(refused[0], event)).toBeNull();
  expect((await attend(seated[0], event, 'Meat', 'Bus')).status).toBe(200);

  await club.secretary.patch(`/members/${seated[1].id}`, { active: false });
  expect((await attend(refused[0], event, 'Bus')).status).toBe(200);
  expect(await totalsOf(club, event)).toMatchObject({ Bus: 2, Fish: 0 });
});

test('coming back to the audience restores a place only if it is still free, and says so', async ({
  server,
  club,
}) => {
  const [aiko, ben, chie] = await addAll(club, 'Aiko', 'Ben', 'Chie');
  const { id } = await addCommittee(club, 'Youth', [aiko, ben, chie]);
  const event = await club.addMeeting({
    type: 'committee',
    committeeId: id,
    questions: OUTING,
  });
  async function seat(...members) {
    await club.secretary.patch(`/committees/${id}`, {
      members: seatsFor(members),
    });
    return nextMail(server);
  }
  for (const member of [aiko, ben])
    await attend(member, event, 'Fish', 'Bus', 0);
  await seat(chie);
  await attend(chie, event, 'Bus');

  const mail = await seat(aiko, ben, chie);
  expect(await totalsOf(club, event)).toMatchObject({ Bus: 2, Fish: 2 });
  expect(
    mail.filter(({ text }) => text.includes('have no answer from you')),
  ).toMatchObject([{ to: ben.email }]);
});

test('coming back from Absent restores the answers, but no place that was taken', async ({
  club,
}) => {
  const [aiko, ben, chie] = await addAll(club, 'Aiko', 'Ben', 'Chie');
  const event = await club.addMeeting({ questions: OUTING });
  for (const member of [aiko, ben]) {
    await attend(member, event, 'Fish', 'Bus', 1);
    await member.put(`/events/${event.id}/response`, { answer: 'absent' });
  }
  await attend(chie, event, 'Bus');

  const back = await Promise.all([attend(aiko, event), attend(ben, event)]);
  expect(
    back
      .map(({ body }) => body)
      .sort((a, b) => a.detailsMissing - b.detailsMissing),
  ).toMatchObject([
    { answer: 'attend', answers: picking(event, 'Fish', 'Bus', 1) },
    {
      answer: 'attend',
      answers: picking(event, 'Fish', 1),
      placesLost: ['Bus'],
    },
  ]);
  expect(await totalsOf(club, event)).toMatchObject({ Bus: 2, Fish: 2 });
});

test('one tap is one statement, even beside earlier answers', async ({
  server,
  club,
}) => {
  const event = await club.addMeeting({ questions: OUTING });
  await attend(club.secretary, event, 'Bus');
  const db = server.database.forClub(club);
  for (const answer of ['attend', 'absent']) {
    const statements = [];
    const one = (...statement) =>
      statements.push(statement) && db.one(...statement);
    const reply = {
      eventId: event.id,
      memberId: club.secretary.id,
      answer,
      via: 'app',
    };
    await editReply({ one }, reply, server.clock.now());
    expect(statements).toHaveLength(1);
  }
});

test('bad questions and answers are refused by field, and lose nothing', async ({
  club,
}) => {
  const { secretary } = club;
  for (const questions of [
    [...'ABCDEF'].map(label => ({ kind: 'number', label })),
    [choiceOf('Menu', ...'ABCDEFGHIJK')],
    [choiceOf('Menu')],
    [choiceOf('Menu', 'Fish', ' Fish')],
    [choiceOf('Menu', { label: 'Fish', limit: 0 })],
    [{ ...OUTING[0], kind: 'number' }],
    [null],
  ]) {
    const { body } = await secretary.tries.post(
      '/events',
      aMeeting({ questions }),
    );
    expect(Object.keys(body.fields)[0]).toMatch(/^questions/);
  }

  const event = await club.addMeeting({ questions: OUTING });
  const other = await club.addMeeting({ questions: OUTING });
  const [fish, bus, children] = picking(event, 'Fish', 'Bus', 1);
  await attend(secretary, event, 'Meat');
  for (const answers of [
    picking(other, 'Fish'),
    picking(event, 'Fish', 'Meat'),
    [{ ...fish, choiceId: bus.choiceId }],
    [{ ...fish, number: 1 }],
    [{ ...children, questionId: fish.questionId }],
    [{ ...children, number: -1 }],
    [{ questionId: fish.questionId }],
  ]) {
    const { body } = await secretary.tries.put(`/events/${event.id}/response`, {
      answer: 'attend',
      answers,
    });
    expect(Object.keys(body.fields)[0]).toMatch(/^answers/);
  }
  expect((await replyOf(secretary, event)).answers).toEqual(
    picking(event, 'Meat'),
  );
});

test('a merged person holds one place, and an erased one’s answers go', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [aiko, double] = await addAll(club, 'Aiko', 'Double');
  const event = await club.addMeeting({ questions: OUTING });
  await attend(aiko, event, 'Fish', 'Bus');
  server.clock.advance({ minutes: 1 });
  await attend(double, event, 'Meat', 'Bus');
  await secretary.post(`/members/${aiko.id}/merge`, { duplicateId: double.id });
  expect(await totalsOf(club, event)).toMatchObject({
    Fish: 0,
    Meat: 1,
    Bus: 1,
  });

  server.clock.advance({ days: 10 });
  await secretary.patch(`/members/${aiko.id}`, { active: false });
  expect(await totalsOf(club, event)).toMatchObject({ Meat: 1 });
  await secretary.post(`/members/${aiko.id}/erase`);
  expect(await totalsOf(club, event)).toMatchObject({ Meat: 0 });
});
