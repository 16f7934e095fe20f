import { fork } from 'node:child_process';
import { on, once } from 'node:events';
import { createReadStream } from 'node:fs';
import { getPriority, setPriority } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pick } from '../../../common/pick.js';
import { Refusal } from '../../../common/Refusal.js';
import { OUTGROWN } from '../../db/watch.js';
import { streamed } from '../../routes/responders.js';
import { scratchFolder } from '../scratch.js';

const LONGEST_MS = 180_000;

// For the next in line, since starting takes half a second.
const STAYS_MS = 5000;

const DATA = [
  'params',
  'query',
  'body',
  'file',
  'member',
  'sessionId',
  'ip',
  'publicUrl',
  'now',
];

function startChild({ heap, memory, niceness, givesWay, together }) {
  const child = fork(new URL('./child.js', import.meta.url), [memory], {
    execArgv: [`--max-old-space-size=${heap}`, '--optimize-for-size'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'pipe', 'ipc'],
  });
  const gone = new AbortController();
  child.once('error', error => gone.abort(error));
  child.once('close', (code, signal) =>
    gone.abort(signal ? OUTGROWN : new Error(`Long work ended with ${code}`)),
  );
  if (niceness)
    child.once('spawn', () =>
      setPriority(child.pid, Math.max(niceness, getPriority())),
    );
  const closed = once(gone.signal, 'abort');
  const end = () => {
    child.kill('SIGKILL');
    return closed;
  };
  child.once('spawn', () =>
    createInterface({ input: child.stdio[3] })
      .on('line', megabytes => {
        together.note(child, Number(megabytes));
        if (givesWay && together.isCrowded()) end();
      })
      .on('error', end),
  );
  closed.then(() => together.forget(child));
  return { child, gone: gone.signal, end };
}

/** The child's last message about a task. */
async function outcomeOf({ child, gone }, task, progress) {
  let mayHaveSaved = false;
  child.send(task, () => {});
  try {
    for await (const [message] of on(child, 'message', { signal: gone })) {
      if (message.progress) progress(...message.progress);
      else if (message.committing) mayHaveSaved = true;
      else return message;
    }
  } catch (error) {
    if (!gone.aborted) throw error;
  }
  throw mayHaveSaved ? new Error('Long work ended unanswered') : gone.reason;
}

/**
 * Runs a route, one call at a time, in a process with a connection of its own. To stop
 * the work is to kill that process, whereupon PostgreSQL undoes its transaction.
 */
export function createApart({ rows, ...room }, databaseUrl) {
  let worker;
  let idle;

  async function close() {
    clearTimeout(idle);
    const ending = worker;
    worker = undefined;
    await ending?.end();
  }

  async function run({ route, call, write, res, left }) {
    const path = join(await scratchFolder(res), 'answer');
    left.throwIfAborted();
    clearTimeout(idle);
    if (!worker || worker.gone.aborted) worker = startChild(room);
    const late = setTimeout(close, LONGEST_MS);
    left.addEventListener('abort', close);
    const task = {
      route: route.route,
      call: pick(call, DATA),
      club: call.db?.club,
      write,
      rows,
      databaseUrl,
      path,
    };
    try {
      const { made, refusal, outgrown, error, megabytes } = await outcomeOf(
        worker,
        task,
        call.progress,
      );
      // The next work would miss the memory that this one has left in use.
      if (megabytes > 0.8 * room.memory) await close();
      if (refusal)
        throw Object.assign(new Refusal(refusal.code, refusal.values), refusal);
      if (error) throw outgrown ? OUTGROWN : error;
      res.status(route.status ?? 200);
      return made && streamed(made, () => createReadStream(path));
    } catch (error) {
      throw left.reason ?? error;
    } finally {
      clearTimeout(late);
      left.removeEventListener('abort', close);
      idle = setTimeout(close, STAYS_MS).unref();
    }
  }
  return { run, close };
}
