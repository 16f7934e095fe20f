import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/check.js';
import {
  applicationSchemaOn,
  entrySchemaOn,
} from '../../common/schemas/makeups.js';
import { lockClub } from '../queries/clubs.js';
import { listUnclosedDates } from '../queries/credits.js';
import { paged } from '../queries/fragments.js';
import { writeHistory } from '../queries/history.js';
import {
  deleteMakeup,
  findMakeup,
  insertMakeup,
  listMakeups,
  saveDecision,
} from '../queries/makeups.js';
import { tellOfDecision } from '../queries/messages.js';
import { clubToday } from '../rules/clubTime.js';
import { creditState, windowOf } from '../rules/credits.js';
import { pick } from '../rules/history/entries.js';
import { recreditMembers } from './credits.js';
import { refuseStaff } from './memberships.js';

const ALREADY = {
  pending: 'makeupPending',
  approved: 'makeupApproved',
  rejected: 'makeupRejected',
};

const FACTS = ['visitedClub', 'meetingType', 'note'];

const record = (db, { memberId, visitedClub, date }, entry) =>
  writeHistory(db, [
    { ...entry, memberId, about: { visitedClub, visitedOn: date } },
  ]);

async function withCreditStates(db, makeups, now) {
  const today = clubToday(db.club, now);
  const unclosed = await listUnclosedDates(db, now);
  return makeups.map(makeup => {
    const window = windowOf(makeup.date, db.club);
    const credit = creditState(makeup, window, { today, unclosed });
    return { ...makeup, window, credit };
  });
}

async function readMakeup(db, id, now) {
  const [makeup] = await withCreditStates(db, [await findMakeup(db, id)], now);
  return makeup;
}

export async function readMakeups(db, filter, now) {
  if (filter.after) await findMakeup(db, filter.after, filter.ownerId);
  return paged(await withCreditStates(db, await listMakeups(db, filter), now));
}

/** Locks the club and not the row, which crediting writes to under that lock. */
async function lockMakeup(db, id, ownerId) {
  await lockClub(db);
  return findMakeup(db, id, ownerId);
}

/** `decision` is `{status, reason?}`. */
export async function decideMakeup(db, reviewer, id, decision, now) {
  const before = await lockMakeup(db, id);
  const { status, memberId } = before;
  if (status !== 'pending') throw new Refusal(ALREADY[status]);
  await saveDecision(db, id, {
    ...decision,
    reviewedBy: reviewer.id,
    reviewedAt: now,
  });
  await recreditMembers(db, [memberId]);
  await tellOfDecision(db, id, now);
  await record(db, before, {
    action: decision.status === 'approved' ? 'makeup.approve' : 'makeup.reject',
    before,
    after: { status: decision.status, rejectReason: decision.reason },
  });
  return readMakeup(db, id, now);
}

export async function reopenMakeup(db, id, now) {
  const before = await lockMakeup(db, id);
  const { status, memberId } = before;
  if (status === 'pending') throw new Refusal(ALREADY[status]);
  await saveDecision(db, id, { status: 'pending' });
  await recreditMembers(db, [memberId]);
  await record(db, before, {
    action: 'makeup.reopen',
    before,
    after: { status: 'pending', rejectReason: null },
  });
  return readMakeup(db, id, now);
}

export async function addMakeup(db, member, facts, now) {
  const schemaOn = facts.memberId ? entrySchemaOn : applicationSchemaOn;
  accept(schemaOn(clubToday(db.club, now)), facts);
  const memberId = facts.memberId ?? member.id;
  await refuseStaff(db, memberId, { from: facts.date, to: facts.date });
  const makeup = { ...facts, memberId };
  const { id } = await insertMakeup(db, makeup, now);
  await record(db, makeup, {
    action: memberId === member.id ? 'makeup.apply' : 'makeup.enter',
    after: pick(makeup, FACTS),
  });
  return facts.approve
    ? decideMakeup(db, member, id, { status: 'approved' }, now)
    : readMakeup(db, id, now);
}

export async function withdrawMakeup(db, member, id) {
  const makeup = await lockMakeup(db, id, member.id);
  const { status } = makeup;
  if (status !== 'pending') throw new Refusal(ALREADY[status]);
  await deleteMakeup(db, id);
  await record(db, makeup, {
    action: 'makeup.withdraw',
    before: pick(makeup, FACTS),
  });
}
