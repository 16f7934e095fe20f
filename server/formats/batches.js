const CELLS_AT_ONCE = 5000;

/** `rows` a few at a time, each batch with the place of its first row. */
export function* inBatches(rows) {
  const size = Math.ceil(CELLS_AT_ONCE / (rows[0]?.length || 1));
  for (let from = 0; from < rows.length; from += size)
    yield [rows.slice(from, from + size), from];
}

const cellsIn = rows => rows.reduce((sum, row) => sum + row.length, 0);

/** Gives a function to call with each batch of `sheets`, which tells the fraction done. */
export function countingCells(sheets, onProgress) {
  const all = sheets.reduce((sum, { rows }) => sum + cellsIn(rows), 0);
  let done = 0;
  return batch => {
    done += cellsIn(batch);
    onProgress?.(done / all);
  };
}
