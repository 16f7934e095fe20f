import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { Refusal } from '../../../common/Refusal.js';
import { followProgress } from '../../actions/progress.js';
import { STOPS_WITHIN_MS } from '../../db/pool.js';
import { OUTGROWN, Watch } from '../../db/watch.js';
import { createTurns } from '../../turns.js';
import { perform } from '../perform.js';
import { endOf } from '../scratch.js';
import { createApart } from './apart.js';
import { lanes, lanesOf, ORDINARY } from './lanes.js';
import { createMemory } from './memory.js';

const CALLER_LEFT = new Refusal('givenUp');

// An answer that is not being read holds memory, and its club's turn.
const STALLED_MS = 30_000;

/** What reads of the same thing have in common, or false for a write. */
const readOf = ({ db }, { req: { method, url } }) =>
  method === 'GET' && `${db?.club.id} ${url}`;

/** In the server's own process, until it has read more than `bytes` from the database. */
async function runHere(
  { route, call, write, left: signal },
  bytes,
  isHopeless,
) {
  const handle = call.db ? 'db' : 'database';
  const watch = new Watch({ signal, bytes, isHopeless });
  const watched = { ...call, [handle]: call[handle].under(watch) };
  const result = await perform(route, watched, write);
  // A download goes on reading, a slice at a time.
  watch.stopCounting();
  return result;
}

/** Work that is left halfway keeps its club's turn, or a line of them would all run on at once. */
async function outlastingItsSql(job, run) {
  const hadLeft = job.left.aborted;
  try {
    return await run(job);
  } catch (error) {
    if (job.left.aborted && !hadLeft) await sleep(STOPS_WITHIN_MS);
    throw error;
  }
}

function openLane(
  { each, all, input = Infinity, rows, slow, apart: room },
  { databaseUrl, asClubsWriter, together },
) {
  const apart = room && createApart({ ...room, rows, together }, databaseUrl);
  const inClubsTurn = createTurns(each);
  const inTurn = pLimit(all);

  // Those who wait with the same read as one that has outgrown the lane need not try.
  const waiting = new Set();

  async function run(job) {
    const mayFit = waiting.delete(job);
    job.left.throwIfAborted();
    if (!mayFit) throw OUTGROWN;
    // An upload and a wait may take minutes, in which rights can end.
    const due = { ...job, call: { ...job.call, ...(await job.readmit()) } };
    job.call.progress('working');
    try {
      return await (apart ? apart.run(due) : runHere(due, rows));
    } catch (error) {
      if (error === OUTGROWN && job.read)
        waiting.forEach(
          other => other.read === job.read && waiting.delete(other),
        );
      throw error;
    }
  }

  /** A club writes in one process at a time, or its lock would keep both from everyone else. */
  function runInTurn(job) {
    if (!apart || job.read) return inTurn(() => run(job));
    const alone = work => asClubsWriter(job.clubId, work);
    const [first, then] = slow ? [inTurn, alone] : [alone, inTurn];
    return first(() => then(() => run(job)));
  }

  return {
    input,
    close: () => apart?.close(),
    // Only the head of a club's line joins the common one, so clubs alternate.
    answer(job) {
      waiting.add(job);
      return inClubsTurn(job.clubId, async () => {
        const result = await outlastingItsSql(job, runInTurn);
        // What a process made is sent from disk, and needs no turn.
        if (apart) return { sending: job.respond(result) };
        job.res.setTimeout(STALLED_MS);
        await Promise.all([job.respond(result), job.ended]);
        return {};
      });
    },
  };
}

/** Long work runs in turns that are fair between clubs, and only while its caller waits. */
export function createLongWork(databaseUrl, { megabytes } = {}) {
  const shared = {
    databaseUrl,
    asClubsWriter: createTurns(1),
    together: createMemory(megabytes),
  };
  const open = new Map(
    Object.entries(lanes).map(([name, lane]) => [name, openLane(lane, shared)]),
  );

  async function answerInTurn(kind, { route, call, res, ...rest }) {
    const clubId = call.db?.club.id;
    const leaving = new AbortController();
    const ended = endOf(res).then(() => leaving.abort(CALLER_LEFT));
    const progress = followProgress(call, res.req.get('Work-Id'), ended);
    const job = {
      ...rest,
      route,
      res,
      ended,
      clubId,
      read: readOf(call, res),
      left: leaving.signal,
      call: { ...call, progress },
    };
    const size = route.weigh?.(call) ?? call.file?.size ?? 0;
    const fitting = lanesOf[kind]
      .map(name => open.get(name))
      .filter(({ input }) => size <= input);

    for (const lane of fitting) {
      progress('waiting');
      try {
        return (await lane.answer(job)).sending;
      } catch (error) {
        if (error !== OUTGROWN) throw error;
      }
    }
    throw route.tooLarge?.() ?? new Refusal('tooMuchAtOnce');
  }

  // A try that fails costs a connection, so those queued behind it with the same read skip theirs.
  let lastOutgrown;

  /** For work that can be undone and done again. Unless it is `long`, it first tries at once. */
  async function answer(job) {
    const { long, preview } = job.route;
    if (long)
      return answerInTurn(
        typeof long === 'string' ? long : long(job.call),
        job,
      );
    const bytes = ORDINARY[job.write || preview ? 'write' : 'read'];
    const read = () => readOf(job.call, job.res);
    const earlier = lastOutgrown;
    const isHopeless = () =>
      lastOutgrown !== earlier && lastOutgrown.read === read();
    try {
      return await job.respond(await runHere(job, bytes, isHopeless));
    } catch (error) {
      if (error !== OUTGROWN) throw error;
      if (read()) lastOutgrown = { read: read() };
      return answerInTurn('outgrown', job);
    }
  }

  return {
    answer,
    close: () => Promise.all([...open.values()].map(lane => lane.close())),
  };
}
