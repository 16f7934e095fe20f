import { withWas } from '../../common/edits.js';
import { pageSchema } from '../../common/schemas/page.js';
import {
  answersSchema,
  fixSchema,
  pollDetailsSchema,
  pollSchema,
} from '../../common/schemas/polls.js';
import {
  answerPoll,
  createPoll,
  editPoll,
  fixPoll,
  withdrawPoll,
} from '../actions/polls.js';
import { refuseRetired } from '../actions/retirement.js';
import { findPoll, listPolls } from '../queries/polls.js';
import { theDraft, thePoll } from './subjects.js';

/** Does something to the path's poll, and answers with the poll as it then stands. */
const changing =
  action =>
  async ({ db, member, params, body, now }) => {
    await action(db, member, params.id, body, now);
    return findPoll(db, member, params.id, now);
  };

export default [
  {
    route: 'GET /polls',
    access: 'club.use',
    query: pageSchema,
    handle: ({ db, member, query, now }) => listPolls(db, member, query, now),
  },
  {
    route: 'GET /polls/:id',
    access: 'club.use',
    handle: ({ db, member, params, now }) =>
      findPoll(db, member, params.id, now),
  },
  {
    route: 'POST /polls',
    access: 'polls.manage',
    on: theDraft,
    body: pollSchema,
    status: 201,
    async handle({ db, member, body, now }) {
      await refuseRetired(db, body, now);
      const poll = await createPoll(db, body, now);
      return findPoll(db, member, poll.id, now);
    },
  },
  {
    route: 'PATCH /polls/:id',
    access: 'polls.manage',
    on: thePoll,
    body: withWas(pollDetailsSchema.partial()),
    handle: changing(editPoll),
  },
  {
    route: 'DELETE /polls/:id',
    access: 'polls.manage',
    on: thePoll,
    handle: ({ db, member, params, now }) =>
      withdrawPoll(db, member, params.id, now),
  },
  {
    route: 'PUT /polls/:id/answers',
    access: 'club.use',
    noHistory: 'A member’s own reply',
    body: answersSchema,
    handle: changing(answerPoll),
  },
  {
    route: 'POST /polls/:id/fix',
    access: 'polls.manage',
    on: thePoll,
    body: fixSchema,
    handle: changing(fixPoll),
  },
];
