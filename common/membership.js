import { shiftDate } from './time.js';

// A person's `periods` are `{kind, from, to, endUnknown?}`, in order, with both days
// included. A change of kind ends one period and starts the next with no gap.

export const hasDays = ({ from, to }) => to === null || from <= to;

export const follows = (earlier, { from }) =>
  !earlier.endUnknown && earlier.to === shiftDate(from, -1);

/** The periods that begin after time away. */
export const returnsIn = periods =>
  periods.filter((period, i) => i > 0 && !follows(periods[i - 1], period));

/** What a person's periods come to. */
export function standingOf(periods) {
  const { kind, to, endUnknown } = periods.at(-1);
  return {
    kind,
    active: to === null,
    joinedOn: periods[0].from,
    leftOn: endUnknown ? null : to,
    rejoinedOn: returnsIn(periods).at(-1)?.from ?? null,
  };
}

/** Periods as they are shown and corrected, where an end that nobody gave is blank. */
export const statedPeriods = periods =>
  periods.map(({ kind, from, to, endUnknown = false }) => ({
    kind,
    from,
    to: endUnknown ? null : to,
    endUnknown,
  }));

/** Whether a person, or a period of theirs, is of a kind that attends meetings. */
export const attends = ({ kind }) => kind !== 'staff';

export const everAttended = person =>
  (person.periods ?? [person]).some(attends);

export const isSecretary = ({ active, role }) =>
  active && role === 'secretariat';
