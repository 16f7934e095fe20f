import { saveReply } from '../../server/actions/replies.js';
import { expect, test } from '../support/fixtures.js';
import { waitingStatements, whileHolding } from '../support/holding.js';
import { currentKinds } from '../support/inbox.js';

test('an early reply is refused while its event is being cancelled', async ({
  server: { database },
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await club.addMeeting({ inviteAt: '2027-04-08T09:00' });
  const path = `/events/${id}`;

  const racing = await whileHolding(database, 'messages', async held => {
    const cancelling = club.secretary.post(`${path}/cancel`);
    await held();
    const replying = aiko.tries.put(`${path}/response`, { answer: 'attend' });
    await expect.poll(() => waitingStatements(database)).toBe(2);
    return [replying, cancelling];
  });
  const [reply] = await Promise.all(racing);
  expect(reply).toMatchObject({ status: 409 });
  expect(await currentKinds(aiko)).toEqual([]);
});

test('a cancellation waits for an early reply under way, and tells its member', async ({
  server: { database, clock },
  club,
}) => {
  const aiko = await club.addMember('Aiko');
  const { id } = await club.addMeeting({ inviteAt: '2027-04-08T09:00' });

  const racing = await database.forClub(club).transaction(async db => {
    await saveReply(
      db,
      { eventId: id, memberId: aiko.id, answer: 'attend', via: 'app' },
      clock.now(),
    );
    const cancelling = club.secretary.post(`/events/${id}/cancel`);
    await expect.poll(() => waitingStatements(database)).toBe(1);
    return [cancelling];
  });
  await Promise.all(racing);
  expect(await currentKinds(aiko)).toEqual(['cancellation']);
});
