import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { openMailbox } from '../../dev/standIns/mailbox.js';
import { openDatabase } from '../../server/db/database.js';
import { withDatabase } from './database.js';

const bin = name =>
  fileURLToPath(new URL(`../../server/bin/${name}.js`, import.meta.url));

// Away from the checkout, so that a developer's own .env is not read.
const away = env => ({ cwd: tmpdir(), env: { TZ: 'UTC', ...env } });

export const runBin = (name, args, env) =>
  promisify(execFile)(process.execPath, [bin(name), ...args], away(env));

export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A server in a process of its own, once it says that it is listening. */
export async function startProcess(script, env) {
  const child = spawn(process.execPath, [script], away(env));
  const exited = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    const hear = chunk => {
      output += chunk;
      if (output.includes('listening')) resolve();
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    exited.then(() => reject(new Error(output)));
  });

  return {
    url: `http://127.0.0.1:${env.PORT}`,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      return code;
    },
  };
}

/** What `npm start` runs: no stand-in, and the real clock. */
export async function startRelease({ databaseUrl, mailbox }, env) {
  const PORT = await freePort();
  return startProcess(bin('serve'), {
    PORT,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'tsudoi@example.org',
    ...env,
  });
}

/** `npm run club:create` for the club `sakura`, whose secretary is secretary@example.org. */
export function createClubByCommand(databaseUrl, overrides) {
  const options = {
    code: 'sakura',
    name: 'Sakura Club',
    timezone: 'Asia/Tokyo',
    'fiscal-start': '7',
    language: 'en',
    'admin-name': 'Setsuko Jimu',
    'admin-email': 'secretary@example.org',
    ...overrides,
  };
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runBin('createClub', args, { DATABASE_URL: databaseUrl });
}

/** Gives `work` a release server on an empty database, with a mailbox. */
export const withRelease = work =>
  withDatabase(async databaseUrl => {
    const mailbox = await openMailbox();
    const release = await startRelease({ databaseUrl, mailbox });
    const database = openDatabase(databaseUrl);
    try {
      return await work({ ...release, databaseUrl, database, mailbox });
    } finally {
      await release.stop();
      await database.close();
      await mailbox.close();
    }
  });
