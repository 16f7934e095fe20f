import { readFeed, turnOnFeed } from '../support/feed.js';
import { expect, test as base } from '../support/fixtures.js';
import { nextMail, replyLinkIn } from '../support/mail.js';

const test = base.extend({
  async link({ server, club }, provide) {
    const { id } = await club.addMeeting({ title: '<b>Lunch</b>' });
    const url = replyLinkIn((await nextMail(server))[0]);
    await provide({
      eventId: id,
      open: (query = '') => server.nobody.get(url + query),
      send: form => server.nobody.tries.post(url, new URLSearchParams(form)),
      replyInApp: reply => club.secretary.put(`/events/${id}/response`, reply),
      saved: async () => (await club.secretary.get(`/events/${id}`)).myResponse,
    });
  },
});

test('opening the link, or pressing Send with no choice, saves nothing', async ({
  link,
}) => {
  const html = await link.open('?answer=attend&saved=1');
  expect(html).toContain('&lt;b&gt;Lunch');
  expect(html).not.toMatch(/ checked|<script|Saved/);
  expect(await link.send({ comment: 'Hello' })).toMatchObject({
    status: 400,
    body: expect.stringMatching(/Choose Attend or Absent[^]*>Hello</),
  });
  expect(await link.saved()).toBeNull();
});

test('saving leads to a page that says so, and a comment can be changed or removed', async ({
  server,
  link,
}) => {
  const { status, headers } = await link.send({
    answer: 'absent',
    comment: '<i>Away',
  });
  expect(status).toBe(303);
  expect(await server.nobody.get(headers.location)).toMatch(
    /Saved: you will be absent[^]*&lt;i&gt;Away/,
  );

  const again = await link.open();
  expect(again).toMatch(/Your answer: Absent[^]*&lt;i&gt;Away<\/textarea>/);
  expect(again).not.toContain(' checked');

  // Only a form that showed the comment can mean to remove it.
  await link.send({ answer: 'attend', comment: '' });
  expect(await link.saved()).toMatchObject({
    answer: 'attend',
    comment: '<i>Away',
    via: 'notification',
  });
  await link.send({ answer: 'attend', comment: '', shownComment: '<i>Away' });
  expect((await link.saved()).comment).toBeNull();
});

test('an old page neither undoes a later comment nor replaces it unseen', async ({
  link,
}) => {
  await link.replyInApp({ answer: 'attend', comment: 'Two\nlines' });
  const shownComment = 'Two\r\nlines';
  const form = { answer: 'attend', shownComment, comment: 'Later' };
  const twice = await Promise.all([link.send(form), link.send(form)]);
  expect(twice.map(({ status }) => status)).toEqual([303, 303]);

  await link.send({ answer: 'absent', shownComment, comment: shownComment });
  const stands = { answer: 'absent', comment: 'Later' };
  expect(await link.saved()).toMatchObject(stands);

  expect(await link.send({ ...form, comment: 'Mine' })).toMatchObject({
    status: 409,
    body: expect.stringMatching(/value="Later"[^]*>Mine<[^]*to “Later”/),
  });
  expect(await link.saved()).toMatchObject(stands);
});

test('the page says that Absent took the guests off', async ({
  server,
  link,
}) => {
  await link.replyInApp({ answer: 'attend', guests: 2 });
  async function pageAfter(shown) {
    const { headers } = await link.send({ answer: 'absent', ...shown });
    return server.nobody.get(headers.location);
  }
  expect(await pageAfter()).toContain('removed 2 guests');
  // The second of a double tap, whose page is the one that she sees.
  expect(await pageAfter({ guests: 2, shownGuests: 2 })).toContain(
    'removed 2 guests',
  );
  for (const shownGuests of [0, 'x'])
    expect(await pageAfter({ shownGuests })).not.toContain('removed');
});

test('guests are sent by mail, and an old page changes them only knowingly', async ({
  link,
}) => {
  await link.send({ answer: 'attend', guests: 2, shownGuests: 0 });
  expect(await link.open()).toContain('<option selected>2<');

  const older = { answer: 'attend', guests: 2, shownGuests: 2 };
  await link.replyInApp({ answer: 'attend', guests: 4 });
  await link.send(older);
  expect(await link.send({ ...older, guests: 3 })).toMatchObject({
    status: 409,
    body: expect.stringMatching(/to “4”[^]*<option selected>3</),
  });
  expect((await link.send({ ...older, guests: 21 })).status).toBe(400);
  expect((await link.saved()).guests).toBe(4);

  await link.send({ ...older, answer: 'absent' });
  await link.send(older);
  expect((await link.saved()).guests).toBe(2);
});

test('a refused comment comes back as it was typed', async ({ link }) => {
  const comment = 'あ'.repeat(201);
  const { status, body } = await link.send({ answer: 'attend', comment });
  expect(status).toBe(400);
  expect(body).toContain('at most 200 characters');
  expect(body).toContain(comment);

  for (const form of [
    'answer=attend&comment=%00',
    'answer=attend&answer=absent',
    'answer=maybe',
  ])
    expect((await link.send(form)).status).toBe(400);
  expect(await link.saved()).toBeNull();
});

test('a late link says so, with the answer that stands', async ({
  server,
  link,
}) => {
  await link.send({ answer: 'absent' });
  server.clock.set('2027-04-12T12:00:01+09:00');
  const late = /Deadline passed[^]*Your answer: Absent/;
  expect(await link.open()).toMatch(late);
  expect(await link.open()).not.toContain('<form');
  expect(await link.send({ answer: 'attend' })).toMatchObject({
    status: 409,
    body: expect.stringMatching(late),
  });
});

test('a meeting that has been held says so, and blames no deadline', async ({
  server,
  club,
  link,
}) => {
  server.clock.set('2027-04-13T13:00:00+09:00');
  await club.secretary.put(`/events/${link.eventId}/attendance`, {
    records: [{ memberId: club.secretary.id, result: 'present' }],
  });
  expect(await link.open()).toContain('This meeting has been held');
  expect(await link.open()).not.toMatch(/Deadline|plans have changed/);
});

test('an unknown link gets a plain page in both languages', async ({
  server,
}) => {
  expect(await server.nobody.tries.get('/r/no-such-token')).toMatchObject({
    status: 404,
    body: expect.stringMatching(/Link not found[^]*リンクが見つかりません/),
  });
});

test('after an Attend the page offers the feed’s own entry', async ({
  server,
  club,
  link,
}) => {
  await link.send({ answer: 'absent' });
  expect(await link.open('?saved=1')).not.toContain('Add to my calendar');
  await link.send({ answer: 'attend' });
  const [, path] = /href="([^"]+\.ics)"/.exec(await link.open('?saved=1'));
  expect(await readFeed(server.url + path)).toEqual(
    await readFeed(await turnOnFeed(club.secretary)),
  );
});

test('the links of an agenda and a place can be followed, and their text stays text', async ({
  club,
  link,
}) => {
  await club.secretary.patch(`/events/${link.eventId}`, {
    agenda:
      '<i>Map</i>: https://example.org/?a="b"&c\n\n\n\n\nRing 03-1234-5678',
    place: '<b>Online: https://example.org/j/1',
  });
  const html = await link.open();
  expect(html).toContain(
    'Map&lt;/i&gt;: <a href="https://example.org/?a=&quot;b&quot;&amp;c">',
  );
  expect(html).toContain('<p>Ring <a href="tel:0312345678">03-1234-5678</a>');
  expect(html).toContain('&lt;b&gt;Online: <a href="https://example.org/j/1">');
});
