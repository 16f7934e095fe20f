import { hold } from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import {
  holdMail,
  lettersAfterHold,
  nextMail,
  nextReaders,
  replyLinkIn,
} from '../support/mail.js';
import { merge } from '../support/removal.js';

/** Someone on the roster who has never signed in. */
const enrol = ({ secretary }, name, more) =>
  secretary.post('/members', { name, email: `${name}@example.org`, ...more });

const welcome = ({ secretary }, to) => secretary.post('/welcome', { to });

const listOf = async ({ secretary }) =>
  Object.fromEntries(
    (await secretary.get('/welcome')).items.map(one => [one.name, one]),
  );

test('the welcome goes once, when asked for, and again only to those not heard from', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await enrol(club, 'aiko');
  const ben = await enrol(club, 'ben');
  await enrol(club, 'chie');
  await enrol(club, 'gone', { active: false });
  const dai = await enrol(club, 'dai', { email: null });
  expect(await nextMail(server)).toEqual([]);

  const both = await Promise.all([1, 2].map(() => welcome(club, 'unwelcomed')));
  expect(both.map(({ sent }) => sent).sort()).toEqual([0, 3]);
  const mail = await nextMail(server);
  expect(mail).toHaveLength(3);
  expect(mail[0].subject).toBe('Sakura Club: Welcome to Tsudoi');
  expect(mail[0].text).toContain(`/app/?club=sakura&for=${aiko.id}`);
  expect(mail[0].text).toContain('Your e-mail address: aiko@example.org');
  expect(await welcome(club, 'unwelcomed')).toEqual({ sent: 0 });

  await (await club.signIn(aiko)).post('/auth/signout');
  const event = await club.addMeeting();
  const token = replyLinkIn((await nextMail(server))[1])
    .split('/')
    .pop();
  await server.nobody.post('/reply', { token, answer: 'attend' });
  for (const { id } of [ben, dai])
    await secretary.put(`/events/${event.id}/responses/${id}`, {
      answer: 'absent',
    });
  const { items } = await secretary.get('/welcome');
  expect(items.map(({ name, standing }) => `${name} ${standing}`)).toEqual([
    'aiko signedIn',
    'ben byMail',
    'chie unheard',
    'dai noAddress',
    'Setsuko Jimu signedIn',
  ]);

  await welcome(club, 'unheard');
  expect(await nextReaders(server)).toEqual(['chie']);
  const refused = await secretary.tries.post(`/members/${dai.id}/welcome`);
  expect(refused.body.code).toBe('takesNoMail');
  await merge(club, dai, aiko);
  expect((await listOf(club)).dai.standing).toBe('signedIn');
});

test('one person gets it by mail in their language, and never as a notification', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await aiko.patch('/me', { language: 'ja' });
  await aiko.put('/devices', { pushToken: 'her-phone', platform: 'ios' });
  await club.secretary.post(`/members/${aiko.id}/welcome`);

  const [{ text }] = await nextMail(server);
  expect(text).toContain('下の「Tsudoiで開く」を押します');
  expect(server.push.sent).toEqual([]);
  expect((await aiko.get('/messages')).items).toEqual([]);
  expect(String(await storyOf(club, { memberId: aiko.id }))).toContain(
    'sent the welcome mail to Aiko',
  );
});

test('a held welcome is not doubled, and a corrected address needs its own', async ({
  server,
  club,
}) => {
  await enrol(club, 'aiko');
  const ben = await enrol(club, 'ben', { email: 'typo@example.org' });
  await welcome(club, 'unwelcomed');
  await holdMail(server);
  expect((await listOf(club)).aiko.onItsWay).toBe(true);
  expect(await welcome(club, 'unheard')).toEqual({ sent: 0 });

  server.clock.advance({ minutes: 1 });
  await club.secretary.patch(`/members/${ben.id}`, {
    email: 'ben@example.org',
  });
  expect(await welcome(club, 'unwelcomed')).toEqual({ sent: 1 });
  expect(await lettersAfterHold(server)).toEqual([
    'aiko: Welcome to Tsudoi',
    'ben: Welcome to Tsudoi',
  ]);

  server.mailbox.refuse('recipient', '550 5.1.1 No such user');
  await club.secretary.post(`/members/${ben.id}/welcome`);
  await server.runJobs();
  expect((await listOf(club)).ben).toMatchObject({
    onItsWay: false,
    mailProblem: 'refused',
  });
});

test('each first step ticks itself, and stays ticked when the year is over', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const stepsThatAre = async wanted =>
    (await secretary.get('/todo')).firstSteps
      .filter(({ state }) => state === wanted)
      .map(({ step }) => step);
  const steps = {
    account: () =>
      secretary.patch(`/members/${secretary.id}`, {
        kind: 'member',
        joinedOn: '2015-07-01',
      }),
    settings: () => secretary.patch('/club', { officePhone: '03-1111-0000' }),
    members: () => enrol(club, 'aiko'),
    book: () => secretary.post('/todo/skip', { step: 'book' }),
    meetings: () => club.addMeeting(),
    welcome: () => welcome(club, 'unwelcomed'),
  };
  for (const [i, take] of Object.values(steps).entries()) {
    expect(await stepsThatAre('open')).toEqual(Object.keys(steps).slice(i));
    await take();
  }
  expect(await stepsThatAre('skipped')).toEqual(['book']);

  await hold(club, '2027-03-30', { present: [secretary] });
  await server.runJobs();
  server.clock.advance({ days: 20 });
  expect(await stepsThatAre('done')).toEqual(Object.keys(steps));
});
