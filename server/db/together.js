import DataLoader from 'dataloader';

const GAP_MS = 2;

/**
 * Gives `load(key)`, where keys that are asked for together share one statement.
 * `findAll(keys)` returns the rows that it finds, each with its key's `index`.
 * Nothing is remembered, and no key joins a statement that has begun, so none is stale.
 */
export function together(findAll) {
  let sharedAt = -Infinity;
  async function inOrder(keys) {
    if (keys.length > 1) sharedAt = performance.now();
    const rows = await findAll(keys);
    return keys.map((_, i) => rows.find(({ index }) => index === i));
  }
  // Only a busy server waits, to gather more.
  const batchScheduleFn = send =>
    performance.now() - sharedAt < GAP_MS
      ? setTimeout(send, GAP_MS)
      : setImmediate(send);
  return new DataLoader(inOrder, {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn,
  });
}
