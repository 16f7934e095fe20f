import { addWeeks } from 'date-fns/addWeeks';
import { getISODay } from 'date-fns/getISODay';
import { shiftDate, toDay } from './time.js';

export const LAST_WEEK = -1;

function isInWeeks(date, weeksOfMonth) {
  const day = toDay(date);
  const isLast = addWeeks(day, 1).getMonth() !== day.getMonth();
  return (
    weeksOfMonth.includes(Math.ceil(day.getDate() / 7)) ||
    (isLast && weeksOfMonth.includes(LAST_WEEK))
  );
}

/** Every date that a series' pattern gives, before any is skipped. */
export function seriesDates({
  from,
  until,
  weekday,
  everyWeeks,
  weeksOfMonth,
}) {
  const dates = [];
  let date = shiftDate(from, (weekday - getISODay(toDay(from)) + 7) % 7);
  while (date <= until) {
    if (!weeksOfMonth || isInWeeks(date, weeksOfMonth)) dates.push(date);
    date = shiftDate(date, 7 * (everyWeeks ?? 1));
  }
  return dates;
}

export const meetingDates = series =>
  seriesDates(series).filter(date => !series.skipDates.includes(date));
