import { meetingDetails } from '../common/schemas/events.js';
import { daysBetween, wallClockMinutes } from '../common/time.js';
import { countsOf } from './counting.js';
import { reminderInWords } from './eventForm.js';

/** Gives a detail of a meeting in words. */
export function detailWording({ t, format }, committees) {
  const wordings = {
    when: event => format.span(event.startsAt, event.endsAt),
    day: event =>
      t('following.onWeekday', { day: format.weekday(event.startsAt) }),
    time: event =>
      t('formats.span', {
        start: format.time(event.startsAt),
        end: format.time(event.endsAt),
      }),
    closes: event => format.dayTime(event.deadlineAt),
    deadline: ({ deadlineAt, startsAt }) =>
      t('following.daysAhead', {
        count: daysBetween(deadlineAt, startsAt),
        time: format.time(deadlineAt),
      }),
    invitation: ({ inviteAt }) =>
      inviteAt ? format.dayTime(inviteAt) : t('following.onSaving'),
    place: event => event.place,
    title: event => event.title,
    number: ({ number }) => number && t('numbering.value', { count: number }),
    agenda: event => event.agenda,
    questions: event => event.questions.join('\n'),
    type: event =>
      committees.find(({ id }) => id === event.committeeId)?.name ??
      t(`events.type.${event.type}`),
    counts: event => t(`counting.as.${countsOf(event)}`),
    silence: event => t(`events.silence.${event.expectSilent}`),
    reminders: event =>
      event.reminderOffsetsHours
        .map(hours => reminderInWords(t, hours))
        .join(t('forms.separator')),
  };
  return (detail, event) => wordings[detail](event) || t('forms.blank');
}

const LINE_OF = { day: 'when', time: 'when', deadline: 'closes' };

const leadOf = ({ inviteAt, startsAt }) =>
  inviteAt && wallClockMinutes(inviteAt, startsAt);

/** The lines of a meeting's before and after. Its day and time make one. */
export function linesOf({ before, after, changed }) {
  const lines = changed.map(detail => LINE_OF[detail] ?? detail);
  if (before.number !== after.number) lines.push('number');
  const invitesOtherwise =
    before.inviteAt &&
    before.inviteAt !== after.inviteAt &&
    leadOf(before) !== leadOf(after);
  return [...new Set(lines), ...(invitesOtherwise ? ['invitation'] : [])];
}

/**
 * Meetings that have the same detail of their own, to be ticked together. An odd
 * one out is in no group, so that it is never changed unseen.
 */
export const groupsOf = (meetings, inWords) =>
  meetingDetails.flatMap(detail => {
    const offered = meetings.filter(({ own }) => own.includes(detail));
    const values = offered.map(({ before }) => inWords(detail, before));
    return [...new Set(values)]
      .map(value => ({
        detail,
        those: offered.filter((_, i) => values[i] === value),
      }))
      .filter(({ those }) => those.length > 1);
  });

const isOf = (detail, meeting) => tick =>
  tick.detail === detail && tick.eventId === meeting.id;

export const areTicked = (ticks, detail, meetings) =>
  meetings.every(meeting => ticks.some(isOf(detail, meeting)));

export const withTicks = (ticks, detail, meetings, on) => [
  ...ticks.filter(tick => !meetings.some(one => isOf(detail, one)(tick))),
  ...(on ? meetings.map(({ id }) => ({ eventId: id, detail })) : []),
];
