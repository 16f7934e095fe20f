/** What stands in the attendance book for each of `attendance.result`. */
export const markSigns = {
  present: '○',
  madeUp: 'M',
  absent: '×',
  excused: '–',
};

// A member's row travels as one letter for each meeting.
export const LETTERS = { present: 'P', madeUp: 'M', absent: 'A', excused: 'E' };
export const NO_RECORD = '.';

const MARKS = Object.fromEntries(
  Object.entries(LETTERS).map(([mark, letter]) => [letter, mark]),
);

export const packMarks = marks =>
  marks.map(mark => LETTERS[mark] ?? NO_RECORD).join('');

/** The mark in one column of a packed row, if the member was on that sheet. */
export const markAt = (packed, column) => MARKS[packed[column]];

/** Gives a member's marks at these `meetings`, from a report's, which are packed by meeting. */
export function marksReader({ memberIds, byMeeting }, meetings) {
  const places = new Map(memberIds.map((id, place) => [id, place]));
  const sheets = meetings.map(({ id }) => byMeeting[id] ?? '');
  return memberId => {
    const place = places.get(memberId);
    return sheets.map(sheet => markAt(sheet, place));
  };
}
