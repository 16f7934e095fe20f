import { callerFor } from '../support/caller.js';
import { addNotice } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import {
  addLiveClub,
  comingTimes,
  fillClub,
  unsentCount,
} from '../support/liveClub.js';
import { readersOf } from '../support/mail.js';
import {
  runScript,
  settingsFor,
  startRelease,
  withRelease,
  withSite,
} from '../support/release.js';

/** The settings that a server names as it refuses to start. */
async function blamedFor(env) {
  const { code, stderr } = await runScript('start', env).catch(error => error);
  expect(code).toBe(1);
  expect(stderr).not.toMatch(/hunter2|^ +at /m);
  return [...new Set(stderr.match(/\b([A-Z]+_[A-Z_]+|PORT)\b/g))].sort();
}

test('each missing setting is named', async () => {
  expect(await blamedFor({})).toEqual([
    'DATABASE_URL',
    'MAIL_FROM',
    'PUBLIC_URL',
    'SMTP_URL',
  ]);
});

test('each malformed setting is named, and no password is shown', async () => {
  const env = {
    ANDROID_FINGERPRINTS: '14:6D:E9',
    APPLE_TEAM_ID: 'Sakura',
    DATABASE_URL: 'mysql://club:hunter2@127.0.0.1/club',
    LOG_LEVEL: 'loud',
    MAIL_FROM: 'Sakura Club',
    MAIL_PER_MINUTE: 'slow',
    PHONE_APP_ID: 'Our app',
    PORT: '65536',
    PUBLIC_URL: 'https://127.0.0.1/club',
    SMTP_CONNECTIONS: '0',
    SMTP_URL: 'smtp:club:hunter2@127.0.0.1',
    TRUST_PROXY: 'true',
  };
  expect(await blamedFor(env)).toEqual(Object.keys(env));
});

test('a database that is not there and a port that is taken are named', () =>
  withSite(async site => {
    const env = await settingsFor(site);
    const absent = new URL(site.databaseUrl);
    absent.pathname += '_absent';
    expect(await blamedFor({ ...env, DATABASE_URL: absent.href })).toEqual([
      'DATABASE_URL',
    ]);
    expect(
      await blamedFor({ ...env, PORT: new URL(site.mailbox.url).port }),
    ).toEqual(['PORT']);
  }));

test('an SMTP host that is not loopback gets nothing without TLS, and the log says so', () =>
  withRelease(
    async release => {
      await expect.poll(release.output).toMatch(/STARTTLS.*check SMTP_URL/);
      await addNotice(await addLiveClub(release));
      await expect.poll(release.output).toMatch(/ETLS.*mail not sent/);
      expect(release.mailbox.received).toEqual([]);
      expect(await unsentCount(release)).toBe(1);
    },
    // No name for loopback, and yet it leads to the mailbox, which offers no TLS.
    site =>
      startRelease(site, {
        SMTP_URL: site.mailbox.url.replace('127.0.0.1', '0.0.0.0'),
      }),
  ));

test('two servers start on an empty database together, and do nothing twice', () =>
  withSite(async site => {
    const { database, mailbox } = site;
    const starting = [startRelease(site), startRelease(site)];
    const stopBoth = () =>
      Promise.allSettled(starting.map(async server => (await server).stop()));
    try {
      const servers = await Promise.all(starting);
      expect(
        await database.many(
          'select distinct count(*) as runs from migrations group by name',
        ),
      ).toEqual([{ runs: 1 }]);

      const club = await addLiveClub({ ...site, ...servers[0] });
      await fillClub(club, 12);
      const { id } = await club.addMeeting({
        ...comingTimes(),
        reminderOffsetsHours: [24],
      });
      expect(
        await callerFor(servers[1].url, club.secretary.token).get(
          `/events/${id}`,
        ),
      ).toMatchObject({ id });
      await expect.poll(() => unsentCount(site)).toBe(0);
      const invited = readersOf(mailbox.received.splice(0));
      expect(invited).toHaveLength(12);

      // Their clock is the real one, so the reminder's time is brought to them.
      await database.run(
        `with due as (update reminder_jobs set run_at = $now where event_id = $id)
         update events set deadline_at = $now::timestamptz + interval '24 hours' where id = $id`,
        { id, now: new Date() },
      );
      await expect.poll(() => mailbox.received).not.toEqual([]);
      await expect.poll(() => unsentCount(site)).toBe(0);
      await stopBoth();
      expect(readersOf(mailbox.received)).toEqual(invited);
      expect(
        await database.run('select from messages where event_id = $id', { id }),
      ).toBe(24);
      servers.forEach(({ output }) => expect(output()).not.toContain('failed'));
    } finally {
      await stopBoth();
    }
  }));
