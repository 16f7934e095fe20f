import { platform } from '../platform/current.js';
import { accountUpdated, signedOut } from '../redux/clubsSlice.js';
import { selectTaps } from '../redux/doorSlice.js';
import { persistor, store } from '../redux/store.js';
import { dropRows } from './doorRows.js';
import { dropLeftovers } from './leftoverTicks.js';
import { dropReads } from './queryClients.js';
import { removeToken } from '../api/tokens.js';

/** Leaves nothing of a club on this device but its code, its name and any unsent reply. */
export async function forgetClub(clubCode, { keepsReceipts } = {}) {
  platform.restoreKeys?.remove(clubCode);
  store.dispatch(signedOut(clubCode));
  dropReads(clubCode);
  await Promise.all([
    removeToken(clubCode),
    persistor.flush(),
    dropRows(row => row.clubCode === clubCode),
    dropLeftovers(clubCode),
    platform.notifications.dismissWhere(
      shown =>
        shown.clubCode === clubCode && !(keepsReceipts && shown.isReceipt),
    ),
    platform.files.forgetFiles(clubCode),
  ]);
}

/** A sign-in that was ended from elsewhere gave no warning, so Sign-in says why, and what it cost. */
export function forgetEndedSignIn(code, endReason) {
  const { length: lostTaps } = selectTaps(store.getState()).filter(
    tap => tap.clubCode === code && !tap.outcome,
  );
  store.dispatch(accountUpdated({ code, endReason, lostTaps }));
  // A press on a notification may be what found this out, and must still get its answer.
  return forgetClub(code, { keepsReceipts: true });
}
