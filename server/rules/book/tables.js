import { memberNumberKey } from '../members.js';
import { asWhole, excerpt, isPlaceholder, mostly } from '../tables/cells.js';
import { countsRows } from '../tables/memberNumbers.js';
import { findDateLines } from './dateLines.js';
import {
  hasLetters,
  headsMemberNumbers,
  isLabel,
  nameFieldOf,
} from './labels.js';
import { isDayOff, isPlainMark, usualMeaning } from './marks.js';
import { couldBeName, findNameLists } from './nameColumns.js';

/**
 * @typedef {object} View A sheet, turned if need be so that its people go down.
 * @property {string[][]} lines
 * @property {boolean} isTurned
 * @property {(at: number, column: number) => string} markAt A cell, or the merged one over it.
 * @property {(at: number, column: number) => number} lineAt A cell's line in the file.
 *
 * @typedef {object} Table
 * @property {string[]} titles The text around it, nearest first.
 * @property {{line, cell, text, yearless, dayOff}[]} columns Its dates.
 * @property {{line, name, number, marks, isLabel}[]} rows The lines that may be people.
 * @property {{line, code, value}[]} strays Marks that have no date, or no name.
 */

// Headings may be merged over the lines of months, days and weekdays.
const HEAD_REACH = 3;
const TITLE_LINES = 8;

const range = (from, to) =>
  Array.from({ length: to - from }, (_, i) => from + i);

const looksLikeDate = cell => /^\d+([-/.年月]\d+|$)|^#+$/.test(cell);

function undatedColumns(view, { at, dates }, columns, people) {
  return columns.flatMap(column => {
    const heading = view.lines[at][column] ?? '';
    const cells = people.map(row => view.lines[row.at][column]).filter(Boolean);
    const isAmongDates =
      column > dates[0].column && column <= dates.at(-1).column + 1;
    const hasMarks = looksLikeDate(heading)
      ? mostly(cells, usualMeaning)
      : (isAmongDates || /^$|\d/.test(heading)) &&
        !isLabel(heading) &&
        mostly(cells, isPlainMark);
    if (!hasMarks) return [];
    const code = heading ? 'notADate' : 'noDate';
    return { line: view.lineAt(at, column), code, value: excerpt(heading) };
  });
}

/** Gives the function from a line to the key of its member number, if the table has any. */
function numberReader(lines, { undated, headingsOf }) {
  const column = undated.find(one => headingsOf(one).some(headsMemberNumbers));
  const keyIn = ({ [column]: cell = '' }) =>
    isPlaceholder(cell) ? '' : memberNumberKey(asWhole(excerpt(cell)));
  return countsRows(lines.map(keyIn).filter(Boolean), true) ? () => '' : keyIn;
}

function readTable(view, head, { column, nameIn }) {
  const { at, dates, body, undated } = head;
  const named = body
    .map(i => view.lines[i])
    .filter(cells => couldBeName(nameIn(cells)));
  const numberIn = numberReader(named, head);
  const lines = body.map(i => {
    const name = nameIn(view.lines[i]);
    return {
      at: i,
      line: view.lineAt(i, column),
      name: hasLetters(name) ? name : '',
      number: numberIn(view.lines[i]),
      marks: dates.map(date => view.markAt(i, date.column)),
      isLabel: isLabel(name) || Boolean(nameFieldOf(name)),
    };
  });
  // A remark that is merged across the page has itself for every mark.
  const rows = lines.filter(
    ({ name, marks }) => name && marks[0] !== excerpt(name),
  );
  const people = rows.filter(row => !row.isLabel);
  const notes = lines.filter(row => row.isLabel || !row.name);
  const nameless = notes.filter(
    row =>
      !row.name &&
      !view.lines[row.at].slice(0, dates[0].column).some(isLabel) &&
      mostly(row.marks.filter(Boolean), isPlainMark) &&
      !isDayOff(row.marks, []),
  );

  return {
    rows,
    columns: dates.map(({ column: own, ...date }, i) => ({
      ...date,
      line: view.lineAt(at, own),
      dayOff: isDayOff(
        people.map(({ marks }) => marks[i]),
        [date.cell, ...notes.map(({ marks }) => marks[i])],
      ),
    })),
    strays: [
      ...undatedColumns(
        view,
        head,
        undated.filter(one => one > column),
        people,
      ),
      ...nameless.map(({ line }) => ({ line, code: 'noName' })),
    ],
  };
}

/** One table for each list of names under a line of dates. */
function tablesUnder(view, { at, dates }, { from, to }) {
  const { lines } = view;
  const body = range(at + 1, to);
  const dated = new Set(dates.map(({ column }) => column));
  const width = [at, ...body].reduce(
    (most, i) => Math.max(most, lines[i].length),
    0,
  );
  const undated = range(0, width).filter(column => !dated.has(column));
  const around = lines.slice(
    Math.max(from, at - HEAD_REACH),
    at + HEAD_REACH + 1,
  );
  const headingsOf = column => around.map(cells => cells[column] ?? '');
  const lists = findNameLists(
    body.map(i => lines[i]),
    undated,
    headingsOf,
  );

  return lists.flatMap((list, n) => {
    const end = lists[n + 1]?.column ?? width;
    const earlier = dates.findLast(
      ({ column }) => n > 0 && column < list.column,
    );
    const start = (earlier?.column ?? -1) + 1;
    const isOwn = column => column >= start && column < end;
    const own = dates.filter(({ column }) => isOwn(column));
    if (own.length === 0) return [];

    const titles = view.isTurned
      ? lines.flatMap((cells, i) =>
          cells.slice(
            start,
            i < at ? own[0].column + 1 : list.column + Number(i === at),
          ),
        )
      : lines
          .slice(Math.max(from, at - TITLE_LINES), at + 1)
          .filter(
            cells =>
              cells === lines[at] || from === 0 || !cells.some(isPlainMark),
          )
          .reverse()
          .flatMap(cells => cells.slice(start, end));
    const head = {
      at,
      body,
      headingsOf,
      dates: own,
      undated: undated.filter(isOwn),
    };
    return { ...readTable(view, head, list), titles: titles.filter(Boolean) };
  });
}

/**
 * @param {View} view
 * @returns {Table[]}
 */
export function findTables(view, sheetName) {
  const heads = findDateLines(view.lines, sheetName);
  return heads.flatMap((head, i) =>
    tablesUnder(view, head, {
      from: (heads[i - 1]?.at ?? -1) + 1,
      to: heads[i + 1]?.at ?? view.lines.length,
    }),
  );
}
