import { limits } from '../common/limits.js';
import { Refusal } from '../common/Refusal.js';
import { openKept, pickFile, upload } from './files.js';

export const openDocument = document =>
  openKept(`/documents/${document.id}/file`, document);

/** Refuses at once what the server would refuse only after a long upload. */
export async function pickDocument() {
  const file = await pickFile();
  if (file?.size === 0) throw new Refusal('emptyFile');
  if (file?.size > limits.uploadBytes) {
    throw new Refusal('fileTooLarge', {
      megabytes: limits.uploadBytes / 2 ** 20,
    });
  }
  return file;
}

// A phone sends the part's own name percent-encoded.
export const uploadDocument = (file, fields) =>
  upload(
    '/documents',
    file,
    { ...fields, fileName: file.name },
    { isStep: fields.purpose === 'notice' },
  );
