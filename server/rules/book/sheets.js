import { languages, wordsFor } from '../../../common/words.js';
import { excerpt, tidy } from '../tables/cells.js';
import { filledRows, spreadMerged, widthOf } from '../tables/rows.js';
import { isLabel } from './labels.js';
import { limitSheet } from './limits.js';
import { isPlainMark, usualMeaning } from './marks.js';
import { findTables } from './tables.js';

/** One of a CSV file's tables. The lines before it stay, so that its own keep their numbers. */
function tableFrom(start, { rows, ...sheet }) {
  const end = rows.findIndex((cells, i) => i >= start && !cells.some(Boolean));
  return {
    ...sheet,
    rows: rows.slice(0, end < 0 ? undefined : end).fill([], 0, start),
  };
}

/** The grid of Tsudoi's own report or book, whose other tables have dates and names too. */
export function ownGridIn(sheets) {
  const [first] = sheets;
  const named = wanted => sheets.find(({ name }) => name === wanted);
  const after = title =>
    first.rows.findIndex(cells => cells.join('') === title) + 1;

  function gridIn({ t }) {
    const [members, meetings, grid, summary] = [
      'views.members',
      'views.meetings',
      'byMeeting',
      'summary',
    ].map(key => t(`attendance.report.${key}`));
    if (named(members) && named(meetings)) return named(grid);
    if (after(meetings) > 0 && after(grid) > after(meetings))
      return tableFrom(after(grid), first);

    const heading =
      named(summary)?.rows[0] ??
      (after(summary) > 0 && first.rows[after(summary)]);
    return heading?.[0] === t('attendance.book.title') && tableFrom(0, first);
  }
  return languages.map(language => gridIn(wordsFor(language))).find(Boolean);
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
