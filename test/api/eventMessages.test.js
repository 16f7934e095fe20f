import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { currentKinds, inboxOf } from '../support/inbox.js';
import {
  addMembers,
  nextMail,
  nextReaders,
  readersOf,
  replyLinkIn,
} from '../support/mail.js';

test('an invitation is the same by push and catch-up, and mail says it in full', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  await aiko.put('/devices', { pushToken: 'phone', platform: 'ios' });
  const { id } = await club.addMeeting({ agenda: 'Lunch\nTalk' });
  const [mail] = await nextMail(server);

  const inbox = await inboxOf(aiko);
  expect(server.push.sent.map(({ message }) => message)).toEqual(inbox);
  expect(inbox).toEqual([
    {
      id: expect.any(String),
      kind: 'invitation',
      title: 'Sakura Club: April lunch',
      body: 'Tue 13 Apr, 12:30–13:30 · Harbour Hotel\nReply by Mon 12 Apr, 12:00',
      createdAt: expect.stringMatching(/^2027-04-05T09:00.*\+09:00$/),
      clubCode: 'sakura',
      current: true,
      eventId: id,
      deadlineAt: '2027-04-12T12:00:00+09:00',
      replyToken: expect.stringMatching(/^[\w-]{21}$/),
    },
  ]);

  for (const part of [mail.text, mail.html]) {
    expect(part).toContain('Dear Setsuko Jimu,');
    expect(part).toContain('Tue 13 Apr, 12:30–13:30');
    expect(part).toContain(replyLinkIn(mail));
    expect(part).toContain(`${server.url}/app/events/${id}?club=sakura`);
  }
  expect(mail.html).toContain('Lunch<br>Talk');
});

test('each member reads their own language', async ({ server, club }) => {
  const aiko = await club.addMember('Aiko');
  await aiko.patch('/me', { language: 'ja' });
  await club.addMeeting();
  const [japanese, english] = await nextMail(server);
  expect(japanese.subject).toBe('【Sakura Club】April lunchのご案内');
  expect(japanese.text).toContain('日時: 4月13日(火) 12:30〜13:30');
  expect(english.subject).toBe('Sakura Club: April lunch');
});

test('a club’s text stays text in a mail’s headers and HTML, and its links can be tapped', async ({
  server,
  club,
}) => {
  const title = '<b>Lunch</b> %{club}\r\nBcc: other@example.org';
  await club.addMeeting({
    title,
    place: '<i>Hotel',
    agenda:
      '<script>x</script>\n地図はhttps://example.org/?a=1&b=2をご覧ください',
  });
  const [mail] = await nextMail(server);
  expect(mail.to).toBe(club.secretary.email);
  expect(mail.subject).toBe(
    'Sakura Club: <b>Lunch</b> %{club} Bcc: other@example.org',
  );
  expect(mail.html).toContain('&lt;b&gt;Lunch');
  expect(mail.html).not.toMatch(/<b>Lunch|<i>|<script/);
  expect(mail.html).toContain(
    '<br>地図は<a href="https://example.org/?a=1&amp;b=2">',
  );
});

test('a change tells those invited their answer; other edits tell nobody', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const path = `/events/${(await club.addMeeting()).id}`;
  await aiko.put(`${path}/response`, { answer: 'attend' });
  await club.addMember('Latecomer');
  await nextMail(server);

  await club.secretary.patch(path, { agenda: 'A talk' });
  expect(await nextMail(server)).toEqual([]);

  await club.secretary.patch(path, { place: 'Town Hall' });
  const mail = await nextMail(server);
  expect(readersOf(mail)).toEqual(['aiko', 'latecomer', 'secretary']);
  expect(mail[0].text).toMatch(/Place: Town Hall[^]*Your answer: Attending/);
  expect(mail[1].text).toContain('Your answer: Not answered');
  expect((await inboxOf(aiko))[0]).toMatchObject({
    kind: 'change',
    current: true,
    replyToken: replyLinkIn(mail[0]).slice(-21),
  });
});

test('changing or cancelling a series sends one notice a member', async ({
  server,
  club,
}) => {
  const { events } = await club.secretary.post('/event-series', {
    type: 'regular_meeting',
    title: 'Lunch',
    from: '2027-04-06',
    until: '2027-05-01',
    weekday: 4,
    everyWeeks: 1,
    startTime: '12:30',
    endTime: '13:30',
    deadlineHoursBefore: 24,
    inviteDaysBefore: 14,
  });
  const [first, , , last] = events.map(({ id }) => `/events/${id}`);
  expect(await nextMail(server)).toHaveLength(2);

  await club.secretary.patch(first, { place: 'Town Hall', scope: 'following' });
  expect(await nextMail(server)).toMatchObject([
    {
      text: expect.stringMatching(
        /3 later meetings have changed too[^]*Thu 8 Apr/,
      ),
    },
  ]);

  await club.secretary.post(`${last}/cancel`);
  expect(await nextMail(server)).toEqual([]);

  await club.secretary.post(`${first}/cancel`, { scope: 'following' });
  expect(await nextMail(server)).toMatchObject([
    { text: expect.stringContaining('2 later meetings are cancelled too') },
  ]);
});

test('an event in the past sends nothing', async ({ server, club }) => {
  const path = `/events/${(await club.addMeeting()).id}`;
  await nextMail(server);
  server.clock.set('2027-04-14T09:00:00+09:00');
  await club.addMeeting();
  await club.secretary.patch(path, { place: 'Town Hall' });
  await club.secretary.post(`${path}/cancel`);
  expect(await nextMail(server)).toEqual([]);
  expect(await inboxOf(club.secretary)).toHaveLength(1);
});

test('a committee’s event reaches only those who sit on it', async ({
  server,
  club,
}) => {
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  const { id } = await addCommittee(club, 'Youth', [aiko]);
  await club.addMeeting({ type: 'committee', committeeId: id });
  expect(await nextReaders(server)).toEqual(['aiko']);
  expect(await inboxOf(ben)).toEqual([]);
});

test('an event’s message is current until it is answered, overtaken or late', async ({
  server,
  club,
}) => {
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  const path = `/events/${(await club.addMeeting()).id}`;
  await aiko.put(`${path}/response`, { answer: 'attend' });
  await club.secretary.post(`${path}/remind`);
  expect(await currentKinds(aiko)).toEqual([]);
  expect(await currentKinds(ben)).toEqual(['reminder']);

  server.clock.set('2027-04-12T12:00:01+09:00');
  expect(await currentKinds(ben)).toEqual([]);
  await club.secretary.patch(path, { place: 'Town Hall' });
  await club.secretary.patch(path, { place: 'Town Hall, 2F' });
  expect(await currentKinds(aiko)).toEqual(['change']);
  expect((await inboxOf(aiko))[0]).not.toHaveProperty('replyToken');

  await club.secretary.post(`${path}/cancel`);
  expect(await currentKinds(aiko)).toEqual(['cancellation']);
  server.clock.advance({ days: 2 });
  expect(await currentKinds(aiko)).toEqual([]);
});
