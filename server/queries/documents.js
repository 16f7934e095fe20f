import { withVerbs } from '../rights.js';
import {
  audienceNames,
  committeeOf,
  dayOfEvent,
  hearsFromClub,
  hearsOfNotice,
  sees,
  viewer,
  viewerSees,
  viewerSeesNotice,
} from './audience.js';
import { jsonRows, PAGE_SIZE } from './fragments.js';

const FROM_CARRIERS = `
  from announcement_attachments carried
  left join announcements carrier on carrier.id = carried.announcement_id
  where carried.document_id = d.id`;

const HAS_PLACE = 'coalesce(d.committee_id, d.event_id) is not null';

// A file that is filed nowhere is a committee's only if all of its notices are.
const OWNER = `case when ${HAS_PLACE} then ${committeeOf('d')} when d.for_notice then (
  select (array_agg(id))[1]
  from (select distinct ${committeeOf('carrier')} as id ${FROM_CARRIERS}) owners
  having count(*) = 1) end`;

const AUDIENCE = `case when d.for_notice then 'notice' when d.event_id is not null then 'event'
  when d.committee_id is not null then 'committee' else 'club' end as audience`;

const OWN_FIELDS = `
  d.id, d.category, d.title, d.id as "fileKey", d.file_name as "fileName",
  d.mime_type as "mimeType", octet_length(d.bytes) as "sizeBytes",
  d.uploaded_at as "uploadedAt", d.event_id as "eventId", ${AUDIENCE}`;

export const DOCUMENT_FIELDS = `${OWN_FIELDS}, ${OWNER} as "committeeId", ${audienceNames('d')}`;

const NEWEST_FIRST = 'order by d.uploaded_at desc, d.id desc';

// A look-up by key for each row: "exists" is planned as a scan of every club's attachments.
const isFiledOrCarried = condition =>
  `(not d.for_notice or (select count(*) > 0 ${FROM_CARRIERS} and ${condition}))`;

export const IS_PUBLISHED = isFiledOrCarried('true');

export const DOCUMENT_ROWS =
  'documents d left join events its_event on its_event.id = d.event_id';

const ITS_COMMITTEE = 'coalesce(d.committee_id, its_event.committee_id)';
const ITS_DAY = dayOfEvent('its_event');

/** A notice shows its own files to its readers, and a document with a place to nobody new. */
const isOpenTo = (seesPlace, seesCarrier) =>
  `(${seesPlace} and ${isFiledOrCarried(`(${HAS_PLACE} or ${seesCarrier})`)})`;

export const IS_VISIBLE = isOpenTo(
  viewerSees(ITS_COMMITTEE, ITS_DAY),
  viewerSeesNotice('carrier'),
);

// Every road to a document starts here or at its event, so that none can skip these checks.
const selectVisible = (join = '') => `
  select ${DOCUMENT_FIELDS} from ${DOCUMENT_ROWS} ${join}
  where d.club_id = $club and ${IS_VISIBLE}`;

/** The documents of the event `e`, for someone who can see it. */
export const EVENT_DOCUMENTS = jsonRows(`
  select ${OWN_FIELDS}, e.committee_id as "committeeId" from documents d
  where d.event_id = e.id and ${IS_PUBLISHED} order by d.uploaded_at, d.id`);

/** The documents of the announcement `a`. */
export const ATTACHMENTS = jsonRows(`
  ${selectVisible('join announcement_attachments t on t.document_id = d.id')}
    and t.announcement_id = a.id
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
  const last = after && (await findDocument(db, member, after, now));
  const documents = await db.many(
    `${selectVisible()}
       ${category ? 'and d.category = $category' : ''}
       ${last ? 'and (d.uploaded_at, d.id) < ($uploadedAt, $id)' : ''}
     ${NEWEST_FIRST} limit ${PAGE_SIZE + 1}`,
    { ...last, ...viewer(member), category, now },
  );
  return eachWithVerbs(member, documents);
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
    `select ${AUDIENCE}, ${audienceNames('d')}, (
       select count(*) from members m
       where ${hearsFromClub('m')}
         and ${isOpenTo(sees(ITS_COMMITTEE, 'm.id', ITS_DAY), hearsOfNotice('carrier', 'm'))}
     ) as members
     from ${DOCUMENT_ROWS} where d.club_id = $club and d.id = $id`,
    { id, now },
  );

export const insertDocument = (db, document, now) =>
  db.one(
    `insert into documents as d (club_id, category, title, file_name, mime_type,
       bytes, committee_id, event_id, for_notice, uploaded_by, uploaded_at)
     values ($club, $category, $title, $fileName, $mimeType, $bytes, $committeeId,
       $eventId, $forNotice, $uploadedBy, $now)
     returning ${DOCUMENT_FIELDS}`,
    { ...document, now },
  );

/** Given a `place`, a notice's file no longer depends on its notice. */
export const updateDocument = (db, id, { title, category, place }) =>
  db.one(
    `update documents d
     set title = coalesce($title, title), category = coalesce($category, category)
       ${place ? ', committee_id = $committeeId, event_id = $eventId, for_notice = false' : ''}
     where club_id = $club and id = $id returning ${DOCUMENT_FIELDS}`,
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
    `delete from documents d where club_id = $club and id = $id returning ${DOCUMENT_FIELDS}`,
    { id },
  );
