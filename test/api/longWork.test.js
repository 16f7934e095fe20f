import { connect, disconnect } from '../../server/parts.js';
import { lockClub } from '../../server/queries/clubs.js';
import { aDocument } from '../support/documents.js';
import { expect, test } from '../support/fixtures.js';
import { waitingStatements, whileHolding } from '../support/holding.js';
import { importRoster, previewRoster, rosterForm } from '../support/rosters.js';
import { startTestServer } from '../support/server.js';

const LARGE = 100_000;

/** Sends a form as the app does. Gives its `stage()`, its `status` to come, and a way to `leave`. */
function start(caller, path, body) {
  const id = crypto.randomUUID();
  const leaving = new AbortController();
  const status = fetch(`${caller.url}${path}`, {
    method: 'POST',
    body,
    signal: leaving.signal,
    headers: {
      Authorization: `Bearer ${caller.token}`,
      'Work-Id': id,
      'Idempotency-Key': id,
    },
  }).then(
    answer => answer.status,
    () => 'left',
  );
  const stage = async () => (await caller.get(`/progress?workId=${id}`)).stage;
  return { id, status, stage, leave: () => leaving.abort() };
}

const reaches = (work, stage) =>
  expect.poll(work.stage, { timeout: 20_000, intervals: [50] }).toBe(stage);

async function largeImport({ secretary }, name, stage) {
  const form = rosterForm(`Name\n${name}`.padEnd(LARGE), { commit: true });
  const work = start(secretary, '/members/import', form);
  await reaches(work, stage);
  return work;
}

const whileLocked = ({ database }, club, work) =>
  database.forClub(club).transaction(async holder => {
    await lockClub(holder);
    return work();
  });

const namesIn = async ({ secretary }) =>
  (await secretary.get('/members')).items.map(({ name }) => name);

test('clubs take turns at heavy work, a small import passes it, and one that was left is dropped', async ({
  server,
  club,
}) => {
  const other = await server.addClub({ code: 'other' });
  const works = await whileLocked(server, club, async () => {
    const queued = [
      await largeImport(club, 'Ada', 'checking'),
      await largeImport(club, 'Bob', 'waiting'),
      await largeImport(club, 'Cyd', 'waiting'),
      await largeImport(other, 'Dan', 'waiting'),
    ];
    const small = rosterForm('Name\nAda', { commit: true });
    queued.push(start(club.secretary, '/members/import', small));
    await reaches(queued[4], 'waiting');
    await importRoster(other.secretary, 'Name\nEve');
    queued[2].leave();
    await reaches(queued[2], null);
    return queued;
  });

  expect(await Promise.all(works.map(({ status }) => status))).toEqual([
    200,
    200,
    'left',
    200,
    200,
  ]);
  await importRoster(club.secretary, 'Name\nFay'.padEnd(LARGE));
  const saved = await server.database.many(
    `select name from members where role = 'member' order by xmin::text::bigint`,
  );
  expect(saved.map(({ name }) => name)).toEqual([
    'Eve',
    'Ada',
    'Dan',
    'Bob',
    'Fay',
  ]);
});

test('where two processes do not fit in memory, the light one gives way, and its work is done after', async ({
  server,
  club,
  databaseUrl,
}) => {
  const other = await server.addClub({ code: 'other' });
  const connected = connect(databaseUrl, undefined, { megabytes: 0 });
  const { url, stop } = await startTestServer(databaseUrl, { connected });
  const [first, second] = [other, club].map(one => ({ ...one.secretary, url }));
  try {
    // Started now, since a lock may be held only so long.
    await previewRoster(first, 'Name\nEve');
    const statuses = await whileLocked(server, club, () =>
      whileLocked(server, other, async () => {
        const form = rosterForm('Name\nEve', { commit: true });
        const small = start(first, '/members/import', form);
        await reaches(small, 'checking');
        const large = await largeImport(
          { secretary: second },
          'Ada',
          'checking',
        );
        await reaches(small, 'waiting');
        return [small.status, large.status];
      }),
    );
    expect(await Promise.all(statuses)).toEqual([200, 200]);
    expect(await namesIn(other)).toHaveLength(2);
  } finally {
    await stop();
    await disconnect(connected);
  }
});

test('work that waited its turn is refused to someone who has lost the right meanwhile', async ({
  server: { database },
  club,
}) => {
  const umi = await club.addMember('Umi', { role: 'secretariat' });
  const uploads = await whileHolding(database, 'history', async () => {
    const first = start(club.secretary, '/documents', aDocument());
    await reaches(first, 'working');
    const second = start(umi, '/documents', aDocument());
    await reaches(second, 'waiting');
    await database.run(
      `update members set role = 'member' where id = $id`,
      umi,
    );
    return [first.status, second.status];
  });
  expect(await Promise.all(uploads)).toEqual([201, 403]);
});

test('an import and an upload that are left halfway stop their SQL, and save nothing', async ({
  server: { database, logged },
  club,
}) => {
  const { secretary } = club;
  const waiting = () => waitingStatements(database);
  const key = await whileHolding(database, 'history', async () => {
    const roster = await largeImport(club, 'Ada', 'saving');
    // Second, or its statement could time out while the roster is read.
    const upload = start(secretary, '/documents', aDocument());
    await expect.poll(waiting).toBe(2);
    upload.leave();
    roster.leave();
    await expect.poll(waiting).toBe(0);
    return upload.id;
  });

  expect(
    await secretary.post('/outcomes', {
      method: 'POST',
      path: '/documents',
      key,
    }),
  ).toEqual({ saved: false });
  expect((await secretary.get('/documents')).items).toEqual([]);
  expect(await namesIn(club)).toEqual([secretary.name]);
  expect(logged).toEqual([]);
});

test('writes that queue on a club’s lock leave connections for its readers, and for other clubs', async ({
  server,
  club,
}) => {
  const other = await server.addClub({ code: 'other' });
  const { writes } = await whileLocked(server, club, async () => {
    const sent = Array.from({ length: 40 }, (_, i) =>
      club.secretary.post('/members', { name: `Person ${i}` }),
    );
    await expect
      .poll(() => waitingStatements(server.database))
      .toBeGreaterThan(2);
    await other.secretary.post('/members', { name: 'Eve' });
    expect(await namesIn(club)).toHaveLength(1);
    return { writes: Promise.all(sent) };
  });
  await writes;
  expect(await namesIn(club)).toHaveLength(41);
});
