import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Resolves once a response has gone, or its caller has. */
export function endOf(res) {
  res.locals.end ??= new Promise(resolve => {
    if (res.closed) resolve();
    else res.once('close', resolve);
  });
  return res.locals.end;
}

/** A private folder, which lasts as long as this response. */
export async function scratchFolder(res) {
  const folder = await mkdtemp(join(tmpdir(), 'tsudoi-'));
  endOf(res)
    .then(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }))
    // What cannot be removed now is left to the system's own clean-up.
    .catch(() => {});
  return folder;
}
