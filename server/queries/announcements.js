import { may } from '../rights.js';
import { hearsFromClub, viewer } from './audience.js';
import { ATTACHMENTS } from './documents.js';
import { jsonRow, jsonRows, PAGE_SIZE } from './fragments.js';

// A look-up by key for each row: "not exists" may be planned as a scan of years of reads.
const isUnreadBy = memberId => `(
  select r.read_at from announcement_reads r
  where r.announcement_id = a.id and r.member_id = ${memberId}) is null`;

const SUMMARY_FIELDS = `
  a.id, a.title, a.sent_at as "sentAt", a.corrected_at as "correctedAt",
  ${isUnreadBy('$viewerId')} as unread`;

const newest = (fields, count, condition = '') => `
  select ${fields} from announcements a where a.club_id = $club ${condition}
  order by a.sent_at desc, a.id desc limit ${count}`;

export const LATEST_ANNOUNCEMENTS = jsonRows(newest(SUMMARY_FIELDS, 3));

/** The tab's badge. It looks back 60 days, so a new member is not met by the archive. */
export const UNREAD_COUNT = `(
  select count(*) filter (
    where a.sent_at > $now::timestamptz - interval '60 days' and ${isUnreadBy('$viewerId')})
  from (${newest('a.id, a.sent_at', 100)}) a)`;

const READERSHIP = jsonRow(`
  select count(*) as members, count(*) filter (where ${isUnreadBy('m.id')}) as unread
  from members m where ${hearsFromClub('m')}`);

const findSent = (db, id) =>
  db.one(
    'select id, sent_at as "sentAt" from announcements where club_id = $club and id = $id',
    { id },
  );

export async function listAnnouncements(db, member, { after }) {
  const last = after && (await findSent(db, after));
  return db.many(
    newest(
      SUMMARY_FIELDS,
      PAGE_SIZE + 1,
      last ? 'and (a.sent_at, a.id) < ($sentAt, $id)' : '',
    ),
    { ...last, ...viewer(member) },
  );
}

/** An announcement as this member may see it. Only the secretariat gets `readership`. */
export async function findAnnouncement(db, member, id, now) {
  const found = await db.one(
    `select ${SUMMARY_FIELDS}, a.body, a.sent_by as "sentBy", sender.name as "senderName",
       ${ATTACHMENTS} as attachments
       ${may(member, 'notices.manage') ? `, ${READERSHIP} as readership` : ''}
     from announcements a join members sender on sender.id = a.sent_by
     where a.club_id = $club and a.id = $id`,
    { ...viewer(member), id, now },
  );
  return { ...found, attachmentIds: found.attachments.map(file => file.id) };
}

export async function listYetToRead(db, id) {
  await findSent(db, id);
  return db.many(
    `select m.id as "memberId", m.name, m.kana
     from announcements a join members m on ${hearsFromClub('m')}
     where a.club_id = $club and a.id = $id and ${isUnreadBy('m.id')}
     order by m.sort_key, m.id`,
    { id },
  );
}

export const insertAnnouncement = (db, { title, body, sentBy }, now) =>
  db.one(
    `insert into announcements (club_id, title, body, sent_by, sent_at)
     values ($club, $title, $body, $sentBy, $now) returning id`,
    { title, body, sentBy, now },
  );

export async function lockAnnouncement(db, id) {
  const words = await db.one(
    'select title, body from announcements where club_id = $club and id = $id for no key update',
    { id },
  );
  // A statement that waited for the lock would still see the files from before it.
  const files = await db.many(
    `select document_id as id from announcement_attachments
     where club_id = $club and announcement_id = $id order by position`,
    { id },
  );
  return { ...words, attachmentIds: files.map(file => file.id) };
}

export const updateAnnouncement = (db, id, { title, body }, now) =>
  db.one(
    `update announcements
     set title = coalesce($title, title), body = coalesce($body, body), corrected_at = $now
     where club_id = $club and id = $id returning id`,
    { id, title, body, now },
  );

export const deleteAnnouncement = (db, id) =>
  db.one(
    'delete from announcements where club_id = $club and id = $id returning title, body',
    { id },
  );

/** Attaches those of the documents that the club has, and says how many that was. */
export const insertAttachments = (db, id, documentIds) =>
  db.run(
    `insert into announcement_attachments (club_id, announcement_id, document_id, position)
     select d.club_id, $id, d.id, array_position($documentIds::uuid[], d.id)
     from documents d where d.club_id = $club and d.id = any($documentIds)
     for key share`,
    { id, documentIds },
  );

export const deleteAttachments = (db, id) =>
  db.run(
    'delete from announcement_attachments where club_id = $club and announcement_id = $id',
    { id },
  );

/** The first reading is the one that is kept. */
export const insertRead = (db, member, id, now) =>
  db.one(
    `with found as (
       select id from announcements where club_id = $club and id = $id for key share
     ), marked as (
       insert into announcement_reads (club_id, announcement_id, member_id, read_at)
       select $club, id, $viewerId, $now from found on conflict do nothing
     )
     select id from found`,
    { ...viewer(member), id, now },
  );

export const deleteReads = (db, id) =>
  db.run(
    'delete from announcement_reads where club_id = $club and announcement_id = $id',
    { id },
  );
