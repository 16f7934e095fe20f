import { isWithin } from '../common/periods.js';

// A series' form has the `skipDates` that were unticked by hand, and the
// `tickedHolidays` that were ticked again.

/** The series that a form describes, which skips the holidays that are not ticked. */
export function withoutHolidays({ tickedHolidays, ...series }, holidays) {
  const period = { from: series.from, to: series.until };
  const off = holidays.days
    .map(({ date }) => date)
    .filter(date => isWithin(period, date) && !tickedHolidays.includes(date));
  return { ...series, skipDates: [...new Set([...series.skipDates, ...off])] };
}
