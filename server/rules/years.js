import { fiscalYearNamed, nameOfFiscalYear } from '../../common/time.js';
import { clubToday } from './clubTime.js';

/**
 * A fiscal year by its name, or else this one, with its `tense`. Its seats are
 * read on its `day`: today for this year, and the last day of any other.
 */
export function clubYear(club, now, name) {
  const month = club.fiscalYearStartMonth;
  const today = clubToday(club, now);
  const present = nameOfFiscalYear(today, month);
  const year = name ?? present;
  const { from, to } = fiscalYearNamed(year, month);
  const tense = ['past', 'present', 'future'][Math.sign(year - present) + 1];
  const day = tense === 'present' ? today : to;
  return { year, tense, isNext: year === present + 1, from, to, day, today };
}
