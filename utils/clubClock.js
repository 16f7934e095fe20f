// The server's `now` tells the club's offset and how wrong this device's clock
// is. With those two, the app needs no time zone data and trusts no phone.

// Less than this is only the network's delay.
const SKEW_STEP_MS = 5000;

export const readClock = now => ({
  offset: now.slice(-6),
  skewMs:
    Math.trunc((Date.parse(now) - Date.now()) / SKEW_STEP_MS) * SKEW_STEP_MS,
});

export const isOutOfStep = ({ skewMs }, serverTime) =>
  Math.abs(Date.parse(serverTime) - Date.now() - skewMs) > 3 * SKEW_STEP_MS;

/** The time at the club now, written as the server writes it. */
export function timeOn({ offset, skewMs }) {
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
  return (
    new Date(Date.now() + skewMs + offsetMs).toISOString().slice(0, 19) + offset
  );
}
