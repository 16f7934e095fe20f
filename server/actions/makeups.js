import { pick } from '../../common/pick.js';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/accept.js';
import {
  applicationSchemaOn,
  entrySchemaOn,
} from '../../common/schemas/makeups.js';
import { wordsFor } from '../../common/words.js';
import { lockClub } from '../queries/clubs.js';
import { listCovered, listUnclosedDates } from '../queries/credits.js';
import { writeHistory } from '../queries/history.js';
import {
  deleteMakeup,
  findMakeup,
  insertMakeup,
  listMakeups,
  saveDecision,
} from '../queries/makeups.js';
import { tellOfDecision } from '../queries/messages.js';
import { findLocale } from '../queries/locales.js';
import { keepDouble } from '../queries/visits.js';
import { clubToday } from '../rules/clubTime.js';
import { creditState, windowOf } from '../rules/credits.js';
import { recreditMembers } from './credits.js';
import { refuseStaff } from './memberships.js';
import { listUnsettledDoubles, refuseRepeat } from './visits.js';

const ALREADY = {
  pending: 'makeupPending',
  approved: 'makeupApproved',
  rejected: 'makeupRejected',
};

const STANDING = ['pending', 'approved'];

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

export async function readMakeup(db, id, now) {
  const [makeup] = await withCreditStates(db, [await findMakeup(db, id)], now);
  return makeup;
}

export async function readMakeups(db, filter, now) {
  const { items, next } = await listMakeups(db, filter);
  return { items: await withCreditStates(db, items, now), next };
}

/**
 * A make-up that may be changed by hand. Locks the club and not the row, which
 * crediting writes to under that lock.
 */
async function lockMakeup(db, id, ownerId) {
  await lockClub(db);
  const makeup = await findMakeup(db, id, ownerId);
  if (makeup.sourceEvent) throw new Refusal('makeupFromSheet');
  return makeup;
}

/** `decision` is `{status, reason?}`. */
export async function decideMakeup(db, reviewer, id, decision, now) {
  const before = await lockMakeup(db, id);
  const { status, memberId } = before;
  if (status !== 'pending') throw new Refusal(ALREADY[status]);
  if (decision.status === 'approved')
    await refuseRepeat(db, before, ['approved']);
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
  if (status === 'rejected') await refuseRepeat(db, before, STANDING);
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
  await lockClub(db);
  await refuseRepeat(db, makeup, STANDING);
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

/** Returns the meetings that are then no longer covered. The visit stands, so no message goes. */
async function rejectDouble(db, reviewer, { id, memberId }, now) {
  const { language } = await findLocale(db, memberId);
  const covered = await listCovered(db, memberId);
  await saveDecision(db, id, {
    status: 'rejected',
    reason: wordsFor(language).t('makeups.double.reason'),
    reviewedBy: reviewer.id,
    reviewedAt: now,
  });
  await recreditMembers(db, [memberId]);
  const still = await listCovered(db, memberId);
  return covered.filter(meeting => !still.some(one => one.id === meeting.id));
}

/** Takes a double off the to-do list, and returns the meetings that lose their cover. */
export async function settleDouble(db, reviewer, id, { keep }, now) {
  const makeup = await lockMakeup(db, id);
  const doubles = await listUnsettledDoubles(db);
  if (!doubles.some(double => double.id === id))
    throw new Refusal('doubleSettled');
  if (keep && makeup.status === 'pending') throw new Refusal('makeupPending');

  await record(db, makeup, {
    action: keep ? 'makeup.keepDouble' : 'makeup.rejectDouble',
  });
  if (!keep) return rejectDouble(db, reviewer, makeup, now);
  await keepDouble(db, id);
  return [];
}
