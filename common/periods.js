import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { fromDay, shiftDate, toDay } from './time.js';

/** The calendar month that is `shift` months from a date. */
export function monthOf(date, shift = 0) {
  const day = addMonths(toDay(date), shift);
  return { from: fromDay(startOfMonth(day)), to: fromDay(endOfMonth(day)) };
}

// A trip that began in the month before may reach into this one.
const DAYS_BEFORE = 31;

/** The days whose events a calendar's month reads. */
export const periodReadFor = ({ from, to }) => ({
  from: shiftDate(from, -DAYS_BEFORE),
  to,
});

export const isWithin = ({ from, to }, date) => from <= date && date <= to;

export const describePeriod = ({ t, format }, { from, to }) =>
  t('formats.span', { start: format.date(from), end: format.date(to) });

export const describeMonths = ({ t, format }, { from, to }) =>
  t('formats.span', { start: format.month(from), end: format.month(to) });
