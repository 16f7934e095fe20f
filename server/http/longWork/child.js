import { stat, writeFile } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';
import { openDatabase } from '../../db/database.js';
import { OUTGROWN, Watch } from '../../db/watch.js';
import { perform } from '../perform.js';

// The process that apart.js starts. It leaves each answer's body in a file.

const PATIENCE_MS = 90_000;

new Worker(new URL('./memoryGuard.js', import.meta.url), {
  workerData: Number(process.argv[2]),
}).unref();

// After the guard, since loading them takes memory too.
const { routes } = await import('../../routes/index.js');

async function make({ route, call, club, write, path }, database) {
  const result = await perform(
    routes.find(one => one.route === route),
    {
      ...call,
      database,
      db: club && database.forClub(club).actingAs(call.member, call.now),
      progress: (...progress) => process.send({ progress }),
    },
    write,
  );
  if (result === undefined) return undefined;
  const { chunks, ...facts } = result.content ?? {
    type: 'application/json; charset=utf-8',
    chunks: JSON.stringify(result),
  };
  await writeFile(path, chunks);
  return { ...facts, size: (await stat(path)).size };
}

process.on('message', async task => {
  const database = openDatabase(task.databaseUrl, {
    patienceMs: PATIENCE_MS,
  }).under(
    new Watch({
      bytes: task.rows,
      onCommit: () => process.send({ committing: true }),
    }),
  );
  const outcome = await make(task, database).then(
    made => ({ made }),
    // An error loses its class and fields on the way, so a Refusal goes as data.
    error => ({
      error,
      outgrown: error === OUTGROWN,
      refusal: error.toJSON?.(),
    }),
  );
  process.send({ ...outcome, megabytes: process.memoryUsage.rss() / 2 ** 20 });
  await database.close();
});

process.on('disconnect', () => process.exit());

// Ctrl-C signals the whole group. The server ends this one, once it has answered.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
