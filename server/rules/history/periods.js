import { isDeepStrictEqual } from 'node:util';
import { statedPeriods } from '../../../common/membership.js';

const factsOf = ({ periods }) =>
  statedPeriods(periods).map(({ kind, from, to }) => ({
    kind,
    firstOn: from,
    lastOn: to,
  }));

const without = (periods, others) =>
  periods.filter(one => !others.some(other => isDeepStrictEqual(one, other)));

/** An entry for each of a member's periods that is no longer as it was. */
export function periodEntries({ before, after }) {
  const gone = without(factsOf(before), factsOf(after));
  const come = without(factsOf(after), factsOf(before));
  return [
    ...gone.map((period, i) => ({
      action: come[i] ? 'period.correct' : 'period.remove',
      before: period,
      after: come[i],
    })),
    ...come
      .slice(gone.length)
      .map(period => ({ action: 'period.add', after: period })),
  ].map(entry => ({ ...entry, memberId: after.id }));
}

export const amendmentEntries = (memberId, meetings) =>
  meetings.map(({ id, result, change }) => ({
    memberId,
    eventId: id,
    ...(change === 'removed'
      ? { action: 'period.unlist', before: { result } }
      : { action: 'period.recount', after: { kind: change } }),
  }));
