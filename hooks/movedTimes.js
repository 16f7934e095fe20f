import { useRef } from 'react';
import { movedTo } from '../common/eventTimes.js';
import { isDateTime } from '../common/schemas/fields.js';

/** A function that gives `event` a new start, and takes its other times along. */
export function useMovedTimes(event) {
  // A start that is being typed passes through values that are no time at all.
  const lastWholeStart = useRef(null);
  return startsAt => {
    if (isDateTime(event.startsAt)) lastWholeStart.current = event.startsAt;
    const moved =
      isDateTime(startsAt) &&
      movedTo({ ...event, startsAt: lastWholeStart.current }, startsAt);
    return { ...event, ...moved, startsAt };
  };
}
