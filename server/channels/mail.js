import nodemailer from 'nodemailer';
import { inTime } from './inTime.js';

export const MAIL_CONNECTIONS = 5;
export const MAIL_TIMEOUT_MS = 30_000;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/**
 * Whether this recipient or this mail was turned down for good. A refused login
 * or sender is for the operator to put right, after which the mail can still go.
 */
export const isRefusedForGood = ({ responseCode, command }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

/** Mail over one pool of SMTP connections. */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: true,
      maxConnections: MAIL_CONNECTIONS,
      // Reconnecting is slow. A server that allows fewer says so, and is retried.
      maxMessages: 1000,
      requireTLS: !LOOPBACK.test(new URL(smtpUrl).hostname),
      connectionTimeout: 5000,
      greetingTimeout: 10_000,
      idleTimeout: 30_000,
    },
    // The header keeps out-of-office answers away.
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const inHand = new Set();

  return {
    /** @param {{to: string, subject: string, text: string, html: string}} mail */
    async send(mail) {
      const sending = inTime(MAIL_TIMEOUT_MS, signal =>
        transport.sendMail({ ...mail, signal }),
      );
      inHand.add(sending);
      await sending.finally(() => inHand.delete(sending));
    },

    /** Connects and logs in, and sends nothing. */
    verify: () => transport.verify(),

    async close() {
      await Promise.allSettled(inHand);
      transport.close();
    },
  };
}
