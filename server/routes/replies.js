import {
  replyEditSchema,
  tokenReplySchema,
} from '../../common/schemas/responses.js';
import { editReply, enterReply, replyByToken } from '../actions/replies.js';

export default [
  {
    route: 'POST /reply',
    access: 'public',
    noHistory: 'A member’s own reply',
    body: tokenReplySchema,
    handle: call => replyByToken(call, call.body),
  },
  {
    route: 'PUT /events/:id/response',
    access: 'club.use',
    noHistory: 'A member’s own reply',
    body: replyEditSchema,
    transaction: false,
    handle: ({ db, member, params, body, now }) =>
      editReply(
        db,
        { ...body, eventId: params.id, memberId: member.id, via: 'app' },
        now,
      ),
  },
  {
    route: 'PUT /events/:id/responses/:memberId',
    access: 'replies.enter',
    body: replyEditSchema,
    handle: ({ db, params: { id, memberId }, body, now }) =>
      enterReply(db, { ...body, eventId: id, memberId }, now),
  },
];
