import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

// Times carry the club's offset, so their text already is the club's wall
// clock. Reading that text keeps the zone of this machine out of every result.

export const dateOf = time => time.slice(0, 10);
export const clockOf = time => time.slice(11, 16);
export const wallClockOf = time => time.slice(0, 16);

export const isAfter = (time, other) => new Date(time) > new Date(other);

/** A club date for date-fns to work on. No clock change skips noon. */
export const toDay = time => new Date(`${dateOf(time)}T12:00:00`);
export const fromDay = day => lightFormat(day, 'yyyy-MM-dd');

export const shiftDate = (date, days) => fromDay(addDays(toDay(date), days));

export const daysBetween = (from, to) =>
  differenceInCalendarDays(toDay(to), toDay(from));

const asUtc = time => Date.parse(`${wallClockOf(time)}:00Z`);

export const shiftWallClock = (time, minutes) =>
  wallClockOf(new Date(asUtc(time) + minutes * 60_000).toISOString());

export const wallClockMinutes = (from, to) =>
  (asUtc(to) - asUtc(from)) / 60_000;

/** A fiscal year is named by the calendar year that it starts in. */
export function nameOfFiscalYear(date, startMonth) {
  const day = toDay(date);
  return day.getFullYear() - (day.getMonth() + 1 < startMonth ? 1 : 0);
}

/** A fiscal year's days, with both ends included. */
export function fiscalYearNamed(year, startMonth) {
  const start = new Date(year, startMonth - 1, 1, 12);
  return { from: fromDay(start), to: fromDay(addDays(addYears(start, 1), -1)) };
}

export const fiscalYearOf = (date, startMonth) =>
  fiscalYearNamed(nameOfFiscalYear(date, startMonth), startMonth);
