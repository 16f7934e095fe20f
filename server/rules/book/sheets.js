import report from '../../../common/messages/report.js';
import { excerpt, tidy } from '../tables/cells.js';
import { filledRows, spreadMerged, widthOf } from '../tables/rows.js';
import { isLabel } from './labels.js';
import { limitSheet } from './limits.js';
import { isPlainMark, usualMeaning } from './marks.js';
import { findTables } from './tables.js';

/** The grid of Tsudoi's own report, whose other tables have dates and names too. */
export function ownGridIn(sheets) {
  const [{ rows }] = sheets;
  const named = wanted => sheets.find(({ name }) => name === wanted);
  const titled = title => rows.findIndex(cells => cells.join('') === title);

  return Object.values(report)
    .map(({ views, byMeeting }) => {
      if (named(views.members) && named(views.meetings))
        return named(byMeeting);
      const start = titled(byMeeting);
      const meetings = titled(views.meetings);
      if (meetings < 0 || start < meetings) return undefined;
      const end = rows.findIndex(
        (cells, i) => i > start && !cells.some(Boolean),
      );
      // The lines before it stay, so that the others keep their numbers.
      const grid = rows
        .slice(0, end < 0 ? undefined : end)
        .fill([], 0, start + 1);
      return { ...sheets[0], rows: grid };
    })
    .find(Boolean);
}

/** A sheet with its people down, and turned so that people across are down too. */
function viewsOf(filled, { rows, merges }) {
  const spread = spreadMerged(rows, merges);
  const markAt = (at, column) => {
    const { line, cells } = filled[at];
    return excerpt(cells[column] || tidy(spread[line - 1][column] ?? ''));
  };
  return [
    {
      isTurned: false,
      lines: filled.map(({ cells }) => cells),
      markAt,
      lineAt: at => filled[at].line,
    },
    {
      isTurned: true,
      lines: Array.from({ length: widthOf(filled) }, (_, column) =>
        filled.map(({ cells }) => cells[column] ?? ''),
      ),
      markAt: (at, column) => markAt(column, at),
      lineAt: (_, column) => filled[column].line,
    },
  ];
}

const countMarks = (tables, test) =>
  tables
    .flatMap(({ rows }) => rows.filter(row => !row.isLabel))
    .reduce((sum, { marks }) => sum + marks.filter(test).length, 0);

/**
 * A sheet's `tables`, whichever way round gives more marks. One that has marks and no
 * table is a stray, at its first line of them.
 */
export function readSheet(sheet) {
  const filled = filledRows(sheet.rows, limitSheet);
  limitSheet(filled.length * widthOf(filled));
  const [tables] = viewsOf(filled, sheet)
    .map(view =>
      findTables(view, tidy(sheet.name ?? '')).filter(({ rows }) =>
        rows.some(row => !row.isLabel || row.marks.some(isPlainMark)),
      ),
    )
    .sort(
      (a, b) =>
        countMarks(b, usualMeaning) - countMarks(a, usualMeaning) ||
        countMarks(b, Boolean) - countMarks(a, Boolean) ||
        b.length - a.length,
    );
  if (tables.length > 0)
    return { tables, strays: tables.flatMap(({ strays }) => strays) };

  const marked = filled.find(
    ({ cells }) =>
      cells.filter(isPlainMark).length > 2 &&
      !cells.filter(Boolean).slice(0, 2).every(isLabel),
  );
  return {
    tables,
    strays: marked ? [{ line: marked.line, code: 'undatedSheet' }] : [],
  };
}
