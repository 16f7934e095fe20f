import { meetingMinutes } from '../eventTimes.js';
import { limits } from '../limits.js';
import { LAST_WEEK } from '../seriesDates.js';
import { eventSchema } from './events.js';
import {
  choice,
  date,
  list,
  record,
  REQUIRED,
  rule,
  time,
  wholeNumber,
} from './fields.js';
import { lastDay } from './period.js';

export const weeksOfAMonth = [1, 2, 3, 4, 5, LAST_WEEK];
export const DEFAULT_INVITE_DAYS = 7;

// Any longer, as from 12:30 to 11:30, is a slip of the finger.
const OVERNIGHT_HOURS = 18;

export const endsNextDay = times =>
  times.endTime === '00:00' ||
  (times.endTime < times.startTime &&
    meetingMinutes(times) <= OVERNIGHT_HOURS * 60);

export const patternSchema = record({
  from: date().required(REQUIRED),
  until: lastDay(),
  weekday: wholeNumber(1, 7).required(REQUIRED),
  everyWeeks: wholeNumber(1, 52).nullable(),
  weeksOfMonth: list(choice(weeksOfAMonth), {
    min: 1,
    max: weeksOfAMonth.length,
  })
    .nullable()
    .test(
      rule(
        { code: 'series.onePattern' },
        (_, { parent }) => !parent.everyWeeks,
      ),
    ),
});

export const seriesSchema = eventSchema
  .omit(['startsAt', 'endsAt', 'deadlineAt', 'inviteAt'])
  .shape({
    ...patternSchema.fields,
    startTime: time().required(REQUIRED),
    endTime: time()
      .required(REQUIRED)
      .test(
        rule(
          { code: 'events.endsTooEarly' },
          (endTime, { parent: { startTime } }) =>
            typeof startTime !== 'string' ||
            endTime > startTime ||
            endsNextDay({ startTime, endTime }),
        ),
      ),
    deadlineHoursBefore: wholeNumber(0, 90 * 24).required(REQUIRED),
    inviteDaysBefore: wholeNumber(1, 365)
      .default(DEFAULT_INVITE_DAYS)
      .test(
        rule(
          { code: 'events.invitesTooLate' },
          (days, { parent: { deadlineHoursBefore: hours } }) =>
            !Number.isInteger(hours) || days * 24 > hours,
        ),
      ),
    skipDates: list(date().required(REQUIRED), {
      max: limits.periodYears * 53,
    }).default([]),
  });
