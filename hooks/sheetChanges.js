import { useCallback, useEffect, useState } from 'react';
import { correctionsOf, differenceOf } from '../utils/sheet.js';
import { useKeptDraft } from './keptDrafts.js';
import { useLeftoverTicks } from './leftoverTicks.js';

/** What is not yet saved of the sheet that `query` reads. */
export function useSheetChanges(eventId, query) {
  const { data: sheet, error, isFetchedAfterMount } = query;
  const kept = useKeptDraft(true);
  const [entered, setEntered] = useState(kept.earlier ?? {});
  const [{ [eventId]: leftover }, dropLeftover] = useLeftoverTicks();
  const differs = some =>
    Boolean(sheet) && correctionsOf(sheet, some).length > 0;

  const isSpent =
    leftover &&
    (error
      ? error.code === 'notFound'
      : isFetchedAfterMount &&
        sheet?.event.status === 'held' &&
        !differs(leftover));
  useEffect(() => {
    if (isSpent) dropLeftover(eventId);
  }, [isSpent, dropLeftover, eventId]);

  const change = useCallback(
    (people, choice) =>
      setEntered(before => {
        const ids = new Set(people.map(({ memberId }) => memberId));
        const soFar = { ...leftover, ...before };
        const entries = [...sheet.records, ...sheet.joinedLater]
          .filter(({ memberId }) => ids.has(memberId))
          .map(row => [
            row.memberId,
            differenceOf(row, { ...soFar[row.memberId], ...choice }),
          ]);
        return { ...before, ...Object.fromEntries(entries) };
      }),
    [leftover, sheet],
  );

  const changes = { ...leftover, ...entered };
  return {
    changes,
    change,
    isChanged: differs(changes),
    hasLeftovers: Boolean(leftover),
    isLostByLeaving: differs(entered),
    keepIfLeft: () => kept.keepIfLeft(entered),
    async discard() {
      if (leftover) await dropLeftover(eventId);
      setEntered({});
    },
  };
}
