import { setTimeout as sleep } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { inTime } from './inTime.js';
import { createPace } from './pace.js';

// All that Microsoft 365 allows an account.
const MAIL_CONNECTIONS = 3;
export const MAIL_TIMEOUT_MS = 30_000;

const HANG_UP_MS = 250;
// Short of the first retry, when another server may need the account's connections.
const IDLE_MS = 3000;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

// A reader would decode =?…?= in a header, so an invisible joiner breaks it up.
const asText = text => text.replaceAll('=?', '=\u2060?');

/** Mail over one pool of SMTP connections, in the order it is handed in. */
export function createMailer({
  smtpUrl,
  mailFrom,
  smtpConnections = MAIL_CONNECTIONS,
  mailPerMinute,
}) {
  const pace = createPace(mailPerMinute);
  const { hostname, username } = new URL(smtpUrl);
  const isRemote = !LOOPBACK.test(hostname);
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: true,
      maxConnections: smtpConnections,
      requireTLS: isRemote,
      // A relay on this host, such as Postfix, comes with a certificate that it signed itself.
      tls: { rejectUnauthorized: isRemote || username !== '' },
      connectionTimeout: 5000,
      greetingTimeout: 10_000,
      idleTimeout: IDLE_MS + pace.gapMs,
      socketTimeout: 40_000,
    },
    // The header keeps out-of-office answers away.
    { headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const [{ address }] = addressparser(mailFrom);
  let checked;

  return {
    connections: smtpConnections,
    pace,

    /** Takes `{senderName, replyTo, to, subject, text, html}`. */
    send: ({ senderName, subject, ...mail }) =>
      inTime(MAIL_TIMEOUT_MS, async signal => {
        await checked;
        await pace.takeTurn(signal);
        await transport.sendMail({
          ...mail,
          from: { name: asText(senderName), address },
          subject: asText(subject),
          signal,
        });
      }),

    /** Connects and logs in. Its connection is not the pool's, so mail waits for it to end. */
    verify() {
      const checking = transport.verify();
      checked = checking.catch(() => {}).then(() => sleep(HANG_UP_MS));
      return checking;
    },

    close: () => transport.close(),
  };
}
