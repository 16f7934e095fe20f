import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  makeScratchFolder,
  removeFolder,
} from '../../server/scratchFolders.js';
import { expect, test } from '../support/fixtures.js';
import { openHostedLogin } from '../support/hostedLogin.js';

test('clean-up removes what has expired, and nothing sooner', async ({
  server,
  club,
}) => {
  const tables = [
    'messages',
    'personal_links',
    'sessions',
    'idempotency_keys',
    'sign_in_attempts',
    'rate_counts',
  ];
  async function rowsAfter(duration) {
    server.clock.advance(duration);
    await server.runJobs();
    const counts = tables.map(
      table => `(select count(*) from ${table}) as ${table}`,
    );
    return server.database.one(`select ${counts}`);
  }
  await club.addMeeting();
  await club.addMeeting({
    startsAt: '2027-12-13T12:30',
    endsAt: '2027-12-13T13:30',
    deadlineAt: '2027-12-12T12:00',
  });
  await club.secretary.post(
    '/announcements',
    { title: 'Dues', body: 'By May' },
    { 'Idempotency-Key': 'once' },
  );
  const visit = await openHostedLogin(server.url, club.code);
  await visit.submit({ contact: club.secretary.email });

  expect(Object.values(await rowsAfter({ minutes: 9 }))).not.toContain(0);
  expect(await rowsAfter({ days: 100 })).toEqual({
    ...Object.fromEntries(tables.map(table => [table, 0])),
    messages: 1,
    personal_links: 1,
  });
});

test('a killed server’s files go, and those of a request under way stay', async ({
  server,
}) => {
  const folders = [await makeScratchFolder(), await makeScratchFolder()];
  const [abandoned, inUse] = folders;
  await writeFile(join(abandoned, 'answer'), 'A roster');
  const yesterday = new Date(Date.now() - 24 * 3_600_000);
  await utimes(abandoned, yesterday, yesterday);

  await server.runJobs();

  expect(folders.filter(existsSync)).toEqual([inUse]);
  await removeFolder(inUse);
});
