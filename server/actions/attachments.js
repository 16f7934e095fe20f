import { Refusal } from '../../common/Refusal.js';
import { audienceOf } from '../../common/schemas/audience.js';
import { canKeepFiles } from '../../common/schemas/announcements.js';
import {
  fileLooseFiles,
  holdAttachable,
  listLooseFiles,
} from '../queries/attachments.js';
import { writeHistory } from '../queries/history.js';
import { authorize } from '../rights.js';
import { documentEntry } from '../rules/history/documents.js';
import { refuseCrowdedEvent } from './documents.js';

/** To those `attached`, a member adds only their own uploads and documents that they manage. */
export async function checkAttachable(db, member, { ids, attached = [] }, now) {
  const documents = await holdAttachable(db, member, ids, now);
  if (documents.length < ids.length) throw new Refusal('notFound');
  documents
    .filter(({ id, unsent }) => !unsent && !attached.includes(id))
    .forEach(document => authorize(member, 'documents.manage', document));
}

/**
 * Sees to the files that a notice, given as it was, no longer carries. Those of `keptIds`
 * are filed with its committee, its event or the club. The clean-up deletes the rest.
 */
export async function releaseFiles(db, member, notice, keptIds = []) {
  const kept = await fileLooseFiles(
    db,
    keptIds.filter(id => notice.attachmentIds.includes(id)),
    audienceOf(notice),
  );
  if (kept.length > 0) {
    if (!canKeepFiles(notice)) throw new Refusal('nowhereToKeep');
    kept.forEach(document => authorize(member, 'documents.manage', document));
    await refuseCrowdedEvent(db, notice);
  }
  const dropped = await listLooseFiles(db, notice.attachmentIds);
  await writeHistory(db, [
    ...kept.map(after => documentEntry('document.keep', { after })),
    ...dropped.map(before => documentEntry('document.delete', { before })),
  ]);
}
