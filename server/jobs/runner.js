import { setTimeout as sleep } from 'node:timers/promises';

async function repeat({ name, everyMs, run }, parts, signal) {
  while (!signal.aborted) {
    try {
      await run(parts, signal);
    } catch (error) {
      parts.log.error({ err: error.cause ?? error, job: name }, 'job failed');
    }
    // Stopping cuts the wait short, which is all that rejects here.
    await sleep(everyMs, null, { signal }).catch(() => {});
  }
}

/** Repeats each job by itself. Returns a function that waits for them to stop. */
export function runJobs(jobs, parts) {
  const stopping = new AbortController();
  const running = jobs.map(job => repeat(job, parts, stopping.signal));
  return () => {
    stopping.abort();
    return Promise.all(running);
  };
}
