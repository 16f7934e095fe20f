/** What being present at an event can count as. */
export const waysToCount = ['meeting', 'makeup', 'nothing'];

export const countingAs = way => ({
  countsForAttendance: way === 'meeting',
  countsAsMakeup: way === 'makeup',
});

export function countsOf({ countsForAttendance, countsAsMakeup }) {
  if (countsAsMakeup) return 'makeup';
  return countsForAttendance ? 'meeting' : 'nothing';
}
