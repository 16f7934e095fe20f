import { Refusal } from '../../../common/Refusal.js';

export const BOOK_BYTES = 10 * 1024 * 1024;
export const MOST_MARKS = 400;

const MOST = { people: 2000, dates: 2000, cells: 250_000, makeups: 50_000 };

// Titles, totals and remarks take room too.
const SHEET_CELLS = 4 * MOST.cells;

export const tooLarge = () =>
  new Refusal(
    'bookTooLarge',
    Object.fromEntries(
      Object.entries(MOST).map(([what, most]) => [
        what,
        most.toLocaleString('en'),
      ]),
    ),
  );

/** Takes any of `people`, `dates`, `cells` and `makeups`. */
export function limitBook(counts) {
  if (Object.entries(counts).some(([what, count]) => count > MOST[what]))
    throw tooLarge();
}

export function limitSheet(cells) {
  if (cells > SHEET_CELLS) throw tooLarge();
}
