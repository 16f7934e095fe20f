import { limits } from '../common/limits.js';
import { isAfter } from '../common/time.js';
import { accountUpdated, selectAccounts } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { timeOn } from '../utils/clubClock.js';
import { getNotice, markRead } from '../api/notices.js';
import { queryClientFor, refreshReads } from './queryClients.js';

// A notice's read mark, `{id, correctedAt}`, stays on the device until the server has it.

const DAY_MS = 86_400_000;

const accountAt = code => selectAccounts(store.getState())[code];
const marksOf = code => accountAt(code).readMarks ?? [];
const othersThan = (code, { id }) =>
  marksOf(code).filter(mark => mark.id !== id);
const keep = (code, readMarks) =>
  store.dispatch(accountUpdated({ code, readMarks }));

const underWay = new Set();

async function deliver(code, mark, send) {
  if (underWay.has(mark.id)) return;
  underWay.add(mark.id);
  const isSettled = await send().then(
    () => true,
    ({ status }) => status === 404,
  );
  underWay.delete(mark.id);
  if (!isSettled) return;
  keep(code, othersThan(code, mark));
  refreshReads(code);
}

function showAsRead(code, { id, sentAt }) {
  const edit = (key, change) =>
    queryClientFor(code).setQueryData(key, data => data && change(data), {
      updatedAt: 0,
    });
  const read = notice =>
    notice.id === id ? { ...notice, unread: false } : notice;
  const leavesBadge = Date.parse(sentAt) + limits.badgeDaysBack * DAY_MS;
  const counted = isAfter(leavesBadge, timeOn(accountAt(code).clock)) ? 1 : 0;

  edit(['notice', id], read);
  edit(['notices'], list => ({
    ...list,
    pages: list.pages.map(page => ({ ...page, items: page.items.map(read) })),
  }));
  edit(['home'], home => ({
    ...home,
    announcements: home.announcements.map(read),
    unreadCount: Math.max(0, home.unreadCount - counted),
  }));
}

/** The lists and the badge follow at once, online or not. */
export function noteRead(code, notice) {
  const { id, correctedAt } = notice;
  if (!marksOf(code).some(mark => mark.id === id)) showAsRead(code, notice);
  keep(code, [...othersThan(code, notice), { id, correctedAt }]);
  deliver(code, notice, () => markRead(id, code));
}

/** A notice that has been corrected since it was read stays unread. */
export const resendReadMarks = code =>
  marksOf(code).forEach(mark =>
    deliver(code, mark, async () => {
      const { correctedAt } = await getNotice(mark.id, code);
      if (correctedAt === mark.correctedAt) await markRead(mark.id, code);
    }),
  );
