import { hasRows, PUBLISHED_PLACES, rateCell } from './description.js';
import {
  dayCell,
  gapNotes,
  linesOf,
  meetingCells,
  tableOf,
  unclosedSection,
} from './parts.js';

const say = ({ t }, key, values) => t(`attendance.monthReport.${key}`, values);

const summary = (words, report) => ({
  key: 'summary',
  title: words.t('attendance.report.summary'),
  rows: linesOf(words, {
    membersAtStart: report.membersAtStart,
    joined: report.joined.length,
    left: report.left.length,
    membersAtEnd: report.membersAtEnd,
    meetingsHeld: report.meetingsHeld,
    averageRate: rateCell(words, report.averageRate, PUBLISHED_PLACES),
    clubRate: rateCell(words, report.clubRate),
  }),
});

const meetings = (words, report) => ({
  key: 'meetings',
  title: words.t('attendance.report.views.meetings'),
  ...tableOf(
    words,
    ['date', 'title', 'counted', 'attended', 'credited', 'rateAfter'],
    report.meetings.map(meeting => meetingCells(words, meeting)),
  ),
});

const movements = (words, report, key) => ({
  key,
  title: say(words, key),
  ...tableOf(
    words,
    ['name', 'changedOn', 'remark'],
    report[key].map(({ name, date, reason }) => ({
      name,
      changedOn: dayCell(words, date),
      remark: reason && say(words, `reasons.${key}.${reason}`),
    })),
  ),
});

export const toComeNote = (words, { meetingsToCome: count }) =>
  count > 0 && say(words, 'toCome', { count });

export const undatedNote = (words, people) =>
  people.length > 0 &&
  say(words, 'undated', {
    names: people
      .map(({ name }) => name)
      .join(words.t('attendance.report.text.separator')),
  });

/** @returns {import('./description.js').Description} */
export const describeMonth = (words, club, report) => ({
  title: say(words, 'title'),
  club: club.name,
  period: words.format.month(report.from),
  fileName: say(words, 'fileName', report),
  notes: [
    ...gapNotes(words, report),
    toComeNote(words, report),
    undatedNote(words, report.undatedLeavers),
  ].filter(Boolean),
  sections: [
    summary(words, report),
    unclosedSection(words, report),
    meetings(words, report),
    movements(words, report, 'joined'),
    movements(words, report, 'left'),
  ].filter(hasRows),
});
