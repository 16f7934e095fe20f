import { compareOffices } from '../../common/offices.js';
import { Refusal } from '../../common/Refusal.js';
import { yearSeatsSchema } from '../../common/schemas/seats.js';
import { lockClub } from '../queries/clubs.js';
import { listCommittees } from '../queries/committees.js';
import { writeHistory } from '../queries/history.js';
import { findOfficers } from '../queries/years.js';
import { settleEdit } from '../rules/edits.js';
import { changeSeats, OFFICERS } from './seats.js';

export async function readOfficers(db, year) {
  const { members, ...facts } = await findOfficers(db, year);
  return {
    ...facts,
    members: members.toSorted((a, b) => compareOffices(a.role, b.role)),
  };
}

/**
 * Changes a `clubYear`'s officers and committees together. In a coming year, those
 * that the edit leaves out are prepared too, as they stand.
 */
export async function changeYear(db, year, edit) {
  await lockClub(db);
  if (edit.from && edit.from !== year.from) throw new Refusal('yearMoved');

  const stored = {
    officers: await findOfficers(db, year),
    committees: await listCommittees(db, year),
  };
  const ids = new Set(stored.committees.map(({ id }) => id));
  const { officers = stored.officers, committees = [] } = settleEdit(
    yearSeatsSchema,
    stored,
    edit,
  );
  if (committees.some(({ id }) => !ids.has(id))) throw new Refusal('notFound');

  const action = year.tense === 'future' ? 'year.prepare' : 'year.change';
  await writeHistory(db, [{ action, about: { year: year.year } }]);
  const given = new Map(committees.map(({ id, members }) => [id, members]));
  await changeSeats(db, year, [
    { committeeId: OFFICERS, seats: officers.members },
    ...stored.committees
      .filter(({ retired }) => !retired)
      .map(({ id, members }) => ({
        committeeId: id,
        seats: given.get(id) ?? members,
      })),
  ]);
}
