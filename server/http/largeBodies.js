import { setTimeout as sleep } from 'node:timers/promises';
import { createTurns } from '../turns.js';

const SMALL_BYTES = 64 * 1024;
const BYTES_PER_MS = 5000;
// A body that has stalled on a bad line must not hold up its own retry.
const LONGEST_TURN_MS = 5000;

const inSendersTurn = createTurns(1);

const mayBeLarge = ({ headers }) =>
  headers['content-length'] > SMALL_BYTES ||
  'transfer-encoding' in headers ||
  'content-encoding' in headers;

/** The `verify` of a parser that is `paced`. */
export function weighBody(req, res, { length }) {
  res.locals.bodyBytes = length;
}

/**
 * Text is parsed in memory, and on the event loop. So each club or network has its large
 * bodies read one at a time, with a rest after each for everyone else's requests.
 */
export const paced = read => (req, res, sender) => {
  if (!mayBeLarge(req)) return read(req, res);
  return new Promise((resolve, reject) => {
    inSendersTurn(sender, async () => {
      await Promise.race([
        read(req, res).then(resolve, reject),
        sleep(LONGEST_TURN_MS, undefined, { ref: false }),
      ]);
      await sleep((res.locals.bodyBytes ?? 0) / BYTES_PER_MS);
    });
  });
};
