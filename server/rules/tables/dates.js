import { isDate } from '../../../common/schemas/fields.js';
import { shiftDate } from '../../../common/time.js';

// The year before each era's first.
const ERAS = {
  t: 1911,
  大: 1911,
  s: 1925,
  昭: 1925,
  h: 1988,
  平: 1988,
  r: 2018,
  令: 2018,
};
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const EXCEL_DAY_ZERO = '1899-12-30';

const TIME = /[t ]\d\d?:\d\d.*/;
const WEEKDAY = /\(.*\)|.曜日?|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(?<=\d)(st|nd|rd|th)( of)?/;
const ERA = /^([tshr]|大正?|昭和?|平成?|令和?)[. ]*(?=\d)/;
const MONTH = new RegExp(`(${MONTHS.join('|')})[a-z]*`);
const SEPARATORS = /[-‐‑–—―ー−/.,・ 年月日]+/;

const iso = (year, month, day) =>
  `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;

/** No record is dated far in the future, so "98" is 1998 and "19" is 2019. */
function fullYear(year, today) {
  if (year.length !== 2) return year;
  const latest = Number(today.slice(0, 4)) + 1;
  return latest - ((latest - Number(year)) % 100);
}

/** The first day of a month that is written with its whole year, and with no day. */
function firstOfMonth(text, [a, b], month) {
  if (ERA.test(text)) return iso(ERAS[text[0]] + Number(a), b, 1);
  return a.length === 4 ? iso(a, month || b, 1) : iso(b, a, 1);
}

/**
 * `{any}` where the way it is written leaves no doubt, `{first}` for a month with no day,
 * and otherwise a date for each order.
 */
function spell(cell, today) {
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '')
    .replace('元', '1')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/^[1-6]\d{4}(\.\d+)?$/.test(text))
    return { any: shiftDate(EXCEL_DAY_ZERO, Math.floor(text)) };

  const parts = text
    .replace(ERA, '')
    .replace(MONTH, ' ')
    .split(SEPARATORS)
    .filter(Boolean);
  const [a, b, c] = parts;
  const date = (year, ...rest) => iso(fullYear(year, today), ...rest);
  const month = MONTHS.indexOf(MONTH.exec(text)?.[1]) + 1;

  if (parts.length === (month ? 1 : 2))
    return { first: firstOfMonth(text, parts, month) };
  if (parts.length !== (month ? 2 : 3)) return {};
  if (month)
    return { any: a.length === 4 ? date(a, month, b) : date(b, month, a) };
  if (ERA.test(text)) return { any: iso(ERAS[text[0]] + Number(a), b, c) };
  if (a.length === 4) return { any: date(a, b, c) };
  if (text.includes('年')) return {};
  return { mdy: date(c, a, b), dmy: date(c, b, a), ymd: date(a, b, c) };
}

/**
 * Reads the dates of one column, which may be in any of `orders`. A cell that only
 * some orders can read rules out the others for all; `dateOrder` decides the rest.
 * The reader gives `{date}`, the `{choices}` to ask about, a `{month}` alone, or nothing.
 */
export function dateReader(cells, { orders, dateOrder, today }) {
  const readingsOf = cell =>
    Object.entries(spell(cell.slice(0, 80), today))
      .filter(
        ([order, date]) => ['any', ...orders].includes(order) && isDate(date),
      )
      .map(([order, date]) => ({ order, date }));

  const evidence = cells
    .map(cell => readingsOf(cell).map(({ order }) => order))
    .filter(possible => possible.length > 0 && possible[0] !== 'any');
  const settled = orders.filter(order =>
    evidence.every(possible => possible.includes(order)),
  );

  return cell => {
    const readings = readingsOf(cell);
    if (readings.length === 0) {
      const { first } = spell(cell.slice(0, 80), today);
      return isDate(first) ? { month: first.slice(0, 7) } : {};
    }
    const fitting = readings.filter(({ order }) => settled.includes(order));
    const choices = fitting.length > 0 ? fitting : readings;
    if (new Set(choices.map(({ date }) => date)).size <= 1)
      return { date: choices[0]?.date };
    return {
      choices,
      date: choices.find(({ order }) => order === dateOrder)?.date,
    };
  };
}
