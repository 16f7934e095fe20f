import { pick } from '../../common/pick.js';
import {
  announcementSchema,
  contentSchema,
  correctionSchema,
} from '../../common/schemas/announcements.js';
import { kindOfAudience } from '../../common/schemas/audience.js';
import {
  countAudience,
  deleteAnnouncement,
  deleteReads,
  insertAnnouncement,
  insertRead,
  lockAnnouncement,
  updateAnnouncement,
} from '../queries/announcements.js';
import {
  deleteAttachments,
  insertAttachments,
  rememberIfBulletin,
} from '../queries/attachments.js';
import { writeHistory } from '../queries/history.js';
import { tellOfNotice } from '../queries/messages.js';
import { settleEdit } from '../rules/edits.js';
import { checkAttachable, releaseFiles } from './attachments.js';
import { holdAudience } from './audiences.js';

const factsOf = (notice, schema) => pick(notice, Object.keys(schema.fields));

const subjectOf = ({ eventId, title }) => ({ eventId, about: { title } });

async function addressed(db, draft) {
  await holdAudience(db, draft);
  return { ...draft, audience: kindOfAudience(draft) };
}

export const readReach = async (db, draft, now) =>
  countAudience(db, await addressed(db, draft), now);

/** Whoever sends it gets their copy, but has nothing to read. */
async function publish(db, member, id, now) {
  await tellOfNotice(db, id, now);
  await insertRead(db, member, id, now);
}

export async function sendAnnouncement(db, member, draft, now) {
  const { attachmentIds = [], ...notice } = await addressed(db, draft);
  await checkAttachable(db, member, { ids: attachmentIds }, now);
  if (notice.linkFiles !== undefined)
    await rememberIfBulletin(db, { ...notice, attachmentIds });
  const { id } = await insertAnnouncement(
    db,
    { ...notice, sentBy: member.id },
    now,
  );
  await insertAttachments(db, id, attachmentIds);
  await publish(db, member, id, now);
  await writeHistory(db, [
    {
      action: 'notice.send',
      ...subjectOf(notice),
      after: factsOf(draft, announcementSchema),
    },
  ]);
  return id;
}

/** A correction is quiet, unless `notifyAgain` makes it unread news for its audience. */
export async function correctAnnouncement(db, member, id, edit, now) {
  const before = await lockAnnouncement(db, id);
  const changes = settleEdit(correctionSchema, before, edit);
  const after = factsOf({ ...before, ...changes }, contentSchema);
  const subject = subjectOf({ ...before, ...after });
  if (after.linkFiles !== before.linkFiles)
    await rememberIfBulletin(db, { ...before, ...after });
  await updateAnnouncement(db, id, changes, now);
  await writeHistory(db, [
    { action: 'notice.correct', ...subject, before, after },
  ]);

  if (changes.attachmentIds) {
    // The settled list may also hold what someone else attached.
    const ids = edit.attachmentIds.filter(one =>
      after.attachmentIds.includes(one),
    );
    await checkAttachable(
      db,
      member,
      { ids, attached: before.attachmentIds },
      now,
    );
    await deleteAttachments(db, id);
    await insertAttachments(db, id, after.attachmentIds);
    await releaseFiles(db, member, before, changes.keepFileIds);
  }
  if (changes.notifyAgain) {
    await deleteReads(db, id);
    await publish(db, member, id, now);
    await writeHistory(db, [{ action: 'notice.sendAgain', ...subject }]);
  }
}

export async function removeAnnouncement(db, member, id, { keepFiles }) {
  const notice = await lockAnnouncement(db, id);
  await deleteAnnouncement(db, id);
  await writeHistory(db, [
    {
      action: 'notice.delete',
      ...subjectOf(notice),
      before: pick(notice, ['title', 'body', 'committeeId', 'eventId']),
    },
  ]);
  await releaseFiles(db, member, notice, keepFiles ? notice.attachmentIds : []);
}
