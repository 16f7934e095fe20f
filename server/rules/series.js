import { limits } from '../../common/limits.js';
import { Refusal } from '../../common/Refusal.js';
import { seriesDates } from '../../common/seriesDates.js';
import { shiftWallClock } from '../../common/time.js';
import { readClubTime } from './clubTime.js';

/** The times of each meeting of a series, which follow the club's wall clock. */
export function seriesTimes(club, series) {
  const dates = seriesDates(series).filter(
    date => !series.skipDates.includes(date),
  );
  if (dates.length === 0)
    throw Refusal.ofFields({ until: { code: 'series.noDates' } });
  if (dates.length > limits.seriesMeetings) {
    throw Refusal.ofFields({
      until: { code: 'series.tooMany', max: limits.seriesMeetings },
    });
  }

  return dates.map(date => {
    const hoursBefore = hours =>
      readClubTime(
        club,
        shiftWallClock(`${date}T${series.startTime}`, -60 * hours),
      );
    return {
      startsAt: hoursBefore(0),
      endsAt: readClubTime(club, `${date}T${series.endTime}`),
      deadlineAt: hoursBefore(series.deadlineHoursBefore),
      inviteAt: hoursBefore(24 * series.inviteDaysBefore),
    };
  });
}
