import nodemailer from 'nodemailer';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Mail over one pool of SMTP connections. */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      pool: true,
      requireTLS: !LOOPBACK.test(new URL(smtpUrl).hostname),
      connectionTimeout: 5000,
      greetingTimeout: 5000,
      socketTimeout: 15_000,
    },
    { from: mailFrom },
  );
  const inHand = new Set();

  return {
    /** @param {{to: string, subject: string, text: string, html?: string}} mail */
    async send(mail) {
      const sending = transport.sendMail(mail);
      inHand.add(sending);
      await sending.finally(() => inHand.delete(sending));
    },

    async close() {
      await Promise.allSettled(inHand);
      transport.close();
    },
  };
}
