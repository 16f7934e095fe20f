import { milliseconds } from 'date-fns/milliseconds';

export const FIRST_GAP_MS = milliseconds({ seconds: 5 });

const doublingUpTo = longest => (failingSince, now) => {
  const gap = FIRST_GAP_MS + (now - new Date(failingSince));
  return new Date(now.getTime() + Math.min(gap, milliseconds(longest)));
};

export const nextTry = doublingUpTo({ minutes: 15 });

/** Somebody is waiting for a code, and it does not live long. */
export const nextCodeTry = doublingUpTo({ minutes: 1 });

const hasLasted = duration => (failingSince, now) =>
  now - new Date(failingSince) >= milliseconds(duration);

export const isWorthReporting = hasLasted({ days: 1 });

/** Well past a daily quota, which a lone mail's refusal may not be known for. */
export const isHopeless = hasLasted({ days: 3 });
