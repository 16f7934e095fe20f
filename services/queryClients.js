import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showFailure, showSuccess } from './feedback.js';

const clients = new Map();

/**
 * After any write, whatever is on screen is read again, so no screen lists what
 * it outdates. A mutation's `meta.done` and `meta.failed` are its toasts' keys.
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
        if (meta?.done) showSuccess(meta.done);
      },
      onError(error, variables, context, { meta }) {
        showFailure(error, meta?.failed);
      },
      onSettled(data, error, variables, context, { meta }) {
        // A conflict, too, means that the screen is behind the times.
        const outdated = error ? error.status === 409 : !meta?.changesNothing;
        if (outdated) client.invalidateQueries();
      },
    }),
  });
  return client;
}

/** Each club has a cache of its own, so that two clubs' data cannot mix. */
export function queryClientFor(clubCode) {
  if (!clients.has(clubCode)) clients.set(clubCode, createQueryClient());
  return clients.get(clubCode);
}

export const dropQueryClient = clubCode => clients.get(clubCode)?.clear();
