import { writeHistory } from '../queries/history.js';
import { deleteLeave, insertLeave } from '../queries/leaves.js';

const factsOf = ({ from, to }) => ({ firstOn: from, lastOn: to });

export async function addLeave(db, memberId, period) {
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
