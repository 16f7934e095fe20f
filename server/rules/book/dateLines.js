import { dateIn, dayIn, dayOfAnyYear, monthIn } from './dateCells.js';
import { hasLetters, headsOtherDates, isLabel, nameFieldOf } from './labels.js';
import { isPlainMark } from './marks.js';

// A person's line may hold a date or two as well: when they joined, or made up.
const ENOUGH_DATES = 3;
const TITLE_LINES = 6;

/** What `read` makes of a line's cells, each with its `column` and `cell`. */
function found(cells, read) {
  const all = [];
  cells.forEach((cell, column) => {
    const value = cell && read(cell);
    if (value) all.push({ column, cell, value });
  });
  return all;
}

const wordsBefore = (cells, [{ column }]) =>
  cells.slice(0, column).filter(hasLetters);

function headsMeetings(cells, dates, most) {
  const before = wordsBefore(cells, dates);
  if (headsOtherDates(before.at(-1) ?? '') && !before.some(nameFieldOf))
    return false;
  if (before.some(nameFieldOf)) return true;
  const others = cells.filter(
    cell => (isPlainMark(cell) && !isLabel(cell)) || /^[\d.%]+$/.test(cell),
  );
  const enough = before.every(isLabel) ? 2 : ENOUGH_DATES;
  return (
    dates.length >= Math.min(enough, most) &&
    dates.length > others.filter(cell => !dateIn(cell)).length
  );
}

/** 1, 2, 3 are the meetings' numbers, unless they run through a whole month. */
const merelyCounts = numbers =>
  numbers.length > 1 &&
  numbers.length < 28 &&
  numbers.every(
    ({ value }, i) => i === 0 || [1, numbers[i - 1].value + 1].includes(value),
  );

/** Bare numbers are months if they are called so, or each stands over several days. */
function monthsIn(cells, days) {
  const named = found(cells, monthIn);
  if (named.length > 0) return named;
  const numbers = found(cells, dayIn);
  const areMonths =
    numbers.every(({ value }) => value <= 12) &&
    (cells.some(cell => /^(月|month)$/i.test(cell)) ||
      (numbers[0]?.column === days[0].column &&
        wordsBefore(cells, numbers).every(nameFieldOf) &&
        new Set(numbers.map(({ value }) => value)).size < days.length));
  return areMonths ? numbers : [];
}

/** A month stands over the first of its days, or over the middle one. */
function underMonths(days, months) {
  let month = months[0].value;
  return days.map(({ column, cell, value }, i) => {
    const last = days[i - 1] ?? { column: -1, value: 0 };
    const named = months.findLast(
      one => one.column > last.column && one.column <= column,
    );
    month = named?.value ?? (value < last.value ? (month % 12) + 1 : month);
    return { column, cell: `${month}/${cell}`, ...dayOfAnyYear(month, value) };
  });
}

const isHeading = cell => isLabel(cell) || nameFieldOf(cell) || monthIn(cell);

/** A line of days, with their months in it, in a line `above` it, or else in the sheet's name. */
function daysWithMonths(cells, above, { sheetName, isFirst }) {
  const days = found(cells, dayIn);
  if (days.length === 0 || merelyCounts(days)) return [];
  const before = wordsBefore(cells, days);
  const headsNames = before.some(nameFieldOf);
  const among = cells.slice(days[0].column, days.at(-1).column);
  const words = [...before.slice(-1), ...among.filter(hasLetters)];
  if (!headsNames && (days.length < 2 || !words.every(isHeading))) return [];

  const marked = above.findLastIndex(line =>
    line.some(cell => isPlainMark(cell) && !isLabel(cell)),
  );
  const months = [
    found(cells, monthIn),
    ...above
      .slice(isFirst ? 0 : marked + 1)
      .reverse()
      .map(line => monthsIn(line, days)),
    isFirst || headsNames ? found([sheetName], monthIn) : [],
  ].find(some => some.length > 0);
  return months ? underMonths(days, months) : [];
}

/**
 * The lines that head meetings, each as its index `at` and its `dates`. A date has its
 * `column`, the `cell` as written, and `text` to read, which may be `yearless`.
 */
export function findDateLines(lines, sheetName) {
  const written = lines.map(cells =>
    found(cells, dateIn).map(({ value, ...date }) => ({ ...date, ...value })),
  );
  const most = written.reduce((max, { length }) => Math.max(max, length), 0);
  const heads = [];
  let isMarked = false;
  lines.forEach((cells, at) => {
    const above = lines.slice(Math.max(0, at - TITLE_LINES), at);
    const isFirst = heads.length <= 1 && !isMarked;
    const dates =
      written[at].length > 0 && headsMeetings(cells, written[at], most)
        ? written[at]
        : daysWithMonths(cells, above, { sheetName, isFirst });
    const last = heads.at(-1);

    if (dates.length === 0) {
      isMarked ||= Boolean(last?.dates.some(({ column }) => cells[column]));
    } else if (last && at - last.at <= 2 && !isMarked) {
      // Of two with nobody between them, one is a title, the months or a remark.
      if (dates.length > last.dates.length || cells.some(nameFieldOf))
        heads.splice(-1, 1, { at, dates });
    } else {
      heads.push({ at, dates });
      isMarked = false;
    }
  });
  return heads;
}
