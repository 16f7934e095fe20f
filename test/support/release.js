import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { openMailbox } from '../../dev/standIns/mailbox.js';
import { openDatabase } from '../../server/db/database.js';
import { withDatabase } from './database.js';

export const inCheckout = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const { scripts } = JSON.parse(readFileSync(inCheckout('package.json')));

/** What a script of package.json gives to Node: its flags, then its file. */
function nodeArguments(script) {
  const words = /\bnode (.+)/.exec(scripts[script])[1].split(' ');
  return words.with(-1, inCheckout(words.at(-1)));
}

// Away from the checkout, so that a developer's own .env is not read.
const away = env => ({ cwd: tmpdir(), env: { TZ: 'UTC', ...env } });

/** `npm run <script> -- --option value …`, without the wait for npm. */
export const runScript = (script, env, options = {}) =>
  promisify(execFile)(
    process.execPath,
    [
      ...nodeArguments(script),
      ...Object.entries(options).flatMap(([name, value]) => [
        `--${name}`,
        value,
      ]),
    ],
    away(env),
  );

export async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function listening(command, args, env) {
  const child = spawn(command, args, away(env));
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

/** A server in a process of its own, once it says that it is listening. */
export const startProcess = (file, env) =>
  listening(process.execPath, [file], env);

export async function settingsFor({ databaseUrl, mailbox }) {
  const PORT = await freePort();
  return {
    PORT,
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'tsudoi@example.org',
  };
}

/** What `npm start` runs: no stand-in, and the real clock. */
export const startRelease = async (site, env) =>
  listening(process.execPath, nodeArguments('start'), {
    ...(await settingsFor(site)),
    ...env,
  });

/** The same under npm, which is then the process that `stop` signals. */
export const startByNpm = async site =>
  listening(
    'npm',
    ['start', '--prefix', inCheckout(''), '--no-update-notifier'],
    {
      ...(await settingsFor(site)),
      PATH: process.env.PATH,
      // npm runs it in the checkout, where a .env may say otherwise.
      HOST: '127.0.0.1',
      LOG_LEVEL: 'info',
    },
  );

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
  return runScript('club:create', { DATABASE_URL: databaseUrl }, options);
}

/** Gives `work` what a server needs: an empty database and a mailbox. */
export const withSite = (work, smtpOptions) =>
  withDatabase(async databaseUrl => {
    const mailbox = await openMailbox(0, smtpOptions);
    const database = openDatabase(databaseUrl);
    try {
      return await work({ databaseUrl, database, mailbox });
    } finally {
      await database.close();
      await mailbox.close();
    }
  });

/** Gives `work` a site with a server running on it. */
export async function withServer(site, work, start = startRelease) {
  const release = await start(site);
  try {
    return await work({ ...site, ...release });
  } finally {
    await release.stop();
  }
}

export const withRelease = (work, start) =>
  withSite(site => withServer(site, work, start));
