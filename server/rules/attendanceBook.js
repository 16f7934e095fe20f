import { marksReader, packMarks } from '../../common/marks.js';
import { pick } from '../../common/pick.js';
import { exceptionsOf } from '../../common/reports/exceptions.js';

const OF_THE_PERIOD = [
  'from',
  'to',
  'clubRate',
  'meetingsUnclosed',
  'meetingsUnseen',
];

const byStart = (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt);

function columnsOf({ meetings, unclosed }, coverableIds) {
  const closedIds = new Set(meetings.map(({ id }) => id));
  // One that is reopened between the report's two statements is in both lists.
  return [...meetings, ...unclosed.filter(({ id }) => !closedIds.has(id))]
    .sort(byStart)
    .map(meeting => ({
      ...pick(meeting, ['id', 'title', 'number', 'startsAt']),
      closed: closedIds.has(meeting.id),
      canBeMadeUp: coverableIds.includes(meeting.id),
      rate: meeting.rate ?? null,
    }));
}

/** A report with its marks, cut down to what the book shows. */
export function bookOf(report, coverableIds) {
  const meetings = columnsOf(report, coverableIds);
  const marksOf = marksReader(report.marks, meetings);
  const members = report.members.map(member => ({
    ...pick(member, ['memberId', 'name', 'kana', 'rate']),
    exception: exceptionsOf(member).find(one => one.throughout)?.reason,
    marks: packMarks(marksOf(member.memberId)),
  }));
  return { ...pick(report, OF_THE_PERIOD), meetings, members };
}
