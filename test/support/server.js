import { once } from 'node:events';
import { createServer } from 'node:net';
import { openMailbox } from '../../dev/standIns/mailbox.js';
import { createMemorySender } from '../../dev/standIns/memorySender.js';
import { refreshDemoIn } from '../../server/demo/index.js';
import { createApp } from '../../server/http/app.js';
import { jobs } from '../../server/jobs/index.js';
import { listenerFor } from '../../server/listen.js';
import { createLog } from '../../server/log.js';
import { closeChannels, createParts, disconnect } from '../../server/parts.js';
import { callerFor } from './caller.js';
import { createClock } from './clock.js';
import { addClub } from './clubs.js';

/** The real app in this process, with a clock to move and jobs that run when asked. */
export async function startTestServer(databaseUrl, handedIn, settings) {
  // The app must know its address, so the port is taken first and then handed over.
  const socket = createServer();
  await once(socket.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${socket.address().port}`;

  const mailbox = await openMailbox();
  const standIns = {
    clock: createClock(),
    sms: createMemorySender(),
    push: createMemorySender(),
  };
  const logged = [];
  const parts = createParts(
    {
      databaseUrl,
      publicUrl: url,
      smtpUrl: mailbox.url,
      mailFrom: 'tsudoi@example.org',
      ...settings,
    },
    {
      ...standIns,
      log: createLog('info', { write: line => logged.push(line) }),
      ...handedIn,
    },
  );
  const listener = listenerFor(createApp(parts));
  await once(listener.listen(socket), 'listening');

  const server = {
    ...standIns,
    url,
    mailbox,
    logged,
    parts,
    database: parts.database,
    nobody: callerFor(url),
    addClub: facts => addClub(server, facts),
    async demoVisitor(language = 'en') {
      await refreshDemoIn(language, parts);
      const { token, member } = await server.nobody.post('/auth/session', {
        clubCode: 'demo',
        language,
      });
      return { ...member, ...callerFor(url, token) };
    },
    /** One turn of each job, except the demo's, which most tests have no use for. */
    async runJobs() {
      for (const { run } of jobs.filter(({ name }) => name !== 'demo')) {
        await run(parts, new AbortController().signal);
      }
    },
    async stop() {
      listener.close().closeAllConnections();
      await closeChannels(parts);
      if (!handedIn?.connected) await disconnect(parts);
      await mailbox.close();
    },
  };
  return server;
}
