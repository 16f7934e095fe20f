import { isWithin } from '../../common/periods.js';
import { fiscalYearNamed } from '../../common/time.js';
import { addCounts, isPerfect } from './rates.js';

// Only between two periods: a join date may be merely the day of an import.
const wasAway = (periods, year) =>
  periods.some(({ from }) => from < year.from) &&
  !periods.some(
    ({ from, to }) => from <= year.to && (to ?? year.to) >= year.from,
  );

/**
 * How many perfect years lead up to the fiscal year `name`. One in which the member has
 * records is judged by its `months`, and any other by `perfectSince`.
 */
export function perfectYearsBefore(
  name,
  { months, periods, perfectSince },
  club,
) {
  function wasPerfect(earlier) {
    const year = fiscalYearNamed(earlier, club.fiscalYearStartMonth);
    const known = months.filter(({ from }) => isWithin(year, from));
    return known.length > 0
      ? isPerfect(addCounts(known))
      : earlier >= (perfectSince ?? Infinity) && !wasAway(periods, year);
  }
  let years = 0;
  while (wasPerfect(name - years - 1)) years += 1;
  return years;
}
