import { isAfter } from '../common/time.js';
import { platform } from '../platform/current.js';
import {
  clubChosen,
  messageSeen,
  selectAccounts,
  selectMemberships,
} from '../redux/clubsSlice.js';
import { messageOpened } from '../redux/openedMessageSlice.js';
import { persistor, restored, store } from '../redux/store.js';
import { timeOn } from '../utils/clubClock.js';
import { getMessages } from '../api/messages.js';
import { canNotify, notify } from './notifications.js';
import { refreshReads } from './queryClients.js';
import { isOutdatedReceipt } from './receipts.js';

// After weeks away, the rest wait on Home.
const MOST_AT_ONCE = 5;

const accountOf = ({ clubCode }) => selectAccounts(store.getState())[clubCode];

function isNews(message) {
  const { member, signedInAt, seenMessageIds } = accountOf(message) ?? {};
  return (
    member &&
    message.current &&
    !isAfter(signedInAt, message.createdAt) &&
    !seenMessageIds.includes(message.id)
  );
}

/** Shows a message once, whichever road it took. */
export async function showMessage(message) {
  await restored;
  if (!isNews(message)) return;
  store.dispatch(messageSeen(message));
  refreshReads(message.clubCode);
  await notify(message, {
    msToReply:
      Date.parse(message.deadlineAt) -
      Date.parse(timeOn(accountOf(message).clock)),
  });
  // In the background, the OS may stop the app as soon as this resolves.
  await persistor.flush();
}

async function catchUpOn({ club }) {
  const { items } = await getMessages(club.code);
  const news = items.filter(isNews);
  news.splice(MOST_AT_ONCE).forEach(old => store.dispatch(messageSeen(old)));
  await Promise.all(news.reverse().map(showMessage));
  await platform.notifications.dismissWhere(
    shown =>
      items.some(({ id, current }) => id === shown.id && !current) ||
      (shown.clubCode === club.code && isOutdatedReceipt(shown)),
  );
}

/** Brings the tray up to date for every club. One that cannot be reached waits for next time. */
export async function catchUp() {
  await restored;
  if (await canNotify())
    await Promise.allSettled(
      selectMemberships(store.getState()).map(catchUpOn),
    );
}

export async function openMessage(message) {
  await restored;
  const account = accountOf(message);
  if (!account) return;
  store.dispatch(clubChosen(account.club));
  store.dispatch(messageOpened(message));
}
