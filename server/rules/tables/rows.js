import { tidy } from './cells.js';

/**
 * The rows that hold anything: each one's `line`, its tidied `cells` up to the last
 * filled one, and the `span` that it had in the file. `limit` is told the count so far.
 */
export function filledRows(rows, limit) {
  const filled = [];
  rows.forEach((row, i) => {
    const cells = row.map(tidy);
    const width = cells.findLastIndex(Boolean) + 1;
    if (width > 0)
      filled.push({
        line: i + 1,
        cells: cells.slice(0, width),
        span: row.length,
      });
    limit(filled.length);
  });
  return filled;
}

export const widthOf = filled =>
  filled.reduce((most, { cells }) => Math.max(most, cells.length), 0);

/** The same rows, with a merged cell's text in every cell that it covers. */
export function spreadMerged(rows, merges) {
  const spread = rows.map(row => [...row]);
  for (const { top, left, bottom, right } of merges) {
    const text = rows[top]?.[left] ?? '';
    for (const row of spread.slice(top, bottom + 1))
      row.fill(text, left, right + 1);
  }
  return spread;
}
