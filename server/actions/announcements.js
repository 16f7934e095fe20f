import { Refusal } from '../../common/Refusal.js';
import {
  deleteAttachments,
  deleteReads,
  insertAnnouncement,
  insertAttachments,
  updateAnnouncement,
} from '../queries/announcements.js';
import { tellMembers } from '../queries/messages.js';

async function attach(db, id, documentIds = []) {
  const attached = await insertAttachments(db, id, documentIds);
  if (attached < documentIds.length) throw new Refusal('notFound');
}

const tellEveryone = (db, announcementId, now) =>
  tellMembers(db, { kind: 'announcement', announcementId }, now);

export async function sendAnnouncement(db, member, facts, now) {
  const { id } = await insertAnnouncement(
    db,
    { ...facts, sentBy: member.id },
    now,
  );
  await attach(db, id, facts.attachmentIds);
  await tellEveryone(db, id, now);
  return id;
}

/** A correction is quiet, unless `notifyAgain` makes it unread news for everyone. */
export async function correctAnnouncement(db, id, changes, now) {
  await updateAnnouncement(db, id, changes, now);
  if (changes.attachmentIds) {
    await deleteAttachments(db, id);
    await attach(db, id, changes.attachmentIds);
  }
  if (changes.notifyAgain) {
    await deleteReads(db, id);
    await tellEveryone(db, id, now);
  }
}
