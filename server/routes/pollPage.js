import { mixed } from 'yup';
import { record } from '../../common/schemas/fields.js';
import { wordsFor } from '../../common/words.js';
import { openLink } from '../actions/personalLinks.js';
import { markByLink } from '../actions/pollMarks.js';
import { linkedPoll } from '../queries/linkedThings.js';
import { pollFormSchema, readPollForm } from '../rules/pollForm.js';
import { pollPage } from '../views/pollPage.js';
import { page, redirect } from './responders.js';

function show(call, { reader, thing }, state, status) {
  const facts = pollPage(
    wordsFor(reader.language, reader.dateStyle),
    thing,
    state,
  );
  return page(
    'poll',
    reader.language,
    { ...reader, ...call.params, ...state, ...facts },
    status,
  );
}

export default [
  {
    route: 'GET /p/:token',
    access: 'public',
    page: true,
    query: record({ saved: mixed(), overtaken: mixed() }),
    handle: async call =>
      show(call, await openLink(call, linkedPoll), call.query),
  },
  {
    route: 'POST /p/:token',
    access: 'public',
    noHistory: 'A member’s own reply',
    page: true,
    body: pollFormSchema,
    async handle(call) {
      const link = await openLink(call, linkedPoll);
      const sent = readPollForm(link.thing, call.body);
      if (link.thing.status === 'open' && sent.typed.length === 0)
        return show(call, link, { isBlank: true }, 400);

      const { poll, refused, overtaken } = await markByLink(
        link,
        sent,
        call.now,
      );
      return refused
        ? show(call, { ...link, thing: poll }, refused, 409)
        : redirect(`/p/${link.token}`, {
            saved: 1,
            overtaken: overtaken ? 1 : null,
          });
    },
  },
];
