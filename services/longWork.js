import { randomUUID } from 'expo-crypto';
import { backedOut } from '../api/ApiError.js';
import { apiClient } from '../api/client.js';
import { getProgress } from '../api/progress.js';
import { selectCurrentCode, selectMember } from '../redux/clubsSlice.js';
import { store } from '../redux/store.js';
import { showSuccess } from './feedback.js';
import { hideWork, showWork } from './worksUnderWay.js';

// Most work is over before it needs to be shown, or asked after.
const BEAT_MS = 1000;

// What has left the app may still be queued in the device, on a slow line.
const DRAINING_MS = 60_000;

/** What is known of one work. Its `signal` aborts when it is stopped, or has not advanced for a while. */
function startWork(name, stage) {
  const ending = new AbortController();
  const memberId = selectMember(store.getState())?.id;
  const work = { id: randomUUID(), memberId, name, signal: ending.signal };
  let stall;
  return Object.assign(work, {
    advance(news, patienceMs = apiClient.defaults.timeout) {
      if (work.ended) return;
      clearTimeout(stall);
      stall = setTimeout(() => ending.abort(), patienceMs);
      Object.assign(work, news);
      if (work.shown) showWork({ ...work });
    },
    stage,
    stop() {
      work.stopped = true;
      ending.abort();
    },
    end() {
      work.ended = true;
      clearTimeout(stall);
      hideWork(work.id);
    },
  });
}

const isWithServer = ({ stage, fraction }) =>
  stage === 'sending' ? fraction === 1 : stage !== 'receiving';

/**
 * Runs a `transfer` that may take minutes, so what times out is a pause in it. It gets a
 * `signal` and `headers` for its request, and tells `onSent` and `onReceived` from 0 to 1.
 * Meanwhile its member sees how far it is, and can stop it, to the words of `stopped`.
 * One that proves to have been done counts as done, unless it `isStep` to something more.
 */
export async function asLongWork(
  { name, stage = 'working', stopped = 'work.stopped', isStep = false },
  transfer,
) {
  const clubCode = selectCurrentCode(store.getState());
  const work = startWork(name, stage);
  work.advance();
  const beat = setInterval(async () => {
    showWork({ ...Object.assign(work, { shown: true }) });
    if (!isWithServer(work)) return;
    const news = await getProgress(work.id, clubCode).catch(() => null);
    if (news?.stage && isWithServer(work)) work.advance(news);
  }, BEAT_MS);

  try {
    const result = await transfer({
      signal: work.signal,
      headers: { 'Work-Id': work.id },
      onSent: fraction =>
        work.advance(
          { stage: 'sending', fraction },
          fraction === 1 ? DRAINING_MS : undefined,
        ),
      onReceived: fraction => work.advance({ stage: 'receiving', fraction }),
    });
    if (isStep && work.stopped) throw backedOut();
    return result;
  } catch (error) {
    // Where a write's outcome could not be learned, its form must say so.
    if (!work.stopped || error.findOut) throw error;
    showSuccess(stopped);
    throw backedOut();
  } finally {
    clearInterval(beat);
    work.end();
  }
}
