import { tidy } from '../tables/cells.js';
import { asker, leavingOut } from '../tables/doubts.js';
import { dateTables } from './dating.js';
import { limitBook } from './limits.js';
import { ownGridIn, readSheet } from './sheets.js';

const countDistinct = values => new Set(values).size;

/** The tables in a workbook's sheets, with what is in doubt about their dates. It knows no member. */
export function readBook(sheets, { dateOrder, ...options }) {
  const ownGrid = ownGridIn(sheets);
  const read = (ownGrid ? [ownGrid] : sheets).map(sheet => ({
    ...readSheet(sheet),
    title: tidy(sheet.name ?? ''),
    // A line needs its sheet's name only where there are several.
    sheet: sheets.length > 1 ? sheet.name : undefined,
  }));
  const written = read.flatMap(({ tables, sheet, title }) =>
    tables.map(table => ({
      ...table,
      sheet,
      titles: [...table.titles, title],
    })),
  );
  const strays = read.flatMap(({ sheet, ...own }) =>
    own.strays.map(stray => ({ ...stray, detail: sheet })),
  );
  limitBook({
    people:
      strays.length +
      countDistinct(
        written.flatMap(({ rows }) => rows.map(({ name }) => name)),
      ),
    cells: written.reduce(
      (sum, { rows, columns }) => sum + rows.length * columns.length,
      0,
    ),
  });
  for (const { rows, columns } of written)
    limitBook({ people: rows.length, dates: columns.length });

  const { ask, doubts } = asker({ dateOrder, ...options.answers });
  if (written.length > 0) {
    strays.forEach(({ code, ...stray }, i) =>
      ask({
        ...stray,
        key: `stray:${i + 1}`,
        code: `book.doubts.${code}`,
        choices: [leavingOut],
      }),
    );
  }
  const { tables, ...dated } = dateTables(written, options, ask);
  const dates = tables.flatMap(({ columns }) =>
    columns.flatMap(({ date }) => date ?? []),
  );
  limitBook({ dates: countDistinct(dates) });

  return {
    tables,
    dates: [...new Set(dates)],
    isOwnGrid: Boolean(ownGrid),
    unreadSheets: read.flatMap(
      one => (one.tables.length === 0 && one.sheet) || [],
    ),
    doubts: [...dated.doubts, ...doubts()],
    problems:
      tables.length === 0
        ? [{ line: strays[0]?.line ?? 1, code: 'book.problems.noDates' }]
        : [],
  };
}
