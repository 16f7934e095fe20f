import { excerpt } from '../tables/cells.js';
import { isName, readColumns } from './columns.js';
import { limitCommittees } from './limits.js';
import { readPeople } from './people.js';
import { findTable } from './table.js';

const fieldCount = columns =>
  new Set(
    columns
      .filter(({ field, values }) => field !== 'ignored' && values.length > 0)
      .map(({ field }) => field),
  ).size;

/** The sheet that was asked for, or else the first that says the most about people. */
function chooseTable(sheets, wanted) {
  const asked =
    sheets.length === 1
      ? sheets[0]
      : sheets.find(({ name }) => name === wanted);
  if (asked) return findTable(asked);
  const tables = sheets.map(findTable);
  const counts = tables.map(table => {
    const columns = readColumns(table);
    return columns.some(isName) ? fieldCount(columns) : 0;
  });
  return tables[counts.indexOf(Math.max(...counts))];
}

/** The people in a workbook's sheets, and how they were read. It knows no member. */
export function readRoster(sheets, options) {
  const table = chooseTable(sheets, options.sheet);
  const columns = readColumns(table, options.columns?.split(','));
  const hasNames = columns.some(isName);
  const found = readPeople(
    hasNames ? table : { ...table, body: [] },
    columns,
    options,
  );
  limitCommittees(
    new Set(found.people.flatMap(({ committees }) => committees)).size,
  );
  if (found.people.length + found.problems.length === 0) {
    found.problems.push({
      line: table.head.at(-1)?.line ?? 1,
      code: `roster.problems.${hasNames ? 'nobody' : 'noNameColumn'}`,
    });
  }

  return {
    ...found,
    sheet: table.name,
    sheets: sheets.flatMap(({ name }) => name ?? []),
    columns: columns.map(({ heading, values, field }) => ({
      heading: excerpt(heading),
      example: excerpt(values[0] ?? ''),
      field,
    })),
  };
}
