import { replaceEqualDeep } from '@tanstack/react-query';
import { getDoor } from '../api/door.js';
import { selectAccounts } from '../redux/clubsSlice.js';
import { selectDoor, selectTaps } from '../redux/doorSlice.js';
import { store } from '../redux/store.js';
import { isGone } from '../utils/failures.js';
import { changeRows, dropRows } from './doorRows.js';

const KEPT_MS = 2 * 86_400_000;

/** A tap that was never saved stays until somebody has seen to it. */
const isSpent = ({ door, readAt, outcome, tappedAt }) =>
  (door || outcome) && Date.now() - (readAt ?? tappedAt) > KEPT_MS;

/**
 * Brings the device's copy of a door up to date. Only the taps that were saved before
 * it asked give way to the answer, so a slow one never turns a newer tap back.
 */
export async function refreshDoor(place, signal) {
  const { clubCode, eventId: id } = place;
  const before = selectDoor(store.getState(), id);
  const saved = selectTaps(store.getState()).filter(
    tap => tap.eventId === id && tap.outcome,
  );
  const answer = await getDoor(place, signal).catch(async error => {
    if (isGone({ error })) await changeRows({ drop: [{ id }, ...saved] });
    throw error;
  });

  // Meanwhile the member may have signed out, or another tab got a later answer.
  const state = store.getState();
  if (!selectAccounts(state)[clubCode]?.member) return;
  if (selectDoor(state, id) !== before) return;

  const door = replaceEqualDeep(before, answer);
  // A device with no room left still shows the door.
  await Promise.allSettled([
    changeRows({
      put: door === before ? [] : [{ id, clubCode, door, readAt: Date.now() }],
      drop: saved,
    }),
    dropRows(row => row.id !== id && isSpent(row)),
  ]);
}
