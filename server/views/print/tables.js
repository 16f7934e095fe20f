import { isFigure, textOf } from '../../../common/reports/description.js';
import {
  heightOf,
  inBold,
  most,
  sizes,
  sum,
  widestWordOf,
  widthOf,
} from './measures.js';

// On paper, a description's cell may also have a `look`, which is a class of the page's
// styles. A section may fix its columns' `widths`, and end in `blankRows` to write in.

const SIDES = 2 * sizes.cellSide + sizes.rule;
const ENDS = 2 * sizes.cellTop + sizes.rule;
const LONGEST_WORD = sizes.pageWidth / 3;
const HEADING_FONT = inBold(sizes.smallFont);
const HEADING_LINES = 3;
const SHORTEST_LINE = 3 * HEADING_FONT;

const isFilled = cell => textOf(cell) !== '' || Boolean(cell?.look);

function withoutEmptyColumns(section) {
  const { headings, rows, totals = [], widths, blankRows } = section;
  const all = [...rows, ...totals];
  if (!headings || widths || blankRows) return section;
  const used = headings.map((_, i) => all.some(row => isFilled(row[i])));
  const narrow = row => row.filter((_, i) => used[i]);
  return {
    ...section,
    headings: narrow(headings),
    rows: rows.map(narrow),
    totals: totals.map(narrow),
  };
}

/** A column's width if it broke no word, and if no cell wrapped. */
function measureColumn(heading, texts, font) {
  const whole = widthOf(heading, HEADING_FONT);
  const forHeading = most([
    widestWordOf(heading, HEADING_FONT),
    whole / HEADING_LINES,
    Math.min(whole, SHORTEST_LINE),
  ]);
  const widthBy = measure =>
    Math.ceil(
      SIDES + most([forHeading, ...texts.map(text => measure(text, font))]),
    );
  return {
    least: Math.min(widthBy(widestWordOf), LONGEST_WORD),
    wanted: widthBy(widthOf),
  };
}

/** The widest columns wrap first, and break their words last. Room to spare is shared. */
function fitToPage(columns) {
  const fits = widths => sum(widths) <= sizes.pageWidth;
  const keepsWords = fits(columns.map(({ least }) => least));
  const within = limit =>
    columns.map(({ least, wanted }) =>
      Math.max(keepsWords ? least : 0, Math.min(wanted, limit)),
    );
  let limit = sizes.pageWidth;
  while (!fits(within(limit))) limit -= 1;
  const spare = sizes.pageWidth - sum(within(limit));
  return within(limit).map(width => width + spare / columns.length);
}

const widthsOf = (headings, rows, font) =>
  fitToPage(
    rows[0].map((_, i) =>
      measureColumn(
        textOf(headings?.[i]),
        rows.map(row => textOf(row[i])),
        font,
      ),
    ),
  );

const lookOf = (cell, isTable) =>
  cell?.look ?? (isTable && isFigure(cell) ? 'figure' : '');

/** A section with its columns' `widths`, and each row's `cells` and `height`. */
export function layOut(section) {
  const {
    key,
    title,
    headings,
    rows,
    totals = [],
    blankRows = 0,
    ...rest
  } = withoutEmptyColumns(section);
  const bodyFont = headings ? sizes.font : inBold(sizes.font);
  const { widths = widthsOf(headings, [...rows, ...totals], bodyFont) } = rest;
  const rowOf =
    (look, font = bodyFont) =>
    row => ({
      look,
      cells: row.map(cell => ({
        text: textOf(cell),
        look: lookOf(cell, headings),
      })),
      height:
        ENDS +
        most(
          row.map((cell, i) => heightOf(textOf(cell), widths[i] - SIDES, font)),
        ),
    });
  const blank = {
    ...rowOf('blank')(widths.map(() => null)),
    height: 2 * sizes.line,
  };
  return {
    key,
    title,
    widths,
    head: headings && rowOf('', HEADING_FONT)(headings),
    rows: [
      ...rows.map(rowOf('')),
      ...Array(blankRows).fill(blank),
      ...totals.map(rowOf('total', inBold(sizes.font))),
    ],
  };
}
