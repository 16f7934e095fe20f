import { mixed } from 'yup';
import { googleEventLink } from '../../common/googleCalendar.js';
import { withClearedGuests } from '../../common/guests.js';
import { limits } from '../../common/limits.js';
import { answerLines } from '../../common/questions.js';
import { check } from '../../common/schemas/check.js';
import { record, wholeNumber } from '../../common/schemas/fields.js';
import { noteSchema, responseSchema } from '../../common/schemas/responses.js';
import { wordsFor } from '../../common/words.js';
import { openLink } from '../actions/personalLinks.js';
import { editReply } from '../actions/replies.js';
import { withPlaces } from '../queries/answers.js';
import { linkedInvitation } from '../queries/linkedThings.js';
import { editIn, formSchema, readForm } from '../rules/replyForm.js';
import { replyForm } from '../views/replyForm.js';
import { page, redirect } from './responders.js';

/** The link's event, and ways to show its page and to reply. */
async function openInvitation(call) {
  const { db, eventId, memberId, reader, thing } = await openLink(
    call,
    linkedInvitation,
  );
  const { given, response, expectedIfSilent } = thing;
  const questions = withPlaces(thing.event.questions, given);
  const event = { ...thing.event, questions };
  const factsWith = sent => ({
    ...reader,
    ...call.query,
    ...call.params,
    event,
    response,
    expectedIfSilent,
    googleEventLink,
    answered: answerLines(questions, response?.answers ?? []),
    form: replyForm(
      wordsFor(reader.language, reader.dateStyle),
      { event, response },
      sent,
    ),
  });
  return {
    event,
    response,
    show: (status, sent) =>
      page('reply', reader.language, factsWith(sent), status),
    save: reply =>
      editReply(
        db,
        { ...reply, eventId, memberId, via: 'notification' },
        call.now,
      ),
  };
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
    handle: async call => (await openInvitation(call)).show(200),
  },
  {
    route: 'POST /r/:token',
    access: 'public',
    noHistory: 'A member’s own reply',
    page: true,
    body: formSchema,
    async handle(call) {
      const { event, response, show, save } = await openInvitation(call);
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
        return (await openInvitation(call)).show(409, { ...sent, refusal });
      }
    },
  },
];
