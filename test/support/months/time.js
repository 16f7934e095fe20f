// The model's times are milliseconds. Its club is in Tokyo, whose clocks never change.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Ten days before a new fiscal year. The odd second keeps steps off every deadline. */
export const FIRST_MORNING = Date.parse('2027-06-21T09:00:01+09:00');

export const clubTime = time =>
  new Date(time + 9 * HOUR).toISOString().slice(0, 16);

export const clubDate = time => clubTime(time).slice(0, 10);

/** So many hours after the last full one. */
export const hoursAhead = ({ now }, hours) =>
  (Math.floor(now / HOUR) + hours) * HOUR;
