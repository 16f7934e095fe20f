import { bare, on } from './parts.js';

export default {
  'GET /health': bare,
  'GET /clubs/lookup': ({ handOff }) => ({ query: { code: handOff.club } }),
  'GET /auth/login': ({ handOff }) => ({ query: handOff }),
  'POST /auth/login': ({ handOff }) => ({
    form: { ...handOff, contact: 'aiko@example.org' },
  }),
  'POST /auth/code': ({ handOff, asked }) => ({
    form: { ...handOff, ...asked },
  }),
  'POST /auth/member': ({ handOff, verified }) => ({
    form: { ...handOff, ...verified },
  }),
  'POST /auth/session': ({ granted }) => ({
    json: { ...granted, clubCode: null },
  }),
  'POST /reply': ({ replyToken }) => ({
    json: { token: replyToken, answer: 'attend', tappedMsAgo: 0 },
  }),
  'GET /r/:token': on('replyToken'),
  'POST /r/:token': ({ replyToken }) => ({
    params: [replyToken],
    form: { answer: 'absent', comment: 'In hospital' },
  }),
  'GET /feeds/:token.ics': on('feedToken'),
};
