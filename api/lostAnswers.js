import { randomUUID } from 'expo-crypto';
import { selectCurrentCode } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { apiClient } from './client.js';
import { ApiError } from './ApiError.js';

// The member has already waited, so following up is brief.
const PAUSES_MS = [0, 1000];
const FOLLOW_UP_TIMEOUT_MS = 5000;

// Even a server's own fault may have struck just after it saved.
const leavesDoubt = ({ code, status }) =>
  status ? status >= 500 : code === 'unreachable';

const pause = ms =>
  new Promise(resolve => {
    setTimeout(resolve, ms);
  });

async function followUp(request, [ms, ...later] = PAUSES_MS) {
  if (ms) await pause(ms);
  return apiClient({ timeout: FOLLOW_UP_TIMEOUT_MS, ...request }).catch(
    error => {
      if (later.length === 0 || !leavesDoubt(error)) throw error;
      return followUp(request, later);
    },
  );
}

/** Silence, or a proxy's word that it met silence, is not reported as a failure. */
const unconfirmed = error =>
  error.status && error.status !== 504
    ? error
    : new ApiError({ code: 'unconfirmed' }, error);

export const sendUntilAnswered = request =>
  apiClient(request).catch(error => {
    if (!leavesDoubt(error)) throw error;
    return followUp(request).catch(again => {
      throw again.status < 500 ? again : unconfirmed(error);
    });
  });

const askOutcome = (clubCode, data) =>
  followUp({ method: 'POST', url: '/outcomes', data, clubCode });

// The last write under each top-level path, while nobody knows what became of it.
// Any other write there drops it, since that may have been its undoing.
const inDoubt = new Map();

/**
 * Sends a write with a key, and asks by that key if no answer comes. If that goes
 * unanswered too, the error's `findOut()` asks again, for `{saved, result}`, and
 * so does sending the same once more. `identity` stands for a body that is no JSON.
 */
export async function sendOnce({
  clubCode = selectCurrentCode(store.getState()),
  data,
  identity = data,
  ...config
}) {
  const { method, url: path } = config;
  const place = [clubCode, path.split('/')[1]].join();
  const content = JSON.stringify([method, path, identity]);
  const earlier = inDoubt.get(place);
  inDoubt.delete(place);
  if (earlier?.content === content) {
    const { saved, result } = await earlier.findOut();
    if (saved) return result;
  }

  const key = randomUUID();
  try {
    const headers = { ...config.headers, 'Idempotency-Key': key };
    return await apiClient({ ...config, clubCode, data, headers });
  } catch (error) {
    if (!leavesDoubt(error)) throw error;
    const findOut = () => {
      inDoubt.delete(place);
      return askOutcome(clubCode, { method, path, key }).catch(() => {
        inDoubt.set(place, { content, findOut });
        throw Object.assign(unconfirmed(error), { findOut });
      });
    };
    const { saved, result } = await findOut();
    if (saved) return result;
    throw error;
  }
}
