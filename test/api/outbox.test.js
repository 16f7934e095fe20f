import { openMailbox } from '../../dev/standIns/mailbox.js';
import { expect, test } from '../support/fixtures.js';
import {
  addMembers,
  nextMail,
  nextReaders,
  readersOf,
  replyLinkIn,
  unreachedAt,
} from '../support/mail.js';

const addPhone = member =>
  member.put('/devices', { pushToken: member.name, platform: 'android' });

test('mail goes to members with no device, unless they chose always or never', async ({
  server,
  club,
}) => {
  const [auto, always, never] = await addMembers(club, [
    'Auto',
    'Always',
    'Never',
  ]);
  await Promise.all([auto, always].map(addPhone));
  await always.patch('/me', { mailPreference: 'always' });
  await never.patch('/me', { mailPreference: 'never' });
  await club.addMeeting();

  expect(await nextReaders(server)).toEqual(['always', 'secretary']);
  expect(server.push.sent.map(({ pushToken }) => pushToken).sort()).toEqual([
    'Always',
    'Auto',
  ]);
});

for (const [sender, push] of Object.entries({
  'no push sender': undefined,
  'a push sender that fails': { send: () => Promise.reject(new Error('Gone')) },
  'a push sender that hangs': { send: () => new Promise(() => {}) },
})) {
  test.describe(`with ${sender}`, () => {
    test.use({ handedIn: { push } });

    test('a device does not stop a member’s mail', async ({ server, club }) => {
      await addPhone(club.secretary);
      await club.addMeeting();
      expect(await nextReaders(server)).toEqual(['secretary']);
    });
  });
}

test('when SMTP stops after 3 of 5 and returns, only the other 2 are sent', async ({
  server,
  club,
}) => {
  const { mailbox } = server;
  await addMembers(club, ['A', 'B', 'C', 'D']);
  const tried = new Set();
  mailbox.refuse('recipient', '421 Closing down', to => tried.add(to).size > 3);
  await club.addMeeting();
  const before = await nextReaders(server);

  mailbox.accept();
  server.clock.advance({ seconds: 10 });
  const after = await nextReaders(server);
  expect(after).toHaveLength(2);
  expect([...before, ...after].sort()).toEqual([
    'a',
    'b',
    'c',
    'd',
    'secretary',
  ]);
});

test('with SMTP down an event is made and pushed, and mailed when it is back', async ({
  server,
  club,
}) => {
  await addPhone(club.secretary);
  await club.secretary.patch('/me', { mailPreference: 'always' });
  await server.mailbox.close();
  await club.addMeeting();
  await server.runJobs();
  expect(server.push.sent).toHaveLength(1);

  const reopened = await openMailbox(Number(new URL(server.mailbox.url).port));
  server.clock.advance({ seconds: 10 });
  await server.runJobs().finally(reopened.close);
  expect(readersOf(reopened.received)).toEqual(['secretary']);
  expect(server.push.sent).toHaveLength(1);
});

test('a temporary failure is retried with growing gaps, shown after a day, and given up after three', async ({
  server,
  club,
}) => {
  server.mailbox.refuse('recipient', '451 Not now');
  const event = await club.addMeeting();
  async function triesAfter(duration) {
    server.clock.advance(duration);
    await server.runJobs();
    return server.mailbox.refused.splice(0).length;
  }

  expect(await triesAfter({})).toBe(1);
  expect(await triesAfter({ seconds: 6 })).toBe(1);
  expect(await triesAfter({ seconds: 6 })).toBe(0);
  expect(await triesAfter({ hours: 23 })).toBe(1);
  expect(await unreachedAt(club, event)).toEqual([]);
  expect(await triesAfter({ hours: 1 })).toBe(1);
  expect(await unreachedAt(club, event)).toMatchObject([
    { reason: 'undelivered' },
  ]);
  expect(await triesAfter({ days: 2 })).toBe(1);
  expect(await triesAfter({ hours: 1 })).toBe(0);
});

test('a permanent refusal stops nobody else, and shows until mail gets through', async ({
  server,
  club,
}) => {
  const { mailbox } = server;
  const aiko = await club.addMember('Aiko', { phone: '090-0000-0001' });
  mailbox.refuse('recipient', `550 No ${aiko.email}`, to => to === aiko.email);
  const event = await club.addMeeting();
  expect(await nextReaders(server)).toEqual(['secretary']);

  mailbox.accept();
  server.clock.advance({ hours: 1 });
  expect(await nextReaders(server)).toEqual([]);
  expect(await unreachedAt(club, event)).toEqual([
    {
      memberId: aiko.id,
      name: 'Aiko',
      kana: null,
      phone: aiko.phone,
      reason: 'refused',
    },
  ]);
  expect(server.logged.join()).not.toMatch(/aiko/i);

  await club.secretary.post(`/events/${event.id}/remind`);
  await server.runJobs();
  expect(await unreachedAt(club, event)).toEqual([]);
});

test('members with neither mail nor a phone that catches up cannot be reached', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const ben = await club.addMember('Ben', { email: null });
  await aiko.patch('/me', { mailPreference: 'never' });
  await ben.put('/devices', { pushToken: 'tab', platform: 'web' });
  const event = await club.addMeeting();
  const reasons = async () =>
    (await unreachedAt(club, event)).map(({ reason }) => reason);
  expect(await reasons()).toEqual(['mailOff', 'noAddress']);

  await aiko.get('/messages');
  await addPhone(ben);
  expect(await reasons()).toEqual([]);

  await ben.post('/auth/signout');
  expect(await reasons()).toEqual(['noAddress']);
  server.clock.advance({ days: 31 });
  expect(await reasons()).toEqual(['mailOff', 'noAddress']);
  await aiko.get('/messages');
  expect(await reasons()).toEqual(['noAddress']);
});

test('who is due a message, and at which address, is settled when it is sent', async ({
  server,
  club,
}) => {
  const [gone, moved] = await addMembers(club, ['Gone', 'Moved']);
  const path = `/events/${(await club.addMeeting()).id}`;
  const oldLink = replyLinkIn((await nextMail(server))[1]);
  await club.secretary.post(`${path}/remind`);

  await club.secretary.put(`${path}/response`, { answer: 'attend' });
  await club.secretary.patch(`/members/${gone.id}`, { active: false });
  await club.secretary.patch(`/members/${moved.id}`, {
    email: 'new@example.org',
  });

  const mail = await nextMail(server);
  expect(readersOf(mail)).toEqual(['new']);
  expect(await server.nobody.get(replyLinkIn(mail[0]))).toContain('For Moved');
  expect((await server.nobody.tries.get(oldLink)).status).toBe(404);
});

test('clubs take turns, however long a mailing came first', async ({
  server,
  club,
}) => {
  await addMembers(club, [...'ABCDEFGHI']);
  for (let i = 0; i < 10; i += 1) await club.addMeeting();
  const small = await server.addClub({ code: 'small' });
  await small.addMeeting();
  await server.runJobs();
  const order = server.mailbox.received.map(({ to }) => to);
  expect(order).toHaveLength(101);
  expect(order.slice(0, 50)).toContain(small.secretary.email);
});

test('what waited behind slow mail is checked again', async ({
  server,
  club,
}) => {
  const { mailbox } = server;
  await addMembers(club, [...'ABCDEFG']);
  const { id } = await club.addMeeting();
  mailbox.screen = async () => {
    await club.secretary.post(`/events/${id}/cancel`);
    server.clock.advance({ seconds: 1 });
  };
  const subjects = (await nextMail(server)).map(({ subject }) => subject);
  expect(
    subjects.filter(subject => !subject.includes('Cancelled')),
  ).toHaveLength(3);
  expect(subjects).toHaveLength(3 + 8);
});
