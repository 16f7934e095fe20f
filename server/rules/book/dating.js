import { isDateTime } from '../../../common/schemas/fields.js';
import { dateOrders } from '../../../common/schemas/spreadsheets.js';
import { excerpt, isJapanese, mostly } from '../tables/cells.js';
import { dateReader } from '../tables/dates.js';
import { leavingOut, orderDoubt } from '../tables/doubts.js';
import { usualMeaning } from './marks.js';
import { placeInYears } from './years.js';

const MONTH_FIRST = ['ymd', 'mdy'];

const isInJapanese = ({ titles, rows }) =>
  titles.some(isJapanese) || mostly(rows, ({ name }) => isJapanese(name));

/** Excel gives "1/13" the year in which it was typed, so January can come out before July. */
function withDoubtfulYears(columns, ask) {
  const turn = columns.find(({ date, yearless }, i) => {
    const last = columns[i - 1]?.date;
    return (
      !yearless &&
      date?.slice(5, 7) === '01' &&
      last?.startsWith(`${date.slice(0, 4)}-12`)
    );
  });
  const answer =
    turn &&
    ask({
      key: `writtenYears:${turn.date}`,
      line: turn.line,
      detail: turn.sheet,
      code: 'book.doubts.writtenYears',
      date: turn.date,
      suggested: 'ignore',
      choices: [
        { value: 'ignore', code: 'book.choices.ignoreYears' },
        { value: 'keep', code: 'book.choices.keepYears' },
      ],
    });
  return answer === 'ignore'
    ? columns.map(column => ({ ...column, yearless: true }))
    : columns;
}

function readDates(tables, { today, language }, ask) {
  const texts = tables.flatMap(({ columns }) => columns.map(one => one.text));
  const orders =
    language === 'ja' || tables.some(isInJapanese) ? MONTH_FIRST : dateOrders;
  const read = dateReader(texts, { orders, today });

  function readColumn(column) {
    const { date, choices } = read(column.text);
    if (!choices) return { ...column, date };
    const doubt = orderDoubt({
      ...column,
      value: excerpt(column.cell),
      choices,
    });
    const order = ask(
      column.yearless
        ? {
            ...doubt,
            choices: choices.map(one => ({
              value: one.order,
              code: `book.choices.${one.order}`,
              month: Number(one.date.slice(5, 7)),
              day: Number(one.date.slice(8)),
            })),
          }
        : doubt,
    );
    const chosen = choices.find(one => one.order === order);
    return { ...column, date: chosen?.date, isAsked: !order };
  }

  return tables.map(table => {
    const columns = table.columns.map((column, i) => ({
      ...readColumn(column),
      sheet: table.sheet,
      attended: table.rows.some(
        ({ marks, isLabel }) =>
          !isLabel && ['present', 'absent'].includes(usualMeaning(marks[i])),
      ),
    }));
    return { ...table, columns: withDoubtfulYears(columns, ask) };
  });
}

/** The `tables`, in which a column has its `date` unless that is one of the `doubts`. */
export function dateTables(written, options, ask) {
  const tables = readDates(written, options, ask);
  const { dates, doubts } = placeInYears(tables, options);

  function settled(column) {
    const { line, sheet, cell, dayOff, yearless, isAsked } = column;
    const date = yearless ? dates.get(column) : column.date;
    const isValid = isDateTime(`${date}T00:00`);
    if (!isValid && !isAsked && (date || !column.date)) {
      ask({
        key: `date:${cell}`,
        line,
        detail: sheet,
        code: 'book.doubts.notADate',
        value: excerpt(cell),
        choices: [leavingOut],
      });
    }
    return { line, sheet, dayOff, date: isValid ? date : undefined };
  }

  return {
    doubts,
    tables: tables.map(({ sheet, rows, columns }) => ({
      sheet,
      rows,
      columns: columns.map(settled),
    })),
  };
}
