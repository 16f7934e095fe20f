import { getDocumentAsync } from 'expo-document-picker';
import debounce from 'lodash.debounce';
import { Refusal } from '../common/Refusal.js';
import { platform } from '../platform/current.js';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { apiClient } from '../api/client.js';
import { ApiError } from '../api/ApiError.js';
import { getAccount } from '../api/me.js';
import { http } from '../api/http.js';
import { checkOnline } from '../api/network.js';
import { bearerOf } from '../api/tokens.js';

// Enough for 20 MB over a poor mobile connection.
const UPLOAD_TIMEOUT_MS = 600_000;

/** A file with its `name` and `size`, or null if none was chosen. */
export async function pickFile(types) {
  const { assets } = await getDocumentAsync({ type: types, base64: false });
  return assets?.[0] ?? null;
}

/** A large file may take minutes, so what times out is a pause in it. */
async function unlessStalled(transfer) {
  const stalled = new AbortController();
  const keepWaiting = debounce(
    () => stalled.abort(),
    apiClient.defaults.timeout,
  );
  keepWaiting();
  try {
    return await transfer(stalled.signal, keepWaiting);
  } finally {
    keepWaiting.cancel();
  }
}

/** Posts a picked file with text `fields`. `onProgress` hears from 0 to 1. */
export function upload(path, file, fields, { onProgress, ...config }) {
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== undefined && value !== null)
    .forEach(([name, value]) => form.append(name, value));
  form.append('file', platform.files.formPart(file));
  return unlessStalled((signal, keepWaiting) =>
    http.post(path, form, {
      ...config,
      identity: [file.uri, fields],
      adapter: 'xhr',
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
      onUploadProgress({ progress = 0 }) {
        // Once it has all gone, the server may need a while to read a roster.
        if (progress < 1) keepWaiting();
        else keepWaiting.cancel();
        onProgress?.(progress);
      },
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
    await unlessStalled(async (signal, onProgress) =>
      platform.files.download(place, {
        url: `${platform.apiUrl}${path}`,
        headers: { Authorization: await bearerOf(place.clubCode) },
        signal,
        onProgress,
      }),
    );
  } catch (error) {
    const { status } = error;
    // A download hears only the status. Any other call also hears why, and signs out.
    if (status === 401) await getAccount(place.clubCode).catch(() => {});
    const code = { 401: 'signedOut', 404: 'notFound' }[status];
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
