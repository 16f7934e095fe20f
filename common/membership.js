import { shiftDate } from './time.js';

// A person's `periods` are `{kind, from, to, endUnknown?}`, in order, with both days
// included. A change of kind ends one period and starts the next with no gap.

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
