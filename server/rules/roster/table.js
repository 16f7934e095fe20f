import { filledRows, spreadMerged, widthOf } from '../tables/rows.js';
import { isExport } from './exported.js';
import { fieldOf } from './headings.js';
import { limitColumns, limitRows } from './limits.js';
import {
  firstLinesOf,
  headsTwoRows,
  joinPairs,
  twoRowsDoubt,
} from './twoRows.js';
import { isSomeoneElse, isUnderstood, meaningsOf } from './vocabulary.js';

const ROWS_SEARCHED = 30;
// Titles, totals and each page's headings don't count against the limit.
const SPARE_ROWS = 1000;

// "Active" and "退会" are as likely to be someone's status as its heading.
const namesAField = cell =>
  !['ignored', 'status', 'exempt'].includes(fieldOf(meaningsOf(cell)));

const holdsContacts = ({ cells }) => cells.some(cell => /@|\d{4}/.test(cell));

/** "緊急連絡先" merged over "氏名" and "電話" is part of both headings. A title is not. */
function stack(upper, lower) {
  const isTitle = upper.filter(Boolean).length === 1;
  if (isTitle && upper.findIndex(Boolean) <= lower.findIndex(Boolean))
    return lower;
  let group = '';
  return Array.from(
    { length: Math.max(upper.length, lower.length) },
    (_, i) => {
      group = upper[i] || group;
      if (!lower[i]) return upper[i] ?? '';
      const both = `${group} ${lower[i]}`.trim();
      const meanings = meaningsOf(group);
      const belongs =
        isUnderstood(meanings) &&
        (meanings.some(isSomeoneElse) || (!isTitle && namesAField(both)));
      return belongs ? both : lower[i];
    },
  );
}

const subdivides = (upper, lower = []) =>
  lower.some((cell, i) => !upper[i] && namesAField(cell));

/** Where the row with the most headings is, or -1 if the people start at once. */
function findHeadings(rows) {
  const scores = rows
    .slice(0, ROWS_SEARCHED)
    .map(({ cells }) => cells.filter(namesAField).length);
  const best = Math.max(...scores);
  return best === 0 && holdsContacts(rows[0]) ? -1 : scores.indexOf(best);
}

/** The headings, the row that they `start` at, and how many rows they take. */
function readHeadings(rows, start) {
  const [above = [], found, below] = [-1, 0, 1].map(
    step => rows[start + step]?.cells,
  );
  if (!found) return { rows, headings: [], start: 0, height: 0 };
  return subdivides(found, below)
    ? { rows, headings: stack(found, below), start, height: 2 }
    : { rows, headings: stack(above, found), start, height: 1 };
}

/** The same for a sheet with two rows to a person. Unless its cells are merged so, it asks. */
function readPairs(rows, at, merges, ask) {
  const start = [at - 1, at].find(
    i =>
      rows[i] &&
      rows[i + 1] &&
      !holdsContacts(rows[i + 1]) &&
      headsTwoRows(rows[i].cells, rows[i + 1].cells),
  );
  if (start === undefined) return undefined;
  const { line } = rows[start];
  const firstLines = firstLinesOf(merges.filter(({ top }) => top > line));
  if (firstLines.size === 0 && ask(twoRowsDoubt(line)) === 'one')
    return undefined;

  const pairs = joinPairs(rows.slice(start), widthOf(rows), firstLines);
  const headings = pairs[0].cells;
  return {
    rows: [...rows.slice(0, start), ...pairs],
    headings,
    start,
    height: 1,
  };
}

const fill = rows => filledRows(rows, count => limitRows(count - SPARE_ROWS));

/** A cell merged down over several people is each one's. Merged across, it is still one cell. */
function fillDown({ rows, merges }, line) {
  const downward = merges
    .filter(({ top, bottom }) => top >= line && bottom > top)
    .map(merge => ({ ...merge, right: merge.left }));
  return downward.length > 0 && fill(spreadMerged(rows, downward));
}

/**
 * A sheet's `headings` and their `line`, the `titles` above them, the `head` rows down to
 * them, and the `body` rows below.
 */
export function findTable({ name, rows: cells, merges = [] }, ask = () => {}) {
  const plain = fill(cells);
  limitColumns(widthOf(plain));
  const at = findHeadings(plain);
  const filled =
    fillDown({ rows: cells, merges }, plain[at]?.line ?? 0) || plain;
  const { rows, headings, start, height } =
    readPairs(filled, at, merges, ask) ?? readHeadings(filled, at);
  const head = rows.slice(0, start + height);
  return {
    name,
    width: widthOf(rows),
    headings,
    line: head.at(-1)?.line ?? 1,
    isExport: isExport(headings),
    titles: rows
      .slice(0, start)
      .map(row => row.cells.filter(Boolean))
      .flatMap(texts => (texts.length === 1 ? texts : [])),
    head,
    body: rows.slice(start + height),
  };
}
