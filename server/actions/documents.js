import { createReadStream } from 'node:fs';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/accept.js';
import {
  documentChangesSchema,
  fileFactsSchema,
  placeOf,
} from '../../common/schemas/documents.js';
import { categories } from '../../common/categories.js';
import {
  countEventDocuments,
  deleteDocument,
  eachWithVerbs,
  findReaders,
  insertDocument,
  listLatestByCategory,
  lockDocument,
  readSlice,
  updateDocument,
} from '../queries/documents.js';
import { writeHistory } from '../queries/history.js';
import { stageUpload } from '../queries/uploads.js';
import { withVerbs } from '../rights.js';
import { settleEdit } from '../rules/edits.js';
import { documentEntry } from '../rules/history/documents.js';
import { createTurns } from '../turns.js';
import { holdAudience } from './audiences.js';

// pg reads a slice as hex text of twice its size. From 128 KB, V8 treats that as a
// large object, and many downloads at once take far more memory.
const SLICE_BYTES = 60 * 1024;
const LATEST_SHOWN = 4;

/** Follows a write that may have added to an event, which the caller has locked. */
export async function refuseCrowdedEvent(db, { eventId }) {
  if (eventId && (await countEventDocuments(db, eventId)) > limits.attachments)
    throw new Refusal('tooManyDocuments', { max: limits.attachments });
}

export async function addDocument(db, member, facts, file, now) {
  const fileFacts = accept(fileFactsSchema, {
    fileName: facts.fileName ?? file.originalname,
    mimeType: file.mimetype,
  });
  await stageUpload(
    db,
    createReadStream(file.path, { highWaterMark: 4 * SLICE_BYTES }),
  );
  await holdAudience(db, facts);
  const after = await insertDocument(
    db,
    {
      ...facts,
      ...fileFacts,
      forNotice: facts.purpose === 'notice',
      uploadedBy: member.id,
    },
    now,
  );
  await refuseCrowdedEvent(db, after);
  await writeHistory(db, [documentEntry('document.add', { after })]);
  return withVerbs(member, after);
}

export async function changeDocument(db, member, id, edit, now) {
  if (edit.place) await holdAudience(db, edit.place);
  const before = await lockDocument(db, member, id, now);
  const stored = { ...before, place: placeOf(before) };
  const after = await updateDocument(
    db,
    id,
    settleEdit(documentChangesSchema, stored, edit),
  );
  await refuseCrowdedEvent(db, after);
  await writeHistory(db, [documentEntry('document.change', { before, after })]);
  return withVerbs(member, after);
}

/** Whom a document is for `before` and `after` a change, which is not kept. */
export const previewChange = (outside, member, id, edit, now) =>
  outside.rehearse(async db => {
    const before = await findReaders(db, id, now);
    await changeDocument(db, member, id, edit, now);
    return { before, after: await findReaders(db, id, now) };
  });

export async function removeDocument(db, id) {
  const before = await deleteDocument(db, id);
  await writeHistory(db, [documentEntry('document.delete', { before })]);
}

/** Each category's newest few documents, and whether it has `more`. */
export async function readCategories(db, member, now) {
  const rows = await listLatestByCategory(
    db,
    member,
    categories,
    LATEST_SHOWN + 1,
    now,
  );
  return rows.map(({ category, latest }) => ({
    category,
    latest: eachWithVerbs(member, latest.slice(0, LATEST_SHOWN)),
    more: latest.length > LATEST_SHOWN,
  }));
}

// However many a club downloads at once, other requests wait behind only one slice.
const inClubsTurn = createTurns(1);

/** Each slice is a statement of its own, so a slow reader holds no connection. */
export async function* slicesOf(db, { id, sizeBytes }) {
  for (let offset = 0; offset < sizeBytes; offset += SLICE_BYTES) {
    yield await inClubsTurn(db.club.id, () =>
      readSlice(db, id, offset, SLICE_BYTES),
    );
  }
}
