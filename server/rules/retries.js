import { milliseconds } from 'date-fns/milliseconds';

const FIRST_GAP = milliseconds({ seconds: 5 });
const LONGEST_GAP = milliseconds({ minutes: 15 });
const PATIENCE = milliseconds({ days: 1 });

/** When to try again after a passing failure, or null once it has lasted a day. */
export function nextTry(failingSince, now) {
  const lasted = now - new Date(failingSince);
  if (lasted >= PATIENCE) return null;
  const gap = Math.min(FIRST_GAP + lasted / 2, LONGEST_GAP);
  return new Date(now.getTime() + gap);
}
