import { once } from 'node:events';
import { callbackify, promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback that keeps what it receives, and can fail as a
 * provider does. Its `screen`, if set, sees each recipient first, and may wait.
 */
export async function openMailbox(port = 0, serverOptions = {}) {
  const mailbox = {
    received: [],
    /** Each refusal given, as `{step, to}`. */
    refused: [],
    screen: null,
    allowedConnections: Infinity,
    /** The most that were open at once, those turned away included. */
    peakConnections: 0,
  };

  let refusals = {};
  function pass(step, to, mail) {
    const { reply, applies } = refusals[step] ?? {};
    if (!applies?.(to, mail)) return;
    mailbox.refused.push({ step, to });
    throw Object.assign(new Error(reply.slice(4)), {
      responseCode: Number(reply.slice(0, 3)),
    });
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 50,
    onConnect: callbackify(async () => {
      const open = server.connections.size;
      mailbox.peakConnections = Math.max(mailbox.peakConnections, open);
      if (open > mailbox.allowedConnections)
        throw Object.assign(new Error('4.3.2 Too many connections'), {
          responseCode: 421,
        });
      pass('connection');
    }),
    onAuth: callbackify(async ({ username }) => {
      pass('login');
      return { user: username };
    }),
    onMailFrom: callbackify(async () => pass('sender')),
    onRcptTo: callbackify(async ({ address }) => {
      await mailbox.screen?.(address);
      pass('recipient', address);
    }),
    onData: callbackify(async (stream, { envelope }) => {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      const mail = await simpleParser(stream);
      pass('data', to, mail);
      mailbox.received.push({ ...mail, to });
    }),
    ...serverOptions,
  });
  // A sender that is killed mid-mail is no fault of the mailbox.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://tsudoi:any@127.0.0.1:${server.server.address().port}`,

    /**
     * @param {'connection'|'login'|'sender'|'recipient'|'data'} step
     * @param {string} reply Such as `550 5.4.5 Daily quota exceeded`.
     * @param {(to?: string, mail?: object) => boolean} [applies] By default, to every mail.
     */
    refuse(step, reply, applies = () => true) {
      refusals[step] = { reply, applies };
      // Whoever is already logged in would never meet it.
      if (['connection', 'login'].includes(step))
        server.connections.forEach(connection => connection.close());
    },

    /** Ends every refusal. */
    accept() {
      refusals = {};
    },

    close: promisify(server.close.bind(server)),
  });
}
