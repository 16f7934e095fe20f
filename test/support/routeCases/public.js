import { pollFormSchema } from '../../../server/rules/pollForm.js';
import { formSchema } from '../../../server/rules/replyForm.js';
import { bare, on } from './parts.js';

const contact = 'aiko@example.org';

const signInPage = (handOff, { attempt }) => ({
  query: { ...handOff, attempt, contact, problem: 'wrongCode' },
});

const signInForm = (handOff, fields) => ({
  query: { next: 'redirect' },
  form: { ...handOff, ...fields },
});

export default {
  'GET /health': bare,
  'GET /.well-known/apple-app-site-association': bare,
  'GET /.well-known/assetlinks.json': bare,
  'GET /clubs/lookup': ({ handOff }) => ({ query: { code: handOff.club } }),
  'GET /auth/login': ({ handOff, asked }) => signInPage(handOff, asked),
  'POST /auth/login': ({ handOff }) => signInForm(handOff, { contact }),
  'GET /auth/code': ({ handOff, asked }) => signInPage(handOff, asked),
  'POST /auth/code': ({ handOff, asked }) => signInForm(handOff, asked),
  'GET /auth/member': ({ handOff, verified }) => signInPage(handOff, verified),
  'POST /auth/member': ({ handOff, verified }) => signInForm(handOff, verified),
  'POST /auth/session': ({ granted }) => ({
    json: { ...granted, clubCode: null, language: 'en' },
  }),
  'POST /auth/restore': ({ handOff, halves }) => ({
    json: { clubCode: handOff.club, key: halves.key },
    headers: { Cookie: `restore.${handOff.club}=${halves.sealed}` },
  }),
  'POST /reply': ({ replyToken }) => ({
    json: { token: replyToken, answer: 'attend', answers: [], tappedMsAgo: 0 },
  }),
  'GET /r/:token': ({ replyToken }) => ({
    params: [replyToken],
    query: { saved: 1, guestsCleared: 1 },
  }),
  'POST /r/:token': ({ replyToken }) => ({
    params: [replyToken],
    form: {
      ...Object.fromEntries(
        Object.keys(formSchema.fields).map(name => [name, '']),
      ),
      answer: 'absent',
      comment: 'In hospital',
      shownComment: 'In hospital',
    },
  }),
  'GET /p/:token': ({ pollToken }) => ({
    params: [pollToken],
    query: { saved: 1, overtaken: 1 },
  }),
  'POST /p/:token': ({ pollToken }) => ({
    params: [pollToken],
    form: Object.fromEntries(
      Object.keys(pollFormSchema.fields).map(name => [name, 'yes']),
    ),
  }),
  'GET /f/:token': on('fileToken'),
  'GET /r/:token/event.ics': on('replyToken'),
  'GET /feeds/:token.ics': on('feedToken'),
  'GET /calendar/:sessionId/:eventId/:token/event.ics': ({ eventFileUrl }) => ({
    params: eventFileUrl.split('/').slice(-4, -1),
  }),
};
