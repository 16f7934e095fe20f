import { addCommittee } from '../support/committees.js';
import { expect, test } from '../support/fixtures.js';
import { bothInvitations, nextHeadlines } from '../support/invitations.js';
import { aPoll } from '../support/polls.js';
import { importRoster } from '../support/rosters.js';

const ROSTER = 'Name,Email\nAiko,aiko@example.org\nBen,ben@example.org\n';

const withheldIn = async ({ secretary }) =>
  (await secretary.get('/todo')).withheldInvitations;

test('those whom an import adds hear nothing of what came earlier, until the secretariat says so', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { id: eventId } = await club.addMeeting();
  const { id: pollId } = await secretary.post('/polls', aPoll());
  const path = `/events/${eventId}`;
  await nextHeadlines(server);

  await importRoster(secretary, ROSTER);
  await secretary.post(`${path}/remind`);
  await secretary.patch(path, { place: 'Annex' });
  await club.addMeeting({ title: 'Outing' });
  expect(await nextHeadlines(server)).toEqual([
    'aiko: Outing',
    'ben: Outing',
    'secretary: Changed – April lunch',
    'secretary: Outing',
    'secretary: Reminder – April lunch',
  ]);
  const { noReply } = (await secretary.get(path)).tally;
  expect(noReply.map(({ spared }) => spared)).toEqual([
    'notInvited',
    'notInvited',
    null,
  ]);

  await secretary.put(`${path}/responses/${noReply[1].memberId}`, {
    answer: 'attend',
  });
  expect(await withheldIn(club)).toMatchObject([
    { eventId, title: 'April lunch', members: [{ name: 'Aiko' }] },
    { pollId, members: [{ name: 'Aiko' }, { name: 'Ben' }] },
  ]);
  expect(await secretary.post(`${path}/invite`)).toEqual({ invited: 1 });
  expect(await secretary.post(`${path}/invite`)).toEqual({ invited: 0 });
  expect(await secretary.post(`/polls/${pollId}/invite`)).toEqual({
    invited: 2,
  });
  expect(await nextHeadlines(server)).toEqual([
    ...bothInvitations('aiko'),
    'ben: Date poll – Spring dinner',
  ]);
  expect(await withheldIn(club)).toEqual([]);

  await secretary.post(`${path}/cancel`);
  expect(await nextHeadlines(server)).toHaveLength(3);
  expect((await secretary.tries.post(`${path}/invite`)).status).toBe(409);
});

test('neither a second import nor a later deadline sets off their mailing', async ({
  server,
  club,
}) => {
  const { secretary } = club;
  const { id: committeeId } = await addCommittee(club, 'Youth');
  await club.addMeeting();
  await club.addMeeting({ type: 'committee', committeeId });
  const closed = await club.addMeeting({ deadlineAt: '2027-04-05T10:00' });
  await nextHeadlines(server);
  server.clock.advance({ hours: 2 });

  await importRoster(secretary, 'Name,Email\nAiko,\n');
  await importRoster(
    secretary,
    'Name,Email,Committee\nAiko,aiko@example.org,Youth\n',
  );
  await secretary.patch(`/events/${closed.id}`, {
    deadlineAt: '2027-04-12T10:00',
  });
  expect(await nextHeadlines(server)).toEqual([
    'secretary: Changed – April lunch',
  ]);
  expect(await withheldIn(club)).toHaveLength(3);
});

test('an import that gives an invited member a first address invites them there', async ({
  server,
  club,
}) => {
  await club.addMember('Aiko', { email: null });
  await club.addMeeting();
  await nextHeadlines(server);
  await importRoster(club.secretary, ROSTER);
  expect(await nextHeadlines(server)).toEqual(['aiko: April lunch']);
});
