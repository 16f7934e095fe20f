import {
  responseSchema,
  tokenReplySchema,
} from '../../common/schemas/responses.js';
import { replyByToken, saveReply } from '../actions/replies.js';

export default [
  {
    route: 'POST /reply',
    access: 'public',
    body: tokenReplySchema,
    handle: call => replyByToken(call, call.body),
  },
  {
    route: 'PUT /events/:id/response',
    access: 'member',
    body: responseSchema,
    transaction: false,
    handle: ({ db, member, params, body, now }) =>
      saveReply(
        db,
        { ...body, eventId: params.id, memberId: member.id, via: 'app' },
        now,
      ),
  },
  {
    route: 'PUT /events/:id/responses/:memberId',
    access: 'secretariat',
    body: responseSchema,
    transaction: false,
    handle: ({ db, params: { id, memberId }, body, now }) =>
      saveReply(
        db,
        { ...body, eventId: id, memberId, via: 'secretariat' },
        now,
      ),
  },
];
