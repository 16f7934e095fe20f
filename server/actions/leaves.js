import { Refusal } from '../../common/Refusal.js';
import { lockClub } from '../queries/clubs.js';
import { writeHistory } from '../queries/history.js';
import {
  deleteLeave,
  insertLeave,
  insertLeaves,
  listLeaves,
} from '../queries/leaves.js';
import { refuseStaff } from './memberships.js';

const factsOf = ({ from, to }) => ({ firstOn: from, lastOn: to });

const added = leave => ({
  action: 'leave.add',
  memberId: leave.memberId,
  after: factsOf(leave),
});

async function requireNoOverlap(db, memberId, { from, to }) {
  const leaves = (await listLeaves(db, memberId)).filter(
    leave => leave.from <= to && from <= leave.to,
  );
  if (leaves.length > 0) throw new Refusal('alreadyOnLeave', { leaves });
}

export async function addLeave(db, memberId, { refuseDoubles, ...period }) {
  await lockClub(db);
  await refuseStaff(db, memberId, period);
  if (refuseDoubles) await requireNoOverlap(db, memberId, period);
  const leave = await insertLeave(db, memberId, period);
  await writeHistory(db, [added(leave)]);
  return leave;
}

export async function saveImportedLeaves(db, entries) {
  const leaves = entries.flatMap(({ after, newLeaves }) =>
    newLeaves.map(leave => ({ ...leave, memberId: after.id })),
  );
  await insertLeaves(db, leaves);
  await writeHistory(db, leaves.map(added));
}

export async function removeLeave(db, memberId, id) {
  const leave = await deleteLeave(db, memberId, id);
  await writeHistory(db, [
    { action: 'leave.delete', memberId, before: factsOf(leave) },
  ]);
}
