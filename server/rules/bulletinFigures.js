import { daysBetween } from '../../common/time.js';

/**
 * Whose corrected rate goes with a meeting's figures, of those `earlier`, latest first: the
 * first whose time for make-ups has run out, or else the meeting before last.
 */
export function meetingToCorrect(meeting, earlier, { makeupWindowDays }) {
  const isSettled = ({ startsAt }) =>
    daysBetween(startsAt, meeting.startsAt) >= (makeupWindowDays ?? Infinity);
  return earlier.find(isSettled) ?? earlier[1] ?? earlier[0];
}
