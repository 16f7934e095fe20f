import { withVerbs } from '../rights.js';
import { audienceNames, viewer } from './audience.js';
import {
  audienceKindOf,
  documentFields,
  fileFields,
  isPublished,
  isReaderOf,
  viewerSeesDocument,
} from './documentFields.js';
import { jsonRows } from './fragments.js';
import { STAGED_BYTES } from './uploads.js';
import { readPage } from './pages.js';

const NEWEST_FIRST = 'order by d.uploaded_at desc, d.id desc';

const DOCUMENT_ROWS =
  'documents d left join events its_event on its_event.id = d.event_id';

// Every road to a document starts here or at its event, so that none can skip these checks.
const selectVisible = (join = '', fields = documentFields('d')) => `
  select ${fields} from ${DOCUMENT_ROWS} ${join}
  where d.club_id = $club and ${viewerSeesDocument('d', 'its_event')}`;

/** An event's documents, for someone who can see it. */
export const documentsOf = event =>
  jsonRows(`
    select ${fileFields('d')}, ${event}.committee_id as "committeeId" from documents d
    where d.event_id = ${event}.id and ${isPublished('d')} order by d.uploaded_at, d.id`);

export const attachmentsOf = notice =>
  jsonRows(`
    ${selectVisible('join announcement_attachments t on t.document_id = d.id')}
      and t.announcement_id = ${notice}.id
    order by t.position`);

export const eachWithVerbs = (member, documents) =>
  documents.map(document => withVerbs(member, document));

const finding = lock => async (db, member, id, now) =>
  withVerbs(
    member,
    await db.one(`${selectVisible()} and d.id = $id ${lock}`, {
      ...viewer(member),
      id,
      now,
    }),
  );

export const findDocument = finding('');
export const lockDocument = finding('for no key update of d');

export async function listDocuments(db, member, { category, after }, now) {
  const { items, next } = await readPage(
    db,
    {
      select: fields => selectVisible('', fields),
      fields: documentFields('d'),
      row: 'd',
      filter: category && 'd.category = $category',
      order: { 'd.uploaded_at': 'timestamptz' },
    },
    { ...viewer(member), category, after, now },
  );
  return { items: eachWithVerbs(member, items), next };
}

/** Each category with its `latest` documents, `count` at most. */
export const listLatestByCategory = (db, member, categories, count, now) =>
  db.many(
    `select shelf.category, ${jsonRows(`
       ${selectVisible()} and d.category = shelf.category
       ${NEWEST_FIRST} limit $count`)} as latest
     from unnest($categories::text[]) with ordinality as shelf (category, position)
     order by shelf.position`,
    { ...viewer(member), categories, count, now },
  );

/** Whom a document is for, and how many `members` that is. */
export const findReaders = (db, id, now) =>
  db.one(
    `select ${audienceKindOf('d')} as audience, ${audienceNames('d')},
       (select count(*) from members m where ${isReaderOf('d', 'its_event', 'm')}) as members
     from ${DOCUMENT_ROWS} where d.club_id = $club and d.id = $id`,
    { id, now },
  );

export const insertDocument = (db, document, now) =>
  db.one(
    `insert into documents as d (club_id, category, title, file_name, mime_type,
       bytes, committee_id, event_id, for_notice, uploaded_by, uploaded_at)
     values ($club, $category, $title, $fileName, $mimeType, ${STAGED_BYTES}, $committeeId,
       $eventId, $forNotice, $uploadedBy, $now)
     returning ${documentFields('d')}`,
    { ...document, now },
  );

/** Given a `place`, a notice's file no longer depends on its notice. */
export const updateDocument = (db, id, { title, category, place }) =>
  db.one(
    `update documents d
     set title = coalesce($title, title), category = coalesce($category, category)
       ${place ? ', committee_id = $committeeId, event_id = $eventId, for_notice = false' : ''}
     where club_id = $club and id = $id returning ${documentFields('d')}`,
    { ...place, id, title, category },
  );

export async function countEventDocuments(db, eventId) {
  const { count } = await db.one(
    'select count(*) from documents where club_id = $club and event_id = $eventId',
    { eventId },
  );
  return count;
}

export async function readSlice(db, id, offset, length) {
  const row = await db.one(
    `select substring(bytes from $offset::int + 1 for $length::int) as slice
     from documents where club_id = $club and id = $id`,
    { id, offset, length },
  );
  const { slice } = row;
  // A spent row can linger until a full collection, and would keep its bytes.
  row.slice = null;
  return slice;
}

export const deleteDocument = (db, id) =>
  db.one(
    `delete from documents d where club_id = $club and id = $id returning ${documentFields('d')}`,
    { id },
  );
