import { expect, test } from '../support/fixtures.js';
import { aPoll, fixDate } from '../support/polls.js';

test('a poll’s event keeps an invitation time of its own, and the poll shows its present date', async ({
  club: { secretary },
}) => {
  const poll = await fixDate(
    secretary,
    await secretary.post('/polls', aPoll()),
    0,
  );
  const path = `/events/${poll.eventId}`;
  await secretary.patch(path, { inviteAt: '2027-04-13T09:00' });
  expect(await secretary.patch(path, { agenda: 'Toasts' })).toMatchObject({
    inviteAt: '2027-04-13T09:00:00+09:00',
    invitedAt: null,
  });
  expect(
    await secretary.patch(path, {
      startsAt: '2027-04-27T18:30',
      endsAt: '2027-04-27T19:30',
      deadlineAt: '2027-04-26T18:30',
    }),
  ).toMatchObject({ inviteAt: '2027-04-20T09:00:00+09:00', invitedAt: null });

  const event = { startsAt: '2027-04-27T18:30:00+09:00', status: 'scheduled' };
  expect((await secretary.get('/polls')).items).toMatchObject([{ event }]);
  await secretary.post(`${path}/cancel`);
  expect((await secretary.get(`/polls/${poll.id}`)).event.status).toBe(
    'cancelled',
  );
});
