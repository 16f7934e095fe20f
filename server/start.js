import { migrate } from './db/migrate.js';
import { refreshDemo } from './demo/index.js';
import { reasonFor } from './failures.js';
import { createApp } from './http/app.js';
import { jobs } from './jobs/index.js';
import { runJobs } from './jobs/runner.js';
import { listen } from './listen.js';
import { closeParts, createParts } from './parts.js';
import { hurryProbe } from './queries/unscoped/mailHold.js';

/**
 * Migrates, then runs the API and the jobs until `stop`, which finishes the work
 * in hand. `handedIn.around` may wrap the Express app; see `createParts` for the rest.
 */
export async function startServer(
  settings,
  { around = app => app, ...handedIn } = {},
) {
  const parts = createParts(settings, handedIn);
  const { log, channels } = parts;
  await migrate(settings.databaseUrl, log);
  // Real clubs do not need the demo. Its job tries again, and reports a failure.
  await refreshDemo(parts).catch(() => {});

  // The operator may just have put the mail account right.
  await hurryProbe(parts.database, parts.clock.now());

  const stopListening = await listen(around(createApp(parts), parts), settings);
  // Mail waits in the outbox, so this is no reason to keep members out.
  channels.mail
    .verify()
    .catch(error =>
      log.error(
        { reason: reasonFor(error) },
        'mail cannot be sent: check SMTP_URL',
      ),
    );
  const stopJobs = runJobs(jobs, parts);
  log.info({ port: settings.port }, 'Tsudoi is listening');

  async function stop() {
    await Promise.all([stopListening(), stopJobs()]);
    await closeParts(parts);
    log.info('Tsudoi has stopped');
  }
  return { parts, stop };
}
