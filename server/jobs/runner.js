import { setTimeout as sleep } from 'node:timers/promises';

// A job fails several times a second in an outage, which would fill a small disk.
const REPORT_EVERY_MS = 60_000;

async function repeat({ name, everyMs, run }, parts, signal) {
  const { log, clock } = parts;
  let reportedAt = null;
  while (!signal.aborted) {
    try {
      await run(parts, signal);
      if (reportedAt) log.info({ job: name }, 'job recovered');
      reportedAt = null;
    } catch (error) {
      if (!reportedAt || clock.now() - reportedAt >= REPORT_EVERY_MS) {
        log.error({ err: error.cause ?? error, job: name }, 'job failed');
        reportedAt = clock.now();
      }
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
