import pLimit from 'p-limit';

/** Gives `(key, work)`, which runs at most `most` works of one key at a time, in order. */
export function createTurns(most) {
  const lines = new Map();
  return (key, work) => {
    if (!lines.has(key)) lines.set(key, { join: pLimit(most), length: 0 });
    const line = lines.get(key);
    line.length += 1;
    return line.join(work).finally(() => {
      line.length -= 1;
      if (line.length === 0) lines.delete(key);
    });
  };
}
