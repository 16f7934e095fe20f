/** What stands in the attendance book for each of `attendance.result`. */
export const markSigns = {
  present: '○',
  madeUp: 'M',
  absent: '×',
  excused: '–',
};

// A member's row travels as one letter for each meeting.
const LETTERS = { present: 'P', madeUp: 'M', absent: 'A', excused: 'E' };
const NO_RECORD = '.';

const MARKS = Object.fromEntries(
  Object.entries(LETTERS).map(([mark, letter]) => [letter, mark]),
);

export const packMarks = marks =>
  marks.map(mark => LETTERS[mark] ?? NO_RECORD).join('');

/** The mark in one column of a packed row, if the member was on that sheet. */
export const markAt = (packed, column) => MARKS[packed[column]];
