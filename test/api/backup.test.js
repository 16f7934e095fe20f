import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { hold, makeUp } from '../support/attendance.js';
import { callerFor } from '../support/caller.js';
import { addDocument } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { signInByMail } from '../support/hostedLogin.js';
import { addLiveClub, comingTimes, unsentCount } from '../support/liveClub.js';
import { replyLinkIn } from '../support/mail.js';
import {
  inCheckout,
  withRelease,
  withServer,
  withSite,
} from '../support/release.js';

const manual = readFileSync(inCheckout('docs/operations.md'), 'utf8');

/** Runs the manual's own line for `tool`, on another database and in the test's folder. */
function runDocumented(tool, { databaseUrl }) {
  const [line] = manual.match(
    new RegExp(`^${tool} .* --dbname=tsudoi .*`, 'm'),
  );
  return promisify(execFile)(
    'sh',
    ['-c', line.replace('--dbname=tsudoi', '--dbname="$0"'), databaseUrl],
    {
      cwd: test.info().outputPath(),
    },
  );
}

/** A digest of each table's rows. */
const contentsOf = ({ database }) =>
  database.transaction(async db => {
    await db.run(`set local time zone 'UTC'`);
    const tables = await db.many(
      `select tablename as name from pg_tables where schemaname = 'public'`,
    );
    const digests = tables.map(
      ({ name }) =>
        `select '${name}' as name, md5(string_agg(r::text, '' order by r::text)) from ${name} r`,
    );
    return db.many(`${digests.join(' union all ')} order by name`);
  });

test('the documented backup and restore bring a club back whole', () =>
  withRelease(async release => {
    const club = await addLiveClub(release);
    const aiko = await club.addMember('髙橋 愛子', {
      email: 'aiko@example.org',
    });
    await hold(club, '2020-04-07');
    await makeUp(club, aiko, '2020-04-10');
    const bytes = randomBytes(1_500_000);
    const document = await addDocument(club, { bytes, name: '週報.pdf' });
    await club.addMeeting(comingTimes());
    await expect.poll(() => unsentCount(release)).toBe(0);
    const [replyLink] = release.mailbox.received
      .filter(({ to }) => to === aiko.email)
      .map(replyLinkIn)
      .filter(Boolean);

    await runDocumented('pg_dump', release);
    await release.stop();

    await withSite(async site => {
      await runDocumented('pg_restore', site);
      // Into a database that is in use, it changes nothing.
      await expect(runDocumented('pg_restore', site)).rejects.toThrow(
        'already exists',
      );
      expect(await contentsOf(site)).toEqual(await contentsOf(release));

      await withServer(site, async restored => {
        const phone = callerFor(restored.url, aiko.token);
        expect(
          await phone.get('/me/attendance?from=2020-01-01&to=2020-12-31'),
        ).toMatchObject({ rate: 100 });
        const file = await phone.tries.get(`/documents/${document.id}/file`);
        expect(file.bytes.equals(bytes)).toBe(true);
        expect(await phone.get(new URL(replyLink).pathname)).toContain(
          aiko.name,
        );
        expect(
          await signInByMail(restored, club.code, club.secretary.email),
        ).toMatchObject({ role: 'secretariat' });
      });
    });
  }));
