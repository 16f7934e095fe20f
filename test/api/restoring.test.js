import { readFeed, turnOnFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { storyOf } from '../support/history.js';
import { currentKinds, inboxOf } from '../support/inbox.js';
import {
  addMembers,
  holdMail,
  lettersAfterHold,
  nextLetters,
  nextMail,
  replyLinkIn,
} from '../support/mail.js';
import { addSeries, kindsSentTo, reread } from '../support/series.js';

const FOLLOWING = { scope: 'following' };

const doing =
  verb =>
  ({ secretary }, { id }, body) =>
    secretary.post(`/events/${id}/${verb}`, body);
const cancel = doing('cancel');
const restore = doing('restore');

test('those told of a cancellation are told once more, and the rest are invited', async ({
  server,
  club,
}) => {
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  const feed = await turnOnFeed(aiko);
  const meeting = await club.addMeeting();
  await aiko.put(`/events/${meeting.id}/response`, { answer: 'attend' });
  await nextMail(server);
  await cancel(club, meeting);
  await nextMail(server);
  await club.addMember('Chie');
  await club.secretary.patch(`/members/${ben.id}`, {
    email: 'new@example.org',
  });
  expect(await nextMail(server)).toEqual([]);

  const answers = await Promise.all(
    [1, 2].map(() =>
      club.secretary.tries.post(`/events/${meeting.id}/restore`),
    ),
  );
  expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'eventNotCancelled',
    'scheduled',
  ]);
  await server.runJobs();
  const toAiko = server.mailbox.received.find(({ to }) => to === aiko.email);
  expect(toAiko.text).toContain('Your answer: Attending');
  expect(await nextLetters(server)).toEqual([
    'aiko: Back on – April lunch',
    'chie: April lunch',
    'new: April lunch',
    'secretary: Back on – April lunch',
  ]);
  expect(await currentKinds(aiko)).toEqual(['restoration']);

  const token = replyLinkIn(toAiko).split('/').at(-1);
  await server.nobody.post('/reply', { token, answer: 'absent' });
  expect(await aiko.get('/home')).toMatchObject({
    nextMeeting: { id: meeting.id, myResponse: { answer: 'absent' } },
    cancelledMeetings: [],
  });
  expect(await readFeed(feed)).toMatchObject([
    { status: 'CONFIRMED', sequence: '2' },
  ]);
  expect((await storyOf(club, { eventId: meeting.id }))[0]).toMatch(
    /^Setsuko Jimu restored .*April lunch/,
  );

  server.clock.set('2027-04-10T12:00:01+09:00');
  expect(await nextLetters(server)).toEqual(
    ['chie', 'new', 'secretary'].map(to => `${to}: Reminder – April lunch`),
  );
});

test('a cancellation that has not gone is taken back, unless it or other news may be known', async ({
  server,
  club,
}) => {
  const onPhone = await club.addMember('Aiko');
  const meeting = await club.addMeeting();
  await nextMail(server);

  await cancel(club, meeting);
  await holdMail(server);
  expect(await currentKinds(onPhone)).toEqual(['cancellation']);
  await restore(club, meeting);
  expect(await lettersAfterHold(server)).toEqual([
    'aiko: Back on – April lunch',
  ]);

  await club.secretary.patch(`/events/${meeting.id}`, { place: 'Annex' });
  await cancel(club, meeting);
  await holdMail(server);
  await restore(club, meeting);
  expect(await lettersAfterHold(server)).toEqual([
    'aiko: Back on – April lunch',
    'secretary: Back on – April lunch',
  ]);
});

test('an invitation that a cancellation overtook goes after all', async ({
  server,
  club,
}) => {
  const meeting = await club.addMeeting();
  await cancel(club, meeting);
  await holdMail(server);
  await restore(club, meeting);
  expect(await lettersAfterHold(server)).toEqual(['secretary: April lunch']);
});

test('meetings cancelled together come back together, each with its own invitation time', async ({
  server,
  club,
}) => {
  const events = await addSeries(club);
  const [first, second, holiday, last] = events;
  await nextMail(server);
  await cancel(club, holiday);
  await cancel(club, first, FOLLOWING);
  server.clock.set('2027-04-07T15:00:00+09:00');
  await nextMail(server);
  await club.addMeeting({
    title: 'Stand-in',
    startsAt: '2027-04-29T18:00',
    endsAt: '2027-04-29T19:00',
    deadlineAt: '2027-04-29T12:00',
    inviteAt: '2027-04-28T12:00',
  });

  const { meetings, messages, digest } = await doing('restore/preview')(
    club,
    first,
    FOLLOWING,
  );
  expect(messages).toEqual([{ kind: 'restoration', members: 1, events: 1 }]);
  expect(meetings.map(({ effects }) => effects)).toEqual([
    { invitesAt: null, deadlinePassed: true, doubles: [] },
    { invitesAt: second.inviteAt, deadlinePassed: false, doubles: [] },
    { invitesAt: last.inviteAt, deadlinePassed: false, doubles: ['Stand-in'] },
  ]);
  await restore(club, first, { ...FOLLOWING, digest });
  expect(await nextMail(server)).toMatchObject([
    { text: expect.stringContaining('2 later meetings are back on too.') },
  ]);
  expect((await reread(club, events)).map(({ status }) => status)).toEqual([
    'scheduled',
    'scheduled',
    'cancelled',
    'scheduled',
  ]);

  // Its invitation falls due while it is cancelled.
  await cancel(club, second);
  server.clock.set('2027-04-09T09:00:00+09:00');
  expect(await nextMail(server)).toEqual([]);
  await restore(club, second);
  expect((await inboxOf(club.secretary))[0].eventId).toBe(second.id);
  expect(await kindsSentTo(club.secretary)).toEqual([
    'invitation',
    'restoration',
    'cancellation',
    'invitation',
  ]);
});
