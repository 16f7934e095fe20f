import { onlineManager } from '@tanstack/react-query';
import { platform } from '../platform/current.js';
import { selectClub, selectCurrentCode } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { forgetLink } from './links.js';
import { dropReads } from './queryClients.js';

/** Keeps crash reports tagged with the open club's id, and with nothing else. */
export function tagCrashReports() {
  let tagged;
  store.subscribe(() => {
    const clubId = selectClub(store.getState())?.id ?? '';
    if (clubId !== tagged) platform.crashReports?.tagClub(clubId);
    tagged = clubId;
  });
}

export const reportCrash = error => platform.crashReports?.record(error);

/** Clears what could make the screens crash again as soon as they are drawn. */
export function recoverFromCrash() {
  forgetLink();
  // An older version may have saved them. Offline, they are all there is.
  if (onlineManager.isOnline()) dropReads(selectCurrentCode(store.getState()));
}
