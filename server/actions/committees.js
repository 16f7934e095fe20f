import { Refusal } from '../../common/Refusal.js';
import { committeeSchema } from '../../common/schemas/committees.js';
import { lockClub } from '../queries/clubs.js';
import {
  deleteCommittee,
  findCommittee,
  insertCommittees,
  isCommitteeUsed,
  updateCommittee,
} from '../queries/committees.js';
import { settleEdit } from '../rules/edits.js';
import { changeSeats } from './seats.js';

// Each change locks the club, to take turns with a roster import.

export async function addCommittee(db, { members = [], ...facts }, year) {
  await lockClub(db);
  const [committee] = await insertCommittees(db, [facts]);
  await changeSeats(db, year, [{ committeeId: committee.id, seats: members }]);
  return committee;
}

export async function changeCommittee(db, id, edit, year) {
  await lockClub(db);
  const before = await findCommittee(db, id, year);
  const { members, ...changes } = settleEdit(committeeSchema, before, edit);
  await updateCommittee(db, id, changes);
  if (members)
    await changeSeats(db, year, [{ committeeId: id, seats: members }]);
}

export async function removeCommittee(db, id) {
  await lockClub(db);
  // Deleting first waits for any event or poll being made for it. A refusal undoes it.
  await deleteCommittee(db, id);
  if (await isCommitteeUsed(db, id)) throw new Refusal('committeeInUse');
}
