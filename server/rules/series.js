import { meetingTimes } from '../../common/eventTimes.js';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { meetingDates } from '../../common/seriesDates.js';
import { readTimes } from './events.js';

/** The times of each meeting of a series, which follow the club's wall clock. */
export function seriesTimes(club, series) {
  const dates = meetingDates(series);
  if (dates.length === 0)
    throw Refusal.ofFields({ until: { code: 'series.noDates' } });
  if (dates.length > limits.seriesMeetings) {
    throw Refusal.ofFields({
      until: { code: 'series.tooMany', max: limits.seriesMeetings },
    });
  }

  return dates.map(date => readTimes(club, meetingTimes(series, date)));
}
