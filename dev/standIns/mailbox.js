import { once } from 'node:events';
import { callbackify, promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback that keeps what it receives. Its `screen`, if
 * set, sees each recipient first, and may wait or throw to refuse.
 */
export async function openMailbox(port = 0) {
  const mailbox = { received: [], screen: null };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 50,
    onRcptTo: callbackify(async ({ address }) => {
      await mailbox.screen?.(address);
    }),
    onData: callbackify(async (stream, { envelope }) => {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      mailbox.received.push({ ...(await simpleParser(stream)), to });
    }),
  });
  // A sender that is killed mid-mail is no fault of the mailbox.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: promisify(server.close.bind(server)),
  });
}
