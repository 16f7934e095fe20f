import { EventEmitter, once } from 'node:events';
import { expect, test } from '@playwright/test';
import { add } from 'date-fns/add';
import { addLiveClub, comingTimes } from '../support/liveClub.js';
import { addMembers, readersOf } from '../support/mail.js';
import { startRelease, withRelease } from '../support/release.js';

const MEMBERS = 40;

/** Stops the server in the middle of a mailing, and lets another finish it. */
const mailThrough = signal =>
  withRelease(async release => {
    const { mailbox, database } = release;
    const club = await addLiveClub(release);
    await addMembers(
      club,
      Array.from({ length: MEMBERS - 1 }, (_, i) => `M${i}`),
    );
    const stopped = new Promise(resolve => {
      mailbox.screen = () => {
        if (mailbox.received.length >= 10) resolve(release.stop(signal));
      };
    });
    await club.addMeeting(comingTimes());
    await stopped;
    mailbox.screen = null;
    const waiting = () =>
      database.run('select from messages where due_at is not null');
    expect(await waiting()).toBeGreaterThan(0);

    const next = await startRelease(release);
    await expect.poll(waiting, { timeout: 90_000 }).toBe(0).finally(next.stop);
    return readersOf(mailbox.received);
  });

test('SIGTERM finishes the mail in hand, so none is lost or doubled', async () => {
  const readers = await mailThrough('SIGTERM');
  expect(new Set(readers).size).toBe(MEMBERS);
  expect(readers).toHaveLength(MEMBERS);
});

test('kill -9 loses no mail and doubles at most 5', async () => {
  const readers = await mailThrough('SIGKILL');
  expect(new Set(readers).size).toBe(MEMBERS);
  expect(readers.length).toBeLessThanOrEqual(MEMBERS + 5);
});

test('a recipient who stalls holds up neither that mailing nor a timed reminder', () =>
  withRelease(async release => {
    const { mailbox } = release;
    const club = await addLiveClub(release);
    await addMembers(club, ['Aiko', 'Slow']);
    const gate = new EventEmitter();
    const opened = once(gate, 'open');
    mailbox.screen = address => address.startsWith('slow') && opened;
    const readers = () => readersOf(mailbox.received).join();

    await club.addMeeting({
      ...comingTimes(add(new Date(), { hours: 1, seconds: 5 })),
      reminderOffsetsHours: [1],
    });
    await expect.poll(readers).toBe('aiko,aiko,secretary,secretary');
    gate.emit('open');
    await expect.poll(readers).toBe('aiko,aiko,secretary,secretary,slow,slow');
  }));
