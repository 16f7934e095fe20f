import {
  audienceNames,
  committeeOf,
  dayOfEvent,
  hearsFromClub,
  hearsOfNotice,
  sees,
  viewerSees,
  viewerSeesNotice,
} from './audience.js';

// A `document` or a `member` is the alias of a row in the caller's statement, and
// `event` is that of the document's event, left joined.

const fromCarriers = document => `
  from announcement_attachments carried
  left join announcements carrier on carrier.id = carried.announcement_id
  where carried.document_id = ${document}.id`;

const hasPlace = document =>
  `coalesce(${document}.committee_id, ${document}.event_id) is not null`;

// A file that is filed nowhere is a committee's only if all of its notices are.
const ownerOf = document => `case
  when ${hasPlace(document)} then ${committeeOf(document)}
  when ${document}.for_notice then (
    select (array_agg(id))[1]
    from (select distinct ${committeeOf('carrier')} as id ${fromCarriers(document)}) owners
    having count(*) = 1) end`;

export const audienceKindOf = document => `case
  when ${document}.for_notice then 'notice'
  when ${document}.event_id is not null then 'event'
  when ${document}.committee_id is not null then 'committee' else 'club' end`;

export const fileFields = document => `
  ${document}.id, ${document}.category, ${document}.title, ${document}.id as "fileKey",
  ${document}.file_name as "fileName", ${document}.mime_type as "mimeType",
  octet_length(${document}.bytes) as "sizeBytes", ${document}.uploaded_at as "uploadedAt",
  ${document}.event_id as "eventId", ${audienceKindOf(document)} as audience`;

export const documentFields = document => `
  ${fileFields(document)}, ${ownerOf(document)} as "committeeId", ${audienceNames(document)}`;

// A look-up by key for each row: "exists" is planned as a scan of every club's attachments.
const isFiledOrCarried = (document, condition) => `(
  not ${document}.for_notice or (select count(*) > 0 ${fromCarriers(document)} and ${condition}))`;

export const isPublished = document => isFiledOrCarried(document, 'true');

/** A notice shows its own files to its readers, and a document with a place to nobody new. */
const isOpen = (document, event, seesPlace, seesNotice) => `(
  ${seesPlace(`coalesce(${document}.committee_id, ${event}.committee_id)`, dayOfEvent(event))}
  and ${isFiledOrCarried(document, `(${hasPlace(document)} or ${seesNotice('carrier')})`)})`;

export const viewerSeesDocument = (document, event) =>
  isOpen(document, event, viewerSees, viewerSeesNotice);

export const isReaderOf = (document, event, member) =>
  `(${hearsFromClub(member)} and ${isOpen(
    document,
    event,
    (committeeId, day) => sees(committeeId, `${member}.id`, day),
    notice => hearsOfNotice(notice, member),
  )})`;
