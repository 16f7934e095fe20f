import { callerFor } from '../support/caller.js';
import { aNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { whileHolding } from '../support/holding.js';
import { addLiveClub } from '../support/liveClub.js';
import { withRelayedRelease } from '../support/relay.js';

const UNAVAILABLE = {
  status: 503,
  body: { message: 'Could not save, try again' },
};

const health = ({ url }) => callerFor(url).tries.get('/health');

const statusOf = call =>
  expect.poll(async () => (await call()).status, { timeout: 80_000 });

test('while PostgreSQL is away the answer is 503, and then the API and the jobs go on', () =>
  withRelayedRelease(async release => {
    const { relay, mailbox, output } = release;
    const { secretary } = await addLiveClub(release);
    const announce = () => secretary.tries.post('/announcements', aNotice());
    const logged = () => output().match(/"job":"delivery".*/g) ?? [];

    relay.refuse();
    expect(await health(release)).toMatchObject(UNAVAILABLE);
    // A 401 here would sign the member out.
    expect(await secretary.tries.get('/home')).toMatchObject(UNAVAILABLE);
    expect(await announce()).toMatchObject(UNAVAILABLE);
    // A 404 here would make the phone drop a reply that it should retry.
    expect(
      await secretary.tries.post('/reply', {
        token: 'x'.repeat(21),
        answer: 'attend',
      }),
    ).toMatchObject(UNAVAILABLE);
    await expect.poll(logged).not.toEqual([]);

    relay.recover();
    await statusOf(() => health(release)).toBe(200);
    expect((await announce()).status).toBe(201);
    await expect.poll(() => mailbox.received).toHaveLength(1);
    await expect.poll(() => logged().at(-1)).toContain('job recovered');
  }));

for (const [fault, words] of Object.entries({
  refuse: 'dies',
  goSilent: 'goes silent',
})) {
  test(`PostgreSQL ${words} inside a transaction: nothing is half saved, and trying again saves once`, () =>
    withRelayedRelease(async release => {
      const { relay, database, mailbox } = release;
      const { secretary } = await addLiveClub(release);
      const announce = () =>
        secretary.tries.post('/announcements', aNotice(), {
          'Idempotency-Key': 'one-tap',
        });
      const saved = () =>
        database.run(
          'select from announcements where sent_by = $id',
          secretary,
        );

      // By then its transaction has written the key, and holds a lock on it.
      const { answer } = await whileHolding(
        database,
        'announcements',
        async untilHeld => {
          const asked = announce();
          await untilHeld();
          relay[fault]();
          return { answer: asked };
        },
      );
      expect(await Promise.all([answer, health(release)])).toMatchObject([
        UNAVAILABLE,
        UNAVAILABLE,
      ]);
      expect(await saved()).toBe(0);
      expect(await database.run('select from idempotency_keys')).toBe(0);

      relay.recover();
      await statusOf(announce).toBe(201);
      expect(await saved()).toBe(1);
      expect(
        await database.run(
          'select from messages where member_id = $id',
          secretary,
        ),
      ).toBe(1);
      await expect
        .poll(() => mailbox.received, { timeout: 60_000 })
        .not.toEqual([]);
    }));
}

test('PostgreSQL ends its sessions, as it does to restart: 503, and the server stays up', () =>
  withRelayedRelease(async release => {
    const { database } = release;
    const { secretary } = await addLiveClub(release);
    const announce = () => secretary.tries.post('/announcements', aNotice());

    await whileHolding(database, 'announcements', async untilHeld => {
      const answer = announce();
      await untilHeld();
      await database.run(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock'`,
      );
      expect(await answer).toMatchObject(UNAVAILABLE);
    });
    expect((await announce()).status).toBe(201);
  }));

test('SIGTERM stops a server whose PostgreSQL has gone silent', () =>
  withRelayedRelease(async release => {
    await Promise.all([1, 2, 3, 4].map(() => health(release)));
    release.relay.goSilent();
    expect(await release.stop()).toBe(0);
  }));
