import { randomUUID } from 'node:crypto';
import { foldName } from '../../common/nameFolding.js';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { clubFieldSchema } from '../../common/schemas/clubFields.js';
import {
  deleteClubField,
  insertClubFields,
  listClubFields,
  updateClubField,
} from '../queries/clubFields.js';
import { lockClub } from '../queries/clubs.js';
import { writeHistory } from '../queries/history.js';
import { changedValues } from '../rules/clubFields.js';
import { settleEdit } from '../rules/edits.js';

/** The club's fields, held against changes to them or to any member. */
async function lockFields(db) {
  await lockClub(db);
  return listClubFields(db);
}

function fieldIn(fields, wanted) {
  const field = fields.find(({ id }) => id === wanted);
  if (!field) throw new Refusal('notFound');
  return field;
}

function guardFields(fields) {
  if (fields.length > limits.clubFields)
    throw new Refusal('tooManyClubFields', { max: limits.clubFields });
  if (new Set(fields.map(({ name }) => foldName(name))).size < fields.length)
    throw Refusal.ofFields({ name: { code: 'roster.clubFields.nameTaken' } });
}

/** Adds fields to those that are `stored`. The caller holds the club's lock. */
export async function saveNewFields(db, stored, added) {
  guardFields([...stored, ...added]);
  await insertClubFields(db, added);
  await writeHistory(
    db,
    added.map(({ name }) => ({
      action: 'field.add',
      about: { name },
      after: { name },
    })),
  );
}

export async function addField(db, { name }) {
  const field = { id: randomUUID(), name };
  await saveNewFields(db, await lockFields(db), [field]);
  return field;
}

export async function renameField(db, id, edit) {
  const fields = await lockFields(db);
  const before = fieldIn(fields, id);
  const after = { ...before, ...settleEdit(clubFieldSchema, before, edit) };
  guardFields(fields.map(field => (field === before ? after : field)));
  await updateClubField(db, after);
  await writeHistory(db, [{ action: 'field.rename', before, after }]);
  return after;
}

export async function removeField(db, id) {
  const { name } = fieldIn(await lockFields(db), id);
  const filled = await deleteClubField(db, id);
  await writeHistory(db, [
    { action: 'field.delete', about: { name }, before: { filled } },
  ]);
}

/**
 * Records the values that change between each member `before` and `after`, and refuses any
 * that is for no field of the club's. A newcomer's come with them, and get no entries.
 */
export async function recordFieldValues(db, changes) {
  const changed = changes.flatMap(({ before, after }) =>
    changedValues(before?.fields ?? [], after.fields).map(change => ({
      ...change,
      memberId: before?.id,
    })),
  );
  if (changed.length === 0) return;
  const fields = await listClubFields(db);
  const entries = changed.map(({ fieldId, ...change }) => ({
    ...change,
    action: 'field.fill',
    about: { name: fieldIn(fields, fieldId).name },
  }));
  await writeHistory(
    db,
    entries.filter(({ memberId }) => memberId),
  );
}
