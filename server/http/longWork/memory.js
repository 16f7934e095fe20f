// Node's own program, which each process counts although all share it.
const SHARED_MB = 40;

// What they may gain between two looks.
const MARGIN_MB = 15;

/**
 * Keeps the server and its children within `megabytes` together. Each child has a bound
 * that fits beside the server, but two need not fit beside each other.
 */
export function createMemory(megabytes = 400) {
  const children = new Map();
  const held = () =>
    [...children.values()].reduce(
      (sum, one) => sum + one - SHARED_MB,
      process.memoryUsage.rss() / 2 ** 20,
    );
  return {
    note: (child, holds) => children.set(child, holds),
    forget: child => children.delete(child),
    isCrowded: () => children.size > 1 && held() > megabytes - MARGIN_MB,
  };
}
