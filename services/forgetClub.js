import { platform } from '../platform/current.js';
import { signedOut } from '../redux/clubsSlice.js';
import { persistor, store } from '../redux/store.js';
import { dropRows } from './doorRows.js';
import { dropLeftovers } from './leftoverTicks.js';
import { dropReads } from './queryClients.js';
import { removeToken } from '../api/tokens.js';

/** Leaves nothing of a club on this device but its code, its name and any unsent reply. */
export async function forgetClub(clubCode) {
  store.dispatch(signedOut(clubCode));
  dropReads(clubCode);
  await Promise.all([
    removeToken(clubCode),
    persistor.flush(),
    dropRows(row => row.clubCode === clubCode),
    dropLeftovers(clubCode),
    platform.notifications.dismissWhere(shown => shown.clubCode === clubCode),
    platform.files.forgetFiles(clubCode),
  ]);
}
