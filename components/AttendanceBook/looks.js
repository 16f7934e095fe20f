import { markAt, markSigns } from '../../common/marks.js';

/** How each thing that a cell can hold is drawn, and the key of its name. */
export const looks = {
  present: {
    sign: markSigns.present,
    color: 'attend',
    ground: '',
    key: 'attendance.result.present',
  },
  madeUp: {
    sign: markSigns.madeUp,
    color: 'ink',
    ground: 'bg-waitingSoft',
    key: 'attendance.result.madeUp',
  },
  absent: {
    sign: markSigns.absent,
    color: 'absent',
    ground: 'bg-absentSoft',
    key: 'attendance.result.absent',
  },
  excused: {
    sign: markSigns.excused,
    color: 'muted',
    ground: '',
    key: 'attendance.result.excused',
  },
  unclosed: {
    sign: '?',
    color: 'muted',
    ground: 'bg-page',
    key: 'attendance.book.unclosed',
  },
  unlisted: {
    sign: '',
    color: 'muted',
    ground: '',
    key: 'attendance.book.unlisted',
  },
};

export const markOf = (member, meeting, column) =>
  meeting.closed ? (markAt(member.marks, column) ?? 'unlisted') : 'unclosed';
