import { columnKey } from '../../../common/importProblems.js';
import { excerpt } from '../tables/cells.js';
import { asker, unanswered } from '../tables/doubts.js';
import { settleColumns } from './columnDoubts.js';
import { isName, readColumns } from './columns.js';
import { withKeptColumns } from './keptColumns.js';
import { limitCommittees } from './limits.js';
import { readPeople } from './people.js';
import { findTable } from './table.js';

// A sheet of former members has these besides, and is not the better for it.
const UNCOUNTED = ['ignored', 'status', 'leftOn'];

const fieldCount = columns =>
  new Set(
    columns
      .filter(({ values }) => values.length > 0)
      .map(({ field }) => field)
      .filter(field => !UNCOUNTED.includes(field)),
  ).size;

/** The sheet that was asked for, or else the first that says the most about people. */
function chooseSheet(sheets, wanted) {
  const asked =
    sheets.length === 1
      ? sheets[0]
      : sheets.find(({ name }) => name === wanted);
  if (asked) return asked;
  const counts = sheets.map(sheet => {
    const columns = readColumns(findTable(sheet));
    return columns.some(isName) ? fieldCount(columns) : 0;
  });
  return sheets[counts.indexOf(Math.max(...counts))];
}

/** The option `columns` answers for every column at once. */
function columnAnswers(columns, { width }) {
  const fields = columns.split(',');
  return Object.fromEntries(
    Array.from({ length: width }, (_, i) => [
      columnKey(i),
      fields[i] ?? 'ignored',
    ]),
  );
}

/** The people in a workbook's sheets, and how they were read. It knows no member. */
export function readRoster(sheets, options) {
  const answers = { dateOrder: options.dateOrder, ...options.answers };
  const { ask, doubts } = asker(answers);
  const table = findTable(chooseSheet(sheets, options.sheet), ask);
  if (options.columns)
    Object.assign(answers, columnAnswers(options.columns, table));

  const columns = withKeptColumns(
    settleColumns(table, readColumns(table), { answers, ask }),
    options,
  );
  const hasNames = columns.some(isName);
  const found = readPeople(hasNames ? table : { ...table, body: [] }, columns, {
    ...options,
    answers,
    ask,
  });
  const { people, problems } = found;
  limitCommittees(
    new Set(people.flatMap(({ seats }) => seats.map(({ name }) => name))).size,
  );
  if (people.length + problems.length + unanswered(doubts()).length === 0) {
    problems.push({
      line: table.line,
      code: `roster.problems.${hasNames ? 'nobody' : 'noNameColumn'}`,
    });
  }

  return {
    ...found,
    doubts: doubts(),
    isExport: table.isExport,
    keptNames: columns.flatMap(({ keptAs }) => keptAs ?? []),
    sheet: table.name,
    sheets: sheets.flatMap(({ name }) => name ?? []),
    columns: columns.map(({ heading, values, field, keptAs }) => ({
      heading: excerpt(heading),
      example: excerpt(values[0] ?? ''),
      field,
      keptAs,
    })),
  };
}
