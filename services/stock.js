import { onlineManager } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { selectCurrentCode, selectMember } from '../redux/clubsSlice.js';
import { readDropped } from '../redux/savedReadsSlice.js';
import { persistor, store } from '../redux/store.js';
import { queryClientFor } from './queryClients.js';
import { isBehindHome, readComing, readRoster } from './stockList.js';

// After a screen's last read, time for it to be drawn.
const CALM_MS = 1000;
const STOCK_LIFE_MS = 5 * 60_000;

const letTapsIn = () =>
  new Promise(resolve => {
    setTimeout(resolve);
  });

/** A screen in front reads for itself, and a long list behind it keeps its place. */
const isInUse = query =>
  query.isActive() ||
  (query.getObserversCount() > 0 && query.state.data?.pages?.length > 1);

/** A screen of quick taps, such as the door, marks its read `undisturbed`. */
const isBusy = client =>
  client.isFetching() ||
  client.isMutating() ||
  client
    .getQueryCache()
    .findAll({ type: 'active' })
    .some(({ meta }) => meta?.undisturbed);

async function stockUp(client, clubCode, round) {
  const { askedAt } = round;
  const cache = client.getQueryCache();
  const { reads, isWithdrawn } = await readComing();
  // If only the roster fails, the rest is still worth having.
  const roster = await readRoster(client, clubCode).catch(() => []);

  await [...roster, ...reads].reduce(async (earlier, [queryKey, data]) => {
    await earlier.then(letTapsIn);
    const query = cache.find({ queryKey });
    const isBetter =
      query && (isInUse(query) || query.state.dataUpdatedAt >= askedAt);
    // As old as can be: its screen shows it at once, and reads it again.
    if (!round.outdated && !isBetter)
      client.setQueryData(queryKey, data, { updatedAt: 0 });
  }, Promise.resolve());

  cache.getAll().forEach(query => {
    const { data, dataUpdatedAt } = query.state;
    if (!data || dataUpdatedAt >= askedAt || query.getObserversCount() > 0)
      return;
    if (round.outdated || !isWithdrawn(query.queryKey, data)) return;
    cache.remove(query);
    store.dispatch(readDropped({ clubCode, key: query.queryHash }));
  });
}

/** For a turn in the background: an app that was updated unopened may have had to drop it all. */
export async function stockIfBare() {
  if (!selectMember(store.getState())) return;
  const clubCode = selectCurrentCode(store.getState());
  const client = queryClientFor(clubCode);
  if (client.getQueryData(['home'])) return;
  // The next turn tries again.
  await stockUp(client, clubCode, { askedAt: Date.now() }).catch(() => {});
  await persistor.flush();
}

/**
 * Keeps what a member needs offline among the open club's saved reads, by reading it
 * whenever the screens have finished their own. Returns the function that stops this.
 */
export function keepStocked(client, clubCode) {
  let latest = { outdated: true };

  const stockIfDue = debounce(async () => {
    if (!onlineManager.isOnline() || isBusy(client)) return;
    const isFresh =
      !latest.outdated && Date.now() - latest.askedAt < STOCK_LIFE_MS;
    if (isFresh && !(latest.done && isBehindHome(client))) return;

    latest.outdated = true;
    const round = { askedAt: Date.now() };
    latest = round;
    try {
      await stockUp(client, clubCode, round);
      round.done = true;
    } catch {
      // The next read that succeeds tries again.
      round.outdated = true;
    }
  }, CALM_MS);

  const unsubscribe = client.getQueryCache().subscribe(({ action }) => {
    // A write or a change of rights outdates the stock, even one that is on its way.
    if (action?.type === 'invalidate') latest.outdated = true;
    if (action?.type === 'success' && !action.manual) stockIfDue();
  });

  return () => {
    unsubscribe();
    stockIfDue.cancel();
    latest.outdated = true;
  };
}
