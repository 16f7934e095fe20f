import { deleteAbandonedFiles } from '../queries/unscoped/documents.js';
import { deleteExpired } from '../queries/unscoped/expired.js';
import { removeAbandonedFolders } from '../scratchFolders.js';

export async function cleanUp({ database, clock }) {
  await deleteExpired(database, clock.now());
  await deleteAbandonedFiles(database, clock.now());
  await removeAbandonedFolders();
}
