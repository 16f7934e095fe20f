import { getDocumentAsync } from 'expo-document-picker';
import { Refusal } from '../common/Refusal.js';
import { platform } from '../platform/current.js';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { LONGEST_CALL_MS } from '../api/client.js';
import { ApiError } from '../api/ApiError.js';
import { getAccount } from '../api/me.js';
import { http } from '../api/http.js';
import { checkOnline } from '../api/network.js';
import { bearerOf } from '../api/tokens.js';
import { asLongWork } from './longWork.js';

/** A file with its `name` and `size`, or null if none was chosen. */
export async function pickFile(types) {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  return assets?.[0] ?? null;
}

/** Posts a picked file with text `fields`. */
export function upload(
  path,
  file,
  fields,
  { stopped, isStep, ...config } = {},
) {
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .forEach(([name, value]) => form.append(name, value));
  form.append('file', platform.files.formPart(file));
  return asLongWork(
    { name: file.name, stage: 'sending', stopped, isStep },
    ({ signal, headers, onSent }) =>
      http.post(path, form, {
        ...config,
        identity: [file.uri, fields],
        adapter: 'xhr',
        timeout: LONGEST_CALL_MS,
        signal,
        headers,
        onUploadProgress: ({ progress = 0 }) => onSent(progress),
      }),
  );
}

const placeOf = ({ fileKey, fileName }) => ({
  clubCode: selectCurrentCode(store.getState()),
  fileKey,
  fileName,
});

async function download(path, place) {
  if (!(await checkOnline())) throw new Refusal('fileNotKept');
  try {
    await asLongWork(
      { name: place.fileName },
      async ({ signal, headers, onReceived }) =>
        platform.files.download(place, {
          url: `${platform.apiUrl}${path}`,
          headers: {
            ...headers,
            Authorization: await bearerOf(place.clubCode),
          },
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onReceived(
              totalBytes >= bytesWritten ? bytesWritten / totalBytes : null,
            ),
        }),
    );
  } catch (error) {
    if (error.code === 'backedOut') throw error;
    const { status } = error;
    // A download hears only the status. Any other call also hears why, and signs out.
    if (status === 401) await getAccount(place.clubCode).catch(() => {});
    const code = { 401: 'signedOut', 404: 'notFound', 413: 'tooMuchAtOnce' }[
      status
    ];
    throw new ApiError({ code, status }, error);
  }
}

export const isKept = file => platform.files.isKept(placeOf(file));

/** Opens a file that never changes: it is downloaded once, and kept until sign-out. */
export async function openKept(path, file) {
  const place = placeOf(file);
  if (!(await platform.files.isKept(place))) await download(path, place);
  await platform.files.open(place, file.mimeType);
}

/** Saves or shares a file that the server makes anew each time, or with a `mimeType` opens it. */
export async function downloadFresh(path, fileName, mimeType) {
  const place = placeOf({ fileKey: 'fresh', fileName });
  await download(path, place);
  await platform.files.open(place, mimeType);
}
