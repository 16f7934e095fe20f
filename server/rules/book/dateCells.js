import { dateOrders } from '../../../common/schemas/spreadsheets.js';
import { dateReader } from '../tables/dates.js';

/** A date with no year is read in this one, which has a 29 February, and placed later. */
const ANY_YEAR = 2000;

const LONGEST = 80;
const NUMBERING = /第? ?\d+ ?回(例会)?|(#|\bno\.?) ?\d+/i;
const ASIDE = /\(.*?\)/g;
const BEFORE_A_REMARK =
  /^[\d/.年月-]+日?|^(\d+ [a-z]+|[a-z]+\.? \d+)(,? \d{4})?/i;

const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  new Date(ANY_YEAR, month, 15)
    .toLocaleString('en', { month: 'long' })
    .toLowerCase(),
);

const readInAnyOrder = dateReader([], {
  orders: dateOrders,
  today: `${ANY_YEAR}-01-01`,
});

function isDay({ text }) {
  const { date, choices } = readInAnyOrder(text);
  return Boolean(date ?? choices);
}

export const dayOfAnyYear = (month, day) => ({
  text: `${ANY_YEAR}-${month}-${day}`,
  yearless: true,
});

/** The date in a heading, as `text` for a `dateReader`, without any number or remark. */
export function dateIn(cell) {
  if (cell.length < 3 || cell.length > LONGEST || !/\d/.test(cell))
    return undefined;
  const bare = cell.replace(NUMBERING, '').replace(ASIDE, ' ').trim();
  return [bare, ...bare.split('\n'), BEFORE_A_REMARK.exec(bare)?.[0] ?? '']
    .flatMap(text => [
      { text, yearless: false },
      {
        text: /\d月/.test(text)
          ? `${ANY_YEAR}年${text}`
          : `${text} ${ANY_YEAR}`,
        yearless: true,
      },
    ])
    .find(isDay);
}

export function dayIn(cell) {
  const [, day] =
    /^(\d\d?)(日|st|nd|rd|th)?\s*(\(.*\)|[日月火水木金土])?$/.exec(cell) ?? [];
  return day >= 1 && day <= 31 ? Number(day) : undefined;
}

/** The one month that a heading or a title names. A workbook keeps a month as its first day. */
export function monthIn(cell) {
  if (!cell || cell.length > LONGEST) return undefined;
  const numbered = [
    ...cell.matchAll(
      /(\d\d?) ?月(?! ?\d)|^(?:\d{4}[-/.]?|[rh]\d\d?[-/.])(\d\d?)(?:-01)?$/gi,
    ),
  ].map(([, kanji, plain]) => Number(kanji ?? plain));
  const named = (cell.toLowerCase().match(/[a-z]{3,}/g) ?? []).map(
    word => MONTH_NAMES.findIndex(name => name.startsWith(word)) + 1,
  );
  const months = [...numbered, ...named].filter(one => one >= 1 && one <= 12);
  return months.length === 1 ? months[0] : undefined;
}

const ERA_YEAR = /(令和|平成|昭和|\b[rh]) ?(\d\d?|元)/gi;
const WHOLE_DATE =
  /\d{4}[-/.年]\d\d?[-/.月]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4}|\b\d\d?,? ([a-z]+ )?\d{4}/gi;
const YEAR = /(fy ?)?(?<!\d)((?:19|20)\d\d)(?:[01]\d)?(?!\d)(.{0,8})/i;

const withoutEras = title =>
  title.replace(
    ERA_YEAR,
    era => readInAnyOrder(`${era}年12月1日`).date?.slice(0, 4) ?? era,
  );

/**
 * The `year` that a title names, over dates that start in `month`. Its `kind` is `fiscal`,
 * `calendar` or, where nothing says which, `bare`. A whole date is when it was printed.
 */
export function yearIn(title, month) {
  const text = withoutEras(title.slice(0, LONGEST)).replace(WHOLE_DATE, '');
  const [, fy, digits, rest] = YEAR.exec(text) ?? [];
  if (!digits) return undefined;
  const year = Number(digits);
  const [, until] = /^年? ?[-–/~〜] ?(\d+)/.exec(rest) ?? [];
  if (fy || /^ ?年度/.test(rest)) return { year, kind: 'fiscal' };
  if (until % 100 === (year + 1) % 100 && Number(until) !== month)
    return { year, kind: 'fiscal' };
  return { year, kind: monthIn(text) === month ? 'calendar' : 'bare' };
}
