import { makeScratchFolder, removeFolder } from '../scratchFolders.js';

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
  const folder = await makeScratchFolder();
  endOf(res)
    .then(() => removeFolder(folder))
    // What cannot be removed now is left to the clean-up job.
    .catch(() => {});
  return folder;
}
