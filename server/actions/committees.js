import { pick } from '../../common/pick.js';
import { Refusal } from '../../common/Refusal.js';
import { committeeSchema } from '../../common/schemas/committees.js';
import { lockClub } from '../queries/clubs.js';
import {
  deleteCommittee,
  findCommittee,
  insertCommittees,
  isCommitteeUsed,
  listCommitteeNames,
  updateCommittee,
} from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { settleEdit } from '../rules/edits.js';
import { committeeKey } from '../rules/roster/committees.js';
import { changeSeats } from './seats.js';

// Each change locks the club, to take turns with a roster import.

/** Returns each `{id, name}`. The caller holds the club's lock. */
export async function saveNewCommittees(db, list) {
  const committees = await insertCommittees(db, list);
  await writeHistory(
    db,
    committees.map(({ name }) => ({
      action: 'committee.add',
      about: { name },
      after: { name },
    })),
  );
  return committees;
}

async function requireNewName(db, { id, name }, { today }) {
  const double = (await listCommitteeNames(db, today)).find(
    other => other.id !== id && committeeKey(other.name) === committeeKey(name),
  );
  if (double) throw new Refusal('committeeExists', double);
}

export async function addCommittee(db, { members = [], ...facts }, year) {
  await lockClub(db);
  if (facts.refuseDoubles) await requireNewName(db, facts, year);
  const [committee] = await saveNewCommittees(db, [facts]);
  await changeSeats(db, year, [{ committeeId: committee.id, seats: members }]);
  return committee;
}

export async function changeCommittee(db, id, edit, year) {
  await lockClub(db);
  const before = await findCommittee(db, id, year);
  const { members, ...changes } = settleEdit(committeeSchema, before, edit);
  if (members && before.retired) throw new Refusal('committeeRetired');
  if (edit.refuseDoubles && edit.name)
    await requireNewName(db, { ...edit, id }, year);
  await updateCommittee(db, id, changes);
  const after = pick({ ...before, ...changes }, ['name', 'sortOrder']);
  await writeHistory(db, [
    { action: 'committee.change', about: { name: after.name }, before, after },
  ]);
  if (members)
    await changeSeats(db, year, [{ committeeId: id, seats: members }]);
}

export async function removeCommittee(db, id) {
  await lockClub(db);
  // Deleting first waits for any event or poll being made for it. A refusal undoes it.
  const { name } = await deleteCommittee(db, id);
  if (await isCommitteeUsed(db, id)) throw new Refusal('committeeInUse');
  await writeHistory(db, [
    { action: 'committee.delete', about: { name }, before: { name } },
  ]);
}
