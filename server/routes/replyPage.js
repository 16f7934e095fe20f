import { mixed } from 'yup';
import { Refusal } from '../../common/Refusal.js';
import { check } from '../../common/schemas/check.js';
import { record } from '../../common/schemas/fields.js';
import { answers, responseSchema } from '../../common/schemas/responses.js';
import { openReplyToken, replyByToken } from '../actions/replies.js';
import { findInvitation } from '../queries/replyLinks.js';
import { page } from './responders.js';

/** The link's event, and a way to show its page. */
async function openLink(call) {
  const { token } = call.params;
  try {
    const { db, ...holder } = await openReplyToken(call, token);
    const { language, ...invitation } = await findInvitation(
      db,
      holder,
      call.now,
    );
    const facts = { ...invitation, club: db.club, token, answers };
    return {
      event: invitation.event,
      show: (more, status) =>
        page('reply', language, { ...facts, ...more }, status),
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
    handle: async call => (await openLink(call)).show(),
  },
  {
    route: 'POST /r/:token',
    access: 'public',
    page: true,
    // Checked below instead, so that a refused form comes back as it was typed.
    body: record({ answer: mixed(), comment: mixed() }),
    async handle(call) {
      const { event, show } = await openLink(call);
      if (!event.open) return show({}, 409);

      const { value, problems } = check(responseSchema, call.body);
      if (problems) return show({ problems, typed: call.body }, 400);

      const response = await replyByToken(call, {
        token: call.params.token,
        answer: value.answer,
        // The box starts empty, so leaving it so keeps the earlier comment.
        comment: value.comment ?? undefined,
      });
      return show({ response, saved: true });
    },
  },
];
