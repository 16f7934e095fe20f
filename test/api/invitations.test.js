import { deliverMessages } from '../../server/jobs/delivery.js';
import { addCommittee, seatsFor } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { currentKinds, inboxOf } from '../support/inbox.js';
import { bothInvitations, nextHeadlines } from '../support/invitations.js';
import { addMembers, nextMail, replyLinkIn } from '../support/mail.js';
import { aPoll, fixDate } from '../support/polls.js';

const ATTEND = { answer: 'attend' };

test('an early reply and a change keep back nobody’s invitation', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const aiko = await club.addMember('Aiko');
  const meeting = await club.addMeeting({ inviteAt: '2027-04-08T09:00' });
  const poll = await fixDate(
    secretary,
    await secretary.post('/polls', aPoll()),
    0,
  );
  for (const id of [meeting.id, poll.eventId]) {
    await aiko.put(`/events/${id}/response`, ATTEND);
    await secretary.patch(`/events/${id}`, {
      place: 'Annex',
      inviteAt: '2027-04-08T09:00',
    });
  }
  expect(await nextHeadlines(server)).toEqual([
    'aiko: Changed – April lunch',
    'aiko: Changed – Spring dinner',
  ]);

  server.clock.set('2027-04-08T09:00:00+09:00');
  expect(await nextHeadlines(server)).toEqual([
    'aiko: April lunch',
    'aiko: Spring dinner',
    'secretary: April lunch',
    'secretary: Spring dinner',
  ]);
});

test('whoever joins, returns or gets an address is invited once, while it is open', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const path = `/events/${(await club.addMeeting({ reminderOffsetsHours: [] })).id}`;
  await club.addMeeting({
    startsAt: '2027-05-13T12:30',
    endsAt: '2027-05-13T13:30',
    deadlineAt: '2027-05-12T12:00',
    inviteAt: '2027-05-06T09:00',
  });
  await secretary.post('/polls', aPoll());
  await nextMail(server);

  const aiko = await club.addMember('Aiko');
  expect(await nextHeadlines(server)).toEqual(bothInvitations('aiko'));
  for (const [changes, expected] of [
    [{ name: 'Aiko Mori', phone: '090-1234-5678' }, []],
    [{ email: null }, []],
    [{ email: 'aiko@example.org' }, bothInvitations('aiko')],
    [{ email: 'mori@example.org' }, bothInvitations('mori')],
    [{ active: false }, []],
    [{ active: true }, bothInvitations('mori')],
  ]) {
    await secretary.patch(`/members/${aiko.id}`, changes);
    expect(await nextHeadlines(server)).toEqual(expected);
    expect(await nextHeadlines(server)).toEqual([]);
  }

  server.clock.set('2027-04-12T18:00:00+09:00');
  await club.addMember('Ben');
  expect(await nextHeadlines(server)).toEqual([]);
  await secretary.patch(path, { deadlineAt: '2027-04-13T10:00' });
  expect(await nextHeadlines(server)).toEqual([
    'ben: April lunch',
    'mori: Changed – April lunch',
    'secretary: Changed – April lunch',
  ]);
  await secretary.post(`${path}/cancel`);
  expect(await nextHeadlines(server)).toContain('ben: Cancelled – April lunch');
});

test('a new address gets one invitation, with the answer given and a link that works', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await club.addMeeting();
  await aiko.put(`/events/${id}/response`, ATTEND);
  await club.secretary.patch(`/members/${aiko.id}`, {
    email: 'new@example.org',
  });

  // The first is still in the outbox, whose turn may come before the scheduler's.
  await deliverMessages(server.parts, new AbortController().signal);
  const [mail, ...others] = await nextMail(server);
  expect(others).toMatchObject([{ to: club.secretary.email }]);
  expect(mail.text).toMatch(/we have your answer[^]*Your answer: Attending/);
  expect(await server.nobody.get(replyLinkIn(mail))).toContain('For Aiko');
});

test('a new address gets its invitation in place of a reminder that was still waiting', async ({
  server,
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await club.addMeeting();
  await club.secretary.put(`/events/${id}/response`, ATTEND);
  await nextMail(server);
  await club.secretary.post(`/events/${id}/remind`);
  server.clock.advance({ minutes: 1 });
  await club.secretary.patch(`/members/${aiko.id}`, {
    email: 'new@example.org',
  });

  expect(await nextHeadlines(server)).toEqual(['new: April lunch']);
});

test('a slip that ends her link, and is put right at once, brings her another', async ({
  server,
  club,
}) => {
  const { id, email } = await club.addMember('Aiko');
  await club.addMeeting();
  await nextMail(server);

  for (const changes of [
    [{ email: 'slip@example.org' }, { email }],
    [{ active: false }, { active: true }],
  ]) {
    for (const change of changes)
      await club.secretary.patch(`/members/${id}`, change);
    const mail = [...(await nextMail(server)), ...(await nextMail(server))];
    expect(mail).toMatchObject([{ to: email }]);
    expect(await server.nobody.get(replyLinkIn(mail[0]))).toContain('For Aiko');
  }
});

test('whoever is dropped is told once, and invited again on their return', async ({
  server,
  club,
}) => {
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  const { id: committeeId } = await addCommittee(club, 'Youth', [aiko]);
  const seat = (...members) =>
    club.secretary.patch(`/committees/${committeeId}`, {
      members: seatsFor(members),
    });
  await club.addMeeting({ type: 'committee', committeeId });
  await club.secretary.post('/polls', aPoll({ committeeId }));
  await nextMail(server);

  await seat(ben);
  expect(await nextHeadlines(server)).toEqual([
    'aiko: Invitation withdrawn – April lunch',
    'aiko: No answer needed – Spring dinner',
    ...bothInvitations('ben'),
  ]);
  expect(await nextHeadlines(server)).toEqual([]);
  expect(await currentKinds(aiko)).toEqual(['withdrawal', 'withdrawal']);
  expect(JSON.stringify(await inboxOf(aiko))).not.toContain('replyToken');

  await seat(aiko, ben);
  expect(await nextHeadlines(server)).toEqual(bothInvitations('aiko'));
  expect((await currentKinds(aiko)).sort()).toEqual(['invitation', 'poll']);
});

test('an edit that drops members tells them only what they knew, even those who just replied', async ({
  server,
  club,
}) => {
  const [aiko, ben] = await addMembers(club, ['Aiko', 'Ben']);
  const { id: committeeId } = await addCommittee(club, 'Board', [
    ben,
    club.secretary,
  ]);
  const invited = await club.addMeeting();
  const planned = await club.addMeeting({
    title: 'Outing',
    inviteAt: '2027-04-08T09:00',
  });
  await aiko.put(`/events/${planned.id}/response`, ATTEND);
  await nextMail(server);

  const forBoard = { type: 'committee', committeeId };
  await club.secretary.patch(`/events/${planned.id}`, forBoard);
  await club.secretary.patch(`/events/${invited.id}`, {
    ...forBoard,
    title: 'Nominations',
    startsAt: '2027-04-13T13:00',
  });
  expect(await nextHeadlines(server)).toEqual([
    'aiko: Invitation withdrawn – April lunch',
    'aiko: Invitation withdrawn – Outing',
    'ben: Changed – Nominations',
    'secretary: Changed – Nominations',
  ]);
  expect((await inboxOf(aiko))[0].body).toMatch(/^Tue 13 Apr, 12:30\n/);
});
