import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { accept } from '../../common/schemas/check.js';
import { categories, fileFactsSchema } from '../../common/schemas/documents.js';
import {
  countEventDocuments,
  deleteDocument,
  insertDocument,
  listLatestByCategory,
  readSlice,
} from '../queries/documents.js';
import { lockEvent } from '../queries/events.js';
import { writeHistory } from '../queries/history.js';
import { pick } from '../rules/history/entries.js';

// pg reads a slice as hex text of twice its size. From 128 KB, V8 treats that as a
// large object, and many downloads at once take far more memory.
const SLICE_BYTES = 60 * 1024;
const LATEST_SHOWN = 4;

const factsOf = document => pick(document, ['title', 'category', 'fileName']);

const subjectOf = ({ eventId, title }) => ({ eventId, about: { title } });

async function checkRoomOnEvent(db, eventId) {
  await lockEvent(db, eventId);
  if ((await countEventDocuments(db, eventId)) >= limits.attachments) {
    throw new Refusal('tooManyDocuments', { max: limits.attachments });
  }
}

export async function addDocument(db, { purpose, ...facts }, file, now) {
  const fileFacts = accept(fileFactsSchema, {
    fileName: facts.fileName ?? file.originalname,
    mimeType: file.mimetype,
  });
  if (facts.eventId) await checkRoomOnEvent(db, facts.eventId);
  const forNotice = purpose === 'notice';
  const document = await insertDocument(
    db,
    { ...facts, ...fileFacts, forNotice, bytes: file.buffer },
    now,
  );
  await writeHistory(db, [
    {
      action: 'document.add',
      ...subjectOf(document),
      after: factsOf(document),
    },
  ]);
  return document;
}

export async function removeDocument(db, id) {
  const document = await deleteDocument(db, id);
  await writeHistory(db, [
    {
      action: 'document.delete',
      ...subjectOf(document),
      before: factsOf(document),
    },
  ]);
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
    latest: latest.slice(0, LATEST_SHOWN),
    more: latest.length > LATEST_SHOWN,
  }));
}

/** Each slice is a statement of its own, so a slow reader holds no connection. */
export async function* slicesOf(db, { id, sizeBytes }) {
  for (let offset = 0; offset < sizeBytes; offset += SLICE_BYTES) {
    yield await readSlice(db, id, offset, SLICE_BYTES);
  }
}
