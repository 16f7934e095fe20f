import { addYears } from 'date-fns/addYears';
import { limits } from '../limits.js';
import { toDay } from '../time.js';
import { date, isDate, record, REQUIRED, rule } from './fields.js';

const bothDates =
  test =>
  (to, { parent: { from } }) =>
    !isDate(from) || !isDate(to) || test(from, to);

export const periodSchema = record({
  from: date().required(REQUIRED),
  to: date()
    .required(REQUIRED)
    .test(
      rule(
        { code: 'fields.backwards' },
        bothDates((from, to) => from <= to),
      ),
    )
    .test(
      rule(
        { code: 'fields.periodTooLong', max: limits.periodYears },
        bothDates(
          (from, to) => toDay(to) < addYears(toDay(from), limits.periodYears),
        ),
      ),
    ),
});
