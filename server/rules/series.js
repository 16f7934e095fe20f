import { meetingMinutes } from '../../common/eventTimes.js';
import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { meetingDates } from '../../common/seriesDates.js';
import { shiftWallClock } from '../../common/time.js';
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

  const minutes = meetingMinutes(series);
  return dates.map(date => {
    const startsAt = `${date}T${series.startTime}`;
    return readTimes(club, {
      startsAt,
      endsAt: shiftWallClock(startsAt, minutes),
      deadlineAt: shiftWallClock(startsAt, -60 * series.deadlineHoursBefore),
      inviteAt: shiftWallClock(startsAt, -24 * 60 * series.inviteDaysBefore),
    });
  });
}
