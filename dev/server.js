import { networkInterfaces } from 'node:os';
import express from 'express';
import { browserRedirect } from '../common/addresses.js';
import { startServer } from '../server/start.js';
import { seedSampleClub } from './sampleClub.js';
import { sentPage } from './sentPage/index.js';
import { openMailbox } from './standIns/mailbox.js';
import { createMemorySender } from './standIns/memorySender.js';

// A phone reaches this machine by its address on the local network.
const ownHosts = () => [
  'localhost',
  ...Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address),
];

/** The real server, with stand-ins handed in and a sample club to sign in to. */
export async function startDevServer({
  databaseUrl,
  host,
  port,
  expoPort,
  appDir,
}) {
  const mailbox = await openMailbox();
  const expoHosts = ownHosts().map(name => `${name}:${expoPort}`);
  const origins = expoHosts.map(name => `http://${name}`);

  const { parts, stop } = await startServer(
    {
      databaseUrl,
      host,
      port,
      publicUrl: `http://localhost:${port}`,
      smtpUrl: mailbox.url,
      mailFrom: 'tsudoi@tsudoi.test',
      logLevel: 'warn',
    },
    {
      sms: createMemorySender(),
      push: createMemorySender(),
      origins,
      redirects: [
        ...origins.map(browserRedirect),
        ...expoHosts.map(name => `exp://${name}/--/signed-in`),
      ],
      appDir,
      around(app, given) {
        const outer = express().use('/dev', sentPage(given, mailbox));
        // Links in mail lead to Expo's server, unless there is an export to serve.
        if (!appDir)
          outer.use('/app', (req, res) =>
            res.redirect(origins[0] + req.originalUrl),
          );
        return outer.use(app);
      },
    },
  );
  await seedSampleClub(parts.database, new Date());

  return async () => {
    await stop();
    await mailbox.close();
  };
}
