import {
  MutationCache,
  notifyManager,
  QueryClient,
} from '@tanstack/react-query';
import { clubReadsDropped } from '../redux/savedReadsSlice.js';
import { store } from '../redux/store.js';
import { isFailure } from '../utils/failures.js';
import { showFailure, showSuccess } from './feedback.js';
import { keepReads } from './savedReads.js';

// By default a tap's result is drawn from a timer, a frame later.
notifyManager.setScheduler(queueMicrotask);

const caches = new Map();

/**
 * After any write, whatever is on screen is read again, so no screen lists what
 * it outdates. A mutation's `meta.done` and `meta.failed` are its toasts' keys, the
 * first perhaps as a function of what was sent. With `meta.quiet` it fails without one.
 */
function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5000,
        gcTime: Infinity,
        retry: (failures, { status }) => failures < 1 && status >= 500,
      },
      // By default a write made offline would be replayed later, unasked.
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onSuccess(data, variables, context, { meta }) {
        const { done } = meta ?? {};
        if (done)
          showSuccess(typeof done === 'function' ? done(variables) : done);
      },
      onError(error, variables, context, { meta }) {
        if (!meta?.quiet && isFailure(error)) showFailure(error, meta?.failed);
      },
      onSettled(data, error, variables, context, { meta }) {
        // After a conflict or a lost answer, too, the screen may be behind the times.
        const outdated = error
          ? error.status === 409 || error.code === 'unconfirmed'
          : !meta?.changesNothing;
        if (outdated) client.invalidateQueries();
      },
    }),
  });
  return client;
}

/** Each club has a cache of its own, so that two clubs' data cannot mix. */
export function queryClientFor(clubCode) {
  if (!caches.has(clubCode)) {
    const client = createQueryClient();
    caches.set(clubCode, { client, stopSaving: keepReads(client, clubCode) });
  }
  return caches.get(clubCode).client;
}

// By query cache, so that each club has its own, which go when it is signed out of.
const drafts = new WeakMap();

/** By screen, the input of saves that failed after their screen was left. */
export function draftsOf(client) {
  if (!drafts.has(client)) drafts.set(client, new Map());
  return drafts.get(client);
}

export const hasUnsavedWork = () =>
  [...caches.values()].some(
    ({ client }) => client.isMutating() > 0 || draftsOf(client).size > 0,
  );

export const refreshReads = clubCode =>
  caches.get(clubCode)?.client.invalidateQueries();

/** After a change of rights: the screen in front is read again, and all else forgotten. */
export function renewReads(clubCode) {
  caches.get(clubCode)?.client.resetQueries({ type: 'inactive' });
  store.dispatch(clubReadsDropped(clubCode));
  refreshReads(clubCode);
}

/** Forgets what was read of a club, in memory and on the device. */
export function dropReads(clubCode) {
  const cache = caches.get(clubCode);
  cache?.stopSaving();
  cache?.client.clear();
  caches.delete(clubCode);
  store.dispatch(clubReadsDropped(clubCode));
}
