import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { databaseUrl, ensureDatabase } from './database.js';
import { sampleClub, testLogins } from './sampleClub.js';
import { startDevServer } from './server.js';

const port = Number(process.env.PORT || 3000);
const expoPort = Number(process.env.EXPO_PORT || 8081);

const orExit = advice => error => {
  process.stderr.write(`${advice(error.message || error.code)}\n`);
  process.exit(1);
};

await ensureDatabase(databaseUrl).catch(
  orExit(
    reason => `Could not use PostgreSQL: ${reason}.
Start it, or set DATABASE_URL to a login that may create databases, such as
  DATABASE_URL=postgres://user:password@127.0.0.1:5432/tsudoi_dev`,
  ),
);
const stopServer = await startDevServer({ databaseUrl, port, expoPort }).catch(
  orExit(
    reason =>
      `The dev server could not start: ${reason}.\nIf the port is taken, set PORT.`,
  ),
);

const expo = spawn(
  process.execPath,
  [
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    'start',
    '--port',
    expoPort,
  ],
  {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Metro could not serve the second script, which is outside this folder.
      EXPO_NO_METRO_LAZY: '1',
      EXPO_PUBLIC_DEV_API_PORT: port,
    },
  },
);

process.stdout.write(`
Tsudoi is running. Ctrl-C stops it.
The app is built when you first open it, so that page takes a while.

  App                   http://localhost:${expoPort}/app/
  Mail, SMS and pushes  http://localhost:${port}/dev/
  API                   http://localhost:${port}
  On a phone            exp://<this machine's address>:${expoPort}

  Club code             ${sampleClub.code}
  Secretariat           ${testLogins.secretariat}
  Member                ${testLogins.member} or 090-0000-0001

`);

process.on('SIGINT', () => expo.kill()).on('SIGTERM', () => expo.kill());
const [exitCode] = await once(expo, 'exit');
await stopServer();
process.exitCode = exitCode ?? 0;
