import { dateOf } from '../time.js';
import { rateCell } from './description.js';

export const dayCell = ({ format }, time) =>
  time && { text: format.fullDay(time), value: dateOf(time) };

/** A file's rates are bare numbers, so there the heading has the sign. */
export function headingOf({ t }, column) {
  const heading = t(`attendance.report.columns.${column}`);
  return /^rate|Rate/.test(column)
    ? { text: heading, value: t('attendance.report.inPercent', { heading }) }
    : heading;
}

/** The lines of `values`, by their columns' names. */
export const linesOf = (words, values) =>
  Object.entries(values).map(([column, value]) => [
    headingOf(words, column),
    value,
  ]);

/** A table of `items` and `totals`, which hold their cells by their columns' names. */
export function tableOf(words, columns, items, totals = []) {
  const rowOf = item => columns.map(column => item[column] ?? null);
  return {
    headings: columns.map(column => headingOf(words, column)),
    rows: items.map(rowOf),
    totals: totals.map(rowOf),
  };
}

export const meetingCells = (words, meeting) => ({
  ...meeting,
  date: dayCell(words, meeting.startsAt),
  title: words.format.eventName(meeting),
  rateOnTheDay: rateCell(words, meeting.rateOnTheDay),
  rateAfter: rateCell(words, meeting.rate),
});

/** Why a report's figures may lack a meeting, or hold one that it does not list. */
export const gapNotes = ({ t }, { meetingsUnclosed, meetingsUnseen }) =>
  Object.entries({ unclosed: meetingsUnclosed, unseen: meetingsUnseen })
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`attendance.report.${key}`, { count }));

export const unclosedSection = (words, { unclosed }) => ({
  key: 'unclosed',
  title: words.t('attendance.report.notClosed'),
  rows: unclosed.map(meeting => [
    dayCell(words, meeting.startsAt),
    words.format.eventName(meeting),
  ]),
});
