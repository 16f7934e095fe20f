import { limits } from '../../common/limits.js';
import { may, verbsOf, withVerbs } from '../rights.js';
import { listAttachmentIds } from './attachments.js';
import {
  attends,
  audienceNames,
  committeeOf,
  hearsOfNotice,
  viewer,
  viewerHearsOfNotice,
  viewerSeesNotice,
} from './audience.js';
import { attachmentsOf, eachWithVerbs } from './documents.js';
import { jsonRow, jsonRows } from './fragments.js';
import { senderNameOf } from './names.js';
import { readPage } from './pages.js';

// A look-up by key for each row: "not exists" may be planned as a scan of years of reads.
const isUnreadBy = memberId => `(
  select r.read_at from announcement_reads r
  where r.announcement_id = a.id and r.member_id = ${memberId}) is null`;

// The secretariat can open every notice, but need not read those that are for others.
const IS_UNREAD = `(for_viewer and ${isUnreadBy('$viewerId')})`;

const SUMMARY_FIELDS = `
  a.id, a.title, a.sent_at as "sentAt", a.corrected_at as "correctedAt",
  ${IS_UNREAD} as unread, a.audience, ${audienceNames('a')}`;

// Every road to a notice starts here, so that none can skip this check.
// "offset 0" keeps `for_viewer` from being planned again wherever it is used.
const selectVisible = fields => `
  select ${fields}
  from announcements a, lateral (select ${viewerHearsOfNotice('a')} as for_viewer offset 0) once
  where a.club_id = $club and ${viewerSeesNotice('a', 'for_viewer')}`;

const NEWEST_FIRST = 'order by a.sent_at desc, a.id desc';

const IS_FRESH = `a.sent_at > $now::timestamptz - interval '${limits.badgeDaysBack} days'`;

/** Home's three, and the tab's badge. `recent` is worked out only as far as they read it. */
export const SELECT_LATEST_NOTICES = `
  with recent as (
    ${selectVisible('id, title, sent_at, corrected_at, audience, committee_id, event_id, for_viewer')}
    ${NEWEST_FIRST} limit 100)
  select ${jsonRows(`select ${SUMMARY_FIELDS} from recent a limit 3`)} as announcements,
    count(*) filter (where ${IS_FRESH} and ${IS_UNREAD}) as "unreadCount"
  from (table recent limit (
    select count(*) from announcements a where a.club_id = $club and ${IS_FRESH})) a`;

const FROM_AUDIENCE = `from members m where ${hearsOfNotice('a', 'm')}`;

const READERSHIP = jsonRow(`
  select count(*) as members, count(*) filter (where ${isUnreadBy('m.id')}) as unread
  ${FROM_AUDIENCE}`);

export const listAnnouncements = (db, member, { after }, now) =>
  readPage(
    db,
    {
      select: selectVisible,
      fields: SUMMARY_FIELDS,
      row: 'a',
      order: { 'a.sent_at': 'timestamptz' },
    },
    { ...viewer(member), after, now },
  );

const selectDetails = member =>
  selectVisible(`
    ${SUMMARY_FIELDS}, a.body, a.sent_by as "sentBy", a.link_files as "linkFiles",
    ${senderNameOf('a')} as "senderName",
    ${committeeOf('a')} as "committeeId", a.event_id as "eventId",
    ${attachmentsOf('a')} as attachments
    ${verbsOf(member).includes('notices.manage') ? `, ${READERSHIP} as readership` : ''}`);

const detailFor = (member, { attachments, readership, ...notice }) => ({
  ...withVerbs(member, notice),
  attachments: eachWithVerbs(member, attachments),
  attachmentIds: attachments.map(file => file.id),
  ...(may(member, 'notices.manage', notice) && { readership }),
});

/** An announcement as this member may see it. Only those who manage it get `readership`. */
export async function findAnnouncement(db, member, id, now) {
  const row = await db.one(`${selectDetails(member)} and a.id = $id`, {
    ...viewer(member),
    id,
    now,
  });
  return detailFor(member, row);
}

export async function listAnnouncementDetails(db, member, ids, now) {
  const rows = await db.many(
    `${selectDetails(member)} and a.id = any($ids) ${NEWEST_FIRST}`,
    { ...viewer(member), ids, now },
  );
  return rows.map(row => detailFor(member, row));
}

export async function listYetToRead(db, member, id, now) {
  await db.one(`${selectVisible('a.id')} and a.id = $id`, {
    ...viewer(member),
    id,
    now,
  });
  return db.many(
    `select m.id as "memberId", m.name, m.kana
     from announcements a join members m on ${hearsOfNotice('a', 'm')}
     where a.club_id = $club and a.id = $id and ${isUnreadBy('m.id')}
     order by m.sort_key, m.id`,
    { id, now },
  );
}

/** How many `members` a notice would reach if it were sent now. */
export const countAudience = (db, draft, now) =>
  db.one(
    `select (select count(*) ${FROM_AUDIENCE}) as members
     from (values (null::uuid, $audience::text, $committeeId::uuid, $eventId::uuid))
       as a (id, audience, committee_id, event_id)`,
    { ...draft, now },
  );

export const insertAnnouncement = (db, notice, now) =>
  db.one(
    `insert into announcements (club_id, title, body, audience, committee_id, event_id,
       link_files, sent_by, sent_at)
     values ($club, $title, $body, $audience, $committeeId, $eventId, $linkFiles, $sentBy, $now)
     returning id`,
    { linkFiles: false, ...notice, now },
  );

/** An announcement as stored. Its event is held too, and first, as deleting that does. */
export async function lockAnnouncement(db, id) {
  await db.run(
    `select from events e join announcements a on a.event_id = e.id
     where a.club_id = $club and a.id = $id for no key update of e`,
    { id },
  );
  const notice = await db.one(
    `select title, body, audience, committee_id as "committeeId", event_id as "eventId",
       link_files as "linkFiles"
     from announcements where club_id = $club and id = $id for no key update`,
    { id },
  );
  // A statement that waited for the lock would still see the files from before it.
  return { ...notice, attachmentIds: await listAttachmentIds(db, id) };
}

export const updateAnnouncement = (db, id, { title, body, linkFiles }, now) =>
  db.run(
    `update announcements
     set title = coalesce($title, title), body = coalesce($body, body),
       link_files = coalesce($linkFiles, link_files), corrected_at = $now
     where club_id = $club and id = $id`,
    { id, title, body, linkFiles, now },
  );

export const deleteAnnouncement = (db, id) =>
  db.run('delete from announcements where club_id = $club and id = $id', {
    id,
  });

/** Lets the attenders of events that are about to be deleted keep their notices. */
export const keepNoticesOf = (db, eventIds) =>
  db.run(
    `insert into announcement_attenders (club_id, announcement_id, member_id)
     select a.club_id, a.id, m.id
     from announcements a join events e on e.id = a.event_id
     join members m on m.club_id = $club and ${attends('e', 'm')}
     where a.club_id = $club and e.id = any($eventIds)`,
    { eventIds },
  );

/** The first reading is the one that is kept. */
export const insertRead = (db, member, id, now) =>
  db.one(
    `with found as (
       ${selectVisible('a.id')} and a.id = $id for key share of a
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
