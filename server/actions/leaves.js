import { Refusal } from '../../common/Refusal.js';
import { lockClub } from '../queries/clubs.js';
import { writeHistory } from '../queries/history.js';
import { deleteLeave, insertLeave, listLeaves } from '../queries/leaves.js';
import { refuseStaff } from './memberships.js';

const factsOf = ({ from, to }) => ({ firstOn: from, lastOn: to });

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
  await writeHistory(db, [
    { action: 'leave.add', memberId, after: factsOf(leave) },
  ]);
  return leave;
}

export async function removeLeave(db, memberId, id) {
  const leave = await deleteLeave(db, memberId, id);
  await writeHistory(db, [
    { action: 'leave.delete', memberId, before: factsOf(leave) },
  ]);
}
