import { addYears } from 'date-fns/addYears';
import { limits } from '../limits.js';
import { toDay } from '../time.js';
import { date, isDate, record, REQUIRED, rule, text } from './fields.js';

const againstFrom = (message, holds) =>
  rule(
    message,
    (to, { parent: { from } }) =>
      !isDate(from) || !isDate(to) || holds(from, to),
  );

/** The last day of a period whose first is the field `from`. */
export const lastDay = () =>
  date()
    .required(REQUIRED)
    .test(againstFrom({ code: 'fields.backwards' }, (from, to) => from <= to))
    .test(
      againstFrom(
        { code: 'fields.periodTooLong', max: limits.periodYears },
        (from, to) => toDay(to) < addYears(toDay(from), limits.periodYears),
      ),
    );

export const periodSchema = record({
  from: date().required(REQUIRED),
  to: lastDay(),
});

/** A calendar month, such as 2027-04. */
export const monthSchema = record({
  month: text()
    .required(REQUIRED)
    .test(rule({ code: 'fields.month' }, month => isDate(`${month}-01`))),
});
