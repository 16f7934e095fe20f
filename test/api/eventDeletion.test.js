import { addCommittee, seatsFor } from '../support/committees.js';
import { addDocument } from '../support/documents.js';
import { readFeed, turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { inboxOf } from '../support/inbox.js';
import {
  addMembers,
  holdMail,
  lettersAfterHold,
  nextLetters,
  nextMail,
} from '../support/mail.js';
import { aPoll, fixDate, marking } from '../support/polls.js';
import { addSeries } from '../support/series.js';

const FOLLOWING = { scope: 'following' };

const pathOf = ({ id }) => `/events/${id}`;

test('an invited event must be cancelled first, and word not to come outlives it', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  const feed = await turnOnFeed(aiko);
  const { id: committeeId } = await addCommittee(club, 'Golf', [aiko, ben]);
  const event = await club.addMeeting({ type: 'committee', committeeId });
  const path = pathOf(event);
  await nextMail(server);
  expect(await secretary.tries.delete(path)).toMatchObject({
    status: 409,
    body: { code: 'cancelToDelete' },
  });

  await secretary.patch(`/committees/${committeeId}`, {
    members: seatsFor([aiko]),
  });
  await secretary.post(`${path}/cancel`);
  await holdMail(server);
  expect((await secretary.tries.delete(path)).status).toBe(204);
  await secretary.delete(`/committees/${committeeId}`);

  expect(await lettersAfterHold(server)).toEqual([
    'aiko: Cancelled – April lunch',
    'ben: Invitation withdrawn – April lunch',
  ]);
  const inbox = await inboxOf(aiko);
  expect(inbox).toMatchObject([
    {
      kind: 'cancellation',
      current: true,
      body: expect.stringContaining('Tue 13 Apr, 12:30'),
    },
  ]);
  expect(inbox[0]).not.toHaveProperty('eventId');
  expect((await secretary.tries.delete(path)).status).toBe(404);
  expect(await readFeed(feed)).toEqual([]);
  expect((await storyOf(club, {}))[1]).toMatch(/deleted .*April lunch/);
});

test('a committee’s papers stay the committee’s, and its poll can be fixed again', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  const { id: committeeId } = await addCommittee(club, 'Golf', [aiko]);
  const poll = await secretary.post('/polls', aPoll({ committeeId }));
  await aiko.put(`/polls/${poll.id}/answers`, marking(poll, 'yes', 'no'));
  await nextMail(server);
  const { eventId } = await fixDate(secretary, poll, 1);
  const paper = `/documents/${(await addDocument(club, { eventId })).id}/file`;

  const { meetings } = await secretary.post(
    `/events/${eventId}/delete/preview`,
  );
  expect(meetings[0].effects).toEqual({
    replies: 0,
    records: 0,
    documents: 1,
    polls: 1,
  });
  await secretary.delete(`/events/${eventId}`);

  expect((await aiko.tries.get(paper)).status).toBe(200);
  expect((await ben.tries.get(paper)).status).toBe(404);
  expect(await aiko.get(`/polls/${poll.id}`)).toMatchObject({
    status: 'closed',
    eventId: null,
    candidates: [{ counts: { yes: 1 } }, { counts: { no: 1 } }, {}],
  });
  expect(await nextMail(server)).toEqual([]);
  expect((await fixDate(secretary, poll, 0)).status).toBe('fixed');
});

test('the rest of a series goes at once, and whoever replied early is told', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const [first, second, third] = await addSeries(club);
  await nextMail(server);
  const preview = () =>
    secretary.post(`${pathOf(second)}/delete/preview`, FOLLOWING);
  const deleteAs = ({ digest }) =>
    secretary.tries.delete(
      `${pathOf(second)}?scope=following&digest=${digest}`,
    );

  const early = await preview();
  await aiko.put(`${pathOf(third)}/response`, { answer: 'attend' });
  expect((await deleteAs(early)).body.code).toBe('previewOutdated');

  const fresh = await preview();
  expect(fresh.messages).toEqual([
    { kind: 'cancellation', members: 1, events: 1 },
  ]);
  expect((await deleteAs(fresh)).status).toBe(204);
  expect(await nextLetters(server)).toEqual(['aiko: Cancelled – Weekly lunch']);
  expect(
    (await aiko.get('/events?from=2027-04-01&to=2027-04-30')).items,
  ).toMatchObject([{ id: first.id }]);
  expect((await storyOf(club, {}))[0]).toContain('deleted 3 meetings');
});

test('a waiting notice of several meetings passes over those that are deleted', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const paths = (await addSeries(club, { inviteDaysBefore: 30 })).map(pathOf);
  await nextMail(server);

  await secretary.patch(paths[0], { place: 'Annex', ...FOLLOWING });
  await secretary.post(`${paths[0]}/cancel`);
  expect(
    (await secretary.tries.delete(`${paths[0]}?scope=following`)).body,
  ).toMatchObject({
    code: 'cancelLaterToDelete',
    values: { meetings: 3 },
  });
  await secretary.post(`${paths[1]}/cancel`);
  await secretary.delete(paths[1]);
  await secretary.delete(paths[0]);
  const changes = (await nextMail(server)).filter(({ subject }) =>
    subject.includes('Changed'),
  );
  expect(changes).toMatchObject([
    { text: expect.stringContaining('Thu 22 Apr') },
  ]);

  await secretary.post(`${paths[2]}/cancel`, FOLLOWING);
  await secretary.delete(`${paths[2]}?scope=following`);
  server.clock.set('2027-04-23T09:00:00+09:00');
  expect(await nextMail(server)).toMatchObject([
    {
      subject: 'Sakura Club: Cancelled – Weekly lunch',
      text: expect.stringContaining('Thu 29 Apr'),
    },
  ]);
  expect(server.logged).toEqual([]);
});
