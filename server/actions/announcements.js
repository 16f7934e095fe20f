import { Refusal } from '../../common/Refusal.js';
import { correctionSchema } from '../../common/schemas/announcements.js';
import {
  deleteAttachments,
  deleteReads,
  insertAnnouncement,
  insertAttachments,
  lockAnnouncement,
  updateAnnouncement,
} from '../queries/announcements.js';
import { tellMembers } from '../queries/messages.js';
import { settleEdit } from '../rules/edits.js';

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
export async function correctAnnouncement(db, id, edit, now) {
  const before = await lockAnnouncement(db, id);
  const changes = settleEdit(correctionSchema, before, edit);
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
