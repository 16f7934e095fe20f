import { results } from '../common/schemas/attendance.js';

// A sheet's unsaved `changes` are a `{result?, exempt?}` by member id. Any entry, even an
// empty one, adds someone who joined later.

/** The part of a change that differs from the row, so that a tap taken back is none. */
export const differenceOf = (row, change = {}) =>
  Object.fromEntries(
    Object.entries(change).filter(([name, value]) => row[name] !== value),
  );

/** Only what was changed, so that two people who correct one sheet both have their way. */
export function correctionsOf({ records, joinedLater }, changes) {
  const corrected = records
    .filter(({ memberId }) => changes[memberId])
    .flatMap(({ memberId, ...row }) => {
      const difference = differenceOf(row, changes[memberId]);
      return Object.keys(difference).length > 0
        ? {
            memberId,
            ...difference,
            seenResult: difference.result && row.result,
          }
        : [];
    });
  const added = joinedLater
    .filter(({ memberId }) => changes[memberId])
    .map(({ memberId, result }) => ({
      memberId,
      result,
      ...changes[memberId],
    }));
  return [...added, ...corrected];
}

/** Everyone on the sheet, as the changes leave them. */
export const peopleOn = ({ records, joinedLater }, changes) =>
  [...joinedLater.filter(({ memberId }) => changes[memberId]), ...records].map(
    row => (changes[row.memberId] ? { ...row, ...changes[row.memberId] } : row),
  );

/** Every row as it is shown, so that nothing else can be saved. */
export const closingOf = people =>
  people.map(({ memberId, result, exempt, arrived }) => ({
    memberId,
    result,
    exempt,
    seenArrived: arrived,
  }));

export const totalsOf = people =>
  Object.fromEntries(
    results.map(wanted => [
      wanted,
      people.filter(({ result }) => result === wanted).length,
    ]),
  );

export const describeTotals = (t, totals) =>
  results
    .filter(result => result in totals)
    .map(result => t(`attendance.counts.${result}`, totals))
    .join(' · ');

/** Those who were expected, and whom the sheet does not start as present. */
export const awaitedOn = ({ event, records }) =>
  records.filter(
    ({ expected, arrived, answer, result }) =>
      expected &&
      !arrived &&
      result !== 'present' &&
      (event.doorUsed || !answer),
  );
