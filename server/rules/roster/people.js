import { dateOrders } from '../../../common/schemas/spreadsheets.js';
import { excerpt, isDitto, isJapanese } from '../tables/cells.js';
import { dateReader } from '../tables/dates.js';
import { isLeftOut, orderDoubt } from '../tables/doubts.js';
import { remarkSpotter } from '../tables/remarks.js';
import { seatReader } from './committees.js';
import { withSections } from './dividers.js';
import { limitRows, limitText } from './limits.js';
import { readPerson } from './person.js';
import { statusReader } from './status.js';
import { textReader } from './texts.js';
import { valueReader } from './values.js';

const DATES = ['joinedOn', 'leftOn'];
const MOST_PARTICULARS = 12;

/** The body's rows, each with its `texts`, its `section` and whether it `isRemark`. */
function readRows(table, columns, ask) {
  const readTexts = textReader(columns);
  const spotsRemark = remarkSpotter(table.head);
  let above = [];
  const rows = table.body.map(row => {
    const cells = row.cells.map((cell, i) =>
      isDitto(cell) ? (above[i] ?? '') : cell,
    );
    above = cells;
    const texts = readTexts(cells);
    const isRemark =
      Object.keys(texts).length === 0 || spotsRemark(cells, texts.name ?? '');
    return { line: row.line, cells, texts, isRemark };
  });
  return withSections(table, rows, ask).map(row =>
    row.section?.committee
      ? { ...row, texts: { ...row.texts, committees: row.section.committee } }
      : row,
  );
}

/** One order holds for all of a file's dates. The first that could be in either is asked about. */
function readDates(rows, columns, { answers, ask, today }) {
  const cells = rows.flatMap(({ line, texts }) =>
    DATES.flatMap(field => (texts[field] ? { line, value: texts[field] } : [])),
  );
  // Only Japanese puts a two-digit year first.
  const yearMayLead = columns.some(
    ({ field, heading }) => DATES.includes(field) && isJapanese(heading),
  );
  const orders = dateOrders.filter(order => order !== 'ymd' || yearMayLead);
  const read = dateReader(
    cells.map(({ value }) => value),
    { orders, dateOrder: answers.dateOrder, today },
  );

  const unclear = cells.find(({ value }) => read(value).choices);
  if (!unclear) return { readDate: read };
  const { line, value } = unclear;
  const dateQuestion = { value, choices: read(value).choices };
  const isAnswered = ask(orderDoubt({ line, ...dateQuestion }));
  // Till then, such a date is no problem of its own.
  const readEither = text => read(text).choices?.[0] ?? read(text);
  return { dateQuestion, readDate: isAnswered ? read : readEither };
}

/** Whether kept or not, a company or a birthday may be all that tells two namesakes apart. */
const holdsParticulars = ({ field, countsRows }) =>
  ['ignored', 'clubField'].includes(field) && !countsRows;

const mentionOf = ({ line, cells }) => ({
  line,
  text: excerpt(cells.join(' ').trim()),
});

/**
 * Sorts a table's rows into `people`, `problems` and what is `skipped`. `otherNames` are on
 * rows that are left out, or cannot be read yet.
 */
export function readPeople(table, columns, options) {
  const { answers, ask, committeeNames } = options;
  const all = readRows(table, columns, ask);
  const rows = all.filter(
    ({ line, isRemark }) => !isRemark && !isLeftOut(answers, line),
  );
  const keptColumns = columns.filter(({ keptAs }) => keptAs);
  limitRows(rows.length);
  limitText(
    rows.flatMap(({ cells, texts }) => [
      ...Object.values(texts),
      ...keptColumns.map(({ index }) => cells[index] ?? ''),
    ]),
  );

  const { readDate, dateQuestion } = readDates(rows, columns, options);
  const readStatus = statusReader(table, columns, ask);
  const seatCells = rows.flatMap(({ texts }) => texts.committees ?? []);
  const readers = {
    ask,
    keptColumns,
    particularColumns: columns
      .filter(holdsParticulars)
      .slice(0, MOST_PARTICULARS),
    isExport: table.isExport,
    readValue: valueReader({ ...options, readDate }),
    seatsIn: seatReader(seatCells, committeeNames, ask),
  };

  function readRow(row) {
    // A comma in a cell without quotes has pushed the rest under other headings.
    if (row.cells.length > table.head.at(-1)?.span)
      return { problem: { code: 'roster.problems.extraCells' } };
    const status = { ...row.section.status, ...readStatus(row) };
    return status.isLeftOut ? status : readPerson(row, status, readers);
  }

  const found = { people: [], problems: [], skipped: [], otherNames: [] };
  for (const row of all) {
    const { line, cells, texts, isRemark } = row;
    const leftOut = !isRemark && isLeftOut(answers, line);
    const outcome = isRemark || leftOut ? {} : readRow(row);
    if (outcome.person) found.people.push(outcome.person);
    else if (!isRemark && texts.name)
      found.otherNames.push(excerpt(texts.name));

    if (outcome.problem)
      found.problems.push({ line, ...outcome.problem, canLeaveOut: true });
    if (leftOut) found.skipped.push({ ...mentionOf(row), leftOut });
    // A template's numbered, empty rows are not worth a mention.
    else if (outcome.isLeftOut || (isRemark && /\p{L}/u.test(cells.join())))
      found.skipped.push(mentionOf(row));
  }
  return { ...found, dateQuestion };
}
