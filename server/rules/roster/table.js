import { filledRows, widthOf } from '../tables/rows.js';
import { fieldOf } from './headings.js';
import { limitColumns, limitRows } from './limits.js';
import { isSomeoneElse, meaningsOf } from './vocabulary.js';

const ROWS_SEARCHED = 30;
// Titles, totals and each page's headings don't count against the limit.
const SPARE_ROWS = 1000;

const isUnderstood = meanings =>
  meanings.length > 0 && !meanings.includes('unknown');

const namesAField = cell => fieldOf(meaningsOf(cell)) !== 'ignored';

const holdsContacts = ({ cells }) => cells.some(cell => /@|\d{4}/.test(cell));

/** "緊急連絡先" merged over "氏名" and "電話" is part of both headings. A title is not. */
function stack(upper, lower) {
  const isTitle = upper.filter(Boolean).length === 1;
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

/** The headings, and how many rows they and the titles above them take. */
function findHeadings(rows) {
  const scores = rows
    .slice(0, ROWS_SEARCHED)
    .map(({ cells }) => cells.filter(namesAField).length);
  const best = Math.max(...scores);
  if (best === 0 && holdsContacts(rows[0])) return { headings: [], height: 0 };

  const at = scores.indexOf(best);
  const [above = [], found, below] = [-1, 0, 1].map(
    step => rows[at + step]?.cells,
  );
  return subdivides(found, below)
    ? { headings: stack(found, below), height: at + 2 }
    : { headings: stack(above, found), height: at + 1 };
}

/** A sheet's `headings`, the `head` rows down to them, and the `body` rows below. */
export function findTable({ name, rows }) {
  const filled = filledRows(rows, count => limitRows(count - SPARE_ROWS));
  const width = widthOf(filled);
  limitColumns(width);
  const { headings = [], height = 0 } = width > 0 ? findHeadings(filled) : {};
  return {
    name,
    width,
    headings,
    head: filled.slice(0, height),
    body: filled.slice(height),
  };
}
