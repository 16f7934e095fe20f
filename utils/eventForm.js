import { getISODay } from 'date-fns/getISODay';
import { plannedInviteAt } from '../common/eventTimes.js';
import { DEFAULT_REMINDERS } from '../common/schemas/events.js';
import { questionList } from '../common/schemas/questions.js';
import { DEFAULT_INVITE_DAYS } from '../common/schemas/series.js';
import {
  clockOf,
  fiscalYearOf,
  shiftDate,
  toDay,
  wallClockOf,
} from '../common/time.js';

const blankBasics = committeeId => ({
  type: committeeId ? 'committee' : 'regular_meeting',
  committeeId,
  title: '',
  number: '',
  place: '',
  agenda: '',
  questions: [],
  countsForAttendance: !committeeId,
  countsAsMakeup: false,
  expectSilent: false,
  reminderOffsetsHours: DEFAULT_REMINDERS,
});

export const blankEvent = (today, committeeId, date = shiftDate(today, 7)) => ({
  ...blankBasics(committeeId),
  scope: 'one',
  takesNextNumber: true,
  startsAt: `${date}T12:30`,
  endsAt: `${date}T13:30`,
  deadlineAt: `${shiftDate(date, -1)}T12:00`,
  inviteAt: '',
});

const LUNCH = { weekday: 2, startTime: '12:30', endTime: '13:30' };

const habitOf = ({ startsAt, endsAt }) => ({
  weekday: getISODay(toDay(startsAt)),
  startTime: clockOf(startsAt),
  endTime: clockOf(endsAt),
});

/** The club's own series starts on the day and at the time of its `nextMeeting`. */
export const blankSeries = (
  today,
  committeeId,
  { fiscalYearStartMonth },
  nextMeeting,
) => ({
  ...blankBasics(committeeId),
  ...(nextMeeting && !committeeId ? habitOf(nextMeeting) : LUNCH),
  everyWeeks: 1,
  weeksOfMonth: null,
  from: today,
  until: fiscalYearOf(today, fiscalYearStartMonth).to,
  inviteDaysBefore: DEFAULT_INVITE_DAYS,
  deadlineHoursBefore: 24,
  skipDates: [],
  tickedHolidays: [],
  takesNextNumber: true,
});

export const eventToForm = event => ({
  scope: 'one',
  renumber: true,
  ...Object.fromEntries(
    Object.entries(blankBasics(null)).map(([name, blank]) => [
      name,
      event[name] ?? blank,
    ]),
  ),
  // Without the places left, which change with every reply.
  questions: questionList.cast(event.questions),
  startsAt: wallClockOf(event.startsAt),
  endsAt: wallClockOf(event.endsAt),
  deadlineAt: wallClockOf(event.deadlineAt),
  inviteAt: wallClockOf(plannedInviteAt(event) ?? ''),
});

/** An edit that says of the invitation just what its form shows. */
export function withShownInvitation(event, edit) {
  if (event?.invitedAt) return { ...edit, inviteAt: undefined };
  // Unless told, the server would move it along with the start.
  const inviteAt = event && edit.startsAt && plannedInviteAt(event);
  return inviteAt ? { inviteAt, ...edit } : edit;
}

export const reminderInWords = (t, hours) =>
  hours > 48 && hours % 24 === 0
    ? t('events.days', { count: hours / 24 })
    : t('events.hours', { count: hours });
