import { randomUUID } from 'expo-crypto';
import { putArrival } from '../api/door.js';
import { selectClock, selectCurrentCode } from '../redux/clubsSlice.js';
import { selectRows, selectTaps, sendingStalled } from '../redux/doorSlice.js';
import { restored, store } from '../redux/store.js';
import { timeOn } from '../utils/clubClock.js';
import { following, isWaiting } from '../utils/door.js';
import { isRefusal } from '../utils/failures.js';
import { changeRows, loadRows } from './doorRows.js';
import { showWarning } from './feedback.js';

const RETRY_MS = 1500;

// Fewer than a browser's six connections, so that none ages in its queue.
const AT_ONCE = 4;

const onTheirWay = new Set();
let retry;

const personOf = ({ eventId, memberId }) => `${eventId} ${memberId}`;

/** Resolves to `{outcome}` or `{refusal}`, or to nothing without a definite answer. */
const put = ({ id, arrived, replaces, takesBack, tappedAt, ...place }) =>
  putArrival(place, {
    tapId: id,
    arrived,
    replaces,
    takesBack,
    // The device's clock may have been put back since.
    tappedMsAgo: Math.max(0, Date.now() - tappedAt),
  }).then(
    outcome => ({ outcome }),
    ({ code, status, values }) =>
      isRefusal({ code, status })
        ? { refusal: { code, status, values } }
        : undefined,
  );

const keep = change =>
  changeRows(change).catch(() => showWarning('attendance.door.deviceFull'));

/** Sends the taps that wait, each person's in order, until the server has answered all. */
function sendTaps() {
  clearTimeout(retry);
  selectTaps(store.getState())
    .filter(isWaiting)
    .forEach(async tap => {
      const person = personOf(tap);
      if (onTheirWay.has(person) || onTheirWay.size === AT_ONCE) return;
      onTheirWay.add(person);
      const answer = await put(tap);
      onTheirWay.delete(person);
      store.dispatch(sendingStalled(!answer));

      // A later tap may have replaced it meanwhile, or signing out removed it.
      if (answer && selectRows(store.getState())[tap.id])
        keep({ put: [{ ...tap, ...answer }] });
      clearTimeout(retry);
      retry = setTimeout(sendTaps, answer ? 0 : RETRY_MS);
    });
}

export function takeTap(event, { memberId, name }, arrived) {
  const { id: eventId, title, number } = event;
  const state = store.getState();
  const earlier = selectTaps(state).filter(
    tap => personOf(tap) === personOf({ eventId, memberId }),
  );
  const tap = {
    id: randomUUID(),
    clubCode: selectCurrentCode(state),
    eventId,
    event: { title, number },
    memberId,
    name,
    arrived,
    tappedAt: Date.now(),
    time: timeOn(selectClock(state)),
    ...following(earlier.filter(isWaiting).at(-1), arrived),
  };
  keep({ put: [tap], drop: earlier });
  sendTaps();
}

export function resendTaps(refused) {
  keep({ put: refused.map(({ refusal, ...tap }) => tap) });
  sendTaps();
}

export const dismissTaps = refused => keep({ drop: refused });

/** Takes up the taps that an earlier launch or another tab has left. */
export async function resumeTaps() {
  await Promise.all([loadRows(), restored]);
  sendTaps();
}
