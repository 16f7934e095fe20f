import { findReportGaps } from '../queries/reportGaps.js';

// Figures are the same for every reader. A committee's meeting stays in them, but to
// someone who cannot see it, nothing says what it was or who came.

function withoutUnseen(figures, unseenIds) {
  const meetings = figures.meetings.filter(({ id }) => !unseenIds.includes(id));
  const meetingsUnseen = figures.meetings.length - meetings.length;
  return { ...figures, meetings, meetingsUnseen };
}

export async function reportFor(db, reader, report, now) {
  const { unseenIds, ...gaps } = await findReportGaps(db, reader, report, now);
  return { ...withoutUnseen(report, unseenIds), ...gaps };
}

export async function attendanceFor(db, reader, attendance, now) {
  const { unseenIds } = await findReportGaps(db, reader, attendance, now);
  return withoutUnseen(attendance, unseenIds);
}

/** Members keep their own record at a committee that they have left, but cannot open it. */
export async function ownAttendanceFor(db, member, attendance, now) {
  const { unseenIds } = await findReportGaps(db, member, attendance, now);
  const meetings = attendance.meetings.map(meeting =>
    unseenIds.includes(meeting.id) ? { ...meeting, unseen: true } : meeting,
  );
  return { ...attendance, meetings };
}
