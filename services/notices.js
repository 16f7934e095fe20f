import { titleFor } from '../utils/files.js';
import { ApiError } from '../api/ApiError.js';
import { uploadDocument } from './documents.js';
import { correctNotice, sendNotice } from '../api/notices.js';

// A second try reuses the files that arrived, each by its place on the device.
const arrived = new Map();

/** Whatever became of its file, there is no doubt that the notice has not gone. */
function failNotice(error) {
  throw error.findOut ? new ApiError({}, error) : error;
}

async function attachmentIdOf({ id, category, title, ...file }) {
  if (id) return id;
  const upload = `${category} ${title} ${file.uri}`;
  if (!arrived.has(upload)) {
    const fields = {
      title: title ?? titleFor(file),
      category,
      purpose: 'notice',
    };
    arrived.set(upload, await uploadDocument(file, fields).catch(failNotice));
  }
  return arrived.get(upload).id;
}

async function withAttachmentIds({ files, category, ...words }) {
  const attachmentIds = await files?.reduce(
    async (earlier, file) => [...(await earlier), await attachmentIdOf(file)],
    [],
  );
  // A picked file may have come back as an attached one, after a lost answer.
  return { ...words, attachmentIds: files && [...new Set(attachmentIds)] };
}

/** Uploads the new files one by one, then sends the notice, or with an `id` corrects it. */
export async function saveNotice({ id, was, to, ...fields }) {
  const notice = await withAttachmentIds({ ...to, ...fields });
  return id
    ? correctNotice(id, {
        ...notice,
        was: await withAttachmentIds(was),
      })
    : sendNotice(notice);
}
