import { heightOf, inBold, sizes, sum } from './measures.js';
import { layOut } from './tables.js';

// Pages are broken here, since Safari and iOS repeat no table's headings.

// In rows: a table that is not broken, and the least of a longer one on any page.
const SHORT_TABLE = 14;
const LEAST_PIECE = 3;

const heightOfRows = rows => sum(rows.map(({ height }) => height));

const topOf = ({ title, head }) =>
  (title ? sizes.caption : sizes.line / 2) + (head?.height ?? 0) + sizes.rule;

/** The rows that must share a page with row `i`. */
function keptWith(rows, i) {
  if (i === 0)
    return rows.length <= SHORT_TABLE ? rows : rows.slice(0, LEAST_PIECE);
  return i === rows.length - LEAST_PIECE ? rows.slice(i) : [rows[i]];
}

function paginate(tables, room) {
  const pages = [[]];
  let left = room;
  tables.forEach(table => {
    let piece = null;
    table.rows.forEach((row, i) => {
      const needed =
        (piece ? 0 : topOf(table)) + heightOfRows(keptWith(table.rows, i));
      if (needed > left && pages.at(-1).length > 0) {
        pages.push([]);
        [left, piece] = [room, null];
      }
      if (!piece) {
        piece = { ...table, rows: [], continues: i > 0 };
        pages.at(-1).push(piece);
        left -= topOf(table);
      }
      piece.rows.push(row);
      left -= row.height;
    });
  });
  return pages;
}

/**
 * A description as `pages` of tables. Its club, title, period and notes head every page.
 * A section that `startsPage` begins a new one.
 */
export function pagesOf({ sections, ...description }) {
  const { club, period, notes } = description;
  const font = inBold(sizes.font);
  const room =
    sizes.pageHeight -
    sizes.heading -
    heightOf(club, sizes.pageWidth * 0.65, font) -
    heightOf([period, ...notes].join('\n'), sizes.pageWidth, font);
  const runs = [[]];
  sections
    .filter(({ rows, blankRows }) => rows.length > 0 || blankRows)
    .forEach((section, i) => {
      if (section.startsPage && i > 0) runs.push([]);
      runs.at(-1).push(layOut(section));
    });
  return { ...description, pages: runs.flatMap(run => paginate(run, room)) };
}
