import { mixed } from 'yup';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { check } from '../../common/schemas/check.js';
import { record, wholeNumber } from '../../common/schemas/fields.js';
import { answers, responseSchema } from '../../common/schemas/responses.js';
import { editReply, openReplyToken } from '../actions/replies.js';
import { findInvitation } from '../queries/replyLinks.js';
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
    const club = { ...db.club, replyTo };
    const facts = { ...invitation, club, token, answers };
    return {
      event: invitation.event,
      show: (more, status) =>
        page('reply', language, { ...facts, ...more }, status),
      save: reply =>
        editReply(db, { ...reply, ...holder, via: 'notification' }, call.now),
    };
  } catch (error) {
    throw error.code === 'notFound' ? new Refusal('unknownLink') : error;
  }
}

// A browser sends each line break as two characters.
const asTyped = () =>
  mixed().transform(value =>
    typeof value === 'string' ? value.replaceAll('\r\n', '\n').trim() : value,
  );

// Checked by the route instead, so that a refused form comes back as it was typed.
const formSchema = record({
  answer: mixed(),
  comment: asTyped(),
  shownComment: asTyped(),
});

/** A comment left as the page showed it is no change, so an old page undoes nothing. */
function changesIn({ answer, comment }, shownComment) {
  if ((comment ?? '') === (shownComment ?? '')) return { answer };
  const was = shownComment === undefined ? {} : { comment: shownComment };
  return { answer, comment, was };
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
    handle: async call => (await openLink(call)).show(call.query),
  },
  {
    route: 'POST /r/:token',
    access: 'public',
    noHistory: 'A member’s own reply',
    page: true,
    body: formSchema,
    async handle(call) {
      const { body: typed, params } = call;
      const { event, show, save } = await openLink(call);
      if (!event.open) return show({}, 409);

      const { value, problems } = check(responseSchema, typed);
      if (problems) return show({ problems, typed }, 400);

      try {
        const { guestsCleared } = await save(
          changesIn(value, typed.shownComment),
        );
        return redirect(`/r/${params.token}`, { saved: 1, guestsCleared });
      } catch (error) {
        if (error.status !== 409) throw error;
        // The page is read again, to show what it was behind on.
        return (await openLink(call)).show({ typed, isOvertaken: true }, 409);
      }
    },
  },
];
