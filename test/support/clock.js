import { add } from 'date-fns/add';

/** A Monday morning in Tokyo. */
export const START = '2027-04-05T09:00:00+09:00';

/** A clock that moves when told to, and by a millisecond each time it is read. */
export function createClock() {
  let time = Date.parse(START);
  return {
    now() {
      time += 1;
      return new Date(time);
    },
    set(to) {
      time = new Date(to).getTime();
    },
    /** @param {object} duration Such as `{hours: 2}`. */
    advance(duration) {
      time = add(time, duration).getTime();
    },
  };
}
