import { expect, test as base } from '../support/fixtures.js';
import { nextMail, replyLinkIn } from '../support/mail.js';

const test = base.extend({
  async link({ server, club }, provide) {
    const { id } = await club.addMeeting({ title: '<b>Lunch</b>' });
    const url = replyLinkIn((await nextMail(server))[0]);
    await provide({
      open: (query = '') => server.nobody.get(url + query),
      send: form => server.nobody.tries.post(url, new URLSearchParams(form)),
      saved: async () => (await club.secretary.get(`/events/${id}`)).myResponse,
    });
  },
});

test('opening the link, or pressing Send with no choice, saves nothing', async ({
  link,
}) => {
  const html = await link.open('?answer=attend');
  expect(html).toContain('&lt;b&gt;Lunch');
  expect(html).not.toMatch(/ checked|<script/);
  expect(await link.send({ comment: 'Hello' })).toMatchObject({
    status: 400,
    body: expect.stringMatching(/Choose Attend or Absent[^]*>Hello</),
  });
  expect(await link.saved()).toBeNull();
});

test('the page says what it saved, and a blank comment keeps the last', async ({
  link,
}) => {
  const { body } = await link.send({ answer: 'absent', comment: '<i>Away' });
  expect(body).toMatch(/Saved: you will be absent[^]*&lt;i&gt;Away/);

  const again = await link.open();
  expect(again).toContain('Your answer: Absent');
  expect(again).not.toContain(' checked');

  await link.send({ answer: 'attend', comment: '' });
  expect(await link.saved()).toMatchObject({
    answer: 'attend',
    comment: '<i>Away',
    via: 'notification',
  });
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

test('an unknown link gets a plain page in both languages', async ({
  server,
}) => {
  expect(await server.nobody.tries.get('/r/no-such-token')).toMatchObject({
    status: 404,
    body: expect.stringMatching(/Link not found[^]*リンクが見つかりません/),
  });
});
