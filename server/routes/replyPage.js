import { mixed } from 'yup';
import { withClearedGuests } from '../../common/guests.js';
import { limits } from '../../common/limits.js';
import { answerLines } from '../../common/questions.js';
import { Refusal } from '../../common/Refusal.js';
import { check } from '../../common/schemas/check.js';
import { record, wholeNumber } from '../../common/schemas/fields.js';
import { noteSchema, responseSchema } from '../../common/schemas/responses.js';
import { wordsFor } from '../../common/words.js';
import { editReply, openReplyToken } from '../actions/replies.js';
import { findInvitation } from '../queries/replyLinks.js';
import { editIn, formSchema, readForm } from '../rules/replyForm.js';
import { replyForm } from '../views/replyForm.js';
import { page, redirect } from './responders.js';

/** The link's event, and ways to show its page and to reply. */
async function openLink(call) {
  const { token } = call.params;
  try {
    const { db, ...holder } = await openReplyToken(call, token);
    const { language, replyTo, ...invitation } = await findInvitation(
      db,
      holder,
      call.now,
    );
    const { event, response } = invitation;
    const factsWith = sent => ({
      ...invitation,
      ...call.query,
      club: { ...db.club, replyTo },
      token,
      answered: answerLines(event.questions, response?.answers ?? []),
      form: replyForm(wordsFor(language), invitation, sent),
    });
    return {
      event,
      response,
      show: (status, sent) => page('reply', language, factsWith(sent), status),
      save: reply =>
        editReply(db, { ...reply, ...holder, via: 'notification' }, call.now),
    };
  } catch (error) {
    throw error.code === 'notFound' ? new Refusal('unknownLink') : error;
  }
}

export default [
  {
    route: 'GET /r/:token',
    access: 'public',
    page: true,
    query: record({
      saved: mixed(),
      guestsCleared: wholeNumber(1, limits.guests),
    }),
    handle: async call => (await openLink(call)).show(200),
  },
  {
    route: 'POST /r/:token',
    access: 'public',
    noHistory: 'A member’s own reply',
    page: true,
    body: formSchema,
    async handle(call) {
      const { event, response, show, save } = await openLink(call);
      if (!event.open) return show(409);

      const sent = readForm(call.body);
      const { value, problems } = check(responseSchema, sent.typed);
      if (problems) return show(400, { ...sent, problems });

      try {
        const { guestsCleared } = withClearedGuests(
          await save(editIn(value, sent.shown, response)),
          check(noteSchema, { guests: sent.shown.guests }).value,
        );
        return redirect(`/r/${call.params.token}`, { saved: 1, guestsCleared });
      } catch (refusal) {
        if (refusal.status !== 409) throw refusal;
        // The page is read again, to show what it was behind on.
        return (await openLink(call)).show(409, { ...sent, refusal });
      }
    },
  },
];
