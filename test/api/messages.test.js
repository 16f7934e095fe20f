import { expect, test } from '../support/fixtures.js';
import { signInByMail } from '../support/hostedLogin.js';
import { currentKinds, inboxOf } from '../support/inbox.js';
import { addMembers, nextMail, readersOf } from '../support/mail.js';
import { aPoll, marking } from '../support/polls.js';

test('an announcement’s mail carries its whole body, unless it is muted', async ({
  server,
  club,
}) => {
  const [aiko, muted] = await addMembers(club, ['Aiko', 'Muted']);
  await muted.patch('/me', { muteAnnouncements: true });
  const body = '会費のお知らせ。'.repeat(500);
  const { id } = await club.secretary.post('/announcements', {
    title: 'Dues',
    body,
  });

  const mail = await nextMail(server);
  expect(readersOf(mail)).toEqual(['aiko', 'secretary']);
  expect(mail[0].text).toContain(body);
  expect(mail[0].text).toContain(`${server.url}/app/notices/${id}`);
  expect(await inboxOf(aiko)).toMatchObject([
    { announcementId: id, body: `${body.slice(0, 400)}…`, current: true },
  ]);
  await aiko.post(`/announcements/${id}/read`);
  expect(await currentKinds(aiko)).toEqual([]);
  expect(await currentKinds(muted)).toEqual([]);

  await club.secretary.patch(`/announcements/${id}`, {
    title: 'Dues',
    body: 'By May',
    notifyAgain: true,
  });
  expect(await inboxOf(aiko)).toMatchObject([
    { title: 'Sakura Club: Corrected – Dues', current: true },
    { current: false },
  ]);
});

test('a poll’s mail lists its dates in the club’s time', async ({ server }) => {
  const { secretary } = await server.addClub({ timezone: 'America/New_York' });
  const poll = await secretary.post('/polls', aPoll());
  const [{ text }] = await nextMail(server);
  expect(text).toContain('Tue 20 Apr, 18:30\nWed 21 Apr, 18:30');
  expect(text).toContain(`${server.url}/app/polls/${poll.id}`);

  expect(await currentKinds(secretary)).toEqual(['poll']);
  await secretary.put(`/polls/${poll.id}/answers`, marking(poll, 'yes'));
  expect(await currentKinds(secretary)).toEqual([]);
});

test('a make-up’s decision goes to its member, with the reason', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await aiko.post('/makeups', {
    visitedClub: 'Kobe Club',
    date: '2027-04-02',
  });
  await club.secretary.post(`/makeups/${id}/reject`, {
    reason: 'Not a meeting',
  });
  expect(await nextMail(server)).toMatchObject([
    {
      to: aiko.email,
      text: expect.stringContaining(`${server.url}/app/makeups`),
    },
  ]);
  expect(await inboxOf(aiko)).toMatchObject([
    {
      makeupId: id,
      body: 'Your make-up at Kobe Club on Fri 2 Apr was rejected.\nNot a meeting',
    },
  ]);

  await club.secretary.post(`/makeups/${id}/reopen`);
  expect(await inboxOf(aiko)).toEqual([]);
  await club.secretary.post(`/makeups/${id}/approve`);
  expect(await inboxOf(aiko)).toMatchObject([
    { title: 'Sakura Club: Make-up approved' },
  ]);
});

test('a sign-in code comes as text and as HTML', async ({ server, club }) => {
  await signInByMail(server, club.code, club.secretary.email);
  const [{ text, html }] = server.mailbox.received;
  expect(html).toContain(`>${/^\d{8}$/m.exec(text)[0]}<`);
});
