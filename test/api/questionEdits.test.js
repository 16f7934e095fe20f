import { expect, test as base } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { nextMail, replyLinkIn } from '../support/mail.js';
import {
  attend,
  choiceOf,
  OUTING,
  picking,
  replyOf,
  reworded,
  totalsIn,
  totalsOf,
} from '../support/questions.js';

const test = base.extend({
  /** An outing that Aiko and the secretary have answered in full. */
  async outing({ club }, provide) {
    const aiko = await club.addMember('Aiko');
    const event = await club.addMeeting({ questions: OUTING });
    await attend(aiko, event, 'Fish', 'Bus', 2);
    await attend(club.secretary, event, 'Fish', 'Bus', 1);
    const edit = async (questions, more) =>
      (
        await club.secretary.tries.patch(`/events/${event.id}`, {
          questions,
          ...more,
        })
      ).body;
    await provide({ aiko, event, edit });
  },
});

const AS_ANSWERED = { Fish: 2, Meat: 0, Bus: 2, 'Own car': 0, Children: 3 };

test('answers stay with their words, however the questions are sent or ordered', async ({
  outing: { event, edit },
}) => {
  for (const questions of [
    undefined,
    OUTING,
    event.questions.toReversed(),
    reworded(event, { Fish: 'Meat', Meat: 'Fish' }),
  ]) {
    const saved = await edit(questions, { title: 'Outing' });
    expect(totalsIn(saved.tally)).toEqual(AS_ANSWERED);
    expect(Object.keys(totalsIn(saved))).toEqual(
      Object.keys(totalsIn({ questions: questions ?? OUTING })),
    );
  }
});

test('a plain edit clears what would mean something else, records it, and refuses an older form', async ({
  club,
  outing: { aiko, event, edit },
}) => {
  const [menu, travel, children] = reworded(event, { Fish: 'Beef' });
  travel.choices[0].limit = 1;
  const saved = await edit([
    menu,
    travel,
    { ...children, ...choiceOf('Children', 'Some') },
  ]);
  expect(totalsIn(saved.tally)).toEqual({
    Beef: 0,
    Meat: 0,
    Bus: 2,
    'Own car': 0,
    Some: 0,
  });
  expect(await replyOf(aiko, event)).toMatchObject({
    answer: 'attend',
    answers: picking(event, 'Bus'),
    detailsMissing: true,
  });
  expect((await storyOf(club, { memberId: aiko.id }))[0]).toMatch(
    /cleared “Menu: Fish”.*“Children: 2”/,
  );

  const older = await aiko.tries.put(`/events/${event.id}/response`, {
    answers: picking(event, 'Fish'),
    was: {},
  });
  expect(older).toMatchObject({
    status: 409,
    body: { code: 'questionsChanged' },
  });
  expect((await attend(aiko, saved, 'Beef', 'Bus')).status).toBe(200);
  expect((await attend(await club.addMember('Ben'), saved, 'Bus')).status).toBe(
    409,
  );

  const { tally } = await edit(reworded(saved, { Travel: 'Way home' }));
  expect(totalsIn(tally)).toMatchObject({ Beef: 1, Bus: 0 });
});

test('an attender whose answer is cleared is told which, and how to give another', async ({
  server,
  club,
  outing: { aiko, event, edit },
}) => {
  const ben = await club.addMember('Ben');
  await attend(ben, event, 'Meat');
  await club.secretary.put(`/events/${event.id}/response`, {
    answer: 'absent',
  });
  await nextMail(server);

  const saved = await edit(reworded(event, { Fish: 'Beef' }));
  const mail = await nextMail(server);
  expect(mail).toMatchObject([
    { to: aiko.email, subject: expect.stringContaining('Questions changed') },
  ]);
  expect(mail[0].text).toMatch(/Please answer them.*Cleared: Menu: Fish\n/s);
  expect(await server.nobody.get(replyLinkIn(mail[0]))).toContain('Beef');

  server.clock.set(event.startsAt);
  await edit(reworded(saved, { Meat: 'Pork' }));
  expect(await nextMail(server)).toMatchObject([
    {
      to: ben.email,
      text: expect.stringContaining('give it to the secretariat'),
    },
  ]);
});

test('an editor who asks is told each effect first, and can keep the answers to a correction', async ({
  club,
  outing: { event, edit },
}) => {
  const [menu, travel] = reworded(event, { Fish: 'Sea bream', Meat: 'Pork' });
  travel.choices[0].limit = 1;
  const keep = { question: 'Menu', choice: 'Fish', keep: true };
  const { values } = await edit([menu, travel], { answerDecisions: [keep] });
  expect(values.effects).toEqual([
    {
      question: 'Menu',
      choice: 'Fish',
      change: 'reworded',
      to: 'Sea bream',
      count: 2,
    },
    { question: 'Travel', choice: 'Bus', change: 'limit', to: 1, count: 2 },
    { question: 'Children', choice: null, change: 'removed', count: 2 },
  ]);
  expect(await totalsOf(club, event)).toEqual(AS_ANSWERED);

  const { tally } = await edit([menu, travel], {
    answerDecisions: [keep, ...values.effects.slice(1)],
  });
  expect(totalsIn(tally)).toEqual({
    'Sea bream': 2,
    Pork: 0,
    Bus: 2,
    'Own car': 0,
  });
  expect(
    await edit([menu], { was: { questions: event.questions } }),
  ).toMatchObject({ code: 'editedMeanwhile' });
});

test('each meeting of a series has its own answers, and “following” minds them all', async ({
  club,
}) => {
  const { secretary } = club;
  const { events } = await secretary.post('/event-series', {
    type: 'regular_meeting',
    title: 'Lunch',
    from: '2027-04-13',
    until: '2027-04-27',
    weekday: 2,
    startTime: '12:30',
    endTime: '13:30',
    deadlineHoursBefore: 24,
    questions: [choiceOf('Menu', 'Fsh', 'Meat')],
  });
  const [first, second, third] = events;
  const special = await secretary.patch(`/events/${third.id}`, {
    questions: [choiceOf('Menu', 'Eel')],
  });
  await attend(secretary, second, 'Fsh');
  await attend(secretary, special, 'Eel');

  const path = `/events/${first.id}`;
  const edit = {
    scope: 'following',
    questions: reworded(first, { Fsh: 'Fish' }),
  };
  const { meetings, digest } = await secretary.post(`${path}/preview`, edit);
  expect(meetings).toMatchObject([
    { changed: ['questions'], after: { questions: ['Menu: Fish / Meat'] } },
    { changed: ['questions'] },
    { changed: [], own: ['questions'] },
  ]);
  const { body } = await secretary.tries.patch(path, {
    ...edit,
    answerDecisions: [],
  });
  expect(body.values.effects).toMatchObject([{ change: 'reworded', count: 1 }]);
  await secretary.patch(path, {
    ...edit,
    digest,
    answerDecisions: [{ ...body.values.effects[0], keep: true }],
  });
  expect(await Promise.all(events.map(event => totalsOf(club, event)))).toEqual(
    [{ Fish: 0, Meat: 0 }, { Fish: 1, Meat: 0 }, { Eel: 1 }],
  );
});
