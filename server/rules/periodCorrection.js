import { follows } from '../../common/membership.js';
import { Refusal } from '../../common/Refusal.js';

const problem = ({ index }, field, code) =>
  Refusal.ofFields({ [`periods[${index}].${field}`]: { code } });

function checkEnd(period, next, today) {
  const { from, to, endUnknown } = period;
  if (next && to === null) throw problem(period, 'to', 'membership.mustEnd');
  if (to > today) throw problem(period, 'to', 'membership.leavesInFuture');
  if (to < from && !endUnknown) throw problem(period, 'to', 'fields.backwards');
  if (next && (next.from <= to || next.from === from))
    throw problem(next, 'from', 'membership.overlaps');
}

/** Two periods of one kind, with no day between them, are one. */
export function joinUp(earlier, period) {
  const last = earlier.at(-1);
  return last?.kind === period.kind && follows(last, period)
    ? earlier.with(-1, { ...period, from: last.from })
    : [...earlier, period];
}

/**
 * The periods that were `given` in any order, as they are kept. An end that was
 * unknown `before` may stay so, and no other can become so.
 */
export function correctedPeriods(before, given, today) {
  const undated = before.filter(({ endUnknown }) => endUnknown);
  const periods = given
    .map((period, index) => ({ to: null, ...period, index }))
    .sort((one, other) => one.from.localeCompare(other.from))
    .map(period => {
      if (period.to || !period.endUnknown)
        return { ...period, endUnknown: false };
      if (undated.length === 0) throw problem(period, 'to', 'fields.required');
      return { ...period, to: undated.shift().to };
    });
  periods.forEach((period, i) => checkEnd(period, periods[i + 1], today));
  return periods.map(({ index, ...period }) => period).reduce(joinUp, []);
}

export const asStaffThroughout = periods =>
  periods.map(period => ({ ...period, kind: 'staff' })).reduce(joinUp, []);
