import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

// A file's place on this device is `{clubCode, fileKey, fileName}`.

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// What a file system or Android's java.net.URI would refuse in a name.
const UNSAFE = /^\.|[/\\:*?"<>|[\]^\p{Cc}]/gu;

// A name holds 255 bytes, and a character takes up to four. The end has the extension.
const OVERLONG = /^(.{50}).+(.{12})$/su;

const clubFolder = clubCode => new Directory(Paths.document, 'files', clubCode);

const fileAt = ({ clubCode, fileKey, fileName }) =>
  new File(
    clubFolder(clubCode),
    fileKey,
    fileName.replace(UNSAFE, '_').replace(OVERLONG, '$1…$2'),
  );

/** A picked file, as FormData takes it. Android refuses a part with no type. */
export const formPart = ({ uri, name, mimeType }) => ({
  uri,
  name,
  type: mimeType ?? 'application/octet-stream',
});

export const isKept = async place => fileAt(place).exists;

/** Keeps all of a file or none of it. A refusal rejects with its `status`. */
export async function download(place, { url, ...options }) {
  const file = fileAt(place);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  const partial = new File(file.parentDirectory, `${randomUUID()}.part`);
  try {
    await File.downloadFileAsync(url, partial, options);
    await partial.move(file, { overwrite: true });
  } catch (error) {
    if (partial.exists) partial.delete();
    // The library gives the status only in its message.
    const [, status] = /has status:? (\d{3})/.exec(error.message) ?? [];
    throw Object.assign(error, { status: status && Number(status) });
  }
}

/** Shows a kept file in the system's viewer, or with no `mimeType` shares it. */
export async function open(place, mimeType) {
  const file = fileAt(place);
  const share = () => shareAsync(file.uri, { mimeType });
  if (Platform.OS !== 'android' || !mimeType) return share();
  // This rejects when no app views the type.
  return startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(share);
}

export async function forgetFiles(clubCode) {
  const folder = clubFolder(clubCode);
  if (folder.exists) folder.delete();
}
