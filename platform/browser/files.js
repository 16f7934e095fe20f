import { fitName } from '../../common/fileNames.js';

// A file's place on this device is `{clubCode, fileKey, fileName}`.

const REVOKE_AFTER_MS = 60_000;

const cacheNameOf = clubCode => `files.${clubCode}`;

const entryOf = ({ fileKey, fileName }) =>
  `/${fileKey}?${new URLSearchParams({ fileName })}`;

const find = place =>
  caches.match(entryOf(place), { cacheName: cacheNameOf(place.clubCode) });

/** A picked file, as FormData takes it. */
export const formPart = picked => picked.file;

export const isKept = async place => Boolean(await find(place));

/** Keeps all of a file or none of it. A refusal rejects with its `status`. */
export async function download(place, { url, headers, signal, onProgress }) {
  // Opened first, so that a sign-out meanwhile takes this file with it.
  const cache = await caches.open(cacheNameOf(place.clubCode));
  const response = await fetch(url, { headers, signal });
  const { ok, status } = response;
  if (!ok) throw Object.assign(new Error('Download refused'), { status });
  const totalBytes = Number(response.headers.get('Content-Length'));
  let bytesWritten = 0;
  const watched = new TransformStream({
    transform(chunk, stream) {
      bytesWritten += chunk.length;
      onProgress({ bytesWritten, totalBytes });
      stream.enqueue(chunk);
    },
  });
  const body = response.body.pipeThrough(watched);
  await cache.put(entryOf(place), new Response(body));
}

/** Hands a kept file to the browser's downloads. */
export async function open(place) {
  const bytes = await (await find(place)).blob();
  // Without its type, an HTML file cannot run as a page of this origin.
  const href = URL.createObjectURL(
    new Blob([bytes], { type: 'application/octet-stream' }),
  );
  const link = document.createElement('a');
  Object.assign(link, { href, download: fitName(place.fileName) }).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_AFTER_MS);
}

export const forgetFiles = clubCode => caches.delete(cacheNameOf(clubCode));
