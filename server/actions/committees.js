import { Refusal } from '../../common/Refusal.js';
import { committeeSchema } from '../../common/schemas/committees.js';
import { lockClub } from '../queries/clubs.js';
import {
  deleteCommittee,
  findCommittee,
  insertCommittee,
  isCommitteeUsed,
  replaceSeats,
  updateCommittee,
} from '../queries/committees.js';
import { settleEdit } from '../rules/edits.js';

// Each change locks the club, to take turns with a roster import.

async function seat(db, id, members) {
  const seated = await replaceSeats(db, id, members);
  if (seated < members.length) throw new Refusal('notFound');
}

export async function addCommittee(db, { members = [], ...facts }) {
  await lockClub(db);
  const committee = await insertCommittee(db, facts);
  await seat(db, committee.id, members);
  return committee;
}

export async function changeCommittee(db, id, edit) {
  await lockClub(db);
  const before = await findCommittee(db, id);
  const { members, ...changes } = settleEdit(committeeSchema, before, edit);
  await updateCommittee(db, id, changes);
  if (members) await seat(db, id, members);
}

export async function removeCommittee(db, id) {
  await lockClub(db);
  // Deleting first waits for any event or poll being made for it. A refusal undoes it.
  await deleteCommittee(db, id);
  if (await isCommitteeUsed(db, id)) throw new Refusal('committeeInUse');
}
