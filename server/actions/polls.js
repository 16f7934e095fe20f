import { pick } from '../../common/pick.js';
import { Refusal } from '../../common/Refusal.js';
import { pollDetailsSchema } from '../../common/schemas/polls.js';
import { isAfter } from '../../common/time.js';
import { holdCommittee } from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { replaceAnswers } from '../queries/pollAnswers.js';
import {
  deletePoll,
  insertPoll,
  lockPoll,
  updatePoll,
} from '../queries/polls.js';
import { settleEdit } from '../rules/edits.js';
import { eventOfPoll, pastFields } from '../rules/polls.js';
import { createEvent } from './events.js';
import { inviteToPoll } from './pollMessages.js';

const factsOf = poll => ({
  ...pick(poll, ['title', 'description', 'closesAt', 'committeeId']),
  candidatesAt: poll.candidates.map(({ startsAt }) => startsAt).sort(),
});

const record = (db, { title }, entry) =>
  writeHistory(db, [{ ...entry, about: { title } }]);

function candidateOf(poll, candidateId) {
  const candidate = poll.candidates.find(({ id }) => id === candidateId);
  if (!candidate) throw new Refusal('notFound');
  return candidate;
}

async function lockUnfixedPoll(db, member, id, now) {
  const poll = await lockPoll(db, member, id, now);
  if (poll.status === 'fixed') throw new Refusal('pollFixed');
  return poll;
}

export async function createPoll(db, facts, now) {
  const { committeeId } = facts;
  if (committeeId) await holdCommittee(db, committeeId);
  const past = pastFields(facts, now);
  if (past.length > 0) {
    throw Refusal.ofFields(
      Object.fromEntries(past.map(field => [field, { code: 'polls.isPast' }])),
    );
  }
  const poll = await insertPoll(db, facts, now);
  await inviteToPoll(db, poll.id, now);
  await record(db, facts, { action: 'poll.add', after: factsOf(facts) });
  return poll;
}

export async function editPoll(db, member, id, edit, now) {
  const poll = await lockUnfixedPoll(db, member, id, now);
  const edited = { ...poll, ...settleEdit(pollDetailsSchema, poll, edit) };
  await updatePoll(db, edited);
  await record(db, edited, {
    action: 'poll.change',
    before: factsOf(poll),
    after: factsOf(edited),
  });
}

export async function withdrawPoll(db, member, id, now) {
  const poll = await lockUnfixedPoll(db, member, id, now);
  await deletePoll(db, id);
  await record(db, poll, { action: 'poll.delete', before: factsOf(poll) });
}

export async function answerPoll(db, member, id, { answers }, now) {
  const poll = await lockPoll(db, member, id, now);
  if (!poll.inAudience) throw new Refusal('notFound');
  answers.forEach(({ candidateId }) => candidateOf(poll, candidateId));
  if (poll.status !== 'open') throw new Refusal('pollClosed');
  await replaceAnswers(db, { pollId: id, memberId: member.id, answers });
}

export async function fixPoll(db, member, id, { candidateId }, now) {
  const poll = await lockUnfixedPoll(db, member, id, now);
  const { startsAt } = candidateOf(poll, candidateId);
  if (!isAfter(startsAt, now)) throw new Refusal('datePassed');
  const facts = eventOfPoll(db.club, poll, startsAt, now);
  const event = await createEvent(db, member, facts, now);
  await updatePoll(db, {
    ...poll,
    fixedCandidateId: candidateId,
    eventId: event.id,
  });
  await record(db, poll, {
    action: 'poll.fix',
    eventId: event.id,
    after: { startsAt },
  });
}
