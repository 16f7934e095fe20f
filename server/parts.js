import { fileURLToPath } from 'node:url';
import { APP_REDIRECT, browserRedirect } from '../common/addresses.js';
import { createSessionFinder } from './actions/sessions.js';
import { createMailer } from './channels/mail.js';
import { openDatabase } from './db/database.js';
import { createLog } from './log.js';

// Short of the 15 seconds after which the app stops listening for an answer.
const DATABASE_PATIENCE_MS = 12_000;

/**
 * What the routes and jobs work with, made from the settings and from whatever
 * an entry point hands in: `sms` and `push` senders, more `origins` and sign-in
 * `redirects`, a `clock`, a `log`, or another `appDir` for the browser build.
 */
export function createParts(settings, handedIn = {}) {
  const {
    databaseUrl,
    publicUrl,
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
    appDir = fileURLToPath(new URL('../dist', import.meta.url)),
  } = handedIn;

  const database = openDatabase(databaseUrl, {
    log,
    patienceMs: DATABASE_PATIENCE_MS,
  });

  return {
    database,
    sessions: createSessionFinder(database, clock),
    channels: {
      mail: createMailer(settings),
      // Its own connections, so that a code never queues behind a mailing.
      codeMail: createMailer(settings),
      sms,
      push,
    },
    redirects: [APP_REDIRECT, browserRedirect(publicUrl), ...redirects],
    publicUrl,
    trustProxy,
    origins,
    clock,
    log,
    appDir,
  };
}

export const closeParts = ({ database, channels }) =>
  Promise.all([
    channels.mail.close(),
    channels.codeMail.close(),
    database.close(),
  ]);
