import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';

const SHOWN = 60;

const latest = items => items.slice(-SHOWN).reverse();

/** The page at `/dev` that shows every mail, SMS and push sent. */
export function sentPage({ database, channels }, mailbox) {
  const router = express.Router();
  router.use(express.static(fileURLToPath(new URL('public', import.meta.url))));
  router.get('/pushes', cors(), (req, res) => res.json(channels.push.sent));
  router.get('/sent', async (req, res) => {
    const members = await database.many('select id, name from members');
    const ownerOf = token => members.find(({ id }) => token.endsWith(id))?.name;
    res.json({
      pushes: latest(channels.push.sent).map(({ pushToken, message }) => ({
        ...message,
        to: ownerOf(pushToken),
      })),
      mail: latest(mailbox.received).map(
        ({ messageId, to, subject, text }) => ({
          id: messageId,
          to,
          title: subject,
          body: text,
        }),
      ),
      sms: latest(channels.sms.sent).map(({ date, to, text }) => ({
        id: date,
        to,
        body: text,
      })),
    });
  });
  return router;
}
