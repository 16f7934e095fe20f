import { EventEmitter, once } from 'node:events';
import { add } from 'date-fns/add';
import { callerFor } from '../support/caller.js';
import { expect, test } from '../support/fixtures.js';
import { openHostedLogin } from '../support/hostedLogin.js';
import {
  addLiveClub,
  comingTimes,
  fillClub,
  unsentCount,
} from '../support/liveClub.js';
import { addMembers, readersOf } from '../support/mail.js';
import { startRelease, withRelease, withServer } from '../support/release.js';

const MEMBERS = 40;
const REPLYING = 8;

function createGate() {
  const gate = new EventEmitter();
  return { opened: once(gate, 'open'), open: () => gate.emit('open') };
}

/** Replies 1, 2, 3… until the server is gone, and notes the last that got a 200. */
async function keepReplying(member, event, accepted) {
  for (let turn = 1; ; turn += 1) {
    const answered = await member.tries
      .put(`/events/${event.id}/response`, {
        answer: 'attend',
        comment: `${turn}`,
      })
      .catch(() => null);
    if (!answered) return;
    expect(answered.status).toBe(200);
    accepted.set(member.id, turn);
  }
}

/**
 * Stops the server amid a mailing and its replies, and lets another finish.
 * `unheard` is, for each member, how far the saved reply is past their last 200.
 */
const stopAmidWork = signal =>
  withRelease(async release => {
    const { mailbox } = release;
    const club = await addLiveClub(release);
    const members = await fillClub(club, MEMBERS);
    const gate = createGate();
    mailbox.screen = () => mailbox.received.length >= 10 && gate.opened;
    const event = await club.addMeeting(comingTimes());
    const accepted = new Map();
    const replying = members
      .slice(0, REPLYING)
      .map(member => keepReplying(member, event, accepted));
    await expect
      .poll(() => accepted.size === REPLYING && mailbox.received.length >= 10)
      .toBe(true);

    const stopped = new Promise(resolve => {
      mailbox.screen = () => resolve(release.stop(signal));
    });
    gate.open();
    await Promise.all([stopped, ...replying]);
    mailbox.screen = null;
    expect(await unsentCount(release)).toBeGreaterThan(0);

    return withServer(release, async next => {
      await expect.poll(() => unsentCount(next), { timeout: 90_000 }).toBe(0);
      const { tally } = await callerFor(next.url, club.secretary.token).get(
        `/events/${event.id}`,
      );
      return {
        readers: readersOf(mailbox.received),
        unheard: tally.attending.map(
          ({ memberId, comment }) => Number(comment) - accepted.get(memberId),
        ),
      };
    });
  });

test('SIGTERM finishes the replies and mail in hand, so none is lost or doubled', async () => {
  const { readers, unheard } = await stopAmidWork('SIGTERM');
  expect(unheard).toEqual(Array(REPLYING).fill(0));
  expect(new Set(readers).size).toBe(MEMBERS);
  expect(readers).toHaveLength(MEMBERS);
});

test('kill -9 loses no accepted reply and no mail, and doubles at most 3', async () => {
  const { readers, unheard } = await stopAmidWork('SIGKILL');
  expect(unheard).toHaveLength(REPLYING);
  unheard.forEach(count => expect([0, 1]).toContain(count));
  expect(new Set(readers).size).toBe(MEMBERS);
  expect(readers.length).toBeLessThanOrEqual(MEMBERS + 3);
});

test('a recipient who stalls holds up neither that mailing nor a timed reminder', () =>
  withRelease(async release => {
    const { mailbox } = release;
    const club = await addLiveClub(release);
    await addMembers(club, ['Aiko', 'Slow']);
    const gate = createGate();
    mailbox.screen = address => address.startsWith('slow') && gate.opened;
    const readers = () => readersOf(mailbox.received).join();

    await club.addMeeting({
      ...comingTimes(add(new Date(), { hours: 1, seconds: 5 })),
      reminderOffsetsHours: [1],
    });
    await expect.poll(readers).toBe('aiko,aiko,secretary,secretary');
    gate.open();
    await expect.poll(readers).toBe('aiko,aiko,secretary,secretary,slow,slow');
  }));

for (const [connections, env] of [
  [3, {}],
  [1, { SMTP_CONNECTIONS: 1 }],
]) {
  test(`a mailing that fills its ${connections} connections gives the next to a sign-in code`, () =>
    withRelease(
      async release => {
        const { mailbox } = release;
        const club = await addLiveClub(release);
        await fillClub(club, 12);
        const gates = [];
        mailbox.screen = to => {
          if (to === club.secretary.email) return null;
          gates.push(createGate());
          return gates.at(-1).opened;
        };
        await club.addMeeting(comingTimes());
        await expect.poll(() => gates).toHaveLength(connections);

        const visit = await openHostedLogin(release.url, club.code);
        await visit.submit({ contact: club.secretary.email });
        // Any request that follows gives the code time to reach its queue.
        await club.secretary.get('/home');
        gates[0].open();
        await expect
          .poll(() => mailbox.received[1]?.subject)
          .toContain('sign-in code');

        mailbox.screen = null;
        gates.forEach(({ open }) => open());
        await expect.poll(() => mailbox.received).toHaveLength(13);
        expect(mailbox.peakConnections).toBe(connections);
      },
      site => startRelease(site, env),
    ));
}

test('mail goes no faster than the operator’s rate', () =>
  withRelease(
    async release => {
      const club = await addLiveClub(release);
      await fillClub(club, 5);
      const begunAt = performance.now();
      await club.addMeeting(comingTimes());
      await expect
        .poll(() => release.mailbox.received, { intervals: [20] })
        .toHaveLength(5);
      expect(performance.now() - begunAt).toBeGreaterThan(4 * 500);
    },
    site => startRelease(site, { MAIL_PER_MINUTE: 120 }),
  ));
