import { setTimeout as sleep } from 'node:timers/promises';

/** Spaces turns evenly, so that no minute has more than `perMinute`. */
export function createPace(perMinute = Infinity) {
  const gapMs = 60_000 / perMinute;
  let freeAt = 0;
  const busyMs = () => Math.max(freeAt - performance.now(), 0);

  return {
    gapMs,

    async takeTurn(signal) {
      const waitMs = busyMs();
      freeAt = performance.now() + waitMs + gapMs;
      if (waitMs > 0) await sleep(waitMs, null, { signal });
    },

    /** Waits without a place in the queue, so whoever takes a turn meanwhile goes first. */
    async untilFree(signal) {
      while (busyMs() > 0 && !signal.aborted)
        await sleep(busyMs(), null, { signal }).catch(() => {});
    },
  };
}
