import { expect, test as base } from '../support/fixtures.js';
import { nextMail, pollLinkIn } from '../support/mail.js';
import { aPoll, fixDate, marking, pollForm } from '../support/polls.js';

const test = base.extend({
  async link({ server, club: { secretary } }, provide) {
    const poll = await secretary.post(
      '/polls',
      aPoll({ title: '<b>Dinner', description: '<i>Bring a friend' }),
    );
    const path = `/polls/${poll.id}`;
    const url = pollLinkIn((await nextMail(server))[0]);
    await provide({
      poll,
      open: (query = '') => server.nobody.get(url + query),
      send: (...form) => server.nobody.tries.post(url, pollForm(...form)),
      markInApp: (...marks) =>
        secretary.put(`${path}/answers`, marking(poll, ...marks)),
      expectSaved: async (...marks) =>
        expect((await secretary.get(path)).myAnswers).toEqual(
          marking(poll, ...marks).answers,
        ),
    });
  },
});

test('marks are saved only once chosen and sent, and are shown again', async ({
  server,
  link,
}) => {
  const html = await link.open('?mark0=yes&saved=1');
  expect(html).toMatch(/&lt;b&gt;Dinner[^]*&lt;i&gt;Bring/);
  expect(html).not.toMatch(/ checked|<script|are saved/);
  expect(await link.send([])).toMatchObject({
    status: 400,
    body: expect.stringContaining('Mark at least one date'),
  });
  expect((await link.send(['perhaps'])).status).toBe(400);
  await link.expectSaved();

  const marks = ['yes', null, 'no'];
  const twice = await Promise.all([link.send(marks), link.send(marks)]);
  for (const { headers } of twice)
    expect(await server.nobody.get(headers.location)).toMatch(
      /are saved<\/p>\s*<h3>[^]*○ Yes[^]*Not answered[^]*× No/,
    );
  await link.expectSaved(...marks);
  expect((await link.open()).match(/mark\d" value="\w+(?=" checked)/g)).toEqual(
    ['mark0" value="yes', 'mark2" value="no'],
  );
});

test('an old page neither undoes a later mark nor replaces it unseen', async ({
  server,
  link,
}) => {
  const shown = ['yes', 'yes'];
  await link.markInApp('no', 'yes');

  const { headers } = await link.send(['yes', 'maybe'], shown);
  expect(await server.nobody.get(headers.location)).toContain(
    'Some were changed after you opened that page',
  );
  await link.expectSaved('no', 'maybe');

  const wanted = ['maybe', 'maybe', 'yes'];
  expect(await link.send(wanted, shown)).toMatchObject({
    status: 409,
    body: expect.stringMatching(
      /shown0" value="no"[^]*mark0" value="maybe" checked[^]*to “× No”[^]*mark2" value="yes" checked/,
    ),
  });
  await link.expectSaved('no', 'maybe');

  await link.send(wanted, ['no', 'maybe']);
  await link.send([], wanted);
  await link.expectSaved(...wanted);
});

test('a poll that is over takes no marks, and says what came of it', async ({
  server,
  club: { secretary },
  link,
}) => {
  await link.send(['yes']);
  server.clock.set('2027-04-12T17:00:00+09:00');
  expect(await link.open()).not.toContain('<form');
  expect(await link.send(['no'], ['yes'])).toMatchObject({
    status: 409,
    body: expect.stringMatching(/Nothing was changed[^]*Closed on[^]*○ Yes/),
  });
  await link.expectSaved('yes');

  const { eventId } = await fixDate(secretary, link.poll, 1);
  expect(await link.open()).toContain('Fixed for Wed 21 Apr, 18:30');
  await secretary.post(`/events/${eventId}/cancel`);
  expect(await link.open()).toContain('Cancelled: Wed 21 Apr, 18:30');
});
