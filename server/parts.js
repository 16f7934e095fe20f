import { fileURLToPath } from 'node:url';
import { APP_REDIRECT, browserRedirect } from '../common/addresses.js';
import { createCodeMailer } from './actions/codeMail.js';
import { createLinkFinder } from './actions/personalLinks.js';
import { createSessionFinder } from './actions/sessions.js';
import { createMailer } from './channels/mail.js';
import { openDatabase } from './db/database.js';
import { createLongWork } from './http/longWork/index.js';
import { createLog } from './log.js';

// Short of the 15 seconds after which the app stops listening for an answer.
const DATABASE_PATIENCE_MS = 12_000;

/** The parts that hold connections to the database. */
export const connect = (databaseUrl, log, room) => ({
  database: openDatabase(databaseUrl, {
    log,
    patienceMs: DATABASE_PATIENCE_MS,
  }),
  longWork: createLongWork(databaseUrl, room),
});

/**
 * What the routes and jobs work with, made from the settings and from whatever
 * an entry point hands in: `sms` and `push` senders, more `origins` and sign-in
 * `redirects`, a `clock`, a `log`, parts already `connected`, or another `appDir`
 * for the browser build.
 */
export function createParts(settings, handedIn = {}) {
  const {
    databaseUrl,
    publicUrl,
    phoneApp = {},
    trustProxy = 0,
    logLevel = 'info',
  } = settings;
  const {
    sms,
    push,
    origins = [],
    redirects = [],
    clock = { now: () => new Date() },
    log = createLog(logLevel),
    connected: { database, longWork } = connect(databaseUrl, log),
    appDir = fileURLToPath(new URL('../dist', import.meta.url)),
  } = handedIn;

  const mail = createMailer(settings);

  return {
    database,
    sessions: createSessionFinder(database, clock),
    links: createLinkFinder(database),
    longWork,
    channels: {
      mail,
      codeMail: createCodeMailer({ database, mail, clock, log }),
      sms,
      push,
    },
    redirects: [APP_REDIRECT, browserRedirect(publicUrl), ...redirects],
    publicUrl,
    phoneApp,
    trustProxy,
    origins,
    clock,
    log,
    appDir,
  };
}

export async function closeChannels({ channels }) {
  await channels.codeMail.close();
  channels.mail.close();
}

export async function disconnect({ database, longWork }) {
  await longWork.close();
  await database.close();
}

export async function closeParts(parts) {
  await closeChannels(parts);
  await disconnect(parts);
}
