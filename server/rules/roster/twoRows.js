import { mostly } from '../tables/cells.js';
import { fieldOf } from './headings.js';
import { isUnderstood, meaningsOf } from './vocabulary.js';

// Some rosters give each person two rows, such as the kana over the name.

const fieldIn = (cell = '') => fieldOf(meaningsOf(cell));

/** "Member 1" is made of the words of headings, and is a person. */
function isHeading(cell) {
  const meanings = meaningsOf(cell);
  return isUnderstood(meanings) && meanings.some(one => one !== 'member');
}

/** Whether these two rows of headings put different things in one column. */
export function headsTwoRows(upper, lower) {
  const putsTwoThings = (cell, i) => {
    const fields = [fieldIn(cell), fieldIn(lower[i])];
    const headsSeveral = !upper[i + 1] && lower[i + 1];
    if (fields.includes('name') && fields.includes('kana'))
      return !headsSeveral || fieldIn(lower[i + 1]) !== 'name';
    return (
      lower[i] &&
      !headsSeveral &&
      fields[0] !== 'ignored' &&
      fields[0] !== fields[1]
    );
  };
  const underName = lower[upper.findIndex(cell => fieldIn(cell) === 'name')];
  return (
    upper.some(putsTwoThings) &&
    mostly(lower.filter(Boolean), isHeading) &&
    (!underName || isHeading(underName))
  );
}

/** The lines on which a cell that is two rows high begins. */
export const firstLinesOf = merges =>
  new Set(
    merges
      .filter(({ top, bottom }) => bottom === top + 1)
      .map(({ top }) => top + 1),
  );

/**
 * The rows from the upper headings down, with each pair as one. What the lower headings
 * name follows the sheet's `width`. Merged cells, if there are any, show where pairs begin.
 */
export function joinPairs(rows, width, firstLines) {
  const lowerColumns = rows[1].cells.flatMap((cell, i) => (cell ? i : []));
  const isAlone = ({ cells }) =>
    cells.filter(Boolean).length === 1 && /\p{L}/u.test(cells.join());
  const beginsPair = row =>
    row === rows[0] ||
    (firstLines.size > 0
      ? firstLines.has(row.line)
      : !isAlone(row) || isAlone(rows[0]));

  const joined = [];
  for (let i = 0; i < rows.length; i += 1) {
    const { line, cells } = rows[i];
    const next = rows[i + 1];
    if (beginsPair(rows[i]) && next?.line === line + 1) {
      const upper = Array.from({ length: width }, (_, at) => cells[at] ?? '');
      const lower = lowerColumns.map(at => next.cells[at] ?? '');
      joined.push({ line, cells: [...upper, ...lower] });
      i += 1;
    } else joined.push({ line, cells });
  }
  return joined;
}

export const twoRowsDoubt = line => ({
  key: 'rowsPerPerson',
  line,
  code: 'roster.doubts.twoRows',
  choices: ['two', 'one'].map(value => ({
    value,
    code: `roster.choices.${value}Each`,
  })),
  suggested: 'two',
});
