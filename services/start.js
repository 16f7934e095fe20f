import { focusManager, onlineManager } from '@tanstack/react-query';
import { platform } from '../platform/current.js';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { persistor, restored, SETTINGS_KEY, store } from '../redux/store.js';
import { followAccounts } from './account.js';
import { tagCrashReports } from './crashes.js';
import { isDoorKey } from './doorRows.js';
import { resumeTaps } from './doorTaps.js';
import { restoreSignIns } from './keptSignIns.js';
import { followLinks } from './links.js';
import { catchUp, openMessage, showMessage } from './messages.js';
import { watchNetwork } from '../api/network.js';
import { adoptAccounts } from './otherTabs.js';
import { hasUnsavedWork } from './queryClients.js';
import { retryReplyActions, takeReplyAction } from './replyActions.js';
import { watchSignIns } from './signIn.js';
import { reportSignOuts } from './signOut.js';
import { stockIfBare } from './stock.js';

/** Sends what was waiting first, so that nothing it answers comes back as news. */
async function exchangeNews() {
  await Promise.allSettled([retryReplyActions(), reportSignOuts()]);
  await catchUp();
}

/** Starts what runs beside the screens. Settles when they may be shown. */
export function startServices() {
  const { opening, page, pushGateway, watchWakeUps } = platform;
  tagCrashReports();
  followAccounts();
  exchangeNews();

  pushGateway?.onReceive(showMessage);
  pushGateway?.onAction(takeReplyAction);
  watchWakeUps?.({
    onAction: takeReplyAction,
    onOpen: openMessage,
    onTurn: () => exchangeNews().then(stockIfBare),
  });
  page?.watchOtherTabs(key => key === SETTINGS_KEY, adoptAccounts);
  page?.watchOtherTabs(isDoorKey, resumeTaps);
  page?.followReleases(hasUnsavedWork);
  // Another tab may have found the club while this one was asking for it.
  store.subscribe(() => selectCurrentCode(store.getState()) && opening?.drop());
  onlineManager.subscribe(online => online && exchangeNews());
  focusManager.subscribe(inFront =>
    inFront ? exchangeNews() : persistor.flush(),
  );

  return Promise.allSettled([
    restored,
    watchNetwork(),
    resumeTaps(),
    // A return from signing in puts the link back first.
    restoreSignIns().then(watchSignIns).then(followLinks),
  ]);
}
