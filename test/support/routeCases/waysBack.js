import { on } from './parts.js';

const WHICH = { scope: 'following', digest: undefined };

const scoped = name => ids => ({ params: [ids[name]], json: WHICH });

export default {
  'POST /events/:id/restore/preview': scoped('eventToDelete'),
  'POST /events/:id/restore': scoped('eventToRestore'),
  'POST /events/:id/reopen/preview': on('eventToReopen'),
  'POST /events/:id/reopen': on('eventToReopen'),
  'POST /events/:id/delete/preview': scoped('eventToDelete'),
  'DELETE /events/:id': ({ eventToDelete }) => ({
    params: [eventToDelete],
    query: WHICH,
  }),
  'POST /makeups/:id/settle/preview': on('doubledMakeup'),
  'POST /makeups/:id/settle': ({ doubledMakeup }) => ({
    params: [doubledMakeup],
    json: { keep: false },
  }),
};
