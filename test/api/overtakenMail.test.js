import { expect, test } from '../support/fixtures.js';
import { holdMail, nextMail } from '../support/mail.js';
import { aPoll } from '../support/polls.js';

const subjectsOf = mail => mail.map(({ subject }) => subject).sort();

/** Holds what is in the outbox for 30 hours, and hands over what then comes. */
async function afterQuota(server) {
  await holdMail(server);
  server.mailbox.accept();
  server.clock.advance({ hours: 30 });
  return nextMail(server);
}

/** Three weekly meetings, the first tomorrow, whose invitations have come. */
async function invitedSeries(server, { secretary }) {
  const { events } = await secretary.post('/event-series', {
    type: 'regular_meeting',
    title: 'Lunch',
    place: 'Harbour Hotel',
    from: '2027-04-06',
    until: '2027-04-20',
    weekday: 2,
    startTime: '12:00',
    endTime: '13:00',
    deadlineHoursBefore: 1,
    inviteDaysBefore: 30,
  });
  expect(await nextMail(server)).toHaveLength(3);
  return events;
}

test('invitations that were held past their deadline go when it is extended', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const meeting = await club.addMeeting({ deadlineAt: '2027-04-05T17:00' });
  const poll = await secretary.post(
    '/polls',
    aPoll({ closesAt: '2027-04-05T17:00' }),
  );
  expect(await afterQuota(server)).toEqual([]);

  const later = '2027-04-12T12:00';
  await secretary.patch(`/events/${meeting.id}`, { deadlineAt: later });
  await secretary.patch(`/polls/${poll.id}`, { closesAt: later });
  expect(subjectsOf(await nextMail(server))).toEqual([
    'Sakura Club: April lunch',
    'Sakura Club: Changed – April lunch',
    'Sakura Club: Date poll – Spring dinner',
  ]);
  expect(await nextMail(server)).toEqual([]);
});

test('a held cancellation of a series outlasts its first meeting', async ({
  server,
  club,
}) => {
  const [first] = await invitedSeries(server, club);
  await club.secretary.post(`/events/${first.id}/cancel`, {
    scope: 'following',
  });

  const mail = await afterQuota(server);
  expect(subjectsOf(mail)).toEqual(['Sakura Club: Cancelled – Lunch']);
  expect(mail[0].text).toContain('Tue 13 Apr');
  expect(mail[0].text).toContain('1 later meeting is cancelled too.');
});

test('a held change of a series passes over meetings that are over or cancelled', async ({
  server,
  club,
}) => {
  const [first, second] = await invitedSeries(server, club);
  await club.secretary.patch(`/events/${first.id}`, {
    place: 'Annex',
    scope: 'following',
  });
  await club.secretary.post(`/events/${second.id}/cancel`, {});

  const mail = await afterQuota(server);
  expect(subjectsOf(mail)).toEqual([
    'Sakura Club: Cancelled – Lunch',
    'Sakura Club: Changed – Lunch',
  ]);
  const { text } = mail.find(({ subject }) => subject.includes('Changed'));
  expect(text).toContain('Tue 20 Apr');
  expect(text).toContain('Annex\n(was Harbour Hotel)');
});
