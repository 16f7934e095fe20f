import { monthOf } from '../common/periods.js';
import { isDate } from '../common/schemas/fields.js';
import { dateOf, fiscalYearOf, shiftDate } from '../common/time.js';

const MONTHS_IN = { quarter: 3, year: 12 };

const MARK_WIDTH = 48;
const RATE_COLUMN_FROM = 600;
/** Columns come and go this many at a time, and as many wait out of sight on each side. */
const STRIDE = 3;

/**
 * The three months that end with a `month`, or its fiscal year, and the months that lead to
 * the `earlier` and any `later` page. Both come from an address, and may be anything.
 */
export function pageOfBook({ month, span }, today, fiscalYearStartMonth) {
  const upToNow = date => (isDate(date) && date < today ? date : today);
  const day = upToNow(`${month}-01`);
  const isYear = span === 'year';
  const months = isYear ? MONTHS_IN.year : MONTHS_IN.quarter;
  const period = isYear
    ? fiscalYearOf(day, fiscalYearStartMonth)
    : { from: monthOf(day, 1 - months).from, to: monthOf(day).to };
  return {
    period,
    isYear,
    earlier: shiftDate(period.from, -1).slice(0, 7),
    later:
      period.to < today && upToNow(monthOf(period.to, months).to).slice(0, 7),
  };
}

export function namePage({ t, format }, { from, to }) {
  const [firstYear, year] = [from, to].map(date => date.slice(0, 4));
  return t(
    `attendance.book.${firstYear === year ? 'months' : 'monthsOfTwoYears'}`,
    {
      first: format.shortMonth(from),
      last: format.shortMonth(to),
      firstYear,
      year,
    },
  );
}

/** The widths of a line's parts. Where `room` is short, a rate stands under its name. */
export function measureBook(room, textScale, meetings) {
  const [name, rate] =
    room >= RATE_COLUMN_FROM ? [190, 88] : [Math.min(126, room * 0.4), 0];
  return {
    name: name * textScale,
    rate: rate * textScale,
    mark: MARK_WIDTH * textScale,
    whole: (name + rate + meetings * MARK_WIDTH) * textScale,
    inView: Math.ceil((room - name - rate) / MARK_WIDTH),
  };
}

export const firstColumnAt = (x, { mark }) =>
  Math.round(x / mark / STRIDE) * STRIDE;

/** The columns worth drawing when the `first` is at the left. `to` is not among them. */
export function columnsNear(first, { inView }, count) {
  const start = Math.min(first, count - inView);
  return {
    from: Math.max(0, start - STRIDE),
    to: Math.min(count, start + inView + STRIDE),
  };
}

/** What each column is called: its day, and its title if that day has another. */
export function nameColumns(format, meetings) {
  const days = meetings.map(({ startsAt }) => dateOf(startsAt));
  return meetings.map((meeting, i) =>
    [days[i - 1], days[i + 1]].includes(days[i])
      ? `${format.day(days[i])} ${format.eventName(meeting)}`
      : format.day(days[i]),
  );
}
