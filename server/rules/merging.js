import { attends, follows, hasDays } from '../../common/membership.js';
import { mergedDetails } from '../../common/schemas/removal.js';
import { shiftDate } from '../../common/time.js';
import { withValues } from './clubFields.js';
import { withPeriods } from './members.js';

/** The spans within which none of these periods starts or ends, and today does not begin. */
function spansOf(periods, today) {
  const edges = periods.flatMap(({ from, to }) =>
    to ? [from, shiftDate(to, 1)] : from,
  );
  const starts = [...new Set([...edges, today])].sort();
  return starts.map((from, i) => ({
    from,
    to: starts[i + 1] ? shiftDate(starts[i + 1], -1) : null,
  }));
}

function extended(periods, next) {
  const last = periods.at(-1);
  return last?.kind === next.kind && follows(last, next)
    ? periods.with(-1, { ...next, from: last.from })
    : [...periods, next];
}

/**
 * Every day that is in either list of periods. A day in both has the `kept` list's kind,
 * except that a past day as a member stays one, so that its tallies do.
 */
export function unitedPeriods(kept, other, today) {
  const all = [...kept, ...other];
  const lived = all.filter(hasDays);
  const united = spansOf(lived, today)
    .flatMap(({ from, to }) => {
      const holding = lived.filter(
        one => one.from <= from && from <= (one.to ?? from),
      );
      if (holding.length === 0) return [];
      const { kind } = (from < today && holding.find(attends)) || holding[0];
      const endUnknown = holding.every(one => one.endUnknown && one.to === to);
      return { kind, from, to, endUnknown };
    })
    .reduce(extended, []);

  // A period of no days may be all that says when they first joined.
  const [first] = all.toSorted((a, b) => a.from.localeCompare(b.from));
  return first.from === united[0]?.from ? united : [first, ...united];
}

/** A duplicate passes on no right. Nor does it bring back one that ended with leaving. */
function rightsOf(kept, duplicate) {
  if (kept.active || !duplicate.active) return {};
  return {
    role: kept.role === duplicate.role ? kept.role : 'member',
    duties: kept.duties.filter(duty => duplicate.duties.includes(duty)),
  };
}

export const mergedMember = (kept, duplicate, today) =>
  withPeriods(
    {
      ...kept,
      ...Object.fromEntries(
        mergedDetails.map(field => [field, kept[field] ?? duplicate[field]]),
      ),
      perfectSince: kept.perfectSince ?? duplicate.perfectSince,
      fields: withValues(duplicate.fields, kept.fields),
      ...rightsOf(kept, duplicate),
    },
    unitedPeriods(kept.periods, duplicate.periods, today),
  );
