import { titleFor } from '../utils/files.js';
import { uploadDocument } from './documents.js';
import { create, http } from './http.js';

export const getNotices = after =>
  http.get('/announcements', { params: { after } });
export const getNotice = id => http.get(`/announcements/${id}`);
export const getYetToRead = id => http.get(`/announcements/${id}/unread`);
export const markRead = id => http.post(`/announcements/${id}/read`);
export const withdrawNotice = id => http.delete(`/announcements/${id}`);

// A second try reuses the files that arrived. Its notice is then the same
// request as before, so it cannot be announced twice.
const arrived = new WeakMap();

async function attachmentIdOf(file, category, onProgress) {
  if (file.id) return file.id;
  if (arrived.get(file)?.category !== category) {
    const fields = { title: titleFor(file), category, purpose: 'notice' };
    arrived.set(file, await uploadDocument(file, fields, onProgress));
  }
  return arrived.get(file).id;
}

/** Uploads the new files one by one, then sends the notice, or with an `id` corrects it. */
export async function saveNotice(
  id,
  { files, category, ...words },
  onProgress,
) {
  const attachmentIds = await files.reduce(
    async (earlier, file) => [
      ...(await earlier),
      await attachmentIdOf(file, category, onProgress),
    ],
    [],
  );
  const notice = { ...words, attachmentIds };
  return id
    ? http.patch(`/announcements/${id}`, notice)
    : create('/announcements', notice);
}
