import { isDate } from '../../../common/schemas/fields.js';
import { nameOfFiscalYear } from '../../../common/time.js';
import { excerpt } from '../tables/cells.js';
import { asker } from '../tables/doubts.js';
import { yearIn } from './dateCells.js';

// Gives a year to dates that have none. A `year` here is a fiscal year.

const EARLIER_YEARS = 3;

const monthOf = ({ date }) => Number(date.slice(5, 7));
const dayOf = ({ date }) => date.slice(5);

/** Sorts as the days of a fiscal year do. */
const placeOf = (column, startMonth) =>
  `${Number(monthOf(column) < startMonth)}${dayOf(column)}`;

const inYear = (column, year, startMonth) =>
  `${year + Number(monthOf(column) < startMonth)}-${dayOf(column)}`;

/** The year that a table's own dates or titles give its `first` date. A bare one is not `sure`. */
function hintOf({ columns, titles }, first, startMonth) {
  const whole = columns.find(({ date, yearless }) => date && !yearless);
  if (whole) {
    const year = nameOfFiscalYear(whole.date, startMonth);
    return { written: year, year, sure: true };
  }
  const named = titles.flatMap(title => yearIn(title, monthOf(first)) ?? []);
  if (named.length === 0) return undefined;
  const { year, kind } = named.find(one => one.kind !== 'bare') ?? named[0];
  const isLate = kind !== 'fiscal' && monthOf(first) < startMonth;
  return { written: year, year: year - Number(isLate), sure: kind !== 'bare' };
}

/** Tables that are in one year: each goes on from the last, or repeats its dates. */
function runsOf(tables, startMonth) {
  const runs = [];
  for (const table of tables) {
    const columns = table.columns.filter(one => one.date && one.yearless);
    const [first] = columns;
    const hint = first && hintOf(table, first, startMonth);
    const run = runs.at(-1);
    const earlier = run?.lines.flat();
    const goesOn =
      first &&
      run &&
      (!hint || hint.written === run.hint?.written) &&
      (placeOf(first, startMonth) > placeOf(earlier.at(-1), startMonth) ||
        earlier.some(one => dayOf(one) === dayOf(first)));
    if (goesOn) run.lines.push(columns);
    else if (first) runs.push({ first, hint, lines: [columns] });
  }
  return runs;
}

/**
 * The dates of a line that starts in `year`. It may run on into the next, unless it is
 * `confined` to that year and fits in it.
 */
function placed(columns, year, { startMonth, confined }) {
  const monthsIn = column => (monthOf(column) - startMonth + 12) % 12;
  let turns = 0;
  const dates = columns.map((column, i) => {
    const step = monthsIn(column) - monthsIn(columns[i - 1] ?? column);
    if (step <= -10) turns += 1;
    return inYear(column, year + turns, startMonth);
  });
  const fits = dates.at(-1) < inYear(columns[0], year + 1, startMonth);
  return confined && fits
    ? columns.map(column => inYear(column, year, startMonth))
    : dates;
}

function yearDoubt({ first, hint, lines }, chosen, { today, startMonth }) {
  const present = nameOfFiscalYear(today, startMonth);
  const isPast = year =>
    lines.every(columns =>
      placed(columns, year, { startMonth }).every(
        (date, i) => date <= today || !columns[i].attended,
      ),
    );
  let suggested = hint?.year ?? present;
  while (!hint && !isPast(suggested)) suggested -= 1;

  const known = [
    present,
    suggested,
    ...(isDate(`${chosen}-01-01`) ? [chosen] : []),
  ];
  const latest = Math.max(...known);
  const length = latest - Math.min(...known) + EARLIER_YEARS + 1;
  return {
    line: first.line,
    detail: first.sheet,
    code: 'book.doubts.year',
    value: excerpt(first.cell),
    suggested: String(suggested),
    choices: Array.from({ length }, (_, i) => ({
      value: String(latest - i),
      code: 'book.choices.inYear',
      year: inYear(first, latest - i, startMonth).slice(0, 4),
      forAll: 'book.choices.sameYear',
    })),
  };
}

/**
 * The `dates` of yearless columns, as a Map, and the `doubts` that decide them. The `year`
 * that was asked for outweighs a title, except in a book that names several.
 */
export function placeInYears(tables, { year, answers, ...club }) {
  const runs = runsOf(tables, club.startMonth);
  const namesSeveral =
    new Set(runs.flatMap(({ hint }) => hint?.written ?? [])).size > 1;
  const keys = runs.map((_, i) => (i === 0 ? 'year' : `year:${i + 1}`));
  const stated = runs.map(({ hint }) =>
    hint && (namesSeveral || (hint.sure && !year)) ? hint.year : year,
  );
  const given = {
    ...Object.fromEntries(keys.map((key, i) => [key, String(stated[i])])),
    ...answers,
  };
  const { ask, doubts } = asker(given);

  const dates = new Map();
  runs.forEach((run, i) => {
    const key = keys[i];
    const isTitled = namesSeveral && run.hint;
    const chosen = isTitled
      ? stated[i]
      : ask({ key, ...yearDoubt(run, given[key], club) });
    if (!chosen) return;
    const confined = year && !isTitled && !answers[key];
    for (const columns of run.lines)
      placed(columns, Number(chosen), { ...club, confined }).forEach(
        (date, n) => dates.set(columns[n], date),
      );
  });
  return { dates, doubts: doubts() };
}
