import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PREFIX = 'tsudoi-scratch-';

// Longer than any request, since other servers may share the place.
const ABANDONED_AFTER_MS = 6 * 3_600_000;

export const makeScratchFolder = () => mkdtemp(join(tmpdir(), PREFIX));

export const removeFolder = folder =>
  rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** What a killed server left, which may be a club's roster. */
export async function removeAbandonedFolders() {
  const names = await readdir(tmpdir());
  await Promise.allSettled(
    names
      .filter(name => name.startsWith(PREFIX))
      .map(async name => {
        const folder = join(tmpdir(), name);
        const { mtimeMs } = await stat(folder);
        if (Date.now() - mtimeMs > ABANDONED_AFTER_MS)
          await removeFolder(folder);
      }),
  );
}
