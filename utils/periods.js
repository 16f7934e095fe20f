import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { fromDay, toDay } from '../common/time.js';

/** The calendar month that is `shift` months from a date. */
export function monthOf(date, shift = 0) {
  const day = addMonths(toDay(date), shift);
  return { from: fromDay(startOfMonth(day)), to: fromDay(endOfMonth(day)) };
}

export const describePeriod = ({ t, format }, { from, to }) =>
  t('formats.span', { start: format.date(from), end: format.date(to) });
