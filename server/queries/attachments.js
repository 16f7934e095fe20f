import { viewer } from './audience.js';
import {
  documentFields,
  isPublished,
  viewerSeesDocument,
} from './documentFields.js';

export async function listAttachmentIds(db, id) {
  const files = await db.many(
    `select document_id as id from announcement_attachments
     where club_id = $club and announcement_id = $id order by position`,
    { id },
  );
  return files.map(file => file.id);
}

/** Those of these documents that a member can see, or has uploaded and left `unsent`. */
export const holdAttachable = (db, member, ids, now) =>
  db.many(
    `select ${documentFields('d')}, not ${isPublished('d')} as unsent
     from documents d left join events e on e.id = d.event_id
     where d.club_id = $club and d.id = any($ids)
       and case when ${isPublished('d')} then ${viewerSeesDocument('d', 'e')}
         else $seesAllCommittees or d.uploaded_by = $viewerId end
     for key share of d`,
    { ...viewer(member), ids, now },
  );

export const insertAttachments = (db, id, documentIds) =>
  db.run(
    `insert into announcement_attachments (club_id, announcement_id, document_id, position)
     select d.club_id, $id, d.id, array_position($documentIds::uuid[], d.id)
     from documents d where d.club_id = $club and d.id = any($documentIds)
     for key share`,
    { id, documentIds },
  );

/** A bulletin is a notice that takes a newsletter to the whole club. */
export const rememberIfBulletin = (db, notice) =>
  db.run(
    `update clubs set links_bulletin = $linkFiles
     where id = $club and links_bulletin <> $linkFiles and $audience = 'club' and exists (
       select from documents
       where club_id = $club and id = any($attachmentIds) and category = 'newsletter')`,
    notice,
  );

export const deleteAttachments = (db, id) =>
  db.run(
    'delete from announcement_attachments where club_id = $club and announcement_id = $id',
    { id },
  );

const IS_LOOSE = `d.club_id = $club and d.id = any($ids) and not ${isPublished('d')}`;

/** Those of these files that are filed nowhere, and that no notice carries. */
export const listLooseFiles = (db, ids) =>
  db.many(`select ${documentFields('d')} from documents d where ${IS_LOOSE}`, {
    ids,
  });

/** Files them in a place. One whose upload named a place stays in that. */
export const fileLooseFiles = (db, ids, place) =>
  db.many(
    `update documents d set for_notice = false,
       committee_id = case when event_id is null then coalesce(committee_id, $committeeId) end,
       event_id = case when committee_id is null then coalesce(event_id, $eventId) end
     where ${IS_LOOSE} returning ${documentFields('d')}`,
    { ...place, ids },
  );
