import pLimit from 'p-limit';

/** Gives `(key, work)`, which runs at most `most` works of one key at a time, in order. */
export function createTurns(most) {
  const lines = new Map();
  return (key, work) => {
    if (!lines.has(key)) lines.set(key, pLimit(most));
    return lines.get(key)(work);
  };
}
