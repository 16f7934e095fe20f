import { viewer, viewerSeesEvent } from './audience.js';
import { jsonRows, PAGE_SIZE } from './fragments.js';

const FIELDS = `
  d.id, d.category, d.title, d.id as "fileKey", d.file_name as "fileName",
  d.mime_type as "mimeType", octet_length(d.bytes) as "sizeBytes",
  d.uploaded_at as "uploadedAt", d.event_id as "eventId"`;

const NEWEST_FIRST = 'order by d.uploaded_at desc, d.id desc';

// A look-up by key for each row: "exists" is planned as a scan of every club's attachments.
export const IS_PUBLISHED = `(not d.for_notice or (
  select count(*) > 0 from announcement_attachments carried
  where carried.document_id = d.id))`;

// Every road to a document starts here, so that none can skip these checks.
const selectVisible = (join = '') => `
  select ${FIELDS} from documents d ${join}
  left join events its_event on its_event.id = d.event_id
  where d.club_id = $club and ${IS_PUBLISHED}
    and ${viewerSeesEvent('its_event')}`;

/** The documents of the event `e`. */
export const EVENT_DOCUMENTS = jsonRows(
  `${selectVisible()} and d.event_id = e.id order by d.uploaded_at, d.id`,
);

/** The documents of the announcement `a`. */
export const ATTACHMENTS = jsonRows(`
  ${selectVisible('join announcement_attachments t on t.document_id = d.id')}
    and t.announcement_id = a.id
  order by t.position`);

export const findDocument = (db, member, id, now) =>
  db.one(`${selectVisible()} and d.id = $id`, { ...viewer(member), id, now });

export async function listDocuments(db, member, { category, after }, now) {
  const last = after && (await findDocument(db, member, after, now));
  return db.many(
    `${selectVisible()}
       ${category ? 'and d.category = $category' : ''}
       ${last ? 'and (d.uploaded_at, d.id) < ($uploadedAt, $id)' : ''}
     ${NEWEST_FIRST} limit ${PAGE_SIZE + 1}`,
    { ...last, ...viewer(member), category, now },
  );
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

export const insertDocument = (db, document, now) =>
  db.one(
    `insert into documents as d (club_id, category, title, file_name, mime_type,
       bytes, event_id, for_notice, uploaded_at)
     values ($club, $category, $title, $fileName, $mimeType, $bytes, $eventId,
       $forNotice, $now)
     returning ${FIELDS}`,
    { eventId: null, ...document, now },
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
    `delete from documents d where club_id = $club and id = $id returning ${FIELDS}`,
    { id },
  );
