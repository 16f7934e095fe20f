import { once } from 'node:events';
import { createServer } from 'node:http';
import { migrate } from './db/migrate.js';
import { refreshDemo } from './demo/index.js';
import { createApp } from './http/app.js';
import { jobs } from './jobs/index.js';
import { runJobs } from './jobs/runner.js';
import { closeParts, createParts } from './parts.js';

/**
 * Migrates, then runs the API and the jobs until `stop`, which finishes the work
 * in hand. `handedIn.around` may wrap the Express app; see `createParts` for the rest.
 */
export async function startServer(
  settings,
  { around = app => app, ...handedIn } = {},
) {
  const parts = createParts(settings, handedIn);
  await migrate(settings.databaseUrl, parts.log);
  await refreshDemo(parts);

  const listener = createServer(around(createApp(parts), parts));
  await once(listener.listen(settings.port, settings.host), 'listening');
  const stopJobs = runJobs(jobs, parts);
  parts.log.info({ port: settings.port }, 'Tsudoi is listening');

  async function stop() {
    // Connections that are busy now would otherwise be kept alive afterwards.
    listener.prependListener('request', (req, res) =>
      res.setHeader('Connection', 'close'),
    );
    await Promise.all([once(listener.close(), 'close'), stopJobs()]);
    await closeParts(parts);
  }
  return { parts, stop };
}
