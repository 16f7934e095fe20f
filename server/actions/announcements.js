import { Refusal } from '../../common/Refusal.js';
import {
  announcementSchema,
  correctionSchema,
} from '../../common/schemas/announcements.js';
import {
  deleteAnnouncement,
  deleteAttachments,
  deleteReads,
  insertAnnouncement,
  insertAttachments,
  lockAnnouncement,
  updateAnnouncement,
} from '../queries/announcements.js';
import { writeHistory } from '../queries/history.js';
import { tellMembers } from '../queries/messages.js';
import { settleEdit } from '../rules/edits.js';
import { pick } from '../rules/history/entries.js';

const factsOf = notice => pick(notice, Object.keys(announcementSchema.fields));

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
  await writeHistory(db, [
    {
      action: 'notice.send',
      about: pick(facts, ['title']),
      after: factsOf(facts),
    },
  ]);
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
  const after = factsOf({ ...before, ...changes });
  const about = pick(after, ['title']);
  await writeHistory(db, [{ action: 'notice.correct', about, before, after }]);
  if (changes.notifyAgain) {
    await deleteReads(db, id);
    await tellEveryone(db, id, now);
    await writeHistory(db, [{ action: 'notice.sendAgain', about }]);
  }
}

export async function removeAnnouncement(db, id) {
  const { title, body } = await deleteAnnouncement(db, id);
  await writeHistory(db, [
    { action: 'notice.delete', about: { title }, before: { title, body } },
  ]);
}
